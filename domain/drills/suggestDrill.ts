import { getCorrectiveDrillId } from './correctiveDrill';
import type { CheckScore } from '../../schemas/kick';
import { CHECK_KEYS, type CheckKey, type KickStyle } from '../../schemas/terms';
import { computeMean, findMaxBy } from '../../utils/statistics';
import { getVerdict, isFault } from '../scoring/verdicts';

interface DrillSuggestion {
  checkKey: CheckKey;
  drillId: string;
}

/** Points lost inside the band or by an unclear check call for no correction. */
function countLostPoints(result: CheckScore): number {
  return isFault(getVerdict(result)) ? 100 - result.score : 0;
}

/**
 * Returns the corrective drill for the check with the lowest mean score in `results`, on the side
 * of the band that lost more points. Null when no check has a fault.
 */
export function suggestDrill(
  results: readonly CheckScore[],
  style: KickStyle,
): DrillSuggestion | null {
  const resultGroups = CHECK_KEYS.map((checkKey) =>
    results.filter((result) => result.checkKey === checkKey),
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
