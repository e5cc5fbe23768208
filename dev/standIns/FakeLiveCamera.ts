import { useEffect } from 'react';

import type { DecodedFrame } from '../../engine/FrameSource';
import { LIVE_FRAME_INTERVAL_MS } from '../../services/camera/LiveCamera';
import type {
  CameraFeed,
  LiveCamera,
  LiveCameraViewProps,
  LiveFrame,
  SegmentRecording,
} from '../../services/camera/LiveCamera';
import type { FileStore } from '../../services/storage/FileStore';

// Read at load, so that a test's fake timers do not replace it.
const { setImmediate } = globalThis;
const waitUntilIdle = (): Promise<void> => new Promise((resolve) => setImmediate(resolve));

function createView(feed: CameraFeed): LiveCamera['View'] {
  return function FakeCameraView({ isActive, onStart }: LiveCameraViewProps): null {
    useEffect(() => {
      if (isActive) onStart(feed);
    }, [isActive, onStart]);
    return null;
  };
}

/** For unit tests only: its frames have no pixels, and its clock moves only in `advanceTime`. */
export class FakeLiveCamera implements LiveCamera, CameraFeed {
  readonly View = createView(this);
  isPermitted = true;
  frameSize = { width: 720, height: 1280 };
  verticalFovDeg: number | undefined;
  unreleasedFrameCount = 0;
  recordingCount = 0;
  private timeMs = 0;
  private resolveRequest: ((frame: LiveFrame | null) => void) | undefined;

  constructor(private readonly fileStore: Pick<FileStore, 'writeText'>) {}

  hasPermission(): boolean {
    return this.isPermitted;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  /** Gives a frame at each interval, and lets the work that it starts end. */
  async advanceTime(durationMs: number): Promise<void> {
    await waitUntilIdle();
    for (const endMs = this.timeMs + durationMs; this.timeMs < endMs;) {
      if (this.resolveRequest) this.settleRequest(this.createFrame());
      this.timeMs += LIVE_FRAME_INTERVAL_MS;
      await waitUntilIdle();
    }
  }

  async readFrame(signal: AbortSignal): Promise<LiveFrame | null> {
    if (signal.aborted) return null;
    signal.onabort = () => this.settleRequest(null);
    return new Promise((resolve) => (this.resolveRequest = resolve));
  }

  async startRecording(path: string): Promise<SegmentRecording> {
    const startMs = this.timeMs;
    this.recordingCount += 1;
    await this.fileStore.writeText(path, `segment ${this.recordingCount}`);
    return { stop: async () => ({ startMs }) };
  }

  private settleRequest(frame: LiveFrame | null): void {
    this.resolveRequest?.(frame);
    this.resolveRequest = undefined;
  }

  private createFrame(): LiveFrame {
    const { frameSize, timeMs, verticalFovDeg } = this;
    const image: DecodedFrame = {
      readRegion: () => Promise.reject(new Error('FakeLiveCamera has no pixels to read.')),
      release: () => void (this.unreleasedFrameCount -= 1),
    };
    this.unreleasedFrameCount += 1;
    return { image, frameSize, timeMs, verticalFovDeg };
  }
}
