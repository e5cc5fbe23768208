import { daysInWeek } from 'date-fns/constants';

import { countRecentEntries } from './entries';
import type { KickDay } from '../../schemas/kickDay';
import type { Level } from '../../schemas/terms';
import type { LocalDate } from '../../utils/localDate';
import { computeSafeDailyKickCount, SAFE_WEEKLY_KICK_COUNTS } from '../plan/volume';

/** Suggests stopping once `days`, which hold one kicker's kicks, reach a safe count. */
export function findRestAdvice(
  days: readonly KickDay[],
  level: Level,
  today: LocalDate,
): string | null {
  const dayKickCount = countRecentEntries(days, today, 1);
  const weekKickCount = countRecentEntries(days, today, daysInWeek);

  if (dayKickCount >= computeSafeDailyKickCount(level)) {
    return `That’s ${dayKickCount} kicks today, enough for your level. Time to stop.`;
  }
  if (weekKickCount >= SAFE_WEEKLY_KICK_COUNTS[level]) {
    return `That’s ${weekKickCount} kicks in seven days, enough for your level. Time to stop.`;
  }
  return null;
}
