import {
  FieldValue,
  GrpcStatus,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Timestamp,
  type WriteBatch,
} from 'firebase-admin/firestore';

import { jobSchema, type Job } from './job';
import type { JobState } from '../../../schemas/api';
import type { Caller } from '../accounts/Caller';
import { ApiError } from '../ApiError';
import { COLLECTIONS } from '../collections';
import type { Dependencies } from '../Dependencies';

/** A job as it was at `updateTime`. */
export interface StoredJob extends Job {
  id: string;
  reservationId: string;
  updateTime: Timestamp;
}

/** True when a write was refused because its document has changed or gone since it was read. */
export function isWriteConflict(error: unknown): boolean {
  return [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND].includes(Object(error).code);
}

export function getJobReference(firestore: Firestore, jobId: string): DocumentReference {
  return firestore.collection(COLLECTIONS.jobs).doc(jobId);
}

export function getUsageReference(firestore: Firestore, usageId: string): DocumentReference {
  return firestore.collection(COLLECTIONS.usage).doc(usageId);
}

/** Returns null for a missing job, and for an expired one that the cleanup has not reached. */
export function parseJob(snapshot: DocumentSnapshot, nowMs: number): StoredJob | null {
  const { id, updateTime } = snapshot;
  if (!updateTime) return null;
  const job = jobSchema.parse(snapshot.data());
  return nowMs < job.expiresAtMs ? { reservationId: id, ...job, id, updateTime } : null;
}

/** Another caller's job is refused exactly as one that does not exist. */
export async function getOwnedJob(
  { firestore, getNowMs }: Dependencies,
  caller: Caller,
  jobId: string,
): Promise<StoredJob> {
  const job = parseJob(await getJobReference(firestore, jobId).get(), getNowMs());
  if (!job?.ownerIds.some((ownerId) => caller.ownerIds.includes(ownerId))) {
    throw new ApiError('job_not_found', `The caller has no job with jobId ${jobId}.`);
  }
  return job;
}

export async function listJobIds(firestore: Firestore, ownerIds: string[]): Promise<string[]> {
  const { docs } = await firestore
    .collection(COLLECTIONS.jobs)
    .where('ownerIds', 'array-contains-any', ownerIds)
    .select()
    .get();
  return docs.map(({ id }) => id);
}

/** A batch that counts the job's reservation (`done`), releases it (`failed`), or is empty. */
export function createUsageBatch(
  firestore: Firestore,
  { reservationId, usageIds }: StoredJob,
  status: JobState['status'],
): WriteBatch {
  const reservationPath = `reservations.${reservationId}`;
  const updates: Partial<Record<JobState['status'], Record<string, unknown>>> = {
    done: {
      [reservationPath]: FieldValue.delete(),
      finishedJobIds: FieldValue.arrayUnion(reservationId),
    },
    failed: { [reservationPath]: 0 },
  };
  const update = updates[status];
  const batch = firestore.batch();
  if (!update) return batch;
  usageIds.forEach((usageId) => batch.update(getUsageReference(firestore, usageId), update));
  return batch;
}

/**
 * Changes a job's state and its reservation atomically.
 * Resolves with null, and writes nothing, when the job has changed or gone since it was read.
 */
export async function transitionJob(
  firestore: Firestore,
  job: StoredJob,
  state: JobState,
  deadlineMs = job.deadlineMs,
): Promise<StoredJob | null> {
  const batch = createUsageBatch(firestore, job, state.status);
  const precondition = { lastUpdateTime: job.updateTime };
  batch.update(getJobReference(firestore, job.id), { state, deadlineMs }, precondition);

  try {
    const [{ writeTime }] = await batch.commit();
    return { ...job, state, deadlineMs, updateTime: writeTime };
  } catch (error) {
    if (isWriteConflict(error)) return null;
    throw error;
  }
}
