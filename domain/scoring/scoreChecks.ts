import { getBand, type Band, type KickerCategory } from './bands';
import { CHECK_ACCURACY } from './checkAccuracy';
import { CHECK_KEYS, type CheckKey } from '../../schemas/terms';

export type Deviation = 'low' | 'within' | 'high';

export interface ScoredCheck {
  checkKey: CheckKey;
  /** An integer from 0 to 100. */
  score: number;
  measured: number;
  band: Band;
  tolerance: number;
  isRoughEstimate: boolean;
  /** Where `measured` lies against the band widened by `tolerance`. */
  deviation: Deviation;
}

const MAX_SCORE = 100;

/**
 * The distance beyond the band and the tolerance at which a check scores 0, in its unit. The less a
 * check repeats between copies of one video, the longer the distance.
 */
const ZERO_SCORE_DISTANCES: Record<CheckKey, number> = {
  plant_depth: 55,
  plant_knee_flex: 45,
  hip_rotation: 30,
  backswing_height: 50,
  contact_trunk_lean: 13,
  follow_through_height: 130,
};

/** Negative below the band, positive above it, and 0 within `tolerance` of it. */
function computeExcess(measured: number, band: Band, tolerance: number): number {
  if (measured < band.min - tolerance) return measured - (band.min - tolerance);
  if (measured > band.max + tolerance) return measured - (band.max + tolerance);
  return 0;
}

function toDeviation(excess: number): Deviation {
  if (excess === 0) return 'within';
  return excess < 0 ? 'low' : 'high';
}

/** Returns the six checks in the order of `CHECK_KEYS`. */
export function scoreChecks(
  measured: Record<CheckKey, number>,
  category: KickerCategory,
): ScoredCheck[] {
  return CHECK_KEYS.map((checkKey) => {
    const band = getBand(checkKey, category);
    const { tolerance, isRoughEstimate } = CHECK_ACCURACY[checkKey];
    const excess = computeExcess(measured[checkKey], band, tolerance);
    const lostFraction = Math.min(1, Math.abs(excess) / ZERO_SCORE_DISTANCES[checkKey]);
    return {
      checkKey,
      // Rounded down, so that only a check with no deviation scores 100.
      score: MAX_SCORE - Math.ceil(MAX_SCORE * lostFraction),
      measured: measured[checkKey],
      band,
      tolerance,
      isRoughEstimate,
      deviation: toDeviation(excess),
    };
  });
}

export function computeOverallScore(scoredChecks: readonly Pick<ScoredCheck, 'score'>[]): number {
  const scoreSum = scoredChecks.reduce((sum, { score }) => sum + score, 0);
  return Math.round(scoreSum / scoredChecks.length);
}
