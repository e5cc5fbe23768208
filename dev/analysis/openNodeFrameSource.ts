import { FilePathSource } from 'mediabunny';

import { decodeYuvFrames } from './decodeYuvFrames';
import { getYuvByteCount, readYuvRegion } from './readYuvRegion';
import { ClipRefusedError } from '../../domain/clips/clipRefusal';
import { limitFrameSize, type FrameSource } from '../../engine/FrameSource';
import { readClipInfo } from '../../services/video/readClipInfo';

/** FFmpeg only decodes forwards, so the latest frames are kept for the engine's next pass. */
const FRAME_CACHE_BYTES = 256 * 1024 * 1024;

/** Needs `ffmpeg` on PATH. Calls to `decodeFrame` must not overlap. */
export async function openNodeFrameSource(clipPath: string): Promise<FrameSource> {
  const clipInfo = await readClipInfo(new FilePathSource(clipPath));
  const frameSize = limitFrameSize(clipInfo.frameSize);
  const cacheCapacity = Math.floor(FRAME_CACHE_BYTES / getYuvByteCount(frameSize));
  const cachedFrames = new Map<number, Uint8Array>();
  let decoder = decodeYuvFrames(clipPath, frameSize, 0);
  let nextFrameIndex = 0;

  async function readYuvFrame(frameIndex: number): Promise<Uint8Array> {
    const cachedFrame = cachedFrames.get(frameIndex);
    if (cachedFrame) return cachedFrame;
    if (frameIndex < nextFrameIndex) {
      await decoder.return();
      cachedFrames.clear();
      decoder = decodeYuvFrames(clipPath, frameSize, frameIndex);
      nextFrameIndex = frameIndex;
    }
    for (;;) {
      const { done, value: frame } = await decoder.next();
      if (done) throw new ClipRefusedError(nextFrameIndex === 0 ? 'undecodable' : 'damaged_file');
      cachedFrames.delete(nextFrameIndex - cacheCapacity);
      cachedFrames.set(nextFrameIndex++, frame);
      if (nextFrameIndex > frameIndex) return frame;
    }
  }

  return {
    frameSize,
    timestampsMs: clipInfo.timestampsMs,
    async decodeFrame(frameIndex) {
      const frame = await readYuvFrame(frameIndex);
      return {
        readRegion: async (region, size) => readYuvRegion(frame, frameSize, region, size),
        release() {},
      };
    },
    close() {
      cachedFrames.clear();
      void decoder.return();
    },
  };
}
