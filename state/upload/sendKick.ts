import { findKick } from '../../domain/kicks/kickLists';
import { retryFailedKick, transitionKick } from '../../domain/kicks/kickStates';
import { getKickPath, readPoseFile, writeResultFile } from '../../repositories/kickFiles';
import type { DailyUsage } from '../../schemas/api';
import { kickScoresSchema, type Kick } from '../../schemas/kick';
import type { KickResult } from '../../schemas/result';
import { isServerError } from '../../services/server/ServerError';
import type { Services } from '../../services/Services';
import { throwIfCancelled } from '../../utils/cancellation';
import { toLocalDate } from '../../utils/localDate';
import { waitForTimeout } from '../../utils/waitForTimeout';
import { KickFailedError } from '../kickFailure';
import type { StoreContext } from '../loadStores';

interface SendContext extends StoreContext<'entitlement' | 'kicks'> {
  signal: AbortSignal;
  onProgress(fraction: number): void;
  /** Called with what the server's count will be once the kick is done. */
  onUsage(usage: DailyUsage): void;
}

const POLL_INTERVAL_MS = 2_000;
const MAX_POLL_COUNT = 45;
const MAX_JOB_COUNT = 3;

/** Removes the job's clip and frees its analysis. If the call fails, the server does both later. */
export function cancelJob({ mediaStore }: Services, jobId: string): Promise<void> {
  return mediaStore.remove(jobId).catch(() => undefined);
}

/** Stores `remoteJobId` only once the server has the clip, so that no later step repeats this one. */
async function uploadClip(context: SendContext, kickId: string): Promise<string> {
  const { services, entitlement, kicks, signal, onProgress } = context;
  const { clock, fileStore, mediaStore, server } = services;
  const clipPath = getKickPath(kickId, 'video');
  const clipByteCount = await fileStore.getByteCount(clipPath);
  if (!clipByteCount) throw new KickFailedError('video_missing');

  throwIfCancelled(signal);
  const utcOffsetMinutes = 0 - clock.getNow().getTimezoneOffset();
  const { jobId, target, hasClip, usage } = await entitlement
    .getState()
    .callWithReceipt((receipt) =>
      server.createUpload({ kickId, clipByteCount, receipt, utcOffsetMinutes }),
    );
  // With a target, the server has yet to count this kick.
  if (usage) context.onUsage({ ...usage, analysesCount: usage.analysesCount + (target ? 1 : 0) });
  try {
    if (target && !hasClip) {
      const upload = { uri: fileStore.getUri(clipPath), target, signal, onProgress };
      await mediaStore.put(jobId, upload).catch((cause) => {
        throw new KickFailedError('upload_failed', { cause });
      });
      onProgress(1);
    }
    throwIfCancelled(signal);
    await kicks.getState().updateKick(kickId, () => ({ remoteJobId: jobId }));
    return jobId;
  } catch (error) {
    await cancelJob(services, jobId);
    throw error;
  }
}

/** Resolves with the id of the job that the server has accepted. */
async function submitKick(context: SendContext, kick: Kick): Promise<string> {
  const { services, kicks, signal } = context;
  const analysis = await readPoseFile(services.fileStore, kick.id).catch((cause) => {
    services.crashReporter.reportError(cause, 'read pose file');
    throw new KickFailedError('pose_data_missing', { cause });
  });
  const jobId = kick.remoteJobId ?? (await uploadClip(context, kick.id));
  // The kick can move to another kicker at any time. Its row ends with the answers that were sent.
  const currentKick = findKick(kicks.getState().days, kick.id) ?? kick;
  const { answers } = currentKick;
  const foot = currentKick.foot ?? analysis.foot;
  throwIfCancelled(signal);
  await services.server.submitKick(jobId, { ...analysis, foot }, { ...answers, foot });
  await kicks
    .getState()
    .updateKick(kick.id, (row) => transitionKick(row, 'accept_upload', { answers }));
  return jobId;
}

/** Null when the job has failed or has no submission. */
async function pollResult(
  { services, signal }: SendContext,
  jobId: string,
): Promise<KickResult | null> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    throwIfCancelled(signal);
    const job = await services.server.getResult(jobId);
    if (job.status !== 'scoring') return job.status === 'done' ? job.result : null;
    await waitForTimeout(POLL_INTERVAL_MS);
  }
  throw new KickFailedError('scoring_failed');
}

/** Null when the job has ended without a result, so that the kick needs a new one. */
async function runJob(context: SendContext, kick: Kick): Promise<KickResult | null> {
  try {
    const acceptedJobId = kick.status === 'scoring' ? kick.remoteJobId : null;
    return await pollResult(context, acceptedJobId ?? (await submitKick(context, kick)));
  } catch (error) {
    if (isServerError(error, 'job_not_found') || isServerError(error, 'clip_missing')) return null;
    throw error;
  }
}

/** Takes a tracked kick from its stored status to done. Every step is safe to repeat. */
export async function sendKick(context: SendContext, kickId: string): Promise<void> {
  const { clock, fileStore } = context.services;
  const { updateKick } = context.kicks.getState();
  let kick = await updateKick(kickId, (row) =>
    row.status === 'tracking' ? transitionKick(row, 'clear_for_upload') : retryFailedKick(row),
  );
  for (let jobCount = 0; jobCount < MAX_JOB_COUNT; jobCount += 1) {
    const result = await runJob(context, kick);
    kick = await updateKick(kickId, async (row) => {
      if (!result) return transitionKick(row, 'expire_job', { remoteJobId: null });
      await writeResultFile(fileStore, kickId, result);
      const scoredDate = toLocalDate(clock.getNow());
      const scores = kickScoresSchema.parse(result);
      return transitionKick(row, 'receive_result', { scores, scoredDate, remoteJobId: null });
    });
    if (result) return;
  }
  throw new KickFailedError('scoring_failed');
}
