import { computeMakeRate, type MakeRate } from './makeRate';
import type { SeasonKick } from './seasonKicks';
import { HASHES, type Hash } from '../../schemas/kick';
import { groupBy } from '../../utils/groupBy';

/** The ranges that box scores use. */
const RANGE_LABELS = ['10–19', '20–29', '30–39', '40–49', '50+'];
const RANGE_WIDTH_YD = 10;

export interface DistanceRange {
  label: string;
  makeRate: MakeRate;
  /** Left to right. */
  zones: { hash: Hash; makeRate: MakeRate }[];
}

function getRangeIndex({ spot }: SeasonKick): number | null {
  return spot && Math.min(Math.floor(spot.distanceYd / RANGE_WIDTH_YD), RANGE_LABELS.length) - 1;
}

/** Nearest to the goal posts first. A kick without a spot is in no range. */
export function listDistanceRanges(kicks: readonly SeasonKick[]): DistanceRange[] {
  const kicksByRange = groupBy(kicks, getRangeIndex);
  return RANGE_LABELS.map((label, rangeIndex) => {
    const rangeKicks = kicksByRange.get(rangeIndex) ?? [];
    const zones = HASHES.map((hash) => ({
      hash,
      makeRate: computeMakeRate(rangeKicks.filter(({ spot }) => spot?.hash === hash)),
    }));
    return { label, makeRate: computeMakeRate(rangeKicks), zones };
  });
}
