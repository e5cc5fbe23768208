import { weakMapMemoize } from 'reselect';

import type { KickMeasurements } from '../../schemas/analysis';
import type { KickSpot } from '../../schemas/kick';
import type { KickDay } from '../../schemas/kickDay';
import type { CheckResult } from '../../schemas/result';
import type { CheckKey, Foot, KickStyle, OutcomeResult } from '../../schemas/terms';
import { addLocalDays, type LocalDate } from '../../utils/localDate';
import { MAX_TRAVEL_DAY_COUNT } from '../kicks/kickDays';
import { listDayEntries } from '../practice/entries';

/** What the statistics read of a kick. An attempt without video lacks the optional fields. */
export interface SeasonKick {
  localDate: LocalDate;
  spot: KickSpot | null;
  outcome: OutcomeResult | null;
  practiceId?: string;
  answers?: { style: KickStyle; teeHeightIn?: number };
  foot?: Foot | null;
  measurements?: KickMeasurements | null;
  scores?: { overallScore: number; checks: Pick<CheckResult, 'checkKey' | 'band'>[] } | null;
}

export type ScoredKick = SeasonKick & { scores: NonNullable<SeasonKick['scores']> };

const SEASON_DAY_COUNT = 182;
const MAX_SEASON_KICK_COUNT = 1500;

/** Leaves out the days that a wrong clock dated in the future. `days` is newest first. */
export const listSeasonKicks = weakMapMemoize(
  (days: readonly KickDay[], today: LocalDate): SeasonKick[] => {
    const lastDate = addLocalDays(today, MAX_TRAVEL_DAY_COUNT);
    return days.flatMap((day) => (day.date > lastDate ? [] : listDayEntries(day)));
  },
);

function isScored(kick: SeasonKick): kick is ScoredKick {
  return Boolean(kick.scores);
}

export function hasEvidenceGap({ measurements }: SeasonKick, checkKey: CheckKey): boolean {
  return Boolean(measurements?.evidence?.[checkKey].gap);
}

/** Scores are comparable only under one engine version and one set of bands. */
export function hasSameScale(a: ScoredKick, b: ScoredKick): boolean {
  return (
    a.measurements?.engineVersion === b.measurements?.engineVersion &&
    a.scores.checks.every(({ checkKey, band }) => {
      const otherBand = b.scores.checks.find((check) => check.checkKey === checkKey)?.band;
      return band.min === otherBand?.min && band.max === otherBand.max;
    })
  );
}

/** The scored kicks that are comparable with the newest one. `kicks` is newest first. */
export function selectNewestScale(kicks: readonly SeasonKick[]): ScoredKick[] {
  const scoredKicks = kicks.filter(isScored);
  return scoredKicks.filter((kick) => hasSameScale(kick, scoredKicks[0]));
}

/** The 26 weeks that end with the newest kick. `kicks` is newest first. */
export function selectSeason(kicks: readonly SeasonKick[]): SeasonKick[] {
  if (kicks.length === 0) return [];
  const cutoffDate = addLocalDays(kicks[0].localDate, -SEASON_DAY_COUNT);
  return kicks.slice(0, MAX_SEASON_KICK_COUNT).filter(({ localDate }) => localDate > cutoffDate);
}
