import { weakMapMemoize } from 'reselect';

import type { KickDay } from '../../schemas/kickDay';
import type { Kicker } from '../../schemas/kicker';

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
