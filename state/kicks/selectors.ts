import type { KickState } from './KickState';
import { countRemainingAnalyses } from '../../domain/dailyLimit';
import { getAnalysesCount } from '../../domain/kickSummary';
import type { LocalDate } from '../../domain/localDate';
import { computeStreak } from '../../domain/streak';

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
