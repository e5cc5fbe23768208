import { FilePathSource } from 'mediabunny';

import { decodeYuvFrames } from './decodeYuvFrames';
import { recycleFrame } from './framePool';
import { createYuvFrame, getYuvByteCount } from './readYuvRegion';
import { ClipRefusedError } from '../../domain/clips/clipRefusal';
import { limitFrameSize, type FrameSource } from '../../engine/FrameSource';
import { readClipInfo, type ContainerInfo } from '../../services/video/readClipInfo';

/** FFmpeg only decodes forwards, so the latest frames are kept for the engine's next pass. */
const FRAME_CACHE_BYTES = 512 * 1024 * 1024;
/** To skip more frames than this, a seek is faster than decoding them. */
const MAX_SKIPPED_FRAME_COUNT = 120;

/**
 * Needs `ffmpeg` and `ffprobe` on PATH. Calls to `decodeFrame` must not overlap,
 * nor ask for a frame at or after `endMs`.
 */
export function createNodeFrameSource(
  clipPath: string,
  clipInfo: ContainerInfo,
  endMs = Infinity,
): FrameSource {
  const frameSize = limitFrameSize(clipInfo.frameSize);
  const cacheCapacity = Math.floor(FRAME_CACHE_BYTES / getYuvByteCount(frameSize));
  const cachedFrames = new Map<number, Uint8Array>();
  const endFrameIndex = clipInfo.timestampsMs.filter((tMs) => tMs < endMs).length;
  let decoder = decodeYuvFrames(clipPath, clipInfo, { endFrameIndex });
  let nextFrameIndex = 0;

  async function readYuvFrame(frameIndex: number): Promise<Uint8Array> {
    if (frameIndex < 0) throw new ClipRefusedError('undecodable');
    const cachedFrame = cachedFrames.get(frameIndex);
    if (cachedFrame) return cachedFrame;
    if (frameIndex < nextFrameIndex || frameIndex > nextFrameIndex + MAX_SKIPPED_FRAME_COUNT) {
      await decoder.return();
      decoder = decodeYuvFrames(clipPath, clipInfo, { firstFrameIndex: frameIndex, endFrameIndex });
      nextFrameIndex = frameIndex;
    }
    for (;;) {
      const { done, value: frame } = await decoder.next();
      // An edit list can hide the last frames of the index. A player holds the one before them.
      if (done) return readYuvFrame(nextFrameIndex - 1);
      const [oldestIndex] = cachedFrames.keys();
      if (cachedFrames.size >= cacheCapacity) cachedFrames.delete(oldestIndex);
      cachedFrames.set(nextFrameIndex++, frame);
      if (nextFrameIndex > frameIndex) return frame;
    }
  }

  return {
    frameSize,
    timestampsMs: clipInfo.timestampsMs,
    decodeFrame: async (frameIndex) => createYuvFrame(await readYuvFrame(frameIndex), frameSize),
    close() {
      cachedFrames.forEach(recycleFrame);
      cachedFrames.clear();
      void decoder.return();
    },
  };
}

export async function openNodeFrameSource(clipPath: string): Promise<FrameSource> {
  return createNodeFrameSource(clipPath, await readClipInfo(new FilePathSource(clipPath)));
}
