import { getCheckEvidence } from '../../domain/scoring/checkEvidence';
import { appendCheckUnit, roundCheckValue } from '../../domain/scoring/checkWording';
import type { KickMeasurements } from '../../schemas/analysis';
import type { CheckKey } from '../../schemas/terms';

const DIRECTION_WORDS: Record<CheckKey, [lower: string, higher: string]> = {
  plant_depth: ['further back', 'further forward'],
  plant_knee_flex: ['straighter', 'more bent'],
  hip_rotation: ['less turn', 'more turn'],
  backswing_height: ['lower', 'higher'],
  contact_trunk_lean: ['more toward the ball', 'more away from the ball'],
  follow_through_height: ['lower', 'higher'],
};

interface CheckDifference {
  /** Such as "+8°". */
  amount: string;
  description: string;
  /** False when the difference is within the measurement error. */
  isMeasurable: boolean;
}

type ComparedValues = Pick<KickMeasurements, 'measured' | 'evidence'>;

export function describeDifference(
  checkKey: CheckKey,
  kick: ComparedValues,
  reference: ComparedValues,
  heightIn?: number,
): CheckDifference {
  const evidences = [kick, reference].map((values) => getCheckEvidence(values, checkKey));
  if (evidences.some(({ gap }) => gap)) {
    return { amount: '—', description: 'Unclear in one of the videos', isMeasurable: false };
  }

  const [value, referenceValue] = [kick.measured[checkKey], reference.measured[checkKey]];
  // Rounded first, so that it is the difference of the numbers that the two reviews show.
  const difference =
    roundCheckValue(checkKey, value, heightIn) -
    roundCheckValue(checkKey, referenceValue, heightIn);
  // The errors of two independent measurements add in quadrature.
  const error = Math.hypot(...evidences.map(({ expectedError }) => expectedError));
  const isMeasurable = Math.abs(value - referenceValue) > error;
  const direction = DIRECTION_WORDS[checkKey][value > referenceValue ? 1 : 0];
  return {
    amount: `${difference > 0 ? '+' : ''}${appendCheckUnit(checkKey, difference, heightIn)}`,
    description: isMeasurable ? `This kick: ${direction}` : 'Too close to tell apart',
    isMeasurable,
  };
}
