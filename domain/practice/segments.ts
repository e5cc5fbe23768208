// A practice is recorded as consecutive files, so that footage without a kick can be discarded.
import type { TimeRange } from '../clips/clipLimits';

/**
 * The length at which a segment without a kick ends. The recorder drops frames at each restart,
 * so the limit is longer for an activity in which a kick is more likely.
 */
const MAX_SEGMENT_DURATIONS_MS = { idle: 20_000, person_in_view: 180_000, kicking: 200_000 };
/** An unlikely kick may be the steps back from the ball, which the real kick follows this soon. */
const UNLIKELY_KICK_DELAY_MS = 6_000;

/** The longest segment takes 400 MB. */
export const MIN_FREE_BYTE_COUNT = 500_000_000;

/** Around a kick's trim, so that a doubtful kick can be trimmed differently by hand. */
const CUT_MARGIN_MS = 1_500;
/** A segment ends seconds after a kick, so this much of an unfinished one holds any kick in it. */
const TAIL_MS = 20_000;

/** `kicks` are those found so far, in the segment's time. */
export function shouldEndSegment(
  durationMs: number,
  activity: keyof typeof MAX_SEGMENT_DURATIONS_MS,
  kicks: readonly { range: TimeRange; isLikely: boolean }[],
): boolean {
  const isKickDue = kicks.some(
    ({ range, isLikely }) =>
      isLikely || activity === 'idle' || durationMs >= range.endMs + UNLIKELY_KICK_DELAY_MS,
  );
  return (isKickDue && activity !== 'kicking') || durationMs >= MAX_SEGMENT_DURATIONS_MS[activity];
}

/** The part of a segment that is copied out for the trim `range`. */
export function getCutRange({ startMs, endMs }: TimeRange): TimeRange {
  return { startMs: Math.max(0, startMs - CUT_MARGIN_MS), endMs: endMs + CUT_MARGIN_MS };
}

/** The part that is kept of a segment whose kicks are not known. */
export function getTailRange(durationMs: number): TimeRange {
  return { startMs: Math.max(0, durationMs - TAIL_MS), endMs: durationMs };
}

/** Counts `range` from `originMs`, in whole milliseconds, and limits it to a clip of `durationMs`. */
export function shiftRange(range: TimeRange, originMs: number, durationMs = Infinity): TimeRange {
  return {
    startMs: Math.max(0, Math.round(range.startMs - originMs)),
    endMs: Math.floor(Math.min(durationMs, range.endMs - originMs)),
  };
}
