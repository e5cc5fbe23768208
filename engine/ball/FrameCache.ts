import type { ShiftedFrame } from './alignedImages';
import { throwIfCancelled } from '../../utils/cancellation';
import { findNearestIndex } from '../../utils/timeSeries';
import type { Camera } from '../camera/Camera';
import type { DecodedFrame, FrameSource } from '../FrameSource';

export interface FrameCache extends Pick<FrameSource, 'frameSize' | 'timestampsMs'> {
  /** The frames nearest to these times, at most four. They are valid until the next call. */
  getFrames(timesMs: number[]): Promise<ShiftedFrame[]>;
  /** Whether `getFrames` would leave at least `reservedCount` frames of the budget. */
  isWithinBudget(timesMs: number[], reservedCount?: number): boolean;
  releaseFrames(): void;
}

export interface FrameCacheOptions {
  signal?: AbortSignal;
  onFrameRead?: () => void;
}

/** A decoded frame takes up to 8 MB. */
const MAX_FRAME_COUNT = 4;
/** The frames that the ball may decode in all. A frame that is decoded again counts again. */
const FRAME_BUDGET = 16;

export function createFrameCache(
  frameSource: FrameSource,
  camera: Camera,
  { signal, onFrameRead }: FrameCacheOptions = {},
): FrameCache {
  const { frameSize, timestampsMs } = frameSource;
  /** By frame index, the least recently used first. */
  const decodedFrames = new Map<number, DecodedFrame>();
  let decodedCount = 0;

  function listFrameIndices(timesMs: number[]): number[] {
    return timesMs.map((tMs) => findNearestIndex(timestampsMs, tMs));
  }

  function releaseFrame(frameIndex: number): void {
    decodedFrames.get(frameIndex)?.release();
    decodedFrames.delete(frameIndex);
  }

  function decodeFrame(frameIndex: number, requestedIndices: number[]): Promise<DecodedFrame> {
    throwIfCancelled(signal);
    const [unusedIndex] = [...decodedFrames.keys()].filter(
      (index) => !requestedIndices.includes(index),
    );
    if (decodedFrames.size === MAX_FRAME_COUNT) releaseFrame(unusedIndex);
    decodedCount += 1;
    onFrameRead?.();
    return frameSource.decodeFrame(frameIndex);
  }

  async function getFrame(frameIndex: number, requestedIndices: number[]): Promise<ShiftedFrame> {
    const frame =
      decodedFrames.get(frameIndex) ?? (await decodeFrame(frameIndex, requestedIndices));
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
      const frameIndices = listFrameIndices(timesMs);
      for (const frameIndex of frameIndices) frames.push(await getFrame(frameIndex, frameIndices));
      return frames;
    },
    isWithinBudget(timesMs, reservedCount = 0) {
      const missingIndices = listFrameIndices(timesMs).filter((index) => !decodedFrames.has(index));
      return decodedCount + missingIndices.length + reservedCount <= FRAME_BUDGET;
    },
    releaseFrames: () => [...decodedFrames.keys()].forEach(releaseFrame),
  };
}
