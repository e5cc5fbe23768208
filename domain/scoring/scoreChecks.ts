import { computeExcess, getBand, type Band, type KickerCategory } from './bands';
import { getCheckEvidence } from './checkEvidence';
import verdictMargin from './verdictMargin.json';
import { judgeValue } from './verdicts';
import type { KickMeasurements } from '../../schemas/analysis';
import type { UnclearReason } from '../../schemas/result';
import { CHECK_KEYS, type CheckKey, type Verdict } from '../../schemas/terms';
import { computeMean } from '../../utils/statistics';

export interface ScoredCheck {
  checkKey: CheckKey;
  /** An integer from 0 to 100. */
  score: number;
  measured: number;
  band: Band;
  /** The mean absolute error of `measured`. */
  expectedError: number;
  verdict: Verdict;
  /** Null unless `verdict` is `unclear`. */
  unclearReason: UnclearReason | null;
}

const MAX_SCORE = 100;
const BAND_EDGE_SCORE = 85;

/**
 * The distance outside the band at which a check scores 0, in its unit. Shorter ones tell kicks
 * apart, and longer ones keep the score steady between copies of a video.
 */
const ZERO_SCORE_DISTANCES: Record<CheckKey, number> = {
  plant_depth: 18,
  plant_knee_flex: 14,
  hip_rotation: 9,
  backswing_height: 22,
  contact_trunk_lean: 4,
  follow_through_height: 15,
};

/** Measurements without evidence have twice the error, so each miss costs half as much. */
const NO_EVIDENCE_DISTANCE_SCALE = 2;

/** A parabola from the middle of the band to its edge, then a straight line to 0. */
function scoreValue(value: number, band: Band, zeroScoreDistance: number): number {
  const distance = Math.abs(computeExcess(value, band));
  if (distance > 0) return BAND_EDGE_SCORE * Math.max(0, 1 - distance / zeroScoreDistance);
  const offsetFraction = (2 * value - band.min - band.max) / (band.max - band.min);
  return MAX_SCORE - (MAX_SCORE - BAND_EDGE_SCORE) * offsetFraction ** 2;
}

/** Returns the six checks in the order of `CHECK_KEYS`. */
export function scoreChecks(
  measurements: Pick<KickMeasurements, 'measured' | 'evidence'>,
  category: KickerCategory,
): ScoredCheck[] {
  const distanceScale = measurements.evidence ? 1 : NO_EVIDENCE_DISTANCE_SCALE;
  return CHECK_KEYS.map((checkKey) => {
    const measured = measurements.measured[checkKey];
    const band = getBand(checkKey, category);
    const { expectedError, gap } = getCheckEvidence(measurements, checkKey);
    const margin = verdictMargin.errorFraction * expectedError;
    const verdict = gap ? 'unclear' : judgeValue(measured, band, margin);
    return {
      checkKey,
      score: Math.round(scoreValue(measured, band, distanceScale * ZERO_SCORE_DISTANCES[checkKey])),
      measured,
      band,
      expectedError,
      verdict,
      unclearReason: verdict === 'unclear' ? (gap ?? 'near_edge') : null,
    };
  });
}

export function computeOverallScore(scoredChecks: readonly Pick<ScoredCheck, 'score'>[]): number {
  return Math.round(computeMean(scoredChecks.map(({ score }) => score)));
}
