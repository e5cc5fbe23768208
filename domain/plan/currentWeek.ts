import type { Plan, PlanWeek } from '../../schemas/plan';
import { addLocalDays, countDaysBetween, type LocalDate } from '../localDate';

const DAYS_IN_WEEK = 7;

export interface CurrentWeek {
  week: PlanWeek;
  /** From 1. The day after week 12 ends is the first day of the next round's week 1. */
  roundNo: number;
  /** The week's seven dates, in order. The first falls on the weekday of the plan's start. */
  dates: LocalDate[];
}

export function getCurrentWeek(
  { startDate, weeks }: Pick<Plan, 'startDate' | 'weeks'>,
  today: LocalDate,
): CurrentWeek {
  // `today` can precede `startDate` after travel westward or a change to the phone's clock.
  const firstDate = today < startDate ? today : startDate;
  const elapsedWeekCount = Math.floor(countDaysBetween(firstDate, today) / DAYS_IN_WEEK);
  return {
    week: weeks[elapsedWeekCount % weeks.length],
    roundNo: Math.floor(elapsedWeekCount / weeks.length) + 1,
    dates: Array.from({ length: DAYS_IN_WEEK }, (_, dayIndex) =>
      addLocalDays(firstDate, elapsedWeekCount * DAYS_IN_WEEK + dayIndex),
    ),
  };
}
