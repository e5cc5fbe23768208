import { weakMapMemoize } from 'reselect';

import {
  computePValue,
  fitSlope,
  sumSquares,
  type RegressionSample,
  type SlopeFit,
} from './fitSlope';
import { computeMeanDistanceYd, getDistanceBin, hasOutcome, isMake } from './makeRate';
import { computeAverageScore, computeScoreSpread } from './scoreStatistics';
import {
  hasEvidenceGap,
  selectNewestScale,
  selectSeason,
  type SeasonKick,
  type ScoredKick,
} from './seasonKicks';
import { CHECK_KEYS } from '../../schemas/terms';
import { groupBy } from '../../utils/groupBy';
import type { LocalDate } from '../../utils/localDate';
import { computeMean } from '../../utils/statistics';

type ChangeMetric = 'make_rate' | 'score' | 'score_spread' | 'distance';
type Direction = 'up' | 'down';

export interface SeasonChange {
  metric: ChangeMetric;
  direction: Direction;
  startDate: LocalDate;
  /**
   * The rounded means of the first and the last third. Null for make rates that a change of
   * distance makes incomparable.
   */
  values: { before: number; after: number } | null;
}

export type Finding = SeasonChange | 'no_change' | 'too_few_kicks';

/**
 * One-sided limits on the p-value. Their sum, 0.045, bounds the rate of false claims. The make rate
 * gets most, because a make or a miss carries the least information.
 */
const SIGNIFICANCE_LEVELS: Record<ChangeMetric, Record<Direction, number>> = {
  make_rate: { up: 0.033, down: 0.004 },
  score: { up: 0.002, down: 0.002 },
  score_spread: { up: 0.001, down: 0.001 },
  distance: { up: 0.001, down: 0.001 },
};

/** The smallest difference that is reported, in the metric's unit. */
const MIN_DIFFERENCES: Record<ChangeMetric, number> = {
  make_rate: 5,
  score: 3,
  score_spread: 2,
  distance: 4,
};

export const MIN_DAY_COUNT = 3;
export const MIN_OUTCOME_COUNT = 30;
/** The weight, in days, of the prior that shrinks the dispersion estimate toward 1. */
const DISPERSION_PRIOR_DAY_COUNT = 10;

interface DatedSample extends RegressionSample {
  localDate: LocalDate;
}

/** Oldest first, within a day too. */
function listDays<Item extends SeasonKick>(kicks: readonly Item[]): Item[][] {
  return [...groupBy([...kicks].reverse(), ({ localDate }) => localDate).values()];
}

function getOuterThirds<Item>(items: readonly Item[]): [Item[], Item[]] {
  const count = Math.round(items.length / 3);
  return [items.slice(0, count), items.slice(-count)];
}

function judgeTrend(metric: ChangeMetric, samples: DatedSample[], fit: SlopeFit | null): Finding {
  if (!fit) return 'no_change';
  const direction = fit.slope > 0 ? 'up' : 'down';
  if (computePValue(fit) > SIGNIFICANCE_LEVELS[metric][direction]) return 'no_change';

  const [before, after] = getOuterThirds(samples).map((third) =>
    Math.round(computeMean(third.map(({ y }) => y))),
  );
  return { metric, direction, startDate: samples[0].localDate, values: { before, after } };
}

function requireMinDifference(finding: Finding): Finding {
  if (typeof finding === 'string' || !finding.values) return finding;
  const { metric, direction, values } = finding;
  const difference = (direction === 'up' ? 1 : -1) * (values.after - values.before);
  return difference >= MIN_DIFFERENCES[metric] ? finding : 'no_change';
}

