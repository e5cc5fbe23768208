import type { Kick } from '../../schemas/kick';
import type { KickDay } from '../../schemas/kickDay';
import { addLocalDays, type LocalDate } from '../../utils/localDate';

/** A change of time zone can move the local date by up to this many days. */
export const MAX_TRAVEL_DAY_COUNT = 2;

export function createEmptyDay(date: LocalDate): KickDay {
  return {
    date,
    kicks: [],
    practices: [],
    attempts: [],
    damagedKicks: [],
    deletedKickIds: [],
    deletedScoredDates: [],
  };
}

export function isEmptyDay({ date: _, ...lists }: KickDay): boolean {
  return Object.values(lists).every(({ length }) => length === 0);
}

/** The kicks of one recording share its `createdAt`. */
function compareNewestFirst(a: Kick, b: Kick): number {
  if (a.createdAt === b.createdAt) return b.trimStartMs - a.trimStartMs;
  return a.createdAt < b.createdAt ? 1 : -1;
}

/** Adds `kick`, or replaces the row that has its id. */
export function upsertKick(day: KickDay, kick: Kick): KickDay {
  const otherKicks = day.kicks.filter(({ id }) => id !== kick.id);
  return { ...day, kicks: [kick, ...otherKicks].sort(compareNewestFirst) };
}

/** Drops the rows, damaged ones too, and lists their ids for the removal of their files. */
export function markKicksDeleted(
  day: KickDay,
  kickIds: ReadonlySet<string>,
  today: LocalDate,
): KickDay {
  const isDeleted = ({ id }: { id: string }): boolean => kickIds.has(id);
  const deletedIds = [...day.kicks, ...day.damagedKicks].filter(isDeleted).map(({ id }) => id);
  const scoredDates = day.kicks.filter(isDeleted).flatMap(({ scoredDate }) => scoredDate ?? []);
  const firstCountedDate = addLocalDays(today, -MAX_TRAVEL_DAY_COUNT);
  return {
    ...day,
    kicks: day.kicks.filter((kick) => !isDeleted(kick)),
    damagedKicks: day.damagedKicks.filter((kick) => !isDeleted(kick)),
    deletedKickIds: [...day.deletedKickIds, ...deletedIds],
    deletedScoredDates: [...day.deletedScoredDates, ...scoredDates].filter(
      (date) => date >= firstCountedDate,
    ),
  };
}

export function listKickIds({ kicks, damagedKicks }: KickDay): string[] {
  return [...kicks, ...damagedKicks].map(({ id }) => id);
}

/** Adds `day` to `days`, which is newest first, or replaces the day that has its date. */
export function upsertDay(days: readonly KickDay[], day: KickDay): KickDay[] {
  const newerDays = days.filter(({ date }) => date > day.date);
  return newerDays.concat(
    day,
    days.filter(({ date }) => date < day.date),
  );
}

/** Newest first. Of two days with one date, that of `newDays` is kept. */
export function mergeDays(days: readonly KickDay[], newDays: readonly KickDay[]): KickDay[] {
  const daysByDate = new Map([...days, ...newDays].map((day) => [day.date, day]));
  return [...daysByDate.values()].sort((a, b) => (a.date < b.date ? 1 : -1));
}
