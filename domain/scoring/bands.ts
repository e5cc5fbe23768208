import type { CheckKey, KickStyle, Level } from '../../schemas/terms';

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
const SOCCER_STYLE_BANDS: Record<CheckKey, Band> = {
  plant_depth: { min: -7, max: 3 },
  plant_knee_flex: { min: 30, max: 44 },
  hip_rotation: { min: 18, max: 27 },
  backswing_height: { min: 69, max: 88 },
  contact_trunk_lean: { min: 11, max: 15 },
  follow_through_height: { min: 88, max: 180 },
};

const COLLEGE_BANDS: Record<KickStyle, Record<CheckKey, Band>> = {
  soccer: SOCCER_STYLE_BANDS,
  straight_on: {
    ...SOCCER_STYLE_BANDS,
    plant_depth: { min: -31, max: -18 },
    hip_rotation: { min: 0, max: 10 },
    backswing_height: { min: 59, max: 88 },
    contact_trunk_lean: { min: -2, max: 4 },
  },
};

/** Each step below college level widens a band by this much at its two ends. */
const WIDENING_PER_STEP: Record<CheckKey, { below: number; above: number }> = {
  plant_depth: { below: 3, above: 1 },
  plant_knee_flex: { below: 2, above: 1 },
  hip_rotation: { below: 2, above: 1 },
  backswing_height: { below: 4, above: 2 },
  contact_trunk_lean: { below: 1, above: 1 },
  follow_through_height: { below: 8, above: 0 },
};

const STEP_COUNTS: Record<Level, number> = { college: 0, high_school: 1, adult: 2, youth: 4 };

export function getBand(checkKey: CheckKey, { level, style }: KickerCategory): Band {
  const { min, max } = COLLEGE_BANDS[style][checkKey];
  const { below, above } = WIDENING_PER_STEP[checkKey];
  return { min: min - below * STEP_COUNTS[level], max: max + above * STEP_COUNTS[level] };
}
