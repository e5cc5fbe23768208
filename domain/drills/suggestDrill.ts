import { getCorrectiveDrillId } from './correctiveDrill';
import type { CheckResult } from '../../schemas/result';
import { CHECK_KEYS, type CheckKey, type KickStyle } from '../../schemas/terms';
import { computeMean, findMaxBy } from '../../utils/statistics';

interface DrillSuggestion {
  checkKey: CheckKey;
  drillId: string;
}

function countLostPoints({ score }: CheckResult): number {
  return 100 - score;
}

/**
 * Returns the corrective drill for the check with the lowest mean score in `results`, on the side
 * of the band that lost more points. Null when only rough estimates lost any.
 */
export function suggestDrill(
  results: readonly CheckResult[],
  style: KickStyle,
): DrillSuggestion | null {
  const reliableResults = results.filter(({ isRoughEstimate }) => !isRoughEstimate);
  const resultGroups = CHECK_KEYS.map((checkKey) =>
    reliableResults.filter((result) => result.checkKey === checkKey),
  ).filter((group) => group.some((result) => countLostPoints(result) > 0));
  if (resultGroups.length === 0) return null;

  const weakestGroup = findMaxBy(resultGroups, (group) => computeMean(group.map(countLostPoints)));
  const signedLosses = weakestGroup.map(
    (result) => Math.sign(result.measured - result.band.min) * countLostPoints(result),
  );
  const deviation = computeMean(signedLosses) > 0 ? 'high' : 'low';
  const { checkKey } = weakestGroup[0];
  return { checkKey, drillId: getCorrectiveDrillId(checkKey, deviation, style) };
}
