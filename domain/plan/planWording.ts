import { countPracticedDays, type CurrentWeek } from './currentWeek';
import { PLAN_WEEK_COUNT, type WeekVolume } from '../../schemas/plan';
import { formatCount } from '../../utils/formatCount';
import type { LocalDate } from '../../utils/localDate';

export function describeWeekNo({ week, roundNo }: CurrentWeek): string {
  return roundNo === 1
    ? `Week ${week.weekNo} of ${PLAN_WEEK_COUNT}`
    : `Week ${week.weekNo} · Round ${roundNo}`;
}

export function describePracticeCount(
  { week, dates }: CurrentWeek,
  practicedDates: ReadonlySet<LocalDate>,
): string {
  const doneCount = countPracticedDays(dates, practicedDates);
  const plannedCount = week.volume.practiceDayCount;
  return doneCount > plannedCount
    ? `${doneCount} days this week, ${plannedCount} planned`
    : `${doneCount} of ${formatCount(plannedCount, 'day')} this week`;
}

export function describeDrillVolume(volume: WeekVolume): string {
  const summary = `Start each practice with the drill: ${volume.drillRepsPerWeek} reps over the week.`;
  const noBallDayCount = volume.practiceDayCount - volume.kickingDayCount;
  if (noBallDayCount === 0) return summary;
  const otherDays = noBallDayCount === 1 ? 'day' : `${noBallDayCount} days`;
  return `${summary} On your other ${otherDays}, walk through it without a ball to rest your leg.`;
}
