import { KICK_STYLES, LEVELS, PHASES } from '../../../schemas/terms';
import { DRILLS, findDrill, getDrill, isDrillSuitable } from '../library';

const CATEGORIES = LEVELS.flatMap((level) => KICK_STYLES.map((style) => ({ level, style })));

// Stored kicks and plans name these. Append to the list; never edit it.
const RELEASED_DRILL_IDS = `
  steps_back_and_over straight_back_steps small_target hash_to_hash routine_on_the_clock
  approach_lane square_hips_rails short_jab_step slow_to_quick go_on_the_catch
  plant_spot_line plant_stop_line soft_landing firm_plant_leg one_step_kicks
  pendulum_swings heel_to_pocket compact_backswing open_and_close_hips band_knee_drive
  sweet_spot_taps locked_toe_kicks no_step_kicks arm_out_lean tall_chest_kicks
  bench_swings hold_the_finish yard_line_kicks skip_through one_upright_kicks
`
  .trim()
  .split(/\s+/);

test('every released drill id still resolves', () => {
  expect(RELEASED_DRILL_IDS.filter((drillId) => !findDrill(drillId))).toEqual([]);
});

test.each(['id', 'name', 'diagram'] as const)('no two drills share their %s', (field) => {
  expect(new Set(DRILLS.map((drill) => drill[field])).size).toBe(DRILLS.length);
});

test.each(PHASES)('%s has four or more drills', (phase) => {
  expect(DRILLS.filter((drill) => drill.phase === phase).length).toBeGreaterThanOrEqual(4);
});

test.each(CATEGORIES)('a $level $style kicker has a suitable drill in every phase', (category) => {
  const suitableDrills = DRILLS.filter((drill) => isDrillSuitable(drill, category));
  expect(new Set(suitableDrills.map(({ phase }) => phase))).toEqual(new Set(PHASES));
});

test('getDrill names an unknown id in its error', () => {
  expect(() => getDrill('punt_drop')).toThrow('"punt_drop"');
});
