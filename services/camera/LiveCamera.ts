import type { ComponentType } from 'react';

import type { CameraInterruption } from '../../domain/practice/pauses';
import type { DecodedFrame, Size } from '../../engine/FrameSource';
import type { CameraFacing } from '../../schemas/preferences';

export interface LiveFrame {
  /** Upright. The caller releases it. */
  image: DecodedFrame;
  frameSize: Size;
  /** On the camera's own clock. */
  timeMs: number;
  /** Where the camera reports its focal length. */
  verticalFovDeg?: number;
}

export interface SegmentRecording {
  /**
   * Resolves, once the file is closed, with the time of its first frame on the camera's clock. It
   * also resolves after an interruption, when the file may be unreadable.
   */
  stop(): Promise<{ startMs: number }>;
}

/** A running camera. It makes one recording and one frame at a time. */
export interface CameraFeed {
  /** Resolves with the next frame, at most five a second, or with null once `signal` aborts. */
  readFrame(signal: AbortSignal): Promise<LiveFrame | null>;
  /** Records without sound to `path` in the file store. */
  startRecording(path: string): Promise<SegmentRecording>;
}

export const LIVE_FRAME_INTERVAL_MS = 200;

export interface LiveCameraViewProps {
  isActive: boolean;
  /** Neither camera's picture is mirrored. */
  facing: CameraFacing;
  /** Called again when the camera recovers from an interruption. */
  onStart: (feed: CameraFeed) => void;
  onInterrupt: (interruption: CameraInterruption) => void;
}

/** The camera of a hands-free practice. */
export interface LiveCamera {
  hasPermission(): boolean;
  requestPermission(): Promise<boolean>;
  /** Runs the camera and fills its parent with the whole picture. */
  View: ComponentType<LiveCameraViewProps>;
}
