import type { CheckKey, KickStyle } from '../../schemas/terms';
import type { Deviation } from '../scoring/verdicts';

type DrillChoice = string | Record<KickStyle, string>;

/** Each of these drills suits every level. The `within` drill maintains what is already right. */
const CORRECTIVE_DRILLS: Record<CheckKey, Record<Deviation, DrillChoice>> = {
  plant_depth: { low: 'plant_spot_line', within: 'one_step_kicks', high: 'plant_stop_line' },
  plant_knee_flex: { low: 'soft_landing', within: 'one_step_kicks', high: 'firm_plant_leg' },
  hip_rotation: {
    low: { soccer: 'open_and_close_hips', straight_on: 'square_hips_rails' },
    within: 'yard_line_kicks',
    high: { soccer: 'yard_line_kicks', straight_on: 'square_hips_rails' },
  },
  backswing_height: { low: 'heel_to_pocket', within: 'pendulum_swings', high: 'compact_backswing' },
  contact_trunk_lean: {
    // The straight-on band is near upright, so a value below it is a lean to the kicking side.
    low: { soccer: 'arm_out_lean', straight_on: 'tall_chest_kicks' },
    within: 'no_step_kicks',
    high: 'tall_chest_kicks',
  },
  follow_through_height: { low: 'bench_swings', within: 'skip_through', high: 'hold_the_finish' },
};

export function getCorrectiveDrillId(
  checkKey: CheckKey,
  deviation: Deviation,
  style: KickStyle,
): string {
  const choice = CORRECTIVE_DRILLS[checkKey][deviation];
  return typeof choice === 'string' ? choice : choice[style];
}
