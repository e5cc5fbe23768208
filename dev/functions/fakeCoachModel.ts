import { writeCatalogueCoaching } from '../../domain/scoring/cues';
import type { CoachModel } from '../../functions/src/coach/CoachModel';

/** Answers from the cue catalogue, and says so in the coaching's `source`. */
export const fakeCoachModel: CoachModel = {
  writeCoaching: async ({ checks, answers }) => writeCatalogueCoaching(checks, answers),
};
