import type { CheckKey } from '../../schemas/terms';
import type { Deviation } from '../scoring/verdicts';

interface FocusWording extends Record<Deviation, { sentence: string; headline: string }> {
  /** Completes "You've fixed your …". */
  subject: string;
}

/** A sentence is spoken. A headline is two short words, so that it reads from seven yards. */
export const FOCUS_WORDING: Record<CheckKey, FocusWording> = {
  plant_depth: {
    subject: 'plant',
    low: { sentence: 'Plant was too far behind the ball.', headline: 'Short plant' },
    within: { sentence: 'Good plant.', headline: 'Good plant' },
    high: { sentence: 'Plant was too far forward.', headline: 'Deep plant' },
  },
  plant_knee_flex: {
    subject: 'plant knee',
    low: { sentence: 'Plant knee was stiff.', headline: 'Stiff knee' },
    within: { sentence: 'Good knee bend.', headline: 'Good knee' },
    high: { sentence: 'Plant knee sank.', headline: 'Knee sank' },
  },
  hip_rotation: {
    subject: 'hip turn',
    low: { sentence: 'Kicking hip was late.', headline: 'Late hip' },
    within: { sentence: 'Good hips.', headline: 'Good hips' },
    high: { sentence: 'Hips turned too far.', headline: 'Hips spun' },
  },
  backswing_height: {
    subject: 'backswing',
    low: { sentence: 'Backswing was short.', headline: 'Short swing' },
    within: { sentence: 'Good backswing.', headline: 'Good swing' },
    high: { sentence: 'Backswing was long.', headline: 'Long swing' },
  },
  contact_trunk_lean: {
    subject: 'lean',
    low: { sentence: 'You leaned in over the ball.', headline: 'Leaned in' },
    within: { sentence: 'Good posture.', headline: 'Good lean' },
    high: { sentence: 'You leaned away.', headline: 'Leaned away' },
  },
  follow_through_height: {
    subject: 'finish',
    low: { sentence: 'Finish was low.', headline: 'Low finish' },
    within: { sentence: 'Good finish.', headline: 'Good finish' },
    high: { sentence: 'Finish was too high.', headline: 'High finish' },
  },
};
