import type { PeriodSummary, PeriodUnit } from '../../domain/progress/seasonPeriods';
import { formatCount } from '../../utils/formatCount';
import { formatLocalDate } from '../../utils/formatLocalDate';

export interface SeasonMetric {
  label: string;
  explanation: string;
  /** What to do when no charted period has a value. */
  emptyMessage: string;
  /** `rate` is drawn as bars from 0 to 100%. A `score` line breaks where the scale changes. */
  kind: 'rate' | 'distance' | 'score';
  getValue(summary: PeriodSummary): number | null;
  formatValue(value: number): string;
}

export const SEASON_METRICS: readonly SeasonMetric[] = [
  {
    label: 'Make rate',
    explanation:
      'The dash is what you usually make from those distances. A bar above it beat your usual.',
    emptyMessage: 'Mark where your kicks go to chart this.',
    kind: 'rate',
    getValue: ({ makeRate }) => makeRate.percent,
    formatValue: (percent) => `${percent}%`,
  },
  {
    label: 'Range',
    explanation: 'Your longest make from where you made at least half of your kicks.',
    emptyMessage: 'Mark a make and its distance to chart this.',
    kind: 'distance',
    getValue: ({ rangeYd }) => rangeYd,
    formatValue: (rangeYd) => `${rangeYd}\u00a0yd`,
  },
  {
    label: 'Average score',
    explanation: 'How close your form was to your targets.',
    emptyMessage: 'Analyse a kick to chart this.',
    kind: 'score',
    getValue: ({ averageScore }) => averageScore,
    formatValue: (score) => `${Math.round(score)}`,
  },
  {
    label: 'Consistency',
    explanation: 'How much your score varies from kick to kick. Lower is steadier.',
    emptyMessage: 'Analyse three kicks in one practice to chart this.',
    kind: 'score',
    getValue: ({ scoreSpread }) => scoreSpread,
    formatValue: (spread) => `±${Math.round(spread)}`,
  },
];

/** The first metric that has a value in any of `summaries`. */
export function findFirstChartedMetric(summaries: PeriodSummary[]): SeasonMetric {
  const hasValue = (metric: SeasonMetric): boolean =>
    summaries.some((summary) => metric.getValue(summary) !== null);
  return SEASON_METRICS.find(hasValue) ?? SEASON_METRICS[0];
}

export function formatMetric(metric: SeasonMetric, summary: PeriodSummary): string | null {
  const value = metric.getValue(summary);
  return value === null ? null : metric.formatValue(value);
}

export function describePeriodDate({ startDate }: PeriodSummary, unit: PeriodUnit): string {
  return formatLocalDate(startDate, unit === 'week' ? "'Week of' MMM d" : 'EEE, MMM d');
}

export function describePeriodKicks({ kickCount, meanDistanceYd }: PeriodSummary): string {
  const count = formatCount(kickCount, 'kick');
  return meanDistanceYd === null ? count : `${count}, around ${Math.round(meanDistanceYd)}\u00a0yd`;
}
