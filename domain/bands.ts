import type { CheckKey, KickStyle, Level } from '../schemas/terms';

/** A target range, in the check's unit. Both ends are inside it. */
export interface Band {
  min: number;
  max: number;
}

/** The profile answers that choose the bands. */
export interface KickerCategory {
  level: Level;
  style: KickStyle;
}

// Every figure is an estimate; docs/measurement.md gives the basis of each.
const BAND_CENTERS: Record<CheckKey, Record<KickStyle, number>> = {
  plant_depth: { soccer: -4, straight_on: -26 },
  plant_knee_flex: { soccer: 34, straight_on: 34 },
  hip_rotation: { soccer: 24, straight_on: 6 },
  backswing_height: { soccer: 80, straight_on: 70 },
  contact_trunk_lean: { soccer: 13, straight_on: 3 },
  follow_through_height: { soccer: 105, straight_on: 115 },
};

const BAND_HALF_WIDTHS: Record<CheckKey, Record<Level, number>> = {
  plant_depth: { youth: 12, high_school: 9, college: 7, adult: 9 },
  plant_knee_flex: { youth: 14, high_school: 11, college: 9, adult: 11 },
  hip_rotation: { youth: 9, high_school: 7, college: 5, adult: 7 },
  backswing_height: { youth: 18, high_school: 13, college: 10, adult: 13 },
  contact_trunk_lean: { youth: 6, high_school: 4, college: 3, adult: 4 },
  follow_through_height: { youth: 40, high_school: 30, college: 25, adult: 30 },
};

export function getBand(checkKey: CheckKey, { level, style }: KickerCategory): Band {
  const center = BAND_CENTERS[checkKey][style];
  const halfWidth = BAND_HALF_WIDTHS[checkKey][level];
  return { min: center - halfWidth, max: center + halfWidth };
}
