import type { LocalDate } from './localDate';

const DAY_MS = 86_400_000;

/** A date-only string parses as UTC midnight, so consecutive dates always differ by exactly 1. */
function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

/**
 * The number of consecutive days in `days`, which is newest first, that end today or yesterday.
 * Days after `today`, which travel to the west can produce, are ignored.
 */
export function computeStreak(days: readonly { date: LocalDate }[], today: LocalDate): number {
  let streak = 0;
  let previousDayNumber = toDayNumber(today);
  for (const { date } of days) {
    if (date > today) continue;
    const dayNumber = toDayNumber(date);
    if (previousDayNumber - dayNumber > 1) break;
    streak += 1;
    previousDayNumber = dayNumber;
  }
  return streak;
}
