import type { ObservedKick } from '../../../domain/observations/createObservations';
import type { Observation } from '../../../schemas/observation';

export interface CoachRequest extends ObservedKick {
  /** A short-lived signed URL. */
  clipUrl: string;
}

export interface CoachModel {
  /** Rejects as soon as `signal` aborts. */
  observeKick(request: CoachRequest, signal: AbortSignal): Promise<Observation[]>;
}

/** The model responded, but without a selection. `code` names the cause. */
export class CoachResponseError extends Error {
  readonly code: string;

  constructor(code: string) {
    super(`The coach model's response was rejected: ${code}.`);
    this.name = 'CoachResponseError';
    this.code = code;
  }
}
