import type { Coaching } from '../../../domain/scoring/cues';
import type { ScoredCheck } from '../../../domain/scoring/scoreChecks';
import type { KickMeasurements } from '../../../schemas/analysis';
import type { Answers } from '../../../schemas/profile';

export interface CoachRequest {
  /** A short-lived signed URL. */
  clipUrl: string;
  answers: Answers;
  eventsMs: KickMeasurements['eventsMs'];
  checks: ScoredCheck[];
}

export interface CoachModel {
  /** Resolves only with coaching that is fit to show, and rejects as soon as `signal` aborts. */
  writeCoaching(request: CoachRequest, signal: AbortSignal): Promise<Coaching>;
}

/** The model responded, but its response is not used. `code` names the rule that it broke. */
export class CoachResponseError extends Error {
  readonly code: string;

  constructor(code: string) {
    super(`The coach model's response was rejected: ${code}.`);
    this.name = 'CoachResponseError';
    this.code = code;
  }
}
