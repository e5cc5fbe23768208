import type { Features } from './checkFeatures';
import type { CheckKey } from '../../schemas/terms';
import { clamp } from '../../utils/clamp';

export interface CheckModel {
  intercept: number;
  /** One for each of the check's features, by its name. */
  coefficients: Record<string, number>;
}

/** What a kicking body can do. A value outside comes from a tracking error. */
const ANATOMICAL_LIMITS: Record<CheckKey, [min: number, max: number]> = {
  plant_depth: [-70, 50],
  plant_knee_flex: [0, 90],
  hip_rotation: [-15, 60],
  backswing_height: [0, 130],
  contact_trunk_lean: [-45, 45],
  follow_through_height: [0, 200],
};

export function applyCheckModel(
  checkKey: CheckKey,
  { intercept, coefficients }: CheckModel,
  features: Features,
): number {
  const value = Object.entries(coefficients).reduce(
    (sum, [name, coefficient]) => sum + coefficient * features[name],
    intercept,
  );
  return clamp(value, ...ANATOMICAL_LIMITS[checkKey]);
}
