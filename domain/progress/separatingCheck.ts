import type { OutcomeSummary } from './outcomeSummary';
import { CHECK_KEYS, type CheckKey } from '../../schemas/terms';
import { computeMean } from '../../utils/statistics';
import { TYPICAL_ERRORS } from '../scoring/typicalErrors';

/** The fewest makes, and the fewest misses, that are compared. */
export const MIN_GROUP_SIZE = 8;

/** Two-sided p = 0.005 for each check. Six checks then stay under 5%, with room for skewed data. */
const CRITICAL_Z = 2.807;

interface SeparatingCheck {
  checkKey: CheckKey;
  makeMean: number;
  missMean: number;
}

interface GroupStatistics {
  count: number;
  mean: number;
  variance: number;
}

function describeGroup(group: OutcomeSummary['makes'], checkKey: CheckKey): GroupStatistics {
  const values = group.map((measured) => measured[checkKey]);
  const mean = computeMean(values);
  const squareSum = values.reduce((sum, value) => sum + (value - mean) ** 2, 0);
  return { count: values.length, mean, variance: squareSum / (values.length - 1) };
}

/**
 * The larger of Welch's and the pooled estimate. Welch's alone is too small when a small group is
 * tight by chance, and the pooled one alone when a small group is truly wide.
 */
function computeStandardError(a: GroupStatistics, b: GroupStatistics): number {
  const pooledVariance =
    ((a.count - 1) * a.variance + (b.count - 1) * b.variance) / (a.count + b.count - 2);
  return Math.sqrt(
    Math.max(
      a.variance / a.count + b.variance / b.count,
      pooledVariance / a.count + pooledVariance / b.count,
    ),
  );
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
 * The check with the greatest t statistic between makes and misses, among those whose difference
 * exceeds both chance and the check's measurement error.
 */
export function findSeparatingCheck({ makes, misses }: OutcomeSummary): SeparatingCheck | null {
  const smallerCount = Math.min(makes.length, misses.length);
  if (smallerCount < MIN_GROUP_SIZE) return null;

  let separatingCheck: SeparatingCheck | null = null;
  // The smaller group's degrees of freedom are a lower bound on Welch's.
  let thresholdT = computeCriticalT(smallerCount - 1);
  for (const checkKey of CHECK_KEYS) {
    const make = describeGroup(makes, checkKey);
    const miss = describeGroup(misses, checkKey);
    const difference = Math.abs(make.mean - miss.mean);
    const t = difference / computeStandardError(make, miss);
    if (difference <= TYPICAL_ERRORS[checkKey] || t <= thresholdT) continue;
    thresholdT = t;
    separatingCheck = { checkKey, makeMean: make.mean, missMean: miss.mean };
  }
  return separatingCheck;
}
