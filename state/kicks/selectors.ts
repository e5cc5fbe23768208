import type { KickState } from './KickState';
import { getAnalysesCount } from '../../domain/progress/kickSummary';
import { computeStreak } from '../../domain/progress/streak';
import { countRemainingAnalyses } from '../../domain/subscription/dailyLimit';
import type { LocalDate } from '../../utils/localDate';

type SummaryState = Pick<KickState, 'summary'>;

/** The 57 of "57 of 60 left". Only a kick that reaches done lowers it. */
export function selectRemainingAnalyses({ summary }: SummaryState, today: LocalDate): number {
  return countRemainingAnalyses(getAnalysesCount(summary, today));
}

/** How many more kicks can be queued today: each unfinished kick reserves one analysis. */
export function selectQueueCapacity(
  { summary, unfinishedKicks }: Pick<KickState, 'summary' | 'unfinishedKicks'>,
  today: LocalDate,
): number {
  return countRemainingAnalyses(getAnalysesCount(summary, today) + unfinishedKicks.length);
}

export function selectStreak({ summary }: SummaryState, today: LocalDate): number {
  return computeStreak(summary.days, today);
}

/** The number of done kicks that were created on `date`. */
export function selectDoneCount({ summary }: SummaryState, date: LocalDate): number {
  const day = summary.days.find((candidate) => candidate.date <= date);
  return day?.date === date ? day.doneCount : 0;
}
