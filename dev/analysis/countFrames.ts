import type { FrameSource } from '../../engine/FrameSource';

interface FrameCounts {
  decoded: number;
  /** Requested and not yet released. */
  alive: number;
  maxAlive: number;
}

/** Wraps `source`. `counts` changes as the wrapper is used. */
export function countFrames(source: FrameSource): {
  frameSource: FrameSource;
  counts: FrameCounts;
} {
  const counts = { decoded: 0, alive: 0, maxAlive: 0 };
  const frameSource: FrameSource = {
    ...source,
    async decodeFrame(frameIndex) {
      counts.decoded += 1;
      counts.alive += 1;
      counts.maxAlive = Math.max(counts.maxAlive, counts.alive);
      const frame = await source.decodeFrame(frameIndex);
      return {
        ...frame,
        release() {
          counts.alive -= 1;
          frame.release();
        },
      };
    },
  };
  return { frameSource, counts };
}
