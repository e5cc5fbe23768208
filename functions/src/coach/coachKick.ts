import type { CoachRequest } from './CoachModel';
import type { Observation } from '../../../schemas/observation';
import type { Dependencies } from '../Dependencies';
import { COACH_TIMEOUT_MS } from '../durations';
import { summarizeError } from '../logging';

/** Resolves with null when the model is slow or down, or its response is invalid. */
export async function coachKick(
  { coachModel, logger }: Pick<Dependencies, 'coachModel' | 'logger'>,
  request: CoachRequest,
): Promise<Observation[] | null> {
  try {
    return await coachModel.observeKick(request, AbortSignal.timeout(COACH_TIMEOUT_MS));
  } catch (error) {
    logger.warn('The coach model failed; the result has no observations.', summarizeError(error));
    return null;
  }
}
