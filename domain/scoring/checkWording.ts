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
  contact_trunk_lean: { negative: 'to the kicking side', positive: 'to the plant side' },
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

const LEVEL_WITH_BALL_PERCENT = 5;

/** Rounded, with its unit and a true minus sign, such as "−6°". */
export function formatCheckValue(checkKey: CheckKey, value: number): string {
  return `${Math.round(value)}${CHECK_UNITS[checkKey]}`.replace('-', '−');
}

function formatAmount(checkKey: CheckKey, value: number): string {
  const rounded = Math.round(value);
  const directions = DIRECTION_WORDS[checkKey];
  if (!directions || rounded === 0) return formatCheckValue(checkKey, rounded);
  const direction = rounded < 0 ? directions.negative : directions.positive;
  return `${formatCheckValue(checkKey, Math.abs(rounded))} ${direction}`;
}

function describePlantDepth(percent: number): string {
  if (Math.abs(percent) < LEVEL_WITH_BALL_PERCENT) return 'Level with the ball';
  const side = percent < 0 ? 'Behind the ball' : 'Ahead of the ball';
  return `${side} by ${Math.round(Math.abs(percent))}% of your leg`;
}

/** A measured value in the kicker's words, such as "Hip high (96% of your leg)". */
export function describeValue(checkKey: CheckKey, value: number): string {
  if (checkKey === 'plant_depth') return describePlantDepth(value);
  if (CHECK_UNITS[checkKey] === '°') return formatAmount(checkKey, value);
  const height = HEIGHT_WORDS.find(({ belowPercent }) => value < belowPercent);
  return `${height?.words ?? 'Shoulder high'} (${formatAmount(checkKey, value)} of your leg)`;
}

/** A target band in the kicker's words, such as "12% behind to 5% ahead" or "25–45°". */
export function describeBand(checkKey: CheckKey, band: { min: number; max: number }): string {
  const upperBound = formatAmount(checkKey, band.max);
  return band.min >= 0
    ? `${Math.round(band.min)}–${upperBound}`
    : `${formatAmount(checkKey, band.min)} to ${upperBound}`;
}
