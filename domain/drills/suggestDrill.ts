import { getCorrectiveDrillId } from './correctiveDrill';
import type { KickMeasurements } from '../../schemas/analysis';
import { CHECK_KEYS, type CheckKey } from '../../schemas/terms';
import { computeMean, findMaxBy } from '../../utils/statistics';
import type { KickerCategory } from '../scoring/bands';
import { scoreChecks, type ScoredCheck } from '../scoring/scoreChecks';
import { isFault } from '../scoring/verdicts';

interface DrillSuggestion {
  checkKey: CheckKey;
  drillId: string;
}

/** Points lost inside the band or by an unclear check call for no correction. */
function countLostPoints({ verdict, score }: ScoredCheck): number {
  return isFault(verdict) ? 100 - score : 0;
}

/**
 * Judges `kicks` against the bands of `category`, whatever they were first scored against. Returns
 * the corrective drill for the check that lost most points, on the side of the band that lost more.
 * Null when no check has a fault.
 */
export function suggestDrill(
  kicks: readonly Pick<KickMeasurements, 'measured' | 'evidence'>[],
  category: KickerCategory,
): DrillSuggestion | null {
  const checks = kicks.flatMap((measurements) => scoreChecks(measurements, category));
  const checkGroups = CHECK_KEYS.map((checkKey) =>
    checks.filter((check) => check.checkKey === checkKey),
  ).filter((group) => group.some(({ verdict }) => isFault(verdict)));
  if (checkGroups.length === 0) return null;

  const weakestGroup = findMaxBy(checkGroups, (group) => computeMean(group.map(countLostPoints)));
  const signedLosses = weakestGroup.map(
    (check) => (check.verdict === 'low' ? -1 : 1) * countLostPoints(check),
  );
  const deviation = computeMean(signedLosses) > 0 ? 'high' : 'low';
  const { checkKey } = weakestGroup[0];
  return { checkKey, drillId: getCorrectiveDrillId(checkKey, deviation, category.style) };
}
