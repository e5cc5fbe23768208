import type { TimeRange } from '../../domain/clips/clipLimits';
import type { FrameSource } from '../../engine/FrameSource';

interface FrameSourceSlice extends FrameSource {
  /** The time of the slice's first frame in the whole clip. */
  offsetMs: number;
}

/** What the app's trim would give the engine. The caller still closes `frameSource`. */
export function sliceFrameSource(frameSource: FrameSource, range: TimeRange): FrameSourceSlice {
  const timesMs = frameSource.timestampsMs.filter((t) => t >= range.startMs && t < range.endMs);
  const offsetMs = timesMs[0];
  const firstIndex = frameSource.timestampsMs.indexOf(offsetMs);
  return {
    offsetMs,
    frameSize: frameSource.frameSize,
    timestampsMs: timesMs.map((tMs) => tMs - offsetMs),
    decodeFrame: (frameIndex) => frameSource.decodeFrame(firstIndex + frameIndex),
    close() {},
  };
}
