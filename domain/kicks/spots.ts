import type { Kick, KickSpot } from '../../schemas/kick';
import { MAKE_RANGE_YD } from '../../schemas/profile';

/** An extra point below the professional game. */
const DEFAULT_SPOT: KickSpot = { distanceYd: 20, hash: 'middle' };
const YARD_LINE_SPACING_YD = 5;

/** The spot of the newest kick that has one. `kicks` is newest first. */
export function findLastSpot(kicks: readonly Pick<Kick, 'spot'>[]): KickSpot {
  return kicks.find(({ spot }) => spot)?.spot ?? DEFAULT_SPOT;
}

/** The spot of `kick`, or else that of the last kick before it that has one. */
export function suggestSpot(kicks: readonly Kick[], kick: Kick): KickSpot {
  const earlierKicks = kicks.slice(kicks.indexOf(kick) + 1);
  return kick.spot ?? findLastSpot(earlierKicks);
}

/**
 * The likeliest corrections of `distanceYd`: on each side, the next yard line or a nearer distance
 * of `kicks`. Null at the end of the range.
 */
export function findAdjacentDistances(
  distanceYd: number,
  kicks: readonly Pick<Kick, 'spot'>[],
): Record<'shorterYd' | 'longerYd', number | null> {
  const usedDistancesYd = new Set(kicks.map(({ spot }) => spot?.distanceYd));

  function findNextDistance(stepYd: number): number | null {
    const { min, max } = MAKE_RANGE_YD;
    for (let nextYd = distanceYd + stepYd; nextYd >= min && nextYd <= max; nextYd += stepYd) {
      if (nextYd % YARD_LINE_SPACING_YD === 0 || usedDistancesYd.has(nextYd)) return nextYd;
    }
    return null;
  }

  return { shorterYd: findNextDistance(-1), longerYd: findNextDistance(1) };
}
