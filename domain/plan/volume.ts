import type { WeekVolume } from '../../schemas/plan';
import { MAKE_RANGE_YD, type Answers } from '../../schemas/profile';
import type { Level } from '../../schemas/terms';

// The counts are coaches' opinion; docs/training.md gives their basis.
export const SAFE_WEEKLY_KICK_COUNTS: Record<Level, number> = {
  youth: 75,
  high_school: 150,
  college: 150,
  adult: 110,
};

/** The plan's heaviest week. It stays under the safe count, to leave room for a game. */
const PEAK_VOLUMES: Record<Level, Pick<WeekVolume, 'kickingDayCount' | 'kicksPerDay'>> = {
  youth: { kickingDayCount: 3, kicksPerDay: 20 },
  high_school: { kickingDayCount: 4, kicksPerDay: 30 },
  college: { kickingDayCount: 4, kicksPerDay: 35 },
  adult: { kickingDayCount: 4, kicksPerDay: 25 },
};

/** Each week's fraction of the peak kick count and of the make range. Every fourth is lighter. */
const WEEK_LOADS = [0.7, 0.8, 0.9, 0.7, 0.8, 0.9, 1, 0.7, 0.9, 1, 1, 0.7];

export function computeSafeDailyKickCount(level: Level): number {
  return Math.floor(SAFE_WEEKLY_KICK_COUNTS[level] / PEAK_VOLUMES[level].kickingDayCount);
}

export function computeWeekVolume(answers: Answers, weekNo: number, drillReps: number): WeekVolume {
  const peakVolume = PEAK_VOLUMES[answers.level];
  const load = WEEK_LOADS[weekNo - 1];
  return {
    practiceDayCount: answers.daysPerWeek,
    kickingDayCount: Math.min(answers.daysPerWeek, peakVolume.kickingDayCount),
    kicksPerDay: Math.round(peakVolume.kicksPerDay * load),
    drillRepsPerWeek: drillReps * answers.daysPerWeek,
    maxDistanceYd: Math.max(MAKE_RANGE_YD.min, Math.round(answers.makeRangeYd * load)),
  };
}
