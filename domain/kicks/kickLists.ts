// Every list is newest first unless it says otherwise. A memoized function returns the same array
// for the same arguments, so a screen can select it from a store.
import { weakMapMemoize } from 'reselect';

import { MAX_TRAVEL_DAY_COUNT } from './kickDays';
import { isDoneKick, type DoneKick, type Kick, type KickSpot } from '../../schemas/kick';
import type { KickDay } from '../../schemas/kickDay';
import type { Kicker } from '../../schemas/kicker';
import { addLocalDays, type LocalDate } from '../../utils/localDate';

const RECENT_KICK_COUNT = 7;
/** An extra point below the professional game. */
const DEFAULT_SPOT: KickSpot = { distanceYd: 20, hash: 'middle' };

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

/** An unknown `kickerId` falls back to the first kicker, so that no kick is orphaned. */
export function findKicker(
  kickers: readonly Kicker[],
  kickerId: string | null,
): Kicker | undefined {
  return kickers.find(({ id }) => id === kickerId) ?? kickers[0];
}

/** `row` is a kick, an attempt or a recording. */
export function isOwnedBy(
  row: { kickerId: string },
  kicker: Kicker,
  kickers: readonly Kicker[],
): boolean {
  return findKicker(kickers, row.kickerId)?.id === kicker.id;
}

const filterKickerDay = weakMapMemoize(
  (day: KickDay, kickers: readonly Kicker[], kicker: Kicker): KickDay => {
    const isOwn = (row: { kickerId: string }): boolean => isOwnedBy(row, kicker, kickers);
    return { ...day, kicks: day.kicks.filter(isOwn), attempts: day.attempts.filter(isOwn) };
  },
);

/** `days` with only the kicks and attempts of `kicker`. */
export const filterKickerDays = weakMapMemoize(
  (days: KickDay[], kickers: readonly Kicker[], kicker: Kicker): KickDay[] =>
    kickers.length === 1 ? days : days.map((day) => filterKickerDay(day, kickers, kicker)),
);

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

/** The spot of the newest kick that has one. */
export function findLastSpot(kicks: readonly Pick<Kick, 'spot'>[]): KickSpot {
  return kicks.find(({ spot }) => spot)?.spot ?? DEFAULT_SPOT;
}

/** The spot of `kick`, or else that of the last kick before it that has one. */
export function suggestSpot(kicks: readonly Kick[], kick: Kick): KickSpot {
  const earlierKicks = kicks.slice(kicks.indexOf(kick) + 1);
  return kick.spot ?? findLastSpot(earlierKicks);
}
