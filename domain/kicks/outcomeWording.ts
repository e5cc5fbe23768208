import type { Hash, KickSpot } from '../../schemas/kick';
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
