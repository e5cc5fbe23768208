import { computeExcess, type Band } from './bands';
import type { CheckResult } from '../../schemas/result';
import type { Verdict } from '../../schemas/terms';

/** A verdict that the evidence supports. */
export type Deviation = Exclude<Verdict, 'unclear'>;

export function isFault(verdict: Verdict): verdict is 'low' | 'high' {
  return verdict === 'low' || verdict === 'high';
}

/** Unclear when `value` is closer than `margin` to an edge of `band`, on either side of it. */
export function judgeValue(value: number, band: Band, margin: number): Verdict {
  if (Math.min(Math.abs(value - band.min), Math.abs(value - band.max)) < margin) return 'unclear';
  if (value < band.min) return 'low';
  return value > band.max ? 'high' : 'within';
}

/**
 * A result without `verdict` forgave a miss of up to `tolerance`, so its score and cue support no
 * correction there.
 */
export function getVerdict(
  check: Pick<CheckResult, 'verdict' | 'measured' | 'band' | 'tolerance'> &
    Partial<Pick<CheckResult, 'isRoughEstimate'>>,
): Verdict {
  if (check.verdict) return check.verdict;
  const distance = Math.abs(computeExcess(check.measured, check.band));
  if (check.isRoughEstimate || (distance > 0 && distance <= check.tolerance)) return 'unclear';
  return judgeValue(check.measured, check.band, 0);
}
