import { z } from 'zod';

import { jobStateSchema, type JobState } from '../../../schemas/api';

export const jobSchema = z.object({
  /** The installation that created the job and, if it was signed in, its account. */
  ownerIds: z.array(z.string()),
  /** The usage documents that hold the job's reservation. */
  usageIds: z.array(z.string()),
  /**
   * Random, so that a kick whose job was deleted or has expired counts again. Absent in a job from
   * version 1.0, whose own id serves.
   */
  reservationId: z.string().optional(),
  clipByteCount: z.int(),
  state: jobStateSchema,
  /** When the job fails unless it has moved to its next state. */
  deadlineMs: z.number(),
  expiresAtMs: z.number(),
});
export type Job = z.infer<typeof jobSchema>;

/** A missed deadline is a failure that no function was there to record. */
export function getJobState({ state, deadlineMs }: Job, nowMs: number): JobState {
  return state.status !== 'done' && nowMs >= deadlineMs ? { status: 'failed' } : state;
}

export function isSubmitted(job: Job, nowMs: number): boolean {
  const { status } = getJobState(job, nowMs);
  return status === 'scoring' || status === 'done';
}
