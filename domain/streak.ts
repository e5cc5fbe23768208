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
  const newestIndex = days.findIndex(({ date }) => date <= today);
  if (newestIndex === -1) return 0;
  const newestDayNumber = toDayNumber(days[newestIndex].date);
  if (toDayNumber(today) - newestDayNumber > 1) return 0;

  // Binary search: a run has no gap exactly when its dates span as many days as it has entries.
  let [minStreak, maxStreak] = [1, days.length - newestIndex];
  while (minStreak < maxStreak) {
    const length = Math.ceil((minStreak + maxStreak) / 2);
    const spanDays = newestDayNumber - toDayNumber(days[newestIndex + length - 1].date) + 1;
    if (spanDays === length) minStreak = length;
    else maxStreak = length - 1;
  }
  return minStreak;
}
