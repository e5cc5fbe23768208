import { createObservations } from '../../domain/observations/createObservations';
import type { CoachModel } from '../../functions/src/coach/CoachModel';

const SELECTIONS = [
  { id: 'head_up_early', tMs: 0 },
  { id: 'balance_arm_out', tMs: 0 },
];

/** Selects the same two observations for every kick, and says so in their titles. */
export const fakeCoachModel: CoachModel = {
  observeKick: async (kick) =>
    createObservations(SELECTIONS, kick).map((observation) => ({
      ...observation,
      title: `${observation.title} (a sample: no model is set)`,
    })),
};
