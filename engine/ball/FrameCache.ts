import type { ShiftedFrame } from './alignedImages';
import { throwIfCancelled } from '../../utils/cancellation';
import { findNearestIndex } from '../../utils/timeSeries';
import type { Camera } from '../camera/Camera';
import type { DecodedFrame, FrameSource } from '../FrameSource';

export interface FrameCache extends Pick<FrameSource, 'frameSize' | 'timestampsMs'> {
  /** The frames nearest to these times, at most four. They are valid until the next call. */
  getFrames(timesMs: number[]): Promise<ShiftedFrame[]>;
  releaseFrames(): void;
}

export interface FrameCacheOptions {
  signal?: AbortSignal;
  onFrameRead?: () => void;
}

/** A decoded frame takes up to 8 MB. */
const MAX_FRAME_COUNT = 4;

export function createFrameCache(
  frameSource: FrameSource,
  camera: Camera,
  { signal, onFrameRead }: FrameCacheOptions = {},
): FrameCache {
  const { frameSize, timestampsMs } = frameSource;
  /** By frame index, the least recently used first. */
  const decodedFrames = new Map<number, DecodedFrame>();

  function releaseFrame(frameIndex: number): void {
    decodedFrames.get(frameIndex)?.release();
    decodedFrames.delete(frameIndex);
  }

  function decodeFrame(frameIndex: number): Promise<DecodedFrame> {
    throwIfCancelled(signal);
    if (decodedFrames.size === MAX_FRAME_COUNT) releaseFrame([...decodedFrames.keys()][0]);
    onFrameRead?.();
    return frameSource.decodeFrame(frameIndex);
  }

  async function getFrame(frameIndex: number): Promise<ShiftedFrame> {
    const frame = decodedFrames.get(frameIndex) ?? (await decodeFrame(frameIndex));
    decodedFrames.delete(frameIndex);
    decodedFrames.set(frameIndex, frame);
    const tMs = timestampsMs[frameIndex];
    return { tMs, shift: camera.getShift(tMs), readRegion: frame.readRegion };
  }

  return {
    frameSize,
    timestampsMs,
    async getFrames(timesMs) {
      const frames: ShiftedFrame[] = [];
      for (const tMs of timesMs) frames.push(await getFrame(findNearestIndex(timestampsMs, tMs)));
      return frames;
    },
    releaseFrames: () => [...decodedFrames.keys()].forEach(releaseFrame),
  };
}
