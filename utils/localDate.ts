import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day in the phone's time zone, as YYYY-MM-DD. String order is date order. */
export type LocalDate = string;

export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
