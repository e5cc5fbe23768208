import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day in the phone's time zone, as YYYY-MM-DD. String order is date order. */
export type LocalDate = string;

export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** An instant, with the date and time that the phone's clock showed for it. */
export interface Timestamp {
  /** ISO 8601, in UTC. */
  createdAt: string;
  localDate: LocalDate;
  /** HH:MM:SS. */
  localTime: string;
}

export function createTimestamp(instant: Date): Timestamp {
  return {
    createdAt: instant.toISOString(),
    localDate: toLocalDate(instant),
    localTime: lightFormat(instant, 'HH:mm:ss'),
  };
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
