import type { PlanWeek } from '../../schemas/plan';
import type { Phase } from '../../schemas/terms';
import { getDrill, isDrillSuitable } from '../drills/library';
import type { KickerCategory } from '../scoring/bands';

/** The plan visits each phase twice: `learn` in weeks 1–6 and `refine` in weeks 7–12. */
export type PlanStage = 'learn' | 'refine';

type WeekFocus = Pick<PlanWeek, 'focusTitle' | 'drillId'>;

/** In order of preference. */
const FOCUS_CANDIDATES: Record<Phase, Record<PlanStage, WeekFocus[]>> = {
  setup: {
    learn: [
      { focusTitle: 'Same start every time', drillId: 'steps_back_and_over' },
      { focusTitle: 'Same start every time', drillId: 'straight_back_steps' },
    ],
    refine: [
      { focusTitle: 'A game-day routine', drillId: 'routine_on_the_clock' },
      { focusTitle: 'Line up from anywhere', drillId: 'hash_to_hash' },
    ],
  },
  approach: {
    learn: [
      { focusTitle: 'A straight path in', drillId: 'approach_lane' },
      { focusTitle: 'A straight path in', drillId: 'square_hips_rails' },
    ],
    refine: [
      { focusTitle: 'Game-speed timing', drillId: 'go_on_the_catch' },
      { focusTitle: 'Find your rhythm', drillId: 'slow_to_quick' },
    ],
  },
  drive_step: {
    learn: [{ focusTitle: 'Plant-foot placement', drillId: 'plant_spot_line' }],
    refine: [{ focusTitle: 'Kick off a solid plant', drillId: 'one_step_kicks' }],
  },
  backswing: {
    learn: [{ focusTitle: 'Load the leg', drillId: 'heel_to_pocket' }],
    refine: [
      { focusTitle: 'Build leg speed', drillId: 'band_knee_drive' },
      { focusTitle: 'Swing from the hips', drillId: 'open_and_close_hips' },
      { focusTitle: 'A loose, easy swing', drillId: 'pendulum_swings' },
    ],
  },
  contact: {
    learn: [
      { focusTitle: 'Find the sweet spot', drillId: 'sweet_spot_taps' },
      { focusTitle: 'Find the sweet spot', drillId: 'locked_toe_kicks' },
    ],
    refine: [{ focusTitle: 'Clean contact', drillId: 'no_step_kicks' }],
  },
  follow_through: {
    learn: [{ focusTitle: 'Swing up and through', drillId: 'bench_swings' }],
    refine: [
      { focusTitle: 'Finish on line', drillId: 'one_upright_kicks' },
      { focusTitle: 'Finish on line', drillId: 'yard_line_kicks' },
    ],
  },
};

export function selectWeekFocus(
  phase: Phase,
  stage: PlanStage,
  category: KickerCategory,
): WeekFocus {
  const focus = FOCUS_CANDIDATES[phase][stage].find(({ drillId }) =>
    isDrillSuitable(getDrill(drillId), category),
  );
  if (!focus) {
    throw new Error(
      `FOCUS_CANDIDATES.${phase}.${stage} has no drill for level "${category.level}" and style "${category.style}".`,
    );
  }
  return focus;
}
