// The one thing that a practice works on. docs/practice.md states the rules.
import type { CheckKey, Verdict } from '../../schemas/terms';
import { findMaxBy } from '../../utils/statistics';
import type { ScoredCheck } from '../scoring/scoreChecks';
import { isFault } from '../scoring/verdicts';

export interface Fault {
  checkKey: CheckKey;
  verdict: 'low' | 'high';
}

export type KickChecks = readonly Pick<ScoredCheck, 'checkKey' | 'verdict' | 'score'>[];

/** What a kick means for the focus. */
export interface FocusStep {
  /** `fixed` ends the focus. */
  change: 'chosen' | 'kept' | 'fixed';
  focus: Fault;
  /** This kick's verdict on the focus's check. */
  verdict: Verdict;
}

export const PATTERN_WINDOW_KICK_COUNT = 5;
export const PATTERN_KICK_COUNT = 3;
const FIXED_KICK_COUNT = 3;
/** A fault with fewer occurrences may be noise, and is never reported as `fixed`. */
export const MIN_FIXABLE_KICK_COUNT = 2;

function findCheckVerdict(checks: KickChecks, { checkKey }: Fault): Verdict {
  return checks.find((check) => check.checkKey === checkKey)?.verdict ?? 'unclear';
}

export function countFault(kicks: readonly KickChecks[], fault: Fault): number {
  return kicks.filter((checks) => findCheckVerdict(checks, fault) === fault.verdict).length;
}

/** Of the last kick's faults, the one that recent kicks show most often, then the worst. */
function findMostFrequentFault(recentKicks: readonly KickChecks[]): Fault | undefined {
  const faults = [...recentKicks[recentKicks.length - 1]]
    .sort((a, b) => a.score - b.score)
    .flatMap(({ checkKey, verdict }) => (isFault(verdict) ? { checkKey, verdict } : []));
  return faults.length > 0
    ? findMaxBy(faults, (fault) => countFault(recentKicks, fault))
    : undefined;
}

/** Tests the last `FIXED_KICK_COUNT` verdicts that are not `unclear`. */
export function areLastVerdictsWithin(kicks: readonly KickChecks[], focus: Fault): boolean {
  const verdicts = kicks.map((checks) => findCheckVerdict(checks, focus));
  const lastVerdicts = verdicts.filter((verdict) => verdict !== 'unclear').slice(-FIXED_KICK_COUNT);
  return lastVerdicts.every((verdict) => verdict === 'within');
}

function advanceFocus(
  focus: Fault | undefined,
  hasHadFocus: boolean,
  kicks: readonly KickChecks[],
): FocusStep | undefined {
  if (focus && areLastVerdictsWithin(kicks, focus)) {
    const isFix = countFault(kicks, focus) >= MIN_FIXABLE_KICK_COUNT;
    return isFix
      ? { change: 'fixed', focus, verdict: 'within' }
      : advanceFocus(undefined, true, kicks);
  }

  const recentKicks = kicks.slice(-PATTERN_WINDOW_KICK_COUNT);
  const fault = findMostFrequentFault(recentKicks);
  const isPattern = fault !== undefined && countFault(recentKicks, fault) >= PATTERN_KICK_COUNT;
  const isFocusReplaceable = !focus || countFault(recentKicks, focus) < MIN_FIXABLE_KICK_COUNT;
  if (fault && (!hasHadFocus || (isPattern && isFocusReplaceable))) {
    return { change: 'chosen', focus: fault, verdict: fault.verdict };
  }
  return (
    focus && { change: 'kept', focus, verdict: findCheckVerdict(kicks[kicks.length - 1], focus) }
  );
}

/** One step for each of `kicks`, which are in time order. Undefined while there is no focus. */
function listFocusSteps(kicks: readonly KickChecks[]): (FocusStep | undefined)[] {
  let step: FocusStep | undefined;
  let hasHadFocus = false;
  return kicks.map((_, index) => {
    const focus = step?.change === 'fixed' ? undefined : step?.focus;
    step = advanceFocus(focus, hasHadFocus, kicks.slice(0, index + 1));
    hasHadFocus ||= step !== undefined;
    return step;
  });
}

/** The step of the last of `kicks`. */
export function findFocusStep(kicks: readonly KickChecks[]): FocusStep | undefined {
  return listFocusSteps(kicks).at(-1);
}

/** The checks whose focus ended as `fixed` on any of `kicks`. */
export function listFixedCheckKeys(kicks: readonly KickChecks[]): CheckKey[] {
  return listFocusSteps(kicks).flatMap((step) =>
    step?.change === 'fixed' ? step.focus.checkKey : [],
  );
}
