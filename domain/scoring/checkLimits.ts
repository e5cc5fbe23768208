import type { CheckKey } from '../../schemas/terms';

/** What a body can do, in each check's unit. The engine clamps to it; the server rejects the rest. */
export const CHECK_LIMITS: Record<CheckKey, { min: number; max: number }> = {
  plant_depth: { min: -150, max: 100 },
  plant_knee_flex: { min: -30, max: 170 },
  hip_rotation: { min: -90, max: 120 },
  backswing_height: { min: -20, max: 180 },
  contact_trunk_lean: { min: -75, max: 75 },
  follow_through_height: { min: -20, max: 260 },
};
