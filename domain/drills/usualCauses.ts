import type { OutcomeResult, Foot, KickStyle } from '../../schemas/terms';

export type MissResult = Exclude<OutcomeResult, 'good'>;

/** A pull misses on the plant side, and a push on the kicking side. */
export type MissType = 'pull' | 'push' | 'short';

interface Cause {
  description: string;
  /** Suits every level. */
  drillId: string;
}

const SWING_ACROSS_LINE: Cause = {
  description: 'Your swing crosses the target line',
  drillId: 'square_hips_rails',
};
const OFF_CENTER_CONTACT: Cause = {
  description: 'Your toe meets the ball off center',
  drillId: 'locked_toe_kicks',
};
const MISALIGNED_STANCE: Cause = {
  description: 'You line up off the target line',
  drillId: 'small_target',
};
const SHORT_BACKSWING: Cause = {
  description: 'Your knee folds too little to build foot speed',
  drillId: 'heel_to_pocket',
};
const SHORT_FINISH: Cause = {
  description: 'Your swing stops at the ball',
  drillId: 'bench_swings',
};

/** General coaching advice, not measured from any kicker. The first is the one to try first. */
export const USUAL_CAUSES: Record<MissType, Record<KickStyle, Cause[]>> = {
  pull: {
    soccer: [
      { description: 'Your hips spin past the target', drillId: 'yard_line_kicks' },
      { description: 'Your plant foot lands short or points wide', drillId: 'plant_spot_line' },
      { description: 'You fall away from the ball', drillId: 'tall_chest_kicks' },
    ],
    straight_on: [SWING_ACROSS_LINE, OFF_CENTER_CONTACT, MISALIGNED_STANCE],
  },
  push: {
    soccer: [
      { description: 'Your hips stay open through contact', drillId: 'open_and_close_hips' },
      { description: 'Your plant foot lands past the ball', drillId: 'plant_stop_line' },
      MISALIGNED_STANCE,
    ],
    straight_on: [OFF_CENTER_CONTACT, MISALIGNED_STANCE, SWING_ACROSS_LINE],
  },
  short: {
    soccer: [
      { description: 'You miss the ball’s sweet spot', drillId: 'sweet_spot_taps' },
      SHORT_BACKSWING,
      SHORT_FINISH,
    ],
    straight_on: [
      { description: 'Your ankle gives at contact', drillId: 'locked_toe_kicks' },
      SHORT_BACKSWING,
      SHORT_FINISH,
    ],
  },
};

export function getMissType(result: MissResult, foot: Foot): MissType {
  if (result === 'short') return 'short';
  return result === `wide_${foot}` ? 'push' : 'pull';
}
