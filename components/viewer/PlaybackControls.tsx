import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PhaseChips } from './PhaseChips';
import { Scrubber } from './Scrubber';
import type { Timeline } from './useTimeline';
import type { KickAnalysis } from '../../schemas/analysis';
import { Chip, IconButton } from '../ui';

const SPEEDS = [
  { speed: 1, label: '1×', accessibilityLabel: 'Normal speed' },
  { speed: 0.5, label: '½×', accessibilityLabel: 'Half speed' },
  { speed: 0.25, label: '¼×', accessibilityLabel: 'Quarter speed' },
];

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
  const isPlaying = timeline.mode === 'playing';
  return (
    <View>
      <Scrubber frames={analysis.frames} timeline={timeline} />
      <View className="mb-3 flex-row flex-wrap justify-between gap-y-2">
        <View className="flex-row gap-1">
          <IconButton
            icon="play-skip-back"
            label="Previous frame"
            onPress={() => timeline.stepFrames(-1)}
          />
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause' : 'Play'}
            isDisabled={!hasVideo}
            onPress={timeline.togglePlayback}
          />
          <IconButton
            icon="play-skip-forward"
            label="Next frame"
            onPress={() => timeline.stepFrames(1)}
          />
        </View>
        <View role="radiogroup" aria-label="Playback speed" className="flex-row gap-1">
          {SPEEDS.map(({ speed, ...labels }) => (
            <Chip
              key={speed}
              {...labels}
              isSelected={timeline.speed === speed}
              onPress={() => timeline.setSpeed(speed)}
            />
          ))}
        </View>
      </View>
      <PhaseChips analysis={analysis} timeline={timeline} />
    </View>
  );
}
