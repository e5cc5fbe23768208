import type { KickContext, KickServices } from './KickContext';
import { KickFailedError } from './kickFailure';
import type { KickRecords } from './KickRecords';
import { isReadyForUpload, transitionKick } from '../../domain/kicks/kickStates';
import { readPoseFile } from '../../repositories/kicks/kickFiles';
import type { KickResult } from '../../schemas/result';
import { isServerError, ServerError } from '../../services/server/ServerError';
import { throwIfCancelled } from '../../utils/cancellation';
import { toLocalDate } from '../../utils/localDate';

const POLL_INTERVAL_MS = 2_000;
const MAX_POLL_COUNT = 45;
const MAX_JOB_COUNT = 3;

/** Removes the job's clip and frees its analysis. If the call fails, the server does both later. */
export function cancelJob({ mediaStore }: KickServices, jobId: string): Promise<void> {
  return mediaStore.remove(jobId).catch(() => undefined);
}

/** Uploads the clip and submits the pose data, unless the server already has both. */
async function uploadKick(
  { services, profile, entitlement, updateData, setProgress }: KickContext,
  records: KickRecords,
  kickId: string,
  signal: AbortSignal,
): Promise<void> {
  const { clock, crashReporter, fileStore, mediaStore, server } = services;
  const answers = profile.getState().profile;
  const { isEntitled, entitlement: purchase } = entitlement.getState();
  if (!answers || !purchase || !isEntitled) throw new KickFailedError('not_entitled');
  const { videoPath } = records.getKick(kickId);
  const clipByteCount = videoPath && (await fileStore.getByteCount(videoPath));
  if (!videoPath || !clipByteCount) throw new KickFailedError('video_missing');
  const analysis = await readPoseFile(fileStore, kickId).catch((cause) => {
    crashReporter.reportError(cause, 'read pose file');
    throw new KickFailedError('pose_data_missing', { cause });
  });

  throwIfCancelled(signal);
  const utcOffsetMinutes = 0 - clock.getNow().getTimezoneOffset();
  const request = { kickId, clipByteCount, receipt: purchase.receipt, utcOffsetMinutes };
  const { jobId, target } = await server.createUpload(request);
  updateData({ isServerUnreachable: false });
  try {
    await records.updateKick(kickId, (kick) => ({ ...kick, remoteJobId: jobId }));
    if (target) {
      const uri = fileStore.getUri(videoPath);
      const onProgress = (fraction: number): void => setProgress(kickId, fraction);
      await mediaStore.put(jobId, { uri, target, signal, onProgress }).catch((cause) => {
        throw new KickFailedError('upload_failed', { cause });
      });
      throwIfCancelled(signal);
      onProgress(1);
      await server.submitKick(jobId, analysis, answers);
    }
  } catch (error) {
    if (signal.aborted || !(error instanceof ServerError)) await cancelJob(services, jobId);
    throw error;
  }
  await records.updateKick(kickId, (kick) => transitionKick(kick, 'accept_upload'));
}

/** Null when the job has no submission. */
async function pollResult(
  { services, updateData }: KickContext,
  jobId: string,
  signal: AbortSignal,
): Promise<KickResult | null> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    throwIfCancelled(signal);
    const job = await services.server.getResult(jobId);
    updateData({ isServerUnreachable: false });
    if (job.status === 'done') return job.result;
    if (job.status === 'awaiting_submission') return null;
    if (job.status === 'failed') break;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new KickFailedError('scoring_failed');
}

/** Null when the job has expired, so that the kick needs a new one. */
async function runJob(
  context: KickContext,
  records: KickRecords,
  kickId: string,
  signal: AbortSignal,
): Promise<KickResult | null> {
  try {
    if (records.getKick(kickId).status === 'uploading') {
      await uploadKick(context, records, kickId, signal);
    }
    const { remoteJobId } = records.getKick(kickId);
    return remoteJobId === null ? null : await pollResult(context, remoteJobId, signal);
  } catch (error) {
    if (isServerError(error, 'job_not_found')) return null;
    throw error;
  } finally {
    context.setProgress(kickId, undefined);
  }
}

/** Takes a queued kick from its stored status to done. Every step is safe to repeat. */
export async function sendKick(
  context: KickContext,
  records: KickRecords,
  kickId: string,
  signal: AbortSignal,
): Promise<void> {
  await records.updateKick(kickId, (kick) =>
    isReadyForUpload(kick) ? transitionKick(kick, 'clear_for_upload') : kick,
  );
  for (let jobCount = 0; jobCount < MAX_JOB_COUNT; jobCount += 1) {
    const result = await runJob(context, records, kickId, signal);
    const scoredDate = toLocalDate(context.services.clock.getNow());
    await records.updateKick(kickId, (kick) => {
      if (result) return transitionKick(kick, 'receive_result', { result, scoredDate });
      return kick.status === 'scoring' ? transitionKick(kick, 'expire_job') : kick;
    });
    if (result) return;
  }
  throw new KickFailedError('scoring_failed');
}
