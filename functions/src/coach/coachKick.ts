import type { CoachRequest } from './CoachModel';
import { writeCatalogueCoaching, type Coaching } from '../../../domain/scoring/cues';
import type { Dependencies } from '../Dependencies';
import { COACH_TIMEOUT_MS } from '../durations';
import { summarizeError } from '../logging';

/** Never rejects: when the model is slow, down or wrong, the catalogue coaches the kick. */
export async function coachKick(
  { coachModel, logger }: Pick<Dependencies, 'coachModel' | 'logger'>,
  request: CoachRequest,
): Promise<Coaching> {
  try {
    return await coachModel.writeCoaching(request, AbortSignal.timeout(COACH_TIMEOUT_MS));
  } catch (error) {
    logger.warn('The coach model failed; using the cue catalogue.', summarizeError(error));
    return writeCatalogueCoaching(request.checks, request.answers);
  }
}
