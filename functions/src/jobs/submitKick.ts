import { getJobState, isSubmitted } from './job';
import { createUsageBatch, getOwnedJob, transitionJob, type StoredJob } from './jobStore';
import { createKickResult } from '../../../domain/scoring/kickResult';
import { scoreChecks } from '../../../domain/scoring/scoreChecks';
import type { Submission } from '../../../schemas/api';
import type { KickResult } from '../../../schemas/result';
import type { Caller } from '../accounts/Caller';
import { ApiError } from '../ApiError';
import { coachKick } from '../coach/coachKick';
import type { Dependencies } from '../Dependencies';
import { SCORING_LEASE_MS } from '../durations';
import { summarizeError } from '../logging';

/** Resolves with null when another call has scored the job or is scoring it. */
async function claimJob(
  dependencies: Dependencies,
  caller: Caller,
  jobId: string,
): Promise<StoredJob | null> {
  const { firestore, getNowMs } = dependencies;
  const job = await getOwnedJob(dependencies, caller, jobId);
  const nowMs = getNowMs();
  if (isSubmitted(job, nowMs)) return null;
  if (getJobState(job, nowMs).status === 'failed') {
    throw new ApiError('job_not_found', `Job ${jobId} has ended. Call createUpload again.`);
  }
  const leaseEndMs = nowMs + SCORING_LEASE_MS;
  const claimedJob = await transitionJob(firestore, job, { status: 'scoring' }, leaseEndMs);
  return claimedJob ?? claimJob(dependencies, caller, jobId);
}

async function scoreJob(
  dependencies: Dependencies,
  job: StoredJob,
  { analysis, answers }: Submission,
): Promise<KickResult> {
  const { clipStorage } = dependencies;
  if ((await clipStorage.getByteCount(job.id)) !== job.clipByteCount) {
    throw new ApiError('clip_missing', `Job ${job.id} has no clip of ${job.clipByteCount} bytes.`);
  }

  const checks = scoreChecks(analysis, answers);
  const { foot, eventsMs, frames, readouts } = analysis;
  const approachMs = readouts.firstStepToContactMs;
  const observations = await coachKick(dependencies, {
    clipUrl: await clipStorage.createDownloadUrl(job.id),
    foot,
    level: answers.level,
    style: answers.style,
    checks,
    eventsMs,
    firstStepMs: approachMs === null ? null : eventsMs.contact - approachMs,
    lastFrameMs: frames[frames.length - 1].tMs,
  });
  return { ...createKickResult(checks, answers), observations };
}

export async function submitKick(
  dependencies: Dependencies,
  caller: Caller,
  submission: Submission,
): Promise<void> {
  const { clipStorage, firestore, getNowMs, logger } = dependencies;
  const job = await claimJob(dependencies, caller, submission.jobId);
  if (!job) return;

  try {
    const result = await scoreJob(dependencies, job, submission);
    // After the lease, the reservation may have gone to another job.
    if (getNowMs() >= job.deadlineMs) throw new ApiError('unavailable', 'Scoring timed out.');
    const finishedJob = await transitionJob(firestore, job, { status: 'done', result });
    // The job was deleted with its account. It still counts, or model calls would have no limit.
    if (!finishedJob) await createUsageBatch(firestore, job, 'done').commit();
  } catch (error) {
    await transitionJob(firestore, job, { status: 'failed' });
    throw error;
  } finally {
    await clipStorage.deleteClip(job.id).catch((error: unknown) => {
      logger.warn('A clip is left for the cleanup job.', summarizeError(error));
    });
  }
}
