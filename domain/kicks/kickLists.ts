// Every list is newest first unless it says otherwise. A memoized function returns the same array
// for the same arguments, so a screen can select it from a store.
import { weakMapMemoize } from 'reselect';

import { MAX_TRAVEL_DAY_COUNT } from './kickDays';
import { isDoneKick, type DoneKick, type Kick } from '../../schemas/kick';
import type { KickDay } from '../../schemas/kickDay';
import { addLocalDays, type LocalDate } from '../../utils/localDate';

const RECENT_KICK_COUNT = 7;

export const listKicks = weakMapMemoize((days: readonly KickDay[]): Kick[] =>
  days.flatMap((day) => day.kicks),
);

export const listDoneKicks = weakMapMemoize((kicks: readonly Kick[]): DoneKick[] =>
  kicks.filter(isDoneKick),
);

const listUnfinishedDayKicks = weakMapMemoize((day: KickDay): Kick[] =>
  day.kicks.filter((kick) => !isDoneKick(kick)),
);

/** Oldest first. */
export const listUnfinishedKicks = weakMapMemoize((days: readonly KickDay[]): Kick[] =>
  days.flatMap((day) => listUnfinishedDayKicks(day)).reverse(),
);

export function findKick(days: readonly KickDay[], kickId: string): Kick | undefined {
  for (const day of days) {
    const kick = day.kicks.find(({ id }) => id === kickId);
    if (kick) return kick;
  }
}

/** The last seven done kicks. Kicks that a wrong clock dated in the future rank as the oldest. */
export function listRecentKicks(kicks: readonly Kick[], today: LocalDate): DoneKick[] {
  const doneKicks = listDoneKicks(kicks);
  const lastDate = addLocalDays(today, MAX_TRAVEL_DAY_COUNT);
  const futureKicks = doneKicks.filter(({ localDate }) => localDate > lastDate);
  const pastKicks = doneKicks.slice(futureKicks.length, futureKicks.length + RECENT_KICK_COUNT);
  return [...pastKicks, ...futureKicks].slice(0, RECENT_KICK_COUNT);
}

/** The newest of the kicks with the highest score. */
export function findBestKick(kicks: readonly DoneKick[]): DoneKick | undefined {
  return kicks.reduce(
    (best, kick) => (kick.scores.overallScore > best.scores.overallScore ? kick : best),
    kicks[0],
  );
}
