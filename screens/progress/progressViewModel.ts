import { listDoneKicks, listRecentKicks } from '../../domain/kicks/kickLists';
import { computeSpread } from '../../domain/progress/scoreStatistics';
import { hasEvidenceGap } from '../../domain/progress/seasonKicks';
import { computeStreak } from '../../domain/progress/streak';
import { computeTotals } from '../../domain/progress/totals';
import type { Band } from '../../domain/scoring/bands';
import {
  CHECK_LABELS,
  describeBand,
  describeValue,
  formatCheckValue,
} from '../../domain/scoring/checkWording';
import { getCheckResult } from '../../domain/scoring/getCheckResult';
import { getVerdict } from '../../domain/scoring/verdicts';
import type { DoneKick, Kick } from '../../schemas/kick';
import { CHECK_KEYS, type CheckKey, type Verdict } from '../../schemas/terms';
import type { LocalDate } from '../../utils/localDate';

const MIN_TREND_KICK_COUNT = 2;

export interface ProgressFigure {
  label: string;
  /** Null without a done kick. */
  value: number | null;
}

export interface TrendPoint {
  value: number;
  /** The band that this kick was scored against. */
  band: Band;
  hasGap: boolean;
  /** Values are comparable only within one series: one engine version, foot and style. */
  seriesKey: string;
  axisLabel: string;
  description: string;
  targetLabel: string;
}

export interface Trend {
  label: string;
  /** Oldest first. */
  points: TrendPoint[];
  latestScore: number;
  latestVerdict: Verdict;
  /** The spread of the latest series, such as "±4°". Null with fewer than two clear values. */
  consistencyLabel: string | null;
}

interface ProgressViewModel {
  figures: ProgressFigure[];
  /** Empty with fewer than two kicks. */
  trends: Trend[];
}

function buildPoint(kick: DoneKick, checkKey: CheckKey, heightIn?: number): TrendPoint {
  const { measured, band } = getCheckResult(kick.scores, checkKey);
  const hasGap = hasEvidenceGap(kick, checkKey);
  return {
    value: measured,
    band,
    hasGap,
    seriesKey: [kick.measurements.engineVersion, kick.foot, kick.answers.style].join(),
    axisLabel: hasGap ? '?' : formatCheckValue(checkKey, measured, heightIn).replace(/\sin$/, '″'),
    description: hasGap ? 'unclear' : describeValue(checkKey, measured, heightIn).toLowerCase(),
    targetLabel: describeBand(checkKey, band, heightIn),
  };
}

/** `kicks` is newest first. */
function buildTrend(kicks: DoneKick[], checkKey: CheckKey, heightIn?: number): Trend {
  const points = kicks.map((kick) => buildPoint(kick, checkKey, heightIn));
  const latestCheck = getCheckResult(kicks[0].scores, checkKey);
  const values = points
    .filter(({ hasGap, seriesKey }) => !hasGap && seriesKey === points[0].seriesKey)
    .map(({ value }) => value);
  return {
    label: CHECK_LABELS[checkKey],
    points: points.reverse(),
    latestScore: latestCheck.score,
    latestVerdict: getVerdict(latestCheck),
    consistencyLabel:
      values.length < MIN_TREND_KICK_COUNT
        ? null
        : `±${formatCheckValue(checkKey, computeSpread(values), heightIn)}`,
  };
}

export function buildProgressViewModel(
  kicks: readonly Kick[],
  today: LocalDate,
  heightIn?: number,
): ProgressViewModel {
  const doneKicks = listDoneKicks(kicks);
  const recentKicks = listRecentKicks(kicks, today);
  const { kickCount, averageScore, bestScore } = computeTotals(doneKicks);
  return {
    figures: [
      { label: 'Day streak', value: computeStreak(doneKicks, today) },
      { label: 'Total kicks', value: kickCount },
      { label: 'Average score', value: averageScore },
      { label: 'Best score', value: bestScore },
    ],
    trends:
      recentKicks.length < MIN_TREND_KICK_COUNT
        ? []
        : CHECK_KEYS.map((checkKey) => buildTrend(recentKicks, checkKey, heightIn)),
  };
}
