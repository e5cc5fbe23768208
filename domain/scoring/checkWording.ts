import type { Band } from './bands';
import type { AngleKey, CheckKey, Phase } from '../../schemas/terms';

export const PHASE_LABELS: Record<Phase, string> = {
  setup: 'Setup',
  approach: 'Approach',
  drive_step: 'Drive step',
  backswing: 'Backswing',
  contact: 'Contact',
  follow_through: 'Follow-through',
};

export const ANGLE_LABELS: Record<AngleKey, string> = {
  plant_knee: 'Plant knee',
  kicking_hip: 'Kicking hip',
  kicking_knee: 'Kicking knee',
  trunk_lean: 'Trunk lean',
};

export const CHECK_LABELS: Record<CheckKey, string> = {
  plant_depth: 'Plant depth',
  plant_knee_flex: 'Plant-knee bend',
  hip_rotation: 'Hip turn',
  backswing_height: 'Backswing height',
  contact_trunk_lean: 'Lean at contact',
  follow_through_height: 'Follow-through height',
};

/** Percentages are of leg length. */
export const CHECK_UNITS: Record<CheckKey, '%' | '°'> = {
  plant_depth: '%',
  plant_knee_flex: '°',
  hip_rotation: '°',
  backswing_height: '%',
  contact_trunk_lean: '°',
  follow_through_height: '%',
};

/** Kickers name the two sides of these checks instead of using a sign. */
const DIRECTION_WORDS: Partial<Record<CheckKey, { negative: string; positive: string }>> = {
  plant_depth: { negative: 'behind', positive: 'ahead' },
  contact_trunk_lean: { negative: 'toward the ball', positive: 'away' },
};

/** Heights over the planted ankle in percent of leg length: the knee is near 50, the hip near 100. */
const HEIGHT_WORDS = [
  { belowPercent: 40, words: 'Shin high' },
  { belowPercent: 62, words: 'Knee high' },
  { belowPercent: 88, words: 'Thigh high' },
  { belowPercent: 110, words: 'Hip high' },
  { belowPercent: 130, words: 'Waist high' },
  { belowPercent: 155, words: 'Chest high' },
];

const LEVEL_WITH_BALL_PERCENT = 2;

/** Thigh plus shank, as a fraction of standing height; docs/scoring.md gives the source. */
const LEG_LENGTH_FRACTION = 0.491;

// With `heightIn`, the kicker's height, each function below gives a length in inches.

/** The whole number that is shown for `value`. */
export function roundCheckValue(checkKey: CheckKey, value: number, heightIn?: number): number {
  const isInches = CHECK_UNITS[checkKey] === '%' && heightIn !== undefined;
  return Math.round(isInches ? (value / 100) * LEG_LENGTH_FRACTION * heightIn : value);
}

/** Adds the unit and a true minus sign to a number from `roundCheckValue`. */
export function appendCheckUnit(checkKey: CheckKey, rounded: number, heightIn?: number): string {
  const isInches = CHECK_UNITS[checkKey] === '%' && heightIn !== undefined;
  return `${rounded}${isInches ? '\u00A0in' : CHECK_UNITS[checkKey]}`.replace('-', '−');
}

/** Such as "−6°", "14%" or "5 in". */
export function formatCheckValue(checkKey: CheckKey, value: number, heightIn?: number): string {
  return appendCheckUnit(checkKey, roundCheckValue(checkKey, value, heightIn), heightIn);
}

export function formatDirectedValue(checkKey: CheckKey, value: number, heightIn?: number): string {
  const directions = DIRECTION_WORDS[checkKey];
  if (!directions || roundCheckValue(checkKey, value, heightIn) === 0) {
    return formatCheckValue(checkKey, value, heightIn);
  }
  const direction = value < 0 ? directions.negative : directions.positive;
  return `${formatCheckValue(checkKey, Math.abs(value), heightIn)} ${direction}`;
}

/** `percent` is of leg length. Such as "14%" or "5 in". */
export function formatLength(percent: number, heightIn?: number): string {
  return formatCheckValue('plant_depth', percent, heightIn);
}

function describeLength(percent: number, heightIn?: number): string {
  const amount = formatLength(percent, heightIn);
  return heightIn === undefined ? `${amount} of your leg` : amount;
}

function describePlantDepth(percent: number, heightIn?: number): string {
  if (Math.abs(percent) < LEVEL_WITH_BALL_PERCENT) return 'Level with the ball';
  const side = percent < 0 ? 'Behind the ball' : 'Ahead of the ball';
  return `${side} by ${describeLength(Math.abs(percent), heightIn)}`;
}

function describeLean(leanDeg: number): string {
  const rounded = Math.round(leanDeg);
  if (rounded === 0) return 'Upright';
  return `${Math.abs(rounded)}° ${rounded < 0 ? 'toward' : 'away from'} the ball`;
}

/** A measured value in the kicker's words, such as "Hip high (96% of your leg)". */
export function describeValue(checkKey: CheckKey, value: number, heightIn?: number): string {
  if (checkKey === 'plant_depth') return describePlantDepth(value, heightIn);
  if (checkKey === 'contact_trunk_lean') return describeLean(value);
  if (CHECK_UNITS[checkKey] === '°') return formatCheckValue(checkKey, value);
  const height = HEIGHT_WORDS.find(({ belowPercent }) => value < belowPercent);
  return `${height?.words ?? 'Shoulder high'} (${describeLength(value, heightIn)})`;
}

/** A target band in the kicker's words, such as "12% behind to 5% ahead" or "25–45°". */
export function describeBand(checkKey: CheckKey, band: Band, heightIn?: number): string {
  const upperBound = formatDirectedValue(checkKey, band.max, heightIn);
  return band.min >= 0
    ? `${roundCheckValue(checkKey, band.min, heightIn)}–${upperBound}`
    : `${formatDirectedValue(checkKey, band.min, heightIn)} to ${upperBound}`;
}
