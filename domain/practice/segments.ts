// A practice is recorded as consecutive files, so that footage without a kick can be discarded.
import type { TimeRange } from '../clips/clipLimits';

/**
 * The recorder drops frames at each restart, so a segment lasts longer the sooner a kick can come.
 * An unlikely kick may be the steps back from the ball, which the real kick follows within seconds.
 */
const SEGMENT_LIMITS = {
  absent: { maxDurationMs: 20_000, unlikelyKickDelayMs: 0 },
  walking: { maxDurationMs: 60_000, unlikelyKickDelayMs: 6_000 },
  standing: { maxDurationMs: 180_000, unlikelyKickDelayMs: 10_000 },
  kicking: { maxDurationMs: 200_000, unlikelyKickDelayMs: Infinity },
};
type KickerState = keyof typeof SEGMENT_LIMITS;

/** An approach reaches the ball about 1.3 s after its stance. */
const MAX_APPROACH_MS = 2_000;

/** The longest segment takes 400 MB. */
export const MIN_FREE_BYTE_COUNT = 500_000_000;

/** Around a kick's trim, so that a doubtful kick can be trimmed differently by hand. */
const CUT_MARGIN_MS = 1_500;
/** A segment ends seconds after a kick, so this much of an unfinished one holds any kick in it. */
const TAIL_MS = 20_000;

/** Detection sees a kick only from its last stride, so any steps off a standstill count as one. */
export function judgeKickerState(
  {
    activity,
    isStanding,
  }: { activity: 'idle' | 'person_in_view' | 'kicking'; isStanding: boolean },
  msSinceStanding: number,
): KickerState {
  if (activity === 'kicking') return 'kicking';
  if (isStanding) return 'standing';
  if (msSinceStanding < MAX_APPROACH_MS) return 'kicking';
  return activity === 'idle' ? 'absent' : 'walking';
}

/** `kicks` are those found so far, in the segment's time. */
export function shouldEndSegment(
  durationMs: number,
  state: KickerState,
  kicks: readonly { range: TimeRange; isLikely: boolean }[],
): boolean {
  const { maxDurationMs, unlikelyKickDelayMs } = SEGMENT_LIMITS[state];
  const isKickDue = kicks.some(({ range, isLikely }) =>
    isLikely ? state !== 'kicking' : durationMs >= range.endMs + unlikelyKickDelayMs,
  );
  return isKickDue || durationMs >= maxDurationMs;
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
