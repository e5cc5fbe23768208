import { CHECK_LABELS } from './checkWording';
import { getCatalogueCue } from './cuesCatalogue';
import type { ScoredCheck } from './scoreChecks';
import { isFault } from './verdicts';
import type { CheckKey, KickStyle, MainIssue, Verdict } from '../../schemas/terms';

/** The checks that bear most on each main problem. */
const RELATED_CHECKS: Record<MainIssue, CheckKey[]> = {
  accuracy: ['plant_depth', 'hip_rotation', 'contact_trunk_lean'],
  distance: ['hip_rotation', 'backswing_height', 'follow_through_height'],
  consistency: ['plant_depth', 'plant_knee_flex'],
  contact: ['plant_knee_flex', 'contact_trunk_lean'],
};

const VERDICT_RANKS: Record<Verdict, number> = { low: 0, high: 0, within: 1, unclear: 2 };

/**
 * Puts the most useful cue first: faults, then checks on target, then unclear ones. Within each
 * group the lowest score leads, and among equals the kicker's main problem.
 */
export function rankChecks(checks: readonly ScoredCheck[], mainIssue: MainIssue): ScoredCheck[] {
  const isRelated = ({ checkKey }: ScoredCheck): boolean =>
    RELATED_CHECKS[mainIssue].includes(checkKey);
  return [...checks].sort(
    (first, second) =>
      VERDICT_RANKS[first.verdict] - VERDICT_RANKS[second.verdict] ||
      first.score - second.score ||
      Number(isRelated(second)) - Number(isRelated(first)),
  );
}

export function writeCue(check: ScoredCheck, style: KickStyle): string {
  const { instruction, explanation } = getCatalogueCue(check, style);
  return `${instruction} ${explanation}`;
}

export function writeNextFocus(check: ScoredCheck, style: KickStyle): string {
  if (check.verdict === 'unclear') return writeCue(check, style);
  const { instruction } = getCatalogueCue(check, style);
  return `${instruction} Make it your one thought for the next few kicks.`;
}

function listLabels(checks: ScoredCheck[]): string {
  const labels = checks.map(({ checkKey }) => CHECK_LABELS[checkKey].toLowerCase());
  return labels.join(', ').replace(/, ([^,]+)$/, ' and $1');
}

export function writeSummary(rankedChecks: ScoredCheck[]): string {
  const onTarget = rankedChecks.filter(({ verdict }) => verdict === 'within');
  if (onTarget.length === rankedChecks.length) {
    return 'Every check is on target. Now make this your usual swing.';
  }
  const praise = onTarget.length > 0 ? `On target: ${listLabels(onTarget)}. ` : '';
  const focusCheck = rankedChecks.find(({ verdict }) => isFault(verdict));
  return focusCheck
    ? `${praise}You have the most to gain from your ${listLabels([focusCheck])}.`
    : `${praise}This video shows nothing clear to change.`;
}
