import { reuseTappedUprights } from './flightEdits';
import { ClipRefusedError, type ClipRefusalCode } from '../../domain/clips/clipRefusal';
import { getFlightOptions } from '../../domain/flight/kickFlight';
import { findKick } from '../../domain/kicks/kickLists';
import { applyAnalysis } from '../../domain/kicks/kickStates';
import { findKickAt, searchRecordingKicks } from '../../domain/kicks/recordingKicks';
import type { AnalyzeOptions } from '../../engine/KickEngine';
import {
  attachKickFile,
  findVideoUri,
  isStorageFull,
  measureKickFiles,
  writePoseFile,
} from '../../repositories/kickFiles';
import type { KickAnalysis } from '../../schemas/analysis';
import type { Kick } from '../../schemas/kick';
import type { Services } from '../../services/Services';
import { CancelledError, throwIfCancelled } from '../../utils/cancellation';
import { diagnoseError, KickFailedError } from '../kickFailure';
import type { StoreContext } from '../loadStores';
import { selectRecording } from '../recordingStore';

type TrackingContext = StoreContext<'kicks' | 'recordings'>;

/** With `duplicate`, `kickId` is the kick that was saved before. */
export type TrackingResult =
  | { status: 'tracked' | 'duplicate' | 'failed'; kickId: string }
  | { status: 'refused'; code: ClipRefusalCode }
  | { status: 'cancelled' | 'daily_limit_reached' };

/** Large enough for the shared report card. */
const THUMBNAIL_SIDE_PX = 720;

function isFileRefusal({ code }: ClipRefusedError): boolean {
  return code === 'undecodable' || code === 'damaged_file' || code === 'empty_file';
}

async function runEngine(
  { engine, video, crashReporter }: Services,
  kick: Kick,
  clipUri: string,
  options: AnalyzeOptions,
): Promise<KickAnalysis> {
  const kickOptions: AnalyzeOptions = {
    expectedFoot: kick.answers.foot,
    style: kick.answers.style,
    camera: kick.camera,
    ...getFlightOptions(kick),
    onBallError: (error) => crashReporter.reportError(error, 'follow ball'),
  };
  const frameSource = await video.openFrameSource(clipUri);
  return engine
    .analyzeClip(frameSource, { ...kickOptions, ...options })
    .finally(() => frameSource.close());
}

/** The engine reads the full-quality cut at `cutUri`, or without one, the kick's stored clip. */
async function trackClip(
  { services, kicks }: TrackingContext,
  kick: Kick,
  cutUri: string | undefined,
  options: AnalyzeOptions,
): Promise<TrackingResult> {
  const { fileStore, video } = services;
  const clipUri = cutUri ?? (await findVideoUri(fileStore, kick.id));
  if (clipUri === null) throw new KickFailedError('video_missing');
  throwIfCancelled(options.signal);
  const analysis = await runEngine(services, kick, clipUri, options);

  const { days, deleteKicks, updateKick } = kicks.getState();
  const contactMs = analysis.eventsMs.contact;
  const recordingKicks = searchRecordingKicks(days, kick.recordingId);
  const savedKick = findKickAt(recordingKicks, kick.trimStartMs + contactMs);
  if (savedKick) {
    await deleteKicks([kick.id]);
    return { status: 'duplicate', kickId: savedKick.id };
  }

  const [thumbnailUri] = await video.createThumbnails(clipUri, [contactMs], THUMBNAIL_SIDE_PX);
  const compressedUri = cutUri && (await video.compressClip(cutUri));
  const trackedKick = await updateKick(kick.id, async (row) => {
    throwIfCancelled(options.signal);
    if (compressedUri) await attachKickFile(fileStore, kick.id, 'video', compressedUri);
    await attachKickFile(fileStore, kick.id, 'thumbnail', thumbnailUri);
    await writePoseFile(fileStore, kick.id, analysis);
    return { ...applyAnalysis(row, analysis), ...(await measureKickFiles(fileStore, kick.id)) };
  });
  await reuseTappedUprights({ services, kicks }, trackedKick);
  return { status: 'tracked', kickId: kick.id };
}

async function trimAndTrack(
  context: TrackingContext,
  kick: Kick,
  options: AnalyzeOptions,
): Promise<TrackingResult> {
  const { fileStore, video } = context.services;
  const recording = selectRecording(context.recordings.getState(), kick.recordingId);
  if (!recording) return trackClip(context, kick, undefined, options);
  const range = { startMs: kick.trimStartMs, endMs: kick.trimEndMs };
  const cutUri = await video.trimClip(fileStore.getUri(recording.videoPath), range);
  return trackClip(context, kick, cutUri, options).finally(() => video.removeTemporaryFile(cutUri));
}

/** Trims and tracks a kick. A refusal or `options.signal` deletes it; any other error fails it. */
export async function trackStoredKick(
  context: TrackingContext,
  kick: Kick,
  options: AnalyzeOptions,
): Promise<TrackingResult> {
  const { services, kicks, recordings } = context;
  const { deleteKicks, failKick } = kicks.getState();
  const controller = new AbortController();
  const abortTracking = (): void => controller.abort();
  let wasInBackground = false;
  options.signal?.addEventListener('abort', abortTracking);
  const unsubscribeFromClock = services.clock.subscribeToResume(() => (wasInBackground = true));
  const unsubscribeFromKicks = kicks.subscribe(({ days }) => {
    if (!findKick(days, kick.id)) abortTracking();
  });

  try {
    throwIfCancelled(options.signal);
    return await trimAndTrack(context, kick, { ...options, signal: controller.signal });
  } catch (error) {
    if (error instanceof CancelledError || controller.signal.aborted) {
      await deleteKicks([kick.id]);
      return { status: 'cancelled' };
    }
    // A full disk, or a decoder that the system took back in the background, looks like a bad file.
    const isDeviceAtFault = wasInBackground || (await isStorageFull(services.fileStore));
    const isRefused =
      error instanceof ClipRefusedError && !(isDeviceAtFault && isFileRefusal(error));
    // Without the recording, the kick's clip is the only copy.
    if (isRefused && selectRecording(recordings.getState(), kick.recordingId)) {
      await deleteKicks([kick.id]);
      return { status: 'refused', code: error.code };
    }
    await failKick(kick.id, await diagnoseError(services, error, 'tracking_failed'));
    return { status: 'failed', kickId: kick.id };
  } finally {
    options.signal?.removeEventListener('abort', abortTracking);
    unsubscribeFromKicks();
    unsubscribeFromClock();
  }
}
