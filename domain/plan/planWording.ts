import type { CurrentWeek } from './currentWeek';
import { PLAN_WEEK_COUNT, type WeekVolume } from '../../schemas/plan';
import { formatCount } from '../formatCount';
import type { LocalDate } from '../localDate';

export function describeWeekNo({ week, roundNo }: CurrentWeek): string {
  return roundNo === 1
    ? `Week ${week.weekNo} of ${PLAN_WEEK_COUNT}`
    : `Week ${week.weekNo} · Round ${roundNo}`;
}

export function describePracticeCount(
  { week, dates }: CurrentWeek,
  practiceDates: readonly LocalDate[],
): string {
  const doneCount = dates.filter((date) => practiceDates.includes(date)).length;
  const plannedCount = week.volume.practiceDayCount;
  return doneCount > plannedCount
    ? `${doneCount} days this week, ${plannedCount} planned`
    : `${doneCount} of ${formatCount(plannedCount, 'day')} this week`;
}

export function describeVolume(volume: WeekVolume): string {
  const { practiceDayCount, kickingDayCount, kicksPerDay, maxDistanceYd, drillRepsPerWeek } =
    volume;
  const summary =
    `Up to ${kicksPerDay} kicks a day on ${formatCount(kickingDayCount, 'day')}, from ${maxDistanceYd} yards or closer. ` +
    `The drill is part of that: ${drillRepsPerWeek} reps over the week.`;
  const noBallDayCount = practiceDayCount - kickingDayCount;
  if (noBallDayCount === 0) return summary;
  return `${summary} Rest your leg on ${formatCount(noBallDayCount, 'more day')} by walking through the drill without a ball.`;
}
