import type { KickTiming } from './matchTemplate';
import { interpolate } from '../../utils/statistics';
import { findNearestIndex, listTimesMs } from '../../utils/timeSeries';
import type { Track } from '../tracking/Track';
import { computeAnkleTravel } from '../tracking/trackMotion';

/** Frames at a fixed interval, between two times from contact. */
interface FrameWindow {
  startMs: number;
  endMs: number;
  intervalMs: number;
}

// Each interval is a multiple of the next, so that a denser pass reuses the frames before it.
export const SPARSE_INTERVAL_MS = 200;
export const MEDIUM_INTERVAL_MS = SPARSE_INTERVAL_MS / 3;
const DENSE_INTERVAL_MS = SPARSE_INTERVAL_MS / 6;

/** Enough to tell most strides from a kick. */
export const SCREENING_WINDOWS = [{ startMs: -150, endMs: 150, intervalMs: MEDIUM_INTERVAL_MS }];
/** What the events and checks are measured on. */
export const MEASURING_WINDOWS = [
  { startMs: -235, endMs: 170, intervalMs: DENSE_INTERVAL_MS },
  { startMs: 170, endMs: 470, intervalMs: MEDIUM_INTERVAL_MS },
];

/** Decoded to find the ball at rest. */
const RESERVED_FRAME_COUNT = 2;
/** In region sides: over a longer step, an interpolated leg visibly leaves the body. */
const MAX_INTERPOLATED_TRAVEL = 0.08;

/** A time midway between two frames gives the later one, however the file rounds its timestamps. */
const TIE_BREAK_MS = 1.2;
/** From contact. Later the review follows the ball, and a coarser skeleton is enough. */
const LAST_GAP_FRAME_MS = 700;

/** 50 frames in all for a clip of up to 3 s, rising to 100 for 10 s. */
export function getFrameBudget(timestampsMs: readonly number[]): number {
  const fraction = Math.max(0, timestampsMs[timestampsMs.length - 1] - 3000) / 7000;
  return Math.floor(interpolate(50, 100, fraction)) - RESERVED_FRAME_COUNT;
}

function listFramesAt(timestampsMs: readonly number[], timesMs: number[]): number[] {
  return [...new Set(timesMs.map((tMs) => findNearestIndex(timestampsMs, tMs + TIE_BREAK_MS)))];
}

/** Evenly spaced frames, and the last one. */
export function listSparseFrames(timestampsMs: readonly number[]): number[] {
  const endMs = timestampsMs[timestampsMs.length - 1] + 0.75 * SPARSE_INTERVAL_MS;
  return listFramesAt(timestampsMs, listTimesMs(0, endMs, SPARSE_INTERVAL_MS));
}

export function listWindowFrames(
  timestampsMs: readonly number[],
  { contactMs, timeScale }: KickTiming,
  windows: FrameWindow[],
): number[] {
  const timesMs = windows.flatMap(({ startMs, endMs, intervalMs }) => {
    const stepMs = intervalMs * timeScale;
    const firstMs = Math.ceil((contactMs + startMs * timeScale) / stepMs) * stepMs;
    return listTimesMs(firstMs, contactMs + endMs * timeScale, stepMs);
  });
  return listFramesAt(timestampsMs, timesMs);
}

/** The middle of each sparse interval in which the legs move fast, nearest to contact first. */
export function listGapFrames(
  timestampsMs: readonly number[],
  track: Track,
  contactMs: number,
): number[] {
  const timesMs = track.slice(1).flatMap((to, index) => {
    const from = track[index];
    const isSparse = to.tMs - from.tMs > 0.75 * SPARSE_INTERVAL_MS;
    const isFast = computeAnkleTravel(from, to) > MAX_INTERPOLATED_TRAVEL;
    const isInKick = from.tMs < contactMs + LAST_GAP_FRAME_MS;
    return isSparse && isFast && isInKick ? [(from.tMs + to.tMs) / 2] : [];
  });
  timesMs.sort((a, b) => Math.abs(a - contactMs) - Math.abs(b - contactMs));
  return listFramesAt(timestampsMs, timesMs);
}
