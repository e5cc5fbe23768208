import { weakMapMemoize } from 'reselect';

import type { Kick } from '../../schemas/kick';
import type { Attempt, KickDay, Practice } from '../../schemas/kickDay';
import { addLocalDays, type LocalDate } from '../../utils/localDate';

/** A kick of a practice, with or without video. */
export type PracticeEntry = Kick | Attempt;

export function isFilmed(entry: PracticeEntry): entry is Kick {
  return 'status' in entry;
}

/** Newest first. */
export const listDayEntries = weakMapMemoize(({ kicks, attempts }: KickDay): PracticeEntry[] =>
  attempts.length === 0
    ? kicks
    : [...attempts, ...kicks].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
);

export function countEntries(days: readonly KickDay[]): number {
  return days.reduce((count, { kicks, attempts }) => count + kicks.length + attempts.length, 0);
}

/** Of the `dayCount` days that end with `today`. */
export function countRecentEntries(
  days: readonly KickDay[],
  today: LocalDate,
  dayCount: number,
): number {
  const startDate = addLocalDays(today, 1 - dayCount);
  return countEntries(days.filter(({ date }) => date >= startDate && date <= today));
}

/** A day's kicks outside any hands-free practice are one practice, whose id is the date. */
export function getPracticeId(entry: Pick<PracticeEntry, 'practiceId' | 'localDate'>): string {
  return entry.practiceId ?? entry.localDate;
}

/** Oldest first. A practice can run past midnight, so every day is searched. */
export function listPracticeEntries(days: readonly KickDay[], practiceId: string): PracticeEntry[] {
  return days
    .flatMap((day) => listDayEntries(day).filter((entry) => getPracticeId(entry) === practiceId))
    .reverse();
}

/** Only a hands-free practice has a record. */
export function findPractice(days: readonly KickDay[], practiceId: string): Practice | undefined {
  return days.flatMap((day) => day.practices).find(({ id }) => id === practiceId);
}
