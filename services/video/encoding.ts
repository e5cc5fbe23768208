import type { ClipInfo } from './VideoService';
import { MAX_FRAME_SIDE_PX, type Size } from '../../engine/FrameSource';
import { computeMean } from '../../utils/statistics';

export interface Encoding extends Size {
  bitsPerSecond: number;
}

/** 15 MB for the longest trim. */
const TRIM_BITS_PER_SECOND = 12_000_000;
/** 0.63 MB for 5 s. */
export const STORED_BITS_PER_SECOND = 1_000_000;
const MAX_STORED_SIDE_PX = 1280;
/** Above this rate stored frames shrink, to keep the bits per pixel constant. */
const MAX_FULL_SIZE_FRAME_RATE = 60;

const MAX_FRAME_RATE = 240;
const SHORT_INTERVAL_QUANTILE = 0.1;
/** An interval this many times a short one spans a dropped frame. */
const DROPPED_FRAME_RATIO = 1.75;

/** The rate at which the camera ran, whatever the jitter and dropped frames in `timestampsMs`. */
export function estimateFrameRate(timestampsMs: readonly number[]): number {
  const intervalsMs = timestampsMs
    .slice(1)
    .map((timeMs, index) => timeMs - timestampsMs[index])
    .sort((a, b) => a - b);
  const shortMs = intervalsMs[Math.floor(intervalsMs.length * SHORT_INTERVAL_QUANTILE)];
  const meanMs = computeMean(intervalsMs.filter((ms) => ms <= shortMs * DROPPED_FRAME_RATIO));
  return Math.min(MAX_FRAME_RATE, 1000 / meanMs);
}

/** Never enlarges. H.264 encoders need even sides. */
export function limitEncodedSize({ width, height }: Size, maxSidePx: number): Size {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  const scaleSide = (sidePx: number): number => 2 * Math.floor(Math.round(sidePx * scale) / 2);
  return { width: scaleSide(width), height: scaleSide(height) };
}

/** For the temporary cut that the engine analyses. */
export function getTrimEncoding({ frameSize }: ClipInfo): Encoding {
  return { ...limitEncodedSize(frameSize, MAX_FRAME_SIDE_PX), bitsPerSecond: TRIM_BITS_PER_SECOND };
}

/** For the copy that is stored and uploaded. */
export function getStoredEncoding({ frameSize, timestampsMs }: ClipInfo): Encoding {
  const frameRate = Math.round(estimateFrameRate(timestampsMs));
  const scale = Math.min(1, Math.sqrt(MAX_FULL_SIZE_FRAME_RATE / frameRate));
  return {
    ...limitEncodedSize(frameSize, MAX_STORED_SIDE_PX * scale),
    bitsPerSecond: STORED_BITS_PER_SECOND,
  };
}
