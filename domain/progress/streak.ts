import { millisecondsInDay } from 'date-fns/constants';

import type { KickDay } from '../../schemas/kickIndex';
import type { LocalDate } from '../../utils/localDate';

type StreakDay = Pick<KickDay, 'date' | 'mergedStreak'>;

/** A date-only string parses as UTC midnight, so consecutive dates always differ by exactly 1. */
function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / millisecondsInDay;
}

/**
 * The number of consecutive days in `days`, which is newest first, that end today or yesterday.
 * Days after `today`, which travel to the west can produce, are ignored.
 */
export function computeStreak(days: readonly StreakDay[], today: LocalDate): number {
  const newestIndex = days.findIndex(({ date }) => date <= today);
  if (newestIndex === -1) return 0;
  const newestDayNumber = toDayNumber(days[newestIndex].date);
  if (toDayNumber(today) - newestDayNumber > 1) return 0;

  // Binary search: a run has no gap exactly when its dates span as many days as it has rows.
  let [minRowCount, maxRowCount] = [1, days.length - newestIndex];
  while (minRowCount < maxRowCount) {
    const rowCount = Math.ceil((minRowCount + maxRowCount) / 2);
    const spanDays = newestDayNumber - toDayNumber(days[newestIndex + rowCount - 1].date) + 1;
    if (spanDays === rowCount) minRowCount = rowCount;
    else maxRowCount = rowCount - 1;
  }
  const { mergedStreak = 1 } = days[newestIndex + minRowCount - 1];
  return minRowCount - 1 + mergedStreak;
}
