import { stdev } from 'jstat';

import type { ScoredKick } from './seasonKicks';
import { computeMean } from '../../utils/statistics';

const MIN_SPREAD_KICK_COUNT = 3;

function listScores(kicks: readonly ScoredKick[]): number[] {
  return kicks.map(({ scores }) => scores.overallScore);
}

/** The sample standard deviation. `values` must hold two or more. */
export function computeSpread(values: readonly number[]): number {
  return stdev(values, true);
}

export function computeAverageScore(kicks: readonly ScoredKick[]): number | null {
  return kicks.length === 0 ? null : computeMean(listScores(kicks));
}

/** Null with fewer than three kicks. */
export function computeScoreSpread(kicks: readonly ScoredKick[]): number | null {
  return kicks.length < MIN_SPREAD_KICK_COUNT ? null : computeSpread(listScores(kicks));
}
