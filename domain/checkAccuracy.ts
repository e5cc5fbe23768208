import type { CheckKey } from '../schemas/terms';

interface CheckAccuracy {
  /** The mean absolute error, in the check's unit. */
  tolerance: number;
  /** True when the correlation with the true value is under 0.6. */
  isRoughEstimate: boolean;
}

/** Measured with one motion take left out at a time; docs/measurement.md gives the method. */
export const CHECK_ACCURACY: Record<CheckKey, CheckAccuracy> = {
  plant_depth: { tolerance: 12.8, isRoughEstimate: false },
  plant_knee_flex: { tolerance: 8.5, isRoughEstimate: false },
  hip_rotation: { tolerance: 7, isRoughEstimate: true },
  backswing_height: { tolerance: 6.6, isRoughEstimate: false },
  contact_trunk_lean: { tolerance: 3, isRoughEstimate: false },
  follow_through_height: { tolerance: 16.3, isRoughEstimate: false },
};
