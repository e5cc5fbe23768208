import { listDoneKicks, listRecentKicks } from '../../domain/kicks/kickLists';
import { computeStreak } from '../../domain/progress/streak';
import { computeTotals } from '../../domain/progress/totals';
import type { Band } from '../../domain/scoring/bands';
import {
  CHECK_LABELS,
  CHECK_UNITS,
  describeBand,
  describeValue,
} from '../../domain/scoring/checkWording';
import { getCheckResult } from '../../domain/scoring/getCheckResult';
import type { CheckScore, Kick } from '../../schemas/kick';
import { CHECK_KEYS, type CheckKey } from '../../schemas/terms';
import type { LocalDate } from '../../utils/localDate';
import { computeMean } from '../../utils/statistics';

const MIN_TREND_KICK_COUNT = 2;

export interface ProgressFigure {
  label: string;
  /** Null without a done kick. */
  value: number | null;
}

export interface Trend {
  checkKey: CheckKey;
  label: string;
  /** Oldest first. */
  values: number[];
  /** The latest kick's band and tolerance. */
  band: Band;
  tolerance: number;
  isRoughEstimate: boolean;
  latestScore: number;
  latestLabel: string;
  targetLabel: string;
  /** The sample standard deviation, such as "±4°". */
  consistencyLabel: string;
}

interface ProgressViewModel {
  figures: ProgressFigure[];
  /** Empty with fewer than two kicks. */
  trends: Trend[];
}

function computeStandardDeviation(values: number[]): number {
  const mean = computeMean(values);
  const squareSum = values.reduce((sum, value) => sum + (value - mean) ** 2, 0);
  return Math.sqrt(squareSum / (values.length - 1));
}

/** `checks` are one check's results, newest first. */
function buildTrend(checks: CheckScore[]): Trend {
  const [{ checkKey, band, tolerance, isRoughEstimate, score, measured }] = checks;
  const values = checks.map((check) => check.measured).reverse();
  return {
    checkKey,
    label: CHECK_LABELS[checkKey],
    values,
    band,
    tolerance,
    isRoughEstimate,
    latestScore: score,
    latestLabel: describeValue(checkKey, measured),
    targetLabel: describeBand(checkKey, band),
    consistencyLabel: `±${Math.round(computeStandardDeviation(values))}${CHECK_UNITS[checkKey]}`,
  };
}

export function buildProgressViewModel(
  kicks: readonly Kick[],
  today: LocalDate,
): ProgressViewModel {
  const { kickCount, averageScore, bestScore } = computeTotals(listDoneKicks(kicks));
  const results = listRecentKicks(kicks, today).map((kick) => kick.scores);
  return {
    figures: [
      { label: 'Day streak', value: computeStreak(listDoneKicks(kicks), today) },
      { label: 'Total kicks', value: kickCount },
      { label: 'Average score', value: averageScore },
      { label: 'Best score', value: bestScore },
    ],
    trends:
      results.length < MIN_TREND_KICK_COUNT
        ? []
        : CHECK_KEYS.map((key) => buildTrend(results.map((result) => getCheckResult(result, key)))),
  };
}
