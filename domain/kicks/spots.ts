import type { Kick, KickSpot } from '../../schemas/kick';

/** An extra point below the professional game. */
const DEFAULT_SPOT: KickSpot = { distanceYd: 20, hash: 'middle' };

/** The spot of the newest kick that has one. `kicks` is newest first. */
export function findLastSpot(kicks: readonly Pick<Kick, 'spot'>[]): KickSpot {
  return kicks.find(({ spot }) => spot)?.spot ?? DEFAULT_SPOT;
}

/** The spot of `kick`, or else that of the last kick before it that has one. */
export function suggestSpot(kicks: readonly Kick[], kick: Kick): KickSpot {
  const earlierKicks = kicks.slice(kicks.indexOf(kick) + 1);
  return kick.spot ?? findLastSpot(earlierKicks);
}
