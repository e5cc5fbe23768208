import type { Answers } from '../../schemas/profile';
import type { CheckKey, KickStyle, Level } from '../../schemas/terms';

/** A target range, in the check's unit. Both ends are inside it. */
export interface Band {
  min: number;
  max: number;
}

/** The profile answers that choose the bands. */
export type KickerCategory = Pick<Answers, 'level' | 'style' | 'teeHeightIn'>;

// For a ball on the ground. docs/scoring.md gives the basis of each figure.
const SOCCER_STYLE_BANDS: Record<CheckKey, Band> = {
  plant_depth: { min: -3, max: 13 },
  plant_knee_flex: { min: 23, max: 54 },
  hip_rotation: { min: 3, max: 22 },
  backswing_height: { min: 73, max: 109 },
  contact_trunk_lean: { min: -14, max: 4 },
  follow_through_height: { min: 92, max: 180 },
};

const COLLEGE_BANDS: Record<KickStyle, Record<CheckKey, Band>> = {
  soccer: SOCCER_STYLE_BANDS,
  straight_on: {
    ...SOCCER_STYLE_BANDS,
    plant_depth: { min: -35, max: -17 },
    hip_rotation: { min: -4, max: 11 },
    contact_trunk_lean: { min: -4, max: 4 },
  },
};

/** Each step below college level widens a band by this much at its two ends. */
const WIDENING_PER_STEP: Record<CheckKey, { below: number; above: number }> = {
  plant_depth: { below: 2, above: 1 },
  plant_knee_flex: { below: 1, above: 1 },
  hip_rotation: { below: 1, above: 1 },
  backswing_height: { below: 3, above: 1 },
  contact_trunk_lean: { below: 1, above: 1 },
  follow_through_height: { below: 7, above: 0 },
};

const STEP_COUNTS: Record<Level, number> = { college: 0, high_school: 1, adult: 2, youth: 4 };

/** In percent of leg length. A raised ball is struck later in the swing, from further back. */
const DEPTH_SHIFT_PER_TEE_INCH = -10;
/** With no answer, the band covers every tee from the ground up to this height. */
const MAX_ASSUMED_TEE_HEIGHT_IN = 0.5;

export function getBand(checkKey: CheckKey, { level, style, teeHeightIn }: KickerCategory): Band {
  const { min, max } = COLLEGE_BANDS[style][checkKey];
  const { below, above } = WIDENING_PER_STEP[checkKey];
  const stepCount = STEP_COUNTS[level];
  const shiftPerInch = checkKey === 'plant_depth' ? DEPTH_SHIFT_PER_TEE_INCH : 0;
  return {
    min: min - below * stepCount + shiftPerInch * (teeHeightIn ?? MAX_ASSUMED_TEE_HEIGHT_IN),
    max: max + above * stepCount + shiftPerInch * (teeHeightIn ?? 0),
  };
}

/** Negative below `band`, positive above it, and 0 inside it. */
export function computeExcess(value: number, { min, max }: Band): number {
  return Math.min(value - min, 0) + Math.max(value - max, 0);
}
