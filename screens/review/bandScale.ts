import type { CheckResult } from '../../schemas/result';

/** Percent of the track's width. */
export interface Span {
  left: number;
  width: number;
}

interface BandScale {
  band: Span;
  /** The measured value with its tolerance on each side. */
  tolerance: Span;
  value: number;
}

const MARGIN_FRACTION = 0.06;

/** Places a check on a track that shows a band's width beyond each end of it, and the whole value. */
export function computeBandScale({
  band,
  measured,
  tolerance,
}: Pick<CheckResult, 'band' | 'measured' | 'tolerance'>): BandScale {
  const bandWidth = band.max - band.min;
  const min = Math.min(band.min - bandWidth, measured - tolerance);
  const max = Math.max(band.max + bandWidth, measured + tolerance);
  const toPercent = (value: number): number =>
    100 * (MARGIN_FRACTION + ((1 - 2 * MARGIN_FRACTION) * (value - min)) / (max - min));
  const toSpan = (start: number, end: number): Span => ({
    left: toPercent(start),
    width: toPercent(end) - toPercent(start),
  });

  return {
    band: toSpan(band.min, band.max),
    tolerance: toSpan(measured - tolerance, measured + tolerance),
    value: toPercent(measured),
  };
}
