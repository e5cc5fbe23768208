import type { Hash, Kick, KickSpot } from '../../schemas/kick';
import type { OutcomeResult } from '../../schemas/terms';

export const RESULT_LABELS: Record<OutcomeResult, string> = {
  good: 'Good',
  wide_left: 'Wide left',
  wide_right: 'Wide right',
  short: 'Short',
};

export const HASH_LABELS: Record<Hash, string> = {
  left: 'Left hash',
  middle: 'Middle',
  right: 'Right hash',
};

/** Such as "35 yd, left hash". */
export function describeSpot({ distanceYd, hash }: KickSpot): string {
  return `${distanceYd} yd, ${HASH_LABELS[hash].toLowerCase()}`;
}

/** Such as "Good from 35 yd". Null without an outcome. */
export function describeOutcome({ outcome, spot }: Kick): string | null {
  if (!outcome) return null;
  return RESULT_LABELS[outcome] + (spot ? ` from ${spot.distanceYd}\u00A0yd` : '');
}
