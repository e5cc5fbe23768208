import type { KickTiming } from './matchTemplate';
import { interpolate } from '../math/statistics';
import { findNearestIndex, listTimesMs } from '../math/timeSeries';

const SPARSE_INTERVAL_MS = 200;
const DENSE_INTERVAL_MS = 1000 / 30;
/** `measureChecks` decodes these to find the ball. */
const RESERVED_FRAME_COUNT = 4;

// Times from contact.

/** Enough to tell a kick from a stride. */
export const SWING_OFFSETS_MS = listTimesMs(-5 * DENSE_INTERVAL_MS, 100, DENSE_INTERVAL_MS);
/** What the events and checks are measured on. */
export const MEASURED_OFFSETS_MS = [
  ...listTimesMs(-7 * DENSE_INTERVAL_MS, 170, DENSE_INTERVAL_MS),
  ...listTimesMs(7 * DENSE_INTERVAL_MS, 450, 2 * DENSE_INTERVAL_MS),
];

/** 50 frames in all for a clip of up to 3 s, rising to 100 for 10 s. */
export function getFrameBudget(timestampsMs: readonly number[]): number {
  const fraction = Math.max(0, timestampsMs[timestampsMs.length - 1] - 3000) / 7000;
  return Math.floor(interpolate(50, 100, fraction)) - RESERVED_FRAME_COUNT;
}

export function listFramesAt(timestampsMs: readonly number[], timesMs: number[]): number[] {
  return [...new Set(timesMs.map((tMs) => findNearestIndex(timestampsMs, tMs)))];
}

export function listSparseFrames(timestampsMs: readonly number[]): number[] {
  const endMs = timestampsMs[timestampsMs.length - 1];
  const intervalMs = endMs / Math.ceil(endMs / SPARSE_INTERVAL_MS);
  return listFramesAt(timestampsMs, listTimesMs(0, endMs, intervalMs));
}

export function listFramesAround(
  timestampsMs: readonly number[],
  { contactMs, timeScale }: KickTiming,
  offsetsMs: number[],
): number[] {
  const anchorMs = timestampsMs[findNearestIndex(timestampsMs, contactMs)];
  return listFramesAt(
    timestampsMs,
    offsetsMs.map((offsetMs) => anchorMs + offsetMs * timeScale),
  );
}
