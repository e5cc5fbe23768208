import type { CheckKey } from '../../schemas/terms';

interface CheckAccuracy {
  /** The mean absolute error, in the check's unit. */
  tolerance: number;
  /** True when the correlation with the true value is under 0.6. */
  isRoughEstimate: boolean;
}

/** Measured on motion takes that the fit did not see; docs/measurement.md gives the method. */
export const CHECK_ACCURACY: Record<CheckKey, CheckAccuracy> = {
  plant_depth: { tolerance: 6.1, isRoughEstimate: false },
  plant_knee_flex: { tolerance: 5.2, isRoughEstimate: false },
  hip_rotation: { tolerance: 7.8, isRoughEstimate: true },
  backswing_height: { tolerance: 4.5, isRoughEstimate: false },
  contact_trunk_lean: { tolerance: 2.5, isRoughEstimate: false },
  follow_through_height: { tolerance: 8.4, isRoughEstimate: false },
};
