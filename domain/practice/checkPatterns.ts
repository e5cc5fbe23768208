// What a whole practice says about the six checks. docs/practice.md states the rules.
import {
  countFault,
  findFocusStep,
  areLastVerdictsWithin,
  listFixedCheckKeys,
  MIN_FIXABLE_KICK_COUNT,
  PATTERN_KICK_COUNT,
  PATTERN_WINDOW_KICK_COUNT,
  type Fault,
  type KickChecks,
} from './focus';
import { CHECK_KEYS, type CheckKey, type Verdict } from '../../schemas/terms';
import { isFault, type Deviation } from '../scoring/verdicts';

export interface CheckPattern {
  checkKey: CheckKey;
  /** Of each kick, in time order. */
  verdicts: Verdict[];
  /** The fault that recurred, or else `within`. `unclear` when no kick has a clear verdict. */
  verdict: Verdict;
  /** The kicks that have `verdict`. */
  kickCount: number;
  clearKickCount: number;
  /** The fault was gone by the end. */
  isFixed: boolean;
}

/** With `within`, the advice is to keep what was fixed. */
export interface NextFocus {
  checkKey: CheckKey;
  verdict: Deviation;
}

/** Where the last window of kicks starts in which `fault` is a pattern, or -1. */
function findLastClusterIndex(kicks: readonly KickChecks[], fault: Fault): number {
  return kicks
    .map((_, index) => kicks.slice(index, index + PATTERN_WINDOW_KICK_COUNT))
    .map((windowKicks) => countFault(windowKicks, fault) >= PATTERN_KICK_COUNT)
    .lastIndexOf(true);
}

/** The later cluster ranks first, so that an overcorrection is not advised further. */
function chooseFault(kicks: readonly KickChecks[], checkKey: CheckKey): Fault {
  const low: Fault = { checkKey, verdict: 'low' };
  const high: Fault = { checkKey, verdict: 'high' };
  const rankDifference =
    findLastClusterIndex(kicks, high) - findLastClusterIndex(kicks, low) ||
    countFault(kicks, high) - countFault(kicks, low);
  return rankDifference > 0 ? high : low;
}

/** With `wasAnnouncedFixed`, a fix that lasted is reported however rare its fault was. */
function findCheckPattern(
  kicks: readonly KickChecks[],
  checkKey: CheckKey,
  wasAnnouncedFixed: boolean,
): CheckPattern {
  const verdicts = kicks.flatMap(
    (checks) => checks.find((check) => check.checkKey === checkKey)?.verdict ?? [],
  );
  const countVerdict = (verdict: Verdict): number =>
    verdicts.filter((other) => other === verdict).length;
  const clearKickCount = verdicts.length - countVerdict('unclear');
  const fault = chooseFault(kicks, checkKey);
  const endsWithin = areLastVerdictsWithin(kicks, fault);
  const isRecurring =
    (wasAnnouncedFixed && endsWithin) ||
    findLastClusterIndex(kicks, fault) >= 0 ||
    countVerdict('within') <= clearKickCount / 2;
  const clearVerdict = isRecurring ? fault.verdict : 'within';
  const verdict = clearKickCount === 0 ? 'unclear' : clearVerdict;
  const isFixed = isFault(verdict) && endsWithin;
  return { checkKey, verdicts, verdict, kickCount: countVerdict(verdict), clearKickCount, isFixed };
}

/** `kicks` is in time order. */
export function listCheckPatterns(kicks: readonly KickChecks[]): CheckPattern[] {
  if (kicks.length === 0) return [];
  const fixedCheckKeys = listFixedCheckKeys(kicks);
  return CHECK_KEYS.map((key) => findCheckPattern(kicks, key, fixedCheckKeys.includes(key)));
}

/** Prefers the focus that the practice ended on, so that it agrees with what was spoken. */
export function chooseNextFocus(kicks: readonly KickChecks[]): NextFocus | null {
  const minKickCount = Math.min(MIN_FIXABLE_KICK_COUNT, kicks.length);
  const faults = listCheckPatterns(kicks)
    .flatMap(({ verdict, ...pattern }) => (isFault(verdict) ? { ...pattern, verdict } : []))
    .filter(({ kickCount }) => kickCount >= minKickCount)
    .sort((a, b) => b.kickCount - a.kickCount);
  if (faults.length === 0) return null;

  const openFaults = faults.filter(({ isFixed }) => !isFixed);
  if (openFaults.length === 0) return { checkKey: faults[0].checkKey, verdict: 'within' };
  const lastFocus = findFocusStep(kicks)?.focus;
  const { checkKey, verdict } =
    openFaults.find((fault) => fault.checkKey === lastFocus?.checkKey) ?? openFaults[0];
  return { checkKey, verdict };
}
