import type { SeasonKick } from './seasonKicks';
import type { OutcomeResult } from '../../schemas/terms';
import { computeMean } from '../../utils/statistics';

/** Kicks within one bin count as equally hard. */
export const DISTANCE_BIN_YD = 5;

export interface MakeRate {
  makeCount: number;
  /** The kicks that have an outcome. */
  attemptCount: number;
  /** Rounded; null when `attemptCount` is 0. */
  percent: number | null;
}

export function hasOutcome({ outcome }: SeasonKick): boolean {
  return outcome !== null;
}

export function isMake({ outcome }: SeasonKick): boolean {
  return outcome === 'good';
}

export function countOutcomes(kicks: readonly SeasonKick[], result: OutcomeResult): number {
  return kicks.filter(({ outcome }) => outcome === result).length;
}

export function computeMakeRate(kicks: readonly SeasonKick[]): MakeRate {
  const makeCount = countOutcomes(kicks, 'good');
  const attemptCount = kicks.filter(hasOutcome).length;
  const percent = attemptCount === 0 ? null : Math.round((100 * makeCount) / attemptCount);
  return { makeCount, attemptCount, percent };
}

export function describeMakeRate({ makeCount, attemptCount }: MakeRate): string {
  return `${makeCount} of ${attemptCount} made`;
}

export function listMakeDistancesYd(kicks: readonly SeasonKick[]): number[] {
  return kicks.filter(isMake).flatMap(({ spot }) => spot?.distanceYd ?? []);
}

/** Null for a kick without a spot. */
export function getDistanceBin({ spot }: SeasonKick): number | null {
  return spot && Math.floor(spot.distanceYd / DISTANCE_BIN_YD);
}

/** Null when no kick has a spot. */
export function computeMeanDistanceYd(kicks: readonly SeasonKick[]): number | null {
  const distancesYd = kicks.flatMap(({ spot }) => spot?.distanceYd ?? []);
  return distancesYd.length === 0 ? null : computeMean(distancesYd);
}
