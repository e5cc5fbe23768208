import {
  computePValue,
  fitSlope,
  sumSquares,
  type RegressionSample,
  type SlopeFit,
} from './fitSlope';
import { hasOutcome, isMake } from './makeRate';
import { listFactors, type Factor, type FactorKey, type FactorSide } from './missFactors';
import { selectSeason, type SeasonKick } from './seasonKicks';
import type { Answers } from '../../schemas/profile';
import type { KickStyle } from '../../schemas/terms';
import { computeMean } from '../../utils/statistics';
import type { MissResult } from '../drills/usualCauses';

/** Left to right, as the kicker sees them. */
export const MISS_RESULTS: readonly MissResult[] = ['wide_left', 'short', 'wide_right'];

/** The fewest makes, and the fewest misses, that are compared. */
const MIN_GROUP_SIZE = 8;
/** Older kicks could show a fault that the kicker has since corrected. */
const MAX_KICK_COUNT = 200;
/** Bounds the chance of any false cause. All comparisons of all three misses share it. */
const SIGNIFICANCE_LEVEL = 0.035;

export interface FactorComparison {
  factorKey: FactorKey;
  makeValues: number[];
  missValues: number[];
  side: FactorSide;
  /** Two-sided, for the difference at equal distance. */
  pValue: number;
  /** Null when the difference is too small, or on a side that cannot cause the miss. */
  drillId: string | null;
}

export type LikelyCause = FactorComparison & { drillId: string };

export interface MissAnalysis {
  result: MissResult;
  /** Includes the misses that were not measured. */
  missCount: number;
  /** The measured kicks that a comparison still lacks. */
  requiredCounts: { makeCount: number; missCount: number };
  /** One for each factor that has enough values. */
  comparisons: FactorComparison[];
  likelyCause: LikelyCause | null;
}

/**
 * Misses can vary more than makes, so the error is the larger of the classical and the sandwich
 * estimate, and the degrees of freedom follow the effective sample size, as in Welch's test.
 */
function allowUnequalVariances(fit: SlopeFit): SlopeFit {
  const { weights, residuals, standardError } = fit;
  const effectiveCount = sumSquares(weights) ** 2 / sumSquares(weights.map((w) => w ** 2));
  const degreesOfFreedom = Math.max(1, effectiveCount - 2);
  const sandwichVariance = sumSquares(weights.map((weight, index) => weight * residuals[index]));
  const sandwichError = Math.sqrt((sandwichVariance * effectiveCount) / degreesOfFreedom);
  return { ...fit, standardError: Math.max(standardError, sandwichError), degreesOfFreedom };
}

/** `x` is 1 for a miss. Distance and tee height change the swing, so both are held equal. */
function listSamples(factor: Factor, kicks: SeasonKick[]): RegressionSample[] {
  return kicks.flatMap((kick) => {
    const y = factor.getValue(kick) ?? null;
    if (y === null) return [];
    const covariate = factor.key === 'distance' ? undefined : kick.spot?.distanceYd;
    const stratum = [kick.spot === null, kick.answers?.teeHeightIn].join();
    return { x: isMake(kick) ? 0 : 1, y, covariate, stratum };
  });
}

function compareFactor(
  factor: Factor,
  [makes, misses]: SeasonKick[][],
  style: KickStyle,
): FactorComparison | null {
  const groups = [listSamples(factor, makes), listSamples(factor, misses)];
  if (groups.some((samples) => samples.length < MIN_GROUP_SIZE)) return null;

  const [makeValues, missValues] = groups.map((samples) => samples.map(({ y }) => y));
  const difference = computeMean(missValues) - computeMean(makeValues);
  const side = difference > 0 ? 'high' : 'low';
  const fit = fitSlope(groups.flat());
  return {
    factorKey: factor.key,
    makeValues,
    missValues,
    side,
    // The means that the user sees must differ in the direction that was tested.
    pValue: fit && fit.slope * difference > 0 ? 2 * computePValue(allowUnequalVariances(fit)) : 1,
    drillId: Math.abs(difference) > factor.minDifference ? factor.getDrillId(side, style) : null,
  };
}

function countMissingValues(factors: Factor[], kicks: SeasonKick[]): number {
  const valueCounts = factors.map((factor) => listSamples(factor, kicks).length);
  return Math.max(0, MIN_GROUP_SIZE - Math.max(...valueCounts));
}

/** Distance is the cause only when nothing in the kick itself is. */
function findLikelyCause(comparisons: FactorComparison[], maxPValue: number): LikelyCause | null {
  const causes = comparisons
    .filter((comparison): comparison is LikelyCause => comparison.drillId !== null)
    .filter(({ pValue }) => pValue <= maxPValue)
    .sort((a, b) => a.pValue - b.pValue);
  return causes.find(({ factorKey }) => factorKey !== 'distance') ?? causes.at(0) ?? null;
}

/** The kicks whose misses are counted and compared. `kicks` is newest first. */
export function selectRecentOutcomes(kicks: readonly SeasonKick[]): SeasonKick[] {
  return selectSeason(kicks).filter(hasOutcome).slice(0, MAX_KICK_COUNT);
}

/**
 * Compares each kind of miss with the makes, among kicks of today's foot and style that the newest
 * engine version measured. `kicks` is newest first. Returns the order of `MISS_RESULTS`.
 */
export function analyzeMisses(
  kicks: readonly SeasonKick[],
  { foot, style }: Pick<Answers, 'foot' | 'style'>,
): MissAnalysis[] {
  const recentKicks = selectRecentOutcomes(kicks);
  const getEngineVersion = ({ measurements }: SeasonKick): number =>
    measurements?.engineVersion ?? 1;
  const measuredKicks = recentKicks.filter(
    (kick) => kick.measurements && kick.foot === foot && kick.answers?.style === style,
  );
  const engineVersion = Math.max(...measuredKicks.map(getEngineVersion));
  const comparableKicks = measuredKicks.filter((kick) => getEngineVersion(kick) === engineVersion);
  const makes = comparableKicks.filter(isMake);

  const analyses = MISS_RESULTS.map((result) => {
    const isThisMiss = ({ outcome }: SeasonKick): boolean => outcome === result;
    const misses = comparableKicks.filter(isThisMiss);
    const factors = listFactors(result);
    return {
      result,
      missCount: recentKicks.filter(isThisMiss).length,
      requiredCounts: {
        makeCount: countMissingValues(factors, makes),
        missCount: countMissingValues(factors, misses),
      },
      comparisons: factors.flatMap((factor) => compareFactor(factor, [makes, misses], style) ?? []),
    };
  });
  const maxPValue = SIGNIFICANCE_LEVEL / analyses.flatMap(({ comparisons }) => comparisons).length;
  return analyses.map((analysis) => ({
    ...analysis,
    likelyCause: findLikelyCause(analysis.comparisons, maxPValue),
  }));
}
