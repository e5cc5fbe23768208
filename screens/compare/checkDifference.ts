import { formatCheckValue } from '../../domain/scoring/checkWording';
import { TYPICAL_ERRORS } from '../../domain/scoring/typicalErrors';
import type { CheckKey } from '../../schemas/terms';

const DIRECTION_WORDS: Record<CheckKey, [lower: string, higher: string]> = {
  plant_depth: ['further back', 'further forward'],
  plant_knee_flex: ['straighter', 'more bent'],
  hip_rotation: ['less turn', 'more turn'],
  backswing_height: ['lower', 'higher'],
  contact_trunk_lean: ['less to the plant side', 'more to the plant side'],
  follow_through_height: ['lower', 'higher'],
};

interface CheckDifference {
  /** Such as "+8°". */
  amount: string;
  /** Null when the difference is within the measurement error. */
  direction: string | null;
}

export function describeDifference(
  checkKey: CheckKey,
  value: number,
  referenceValue: number,
): CheckDifference {
  // Rounded first, so that it is the difference of the numbers that the two reviews show.
  const difference = Math.round(value) - Math.round(referenceValue);
  // The errors of two independent measurements add in quadrature.
  const isMeasurable = Math.abs(difference) > Math.SQRT2 * TYPICAL_ERRORS[checkKey];
  return {
    amount: `${difference > 0 ? '+' : ''}${formatCheckValue(checkKey, difference)}`,
    direction: isMeasurable ? DIRECTION_WORDS[checkKey][difference > 0 ? 1 : 0] : null,
  };
}