/** Inflates `standardError` for overdispersion: wind correlates the outcomes of one day. */
function correctForDispersion(fit: SlopeFit, samples: RegressionSample[]): SlopeFit {
  const days = [...groupBy(fit.residuals, (_, index) => samples[index].x).values()];
  const variance = fit.standardError ** 2 / sumSquares(fit.weights);
  const chiSquare =
    sumSquares(days.map((day) => computeMean(day) * Math.sqrt(day.length))) / variance;
  const dispersion =
    (chiSquare + DISPERSION_PRIOR_DAY_COUNT) / (days.length - 2 + DISPERSION_PRIOR_DAY_COUNT);
  return { ...fit, standardError: fit.standardError * Math.sqrt(Math.max(1, dispersion)) };
}

/** `x` is the day's index, so warming up or tiring within a day is no trend. */
function sampleKicks(
  kicks: SeasonKick[],
  getValues: (kick: SeasonKick) => Omit<RegressionSample, 'x'>,
): DatedSample[] | null {
  const days = listDays(kicks);
  if (days.length < MIN_DAY_COUNT || kicks.length < MIN_OUTCOME_COUNT) return null;
  return days.flatMap((day, x) =>
    day.map((kick) => ({ x, localDate: kick.localDate, ...getValues(kick) })),
  );
}

function findMakeRateChange(season: SeasonKick[]): Finding {
  const kicks = season.filter(hasOutcome);
  const samples = sampleKicks(kicks, (kick) => ({
    y: isMake(kick) ? 100 : 0,
    stratum: getDistanceBin(kick),
    covariate: kick.spot?.distanceYd,
  }));
  if (!samples) return 'too_few_kicks';

  const fit = fitSlope(samples);
  const finding = judgeTrend('make_rate', samples, fit && correctForDispersion(fit, samples));
  const [newerYd, olderYd] = getOuterThirds(kicks).map(computeMeanDistanceYd);
  const hasMoved = newerYd && olderYd && Math.abs(newerYd - olderYd) >= MIN_DIFFERENCES.distance;
  return typeof finding === 'object' && hasMoved ? { ...finding, values: null } : finding;
}

function findDistanceChange(season: SeasonKick[]): Finding {
  const kicks = season.filter((kick) => hasOutcome(kick) && kick.spot);
  const samples = sampleKicks(kicks, ({ spot }) => ({ y: spot?.distanceYd ?? 0 }));
  return samples ? judgeTrend('distance', samples, fitSlope(samples)) : 'too_few_kicks';
}

/** A day is one sample, because the camera's position shifts all of its scores together. */
function findFormChange(
  metric: ChangeMetric,
  days: ScoredKick[][],
  computeValue: (day: ScoredKick[]) => number | null,
): Finding {
  const samples = days.flatMap((day, x) => {
    const y = computeValue(day);
    return y === null ? [] : { x, y, localDate: day[0].localDate };
  });
  return samples.length > MIN_DAY_COUNT
    ? judgeTrend(metric, samples, fitSlope(samples))
    : 'too_few_kicks';
}

function hasFullEvidence(kick: SeasonKick): boolean {
  return !CHECK_KEYS.some((checkKey) => hasEvidenceGap(kick, checkKey));
}

/** Longer kicks can cause this by themselves. */
function isFormDecline({ metric, direction }: SeasonChange): boolean {
  return metric === (direction === 'down' ? 'score' : 'score_spread');
}

/** The most important change that the season supports. `kicks` is newest first. */
export const findSeasonChange = weakMapMemoize((kicks: readonly SeasonKick[]): Finding => {
  const season = selectSeason(kicks);
  const scoredDays = listDays(selectNewestScale(season).filter(hasFullEvidence));
  const findings = [
    findMakeRateChange(season),
    findFormChange('score', scoredDays, computeAverageScore),
    findFormChange('score_spread', scoredDays, computeScoreSpread),
    findDistanceChange(season),
  ].map(requireMinDifference);
  const changes = findings.filter((finding) => typeof finding === 'object');
  const isHarder = changes.some(
    ({ metric, direction }) => metric === 'distance' && direction === 'up',
  );
  const change = changes.find((candidate) => !(isHarder && isFormDecline(candidate)));
  return change ?? (findings.includes('no_change') ? 'no_change' : 'too_few_kicks');
});
