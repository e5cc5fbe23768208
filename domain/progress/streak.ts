import { millisecondsInDay } from 'date-fns/constants';

import type { LocalDate } from '../../utils/localDate';

/** A date-only string parses as UTC midnight, so consecutive dates always differ by exactly 1. */
function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / millisecondsInDay;
}

/** The number of consecutive days, ending today or yesterday, that have one of `kicks`. */
export function computeStreak(
  kicks: readonly { localDate: LocalDate }[],
  today: LocalDate,
): number {
  const dates = new Set(kicks.map(({ localDate }) => localDate));
  const dayNumbers = new Set([...dates].map(toDayNumber));
  const lastDayNumber = toDayNumber(today) - (dates.has(today) ? 0 : 1);
  let streak = 0;
  while (dayNumbers.has(lastDayNumber - streak)) streak += 1;
  return streak;
}
