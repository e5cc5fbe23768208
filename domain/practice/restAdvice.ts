import { daysInWeek } from 'date-fns/constants';

import type { Level } from '../../schemas/terms';
import { addLocalDays, type LocalDate } from '../../utils/localDate';
import { SAFE_WEEKLY_KICK_COUNTS } from '../plan/volume';

/** The safe count of a week, divided by the level's kicking days. */
const SAFE_DAILY_KICK_COUNTS: Record<Level, number> = {
  youth: 25,
  high_school: 37,
  college: 37,
  adult: 27,
};

interface CountedDay {
  date: LocalDate;
  kicks: readonly unknown[];
  attempts: readonly unknown[];
}

/** Suggests stopping once `days`, which hold one kicker's kicks, reach a safe count. */
export function findRestAdvice(
  days: readonly CountedDay[],
  level: Level,
  today: LocalDate,
): string | null {
  const countKicksFrom = (startDate: LocalDate): number =>
    days
      .filter(({ date }) => date >= startDate && date <= today)
      .reduce((count, { kicks, attempts }) => count + kicks.length + attempts.length, 0);
  const dayCount = countKicksFrom(today);
  const weekCount = countKicksFrom(addLocalDays(today, 1 - daysInWeek));

  if (dayCount >= SAFE_DAILY_KICK_COUNTS[level]) {
    return `That’s ${dayCount} kicks today, enough for your level. Time to stop.`;
  }
  if (weekCount >= SAFE_WEEKLY_KICK_COUNTS[level]) {
    return `That’s ${weekCount} kicks in seven days, enough for your level. Time to stop.`;
  }
  return null;
}
