import { useState, type ReactElement } from 'react';

import { coversTime } from './alignment';
import { ControlledVideo } from '../../components/viewer/ControlledVideo';
import { findFrameIndex, findNearestFrame } from '../../components/viewer/frameLookup';
import { PoseViewport } from '../../components/viewer/PoseViewport';
import type { Timeline } from '../../components/viewer/useTimeline';
import type { KickAnalysis } from '../../schemas/analysis';

interface ReferencePlayerProps {
  analysis: KickAnalysis;
  videoUri: string | null;
  /** That of the other kick. */
  timeline: Timeline;
  /** The timeline's time in this clip. It can lie outside the clip. */
  timeMs: number;
  height: number;
}

/** Follows another kick's timeline, and holds its first or last frame outside its own clip. */
export function ReferencePlayer({
  analysis,
  videoUri,
  timeline,
  timeMs,
  height,
}: ReferencePlayerProps): ReactElement {
  const { frames } = analysis;
  const mode = coversTime(analysis, timeMs) ? timeline.mode : 'paused';
  const targetFrame = findNearestFrame(frames, timeMs);
  // Two players drift apart, so during playback the skeleton follows this video's own clock.
  const [playedMs, setPlayedMs] = useState<number | null>(null);
  if (mode !== 'playing' && playedMs !== null) setPlayedMs(null);

  return (
    <PoseViewport
      label="The other kick, with its skeleton"
      analysis={analysis}
      frame={playedMs === null ? targetFrame : frames[findFrameIndex(frames, playedMs)]}
      height={height}
    >
      {videoUri !== null && (
        <ControlledVideo
          uri={videoUri}
          mode={mode}
          timeMs={targetFrame.tMs}
          speed={timeline.speed}
          onTimeUpdate={setPlayedMs}
        />
      )}
    </PoseViewport>
  );
}
