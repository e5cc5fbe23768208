import type { CheckEvidence, KickMeasurements } from '../../schemas/analysis';
import type { CheckKey } from '../../schemas/terms';

/** The mean errors of engine version 1, which gives no evidence, on rendered field goals. */
const VERSION_1_ERRORS: Record<CheckKey, number> = {
  plant_depth: 13,
  plant_knee_flex: 12,
  hip_rotation: 6.4,
  backswing_height: 11,
  contact_trunk_lean: 3.5,
  follow_through_height: 11,
};

export function getCheckEvidence(
  { evidence }: Pick<KickMeasurements, 'evidence'>,
  checkKey: CheckKey,
): CheckEvidence {
  return evidence?.[checkKey] ?? { expectedError: VERSION_1_ERRORS[checkKey], gap: null };
}
