import type { DoneKick } from '../../schemas/kick';
import { computeMean } from '../../utils/statistics';
import { findBestKick } from '../kicks/kickLists';

interface KickTotals {
  kickCount: number;
  /** Rounded. Null without a done kick, as is `bestScore`. */
  averageScore: number | null;
  bestScore: number | null;
}

export function computeTotals(kicks: readonly DoneKick[]): KickTotals {
  const bestKick = findBestKick(kicks);
  if (!bestKick) return { kickCount: 0, averageScore: null, bestScore: null };
  const averageScore = Math.round(computeMean(kicks.map(({ scores }) => scores.overallScore)));
  return { kickCount: kicks.length, averageScore, bestScore: bestKick.scores.overallScore };
}
