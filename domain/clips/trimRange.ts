import { MAX_TRIM_DURATION_MS, MIN_TRIM_DURATION_MS, type TimeRange } from './clipLimits';
import { clamp } from '../../utils/clamp';

// Each function returns a range of whole milliseconds that is a valid trim of the clip. A clip that
// is a frame short of the minimum has one valid trim: all of it.

export const TRIM_HANDLES = ['startMs', 'endMs'] as const;
export type TrimHandle = (typeof TRIM_HANDLES)[number];

export function createInitialRange(durationMs: number): TimeRange {
  return { startMs: 0, endMs: Math.min(Math.floor(durationMs), MAX_TRIM_DURATION_MS) };
}

/** Moves one handle. The other follows only as far as the length limits require. */
export function moveHandle(
  range: TimeRange,
  handle: TrimHandle,
  timeMs: number,
  durationMs: number,
): TimeRange {
  const clipEndMs = Math.floor(durationMs);
  const minLengthMs = Math.min(MIN_TRIM_DURATION_MS, clipEndMs);
  if (handle === 'startMs') {
    const startMs = clamp(Math.round(timeMs), 0, clipEndMs - minLengthMs);
    return {
      startMs,
      endMs: clamp(range.endMs, startMs + minLengthMs, startMs + MAX_TRIM_DURATION_MS),
    };
  }
  const endMs = clamp(Math.round(timeMs), minLengthMs, clipEndMs);
  return {
    startMs: clamp(range.startMs, endMs - MAX_TRIM_DURATION_MS, endMs - minLengthMs),
    endMs,
  };
}

/** Moves both handles, and keeps the length. */
export function moveRange(range: TimeRange, offsetMs: number, durationMs: number): TimeRange {
  const shiftMs = clamp(Math.round(offsetMs), -range.startMs, Math.floor(durationMs) - range.endMs);
  return { startMs: range.startMs + shiftMs, endMs: range.endMs + shiftMs };
}

export function containsTime(range: TimeRange, timeMs: number): boolean {
  return timeMs >= range.startMs && timeMs < range.endMs;
}

/**
 * Moves the handles that are not in `touchedHandles` to the range proposed for a kick, unless the
 * result would be invalid or miss that kick.
 */
export function applyProposal(
  range: TimeRange,
  touchedHandles: readonly TrimHandle[],
  proposal: { range: TimeRange; contactMs: number },
): TimeRange {
  const getTimeMs = (handle: TrimHandle): number =>
    (touchedHandles.includes(handle) ? range : proposal.range)[handle];
  const merged = { startMs: getTimeMs('startMs'), endMs: getTimeMs('endMs') };
  const lengthMs = merged.endMs - merged.startMs;
  const isValid = lengthMs >= MIN_TRIM_DURATION_MS && lengthMs <= MAX_TRIM_DURATION_MS;
  return isValid && containsTime(merged, proposal.contactMs) ? merged : range;
}
