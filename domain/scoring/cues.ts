import { CHECK_LABELS } from './checkWording';
import { getCatalogueCue } from './cuesCatalogue';
import type { ScoredCheck } from './scoreChecks';
import type { Answers } from '../../schemas/profile';
import type { KickResult } from '../../schemas/result';
import type { CheckKey, KickStyle, MainIssue } from '../../schemas/terms';

/** All the words that a coach adds to a scored kick. */
export type Coaching = KickResult['coaching'] & { cues: Record<CheckKey, string> };

/** The checks that bear most on each main problem. */
const RELATED_CHECKS: Record<MainIssue, CheckKey[]> = {
  accuracy: ['plant_depth', 'hip_rotation', 'contact_trunk_lean'],
  distance: ['hip_rotation', 'backswing_height', 'follow_through_height'],
  consistency: ['plant_depth', 'plant_knee_flex'],
  contact: ['plant_knee_flex', 'contact_trunk_lean'],
};

/**
 * Puts the most useful cue first: the lowest score, and among equals the kicker's main problem.
 * Rough estimates come last whatever they score, because their cue may be measurement error.
 */
export function rankChecks(checks: readonly ScoredCheck[], mainIssue: MainIssue): ScoredCheck[] {
  const isRelated = ({ checkKey }: ScoredCheck): boolean =>
    RELATED_CHECKS[mainIssue].includes(checkKey);
  return [...checks].sort(
    (first, second) =>
      Number(first.isRoughEstimate) - Number(second.isRoughEstimate) ||
      first.score - second.score ||
      Number(isRelated(second)) - Number(isRelated(first)),
  );
}

/**
 * Every cue opens with the catalogue's instruction, so that the band alone decides which way the
 * kicker is told to change. `explanation` replaces the catalogue's.
 */
export function writeCue(check: ScoredCheck, style: KickStyle, explanation?: string): string {
  const cue = getCatalogueCue(check, style);
  const text = explanation ?? cue.explanation;
  return text.startsWith(cue.instruction) ? text : `${cue.instruction} ${text}`;
}

export function writeCues(
  checks: readonly ScoredCheck[],
  style: KickStyle,
  getExplanation?: (check: ScoredCheck) => string | undefined,
): Coaching['cues'] {
  return Object.fromEntries(
    checks.map((check) => [check.checkKey, writeCue(check, style, getExplanation?.(check))]),
  ) as Coaching['cues'];
}

export function writeNextFocus(
  check: ScoredCheck,
  style: KickStyle,
  explanation = 'Make it your one thought for the next few kicks.',
): string {
  return writeCue(check, style, explanation);
}

function listLabels(checks: ScoredCheck[]): string {
  const labels = checks.map(({ checkKey }) => CHECK_LABELS[checkKey].toLowerCase());
  return labels.join(', ').replace(/, ([^,]+)$/, ' and $1');
}

function writeSummary(rankedChecks: ScoredCheck[]): string {
  const offTarget = rankedChecks.filter(({ deviation }) => deviation !== 'within');
  if (offTarget.length === 0) return 'Every check is on target. Now make this your usual swing.';

  const [topCheck] = offTarget;
  if (topCheck.isRoughEstimate) {
    return `On target apart from your ${listLabels(offTarget)}, which the camera can only estimate.`;
  }

  const onTarget = rankedChecks.filter(
    ({ deviation, isRoughEstimate }) => deviation === 'within' && !isRoughEstimate,
  );
  const praise = onTarget.length > 0 ? `On target: ${listLabels(onTarget)}. ` : '';
  return `${praise}You have the most to gain from your ${listLabels([topCheck])}.`;
}

export function writeCatalogueCoaching(
  checks: readonly ScoredCheck[],
  { style, mainIssue }: Pick<Answers, 'style' | 'mainIssue'>,
): Coaching {
  const rankedChecks = rankChecks(checks, mainIssue);
  return {
    source: 'catalogue',
    summary: writeSummary(rankedChecks),
    nextFocus: writeNextFocus(rankedChecks[0], style),
    cues: writeCues(checks, style),
  };
}
