import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PhaseChips } from './PhaseChips';
import { Scrubber } from './Scrubber';
import type { Timeline } from './useTimeline';
import type { KickAnalysis } from '../../schemas/analysis';
import { FontScaleLimit, MAX_BAR_FONT_SCALE } from '../ui';
import { TransportBar } from './TransportBar';

interface PlaybackControlsProps {
  analysis: KickAnalysis;
  timeline: Timeline;
  /** Without a video the skeleton can be scrubbed but not played. */
  hasVideo: boolean;
}

export function PlaybackControls({
  analysis,
  timeline,
  hasVideo,
}: PlaybackControlsProps): ReactElement {
  const { frame, mode, speed, actions } = timeline;
  return (
    <View>
      <FontScaleLimit maxScale={MAX_BAR_FONT_SCALE}>
        <Scrubber frames={analysis.frames} timeline={timeline} />
        <TransportBar
          isPlaying={mode === 'playing'}
          canPlay={hasVideo}
          speed={speed}
          actions={actions}
        />
        <PhaseChips analysis={analysis} currentPhase={frame.phase} actions={actions} />
      </FontScaleLimit>
    </View>
  );
}
