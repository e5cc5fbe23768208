import type { CheckKey } from '../../schemas/terms';

/** The size of each check's error, in its unit, for comparisons that span many kicks. */
export const TYPICAL_ERRORS: Record<CheckKey, number> = {
  plant_depth: 6,
  plant_knee_flex: 5,
  hip_rotation: 4,
  backswing_height: 5,
  contact_trunk_lean: 2,
  follow_through_height: 9,
};
