import { CHECK_ACCURACY } from './checkAccuracy';
import type { CheckSums, OutcomeSummary } from '../schemas/kickIndex';
import { CHECK_KEYS, type CheckKey } from '../schemas/terms';

/** The fewest makes, and the fewest misses, that are compared. */
export const MIN_GROUP_SIZE = 8;

/** Two-sided p = 0.005 for each check. Six checks then stay under 5%, with room for skewed data. */
const CRITICAL_Z = 2.807;

export interface SeparatingCheck {
  checkKey: CheckKey;
  makeMean: number;
  missMean: number;
}

function describeGroup(
  { kickCount, sums, squareSums }: CheckSums,
  checkIndex: number,
): { mean: number; varianceOfMean: number } {
  const sum = sums[checkIndex] / 10;
  const variance = (squareSums[checkIndex] / 100 - sum ** 2 / kickCount) / (kickCount - 1);
  return { mean: sum / kickCount, varianceOfMean: Math.max(0, variance) / kickCount };
}

/** The quantile of Student's t that matches `CRITICAL_Z`, by the Cornish-Fisher expansion. */
function computeCriticalT(degreesOfFreedom: number): number {
  const z = CRITICAL_Z;
  return (
    z +
    (z ** 3 + z) / (4 * degreesOfFreedom) +
    (5 * z ** 5 + 16 * z ** 3 + 3 * z) / (96 * degreesOfFreedom ** 2)
  );
}

/**
 * The check with the greatest Welch's t between makes and misses, among those whose difference
 * exceeds both chance and the check's measurement error. A rough estimate is never named.
 */
export function findSeparatingCheck({ makes, misses }: OutcomeSummary): SeparatingCheck | null {
  const smallerCount = Math.min(makes.kickCount, misses.kickCount);
  if (smallerCount < MIN_GROUP_SIZE) return null;

  let separatingCheck: SeparatingCheck | null = null;
  // The smaller group's degrees of freedom are a lower bound on Welch's.
  let thresholdT = computeCriticalT(smallerCount - 1);
  for (const [checkIndex, checkKey] of CHECK_KEYS.entries()) {
    const { tolerance, isRoughEstimate } = CHECK_ACCURACY[checkKey];
    const make = describeGroup(makes, checkIndex);
    const miss = describeGroup(misses, checkIndex);
    const difference = Math.abs(make.mean - miss.mean);
    const t = difference / Math.sqrt(make.varianceOfMean + miss.varianceOfMean);
    if (isRoughEstimate || difference <= tolerance || t <= thresholdT) continue;
    thresholdT = t;
    separatingCheck = { checkKey, makeMean: make.mean, missMean: miss.mean };
  }
  return separatingCheck;
}
