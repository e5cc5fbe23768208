import type { ReactElement } from 'react';

import { ControlledVideo } from './ControlledVideo';
import { PoseViewport, type PoseViewportProps } from './PoseViewport';
import type { Timeline } from './useTimeline';

interface KickPlayerProps extends Omit<PoseViewportProps, 'frame' | 'children'> {
  /** Null shows the skeleton alone. */
  videoUri: string | null;
  timeline: Timeline;
}

/** A kick's video under its skeleton. During playback the video drives `timeline`. */
export function KickPlayer({
  videoUri,
  timeline,
  ...viewportProps
}: KickPlayerProps): ReactElement {
  return (
    <PoseViewport {...viewportProps} frame={timeline.frame}>
      {videoUri !== null && (
        <ControlledVideo
          uri={videoUri}
          mode={timeline.mode}
          timeMs={timeline.frame.tMs}
          speed={timeline.speed}
          onTimeUpdate={timeline.actions.moveToTime}
          onEnd={() => timeline.actions.stepFrames(Infinity)}
        />
      )}
    </PoseViewport>
  );
}
