import { daysInWeek } from 'date-fns/constants';

import type { Plan, PlanWeek } from '../../schemas/plan';
import { addLocalDays, countDaysBetween, type LocalDate } from '../../utils/localDate';

export interface CurrentWeek {
  week: PlanWeek;
  /** From 1. The day after week 12 ends is the first day of the next round's week 1. */
  roundNo: number;
  /** The week's seven dates, in order. The first falls on the weekday of the plan's start. */
  dates: LocalDate[];
}

export function listWeekDates(firstDate: LocalDate): LocalDate[] {
  return Array.from({ length: daysInWeek }, (_, dayIndex) => addLocalDays(firstDate, dayIndex));
}

export function getCurrentWeek(
  { startDate, isStarted, weeks }: Pick<Plan, 'startDate' | 'isStarted' | 'weeks'>,
  today: LocalDate,
): CurrentWeek {
  // `today` can precede `startDate` after travel westward or a change to the phone's clock.
  const firstDate = isStarted && startDate < today ? startDate : today;
  const elapsedWeekCount = Math.floor(countDaysBetween(firstDate, today) / daysInWeek);
  return {
    week: weeks[elapsedWeekCount % weeks.length],
    roundNo: Math.floor(elapsedWeekCount / weeks.length) + 1,
    dates: listWeekDates(addLocalDays(firstDate, elapsedWeekCount * daysInWeek)),
  };
}

/** The dates of the week that began `weekOffset` weeks before `currentWeek`. */
export function listEarlierWeekDates(currentWeek: CurrentWeek, weekOffset: number): LocalDate[] {
  return listWeekDates(addLocalDays(currentWeek.dates[0], -weekOffset * daysInWeek));
}

export function countPracticedDays(
  dates: readonly LocalDate[],
  practicedDates: ReadonlySet<LocalDate>,
): number {
  return dates.filter((date) => practicedDates.has(date)).length;
}
