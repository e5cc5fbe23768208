import { weakMapMemoize } from 'reselect';

import { listUnfinishedKicks } from './kickLists';
import type { DailyUsage } from '../../schemas/api';
import type { KickDay } from '../../schemas/kickDay';
import type { LocalDate } from '../../utils/localDate';
import { countRemainingAnalyses } from '../subscription/dailyLimit';

interface DailyCountInputs {
  /** Of every kicker: they share the limit. */
  days: readonly KickDay[];
  serverUsage: DailyUsage | null;
  today: LocalDate;
}

const countDayAnalyses = weakMapMemoize(
  (day: KickDay, date: LocalDate): number =>
    day.kicks.filter(({ scoredDate }) => scoredDate === date).length +
    day.deletedScoredDates.filter((scoredDate) => scoredDate === date).length,
);

/** The 57 of "57 of 60 left", by this phone's count or the server's, whichever is greater. */
export function countAnalysesLeft({ days, serverUsage, today }: DailyCountInputs): number {
  const localCount = days.reduce((count, day) => count + countDayAnalyses(day, today), 0);
  const serverCount = serverUsage?.date === today ? serverUsage.analysesCount : 0;
  return countRemainingAnalyses(Math.max(localCount, serverCount));
}

/**
 * How many more kicks that were filmed on `filmedDate` can be queued. Only the waiting kicks of that
 * date reserve an analysis, so a backlog never stops filming.
 */
export function countQueueCapacity(inputs: DailyCountInputs, filmedDate: LocalDate): number {
  const waitingKicks = listUnfinishedKicks(inputs.days).filter(
    ({ localDate }) => localDate === filmedDate,
  );
  return Math.max(0, countAnalysesLeft(inputs) - waitingKicks.length);
}
