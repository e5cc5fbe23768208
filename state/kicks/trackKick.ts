import type { KickContext } from './KickContext';
import { diagnoseError, KickFailedError } from './kickFailure';
import type { KickRecords } from './KickRecords';
import type { TrackingOutcome } from './KickState';
import { ClipRefusedError } from '../../domain/clips/clipRefusal';
import { isReadyForUpload, transitionKick } from '../../domain/kicks/kickStates';
import type { AnalyzeOptions } from '../../engine/KickEngine';
import {
  attachKickFile,
  getKickPath,
  isStorageFull,
  writePoseFile,
} from '../../repositories/kicks/kickFiles';
import { kickMeasurementsSchema, type KickAnalysis } from '../../schemas/analysis';
import { CancelledError, throwIfCancelled } from '../../utils/cancellation';

/** Large enough for the shared report card. */
const THUMBNAIL_SIDE_PX = 720;

function isFileRefusal({ code }: ClipRefusedError): boolean {
  return code === 'undecodable' || code === 'damaged_file' || code === 'empty_file';
}

/** Resolves with the URI of the trimmed clip, which an earlier attempt may have stored. */
async function prepareClip(
  { services, data }: KickContext,
  records: KickRecords,
  kickId: string,
): Promise<string> {
  const { fileStore, video } = services;
  const { videoPath, recordingId, trimStartMs, trimEndMs } = records.getKick(kickId);
  if (videoPath && (await fileStore.getByteCount(videoPath))) return fileStore.getUri(videoPath);

  const recording = data.getState().recordings.find(({ id }) => id === recordingId);
  if (!recording) throw new KickFailedError('video_missing');
  const range = { startMs: trimStartMs, endMs: trimEndMs };
  const temporaryUri = await video.trimClip(fileStore.getUri(recording.videoPath), range);
  await records.updateKick(kickId, async (kick) => ({
    ...kick,
    videoPath: await attachKickFile(fileStore, kickId, 'video', temporaryUri),
  }));
  return fileStore.getUri(getKickPath(kickId, 'video'));
}

async function analyzeClip(
  { services, setProgress }: KickContext,
  kickId: string,
  clipUri: string,
  options: AnalyzeOptions,
): Promise<KickAnalysis> {
  const frameSource = await services.video.openFrameSource(clipUri);
  try {
    return await services.engine.analyzeClip(frameSource, {
      ...options,
      onProgress(fraction) {
        setProgress(kickId, fraction);
        options.onProgress?.(fraction);
      },
    });
  } finally {
    setProgress(kickId, undefined);
    frameSource.close();
  }
}

async function runTracking(
  context: KickContext,
  records: KickRecords,
  kickId: string,
  options: Pick<AnalyzeOptions, 'signal' | 'onProgress'>,
): Promise<void> {
  const { fileStore, video } = context.services;
  const expectedFoot = context.profile.getState().profile?.foot;
  throwIfCancelled(options.signal);
  const clipUri = await prepareClip(context, records, kickId);
  throwIfCancelled(options.signal);
  const analysis = await analyzeClip(context, kickId, clipUri, { ...options, expectedFoot });
  const contactMs = analysis.eventsMs.contact;
  const [thumbnailUri] = await video.createThumbnails(clipUri, [contactMs], THUMBNAIL_SIDE_PX);

  await records.updateKick(kickId, async (kick) => {
    await writePoseFile(fileStore, kickId, analysis);
    const trackedKick = {
      ...kick,
      thumbnailPath: await attachKickFile(fileStore, kickId, 'thumbnail', thumbnailUri),
      measurements: kickMeasurementsSchema.parse(analysis),
      needsFootConfirmation: analysis.foot !== expectedFoot,
    };
    throwIfCancelled(options.signal);
    return isReadyForUpload(trackedKick) && context.hasConsent()
      ? transitionKick(trackedKick, 'clear_for_upload')
      : trackedKick;
  });
}

/** Trims and tracks a stored kick. A refusal or `signal` deletes it; any other error fails it. */
export async function trackKick(
  context: KickContext,
  records: KickRecords,
  kickId: string,
  { signal, onProgress }: Pick<AnalyzeOptions, 'signal' | 'onProgress'> = {},
): Promise<TrackingOutcome> {
  const { services, data } = context;
  const controller = new AbortController();
  const abortTracking = (): void => controller.abort();
  let wasInBackground = false;
  if (signal?.aborted) abortTracking();
  signal?.addEventListener('abort', abortTracking);
  const unsubscribeFromData = data.subscribe(({ kicksById }) => {
    if (!kicksById[kickId]) abortTracking();
  });
  const unsubscribeFromClock = services.clock.subscribeToResume(() => {
    wasInBackground = true;
  });

  try {
    await runTracking(context, records, kickId, { signal: controller.signal, onProgress });
    return { status: 'tracked', kickId };
  } catch (error) {
    // Another store may own the files by now. It finds the kick interrupted.
    if (context.stopSignal.aborted) return { status: 'failed', kickId };
    if (error instanceof CancelledError || controller.signal.aborted) {
      await records.deleteKick(kickId);
      return { status: 'cancelled' };
    }
    // A full disk, or a decoder that the system took back in the background, looks like a bad file.
    const isDeviceAtFault = wasInBackground || (await isStorageFull(services.fileStore));
    if (error instanceof ClipRefusedError && !(isDeviceAtFault && isFileRefusal(error))) {
      await records.deleteKick(kickId);
      return { status: 'refused', code: error.code };
    }
    await records.failKick(kickId, await diagnoseError(services, error, 'tracking_failed'));
    return { status: 'failed', kickId };
  } finally {
    signal?.removeEventListener('abort', abortTracking);
    unsubscribeFromData();
    unsubscribeFromClock();
  }
}
