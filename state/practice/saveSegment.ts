import type { SegmentKick } from './captureSegment';
import type { TimeRange } from '../../domain/clips/clipLimits';
import { ClipRefusedError } from '../../domain/clips/clipRefusal';
import { getCutRange, getTailRange, shiftRange } from '../../domain/practice/segments';
import {
  getSegmentVideoPath,
  listSegmentIds,
  readSegmentFilming,
  removeSegment,
} from '../../repositories/segmentFiles';
import type { Filming } from '../../schemas/kick';
import type { Recording } from '../../schemas/recording';
import type { Services } from '../../services/Services';
import type { RecordingStore } from '../recordingStore';

interface SegmentContext {
  services: Services;
  recordings: RecordingStore;
}

export interface SavedKick extends SegmentKick {
  recordingId: string;
}

async function saveRange(
  { services: { fileStore, video }, recordings }: SegmentContext,
  segmentId: string,
  range: TimeRange,
  filming: Partial<Filming>,
): Promise<Recording> {
  const copyUri = await video.copyClip(fileStore.getUri(getSegmentVideoPath(segmentId)), range);
  return recordings.getState().importRecording(copyUri, filming);
}

/** Copies a kick out of its segment, as a saved recording. */
export async function saveKick(
  context: SegmentContext,
  segmentId: string,
  { range, isLikely }: SegmentKick,
  filming: Filming,
): Promise<SavedKick> {
  const cutRange = getCutRange(range);
  const { id, durationMs } = await saveRange(context, segmentId, cutRange, filming);
  return { recordingId: id, range: shiftRange(range, cutRange.startMs, durationMs), isLikely };
}

async function recoverSegment(context: SegmentContext, segmentId: string): Promise<void> {
  const { fileStore, video } = context.services;
  const videoPath = getSegmentVideoPath(segmentId);
  try {
    if (await fileStore.getByteCount(videoPath)) {
      const { durationMs } = await video.readClipInfo(fileStore.getUri(videoPath), Infinity);
      const filming = await readSegmentFilming(fileStore, segmentId);
      await saveRange(context, segmentId, getTailRange(durationMs), filming);
    }
  } catch (error) {
    // A file that was never closed may have no index, and then nothing can read it.
    if (!(error instanceof ClipRefusedError)) throw error;
  }
  await removeSegment(fileStore, segmentId);
}

/**
 * Saves the end of each segment that a crash or an error left behind as a recording. A segment that
 * cannot be saved now, as on a full disk, waits for the next call. Never call it during a capture.
 */
export async function recoverSegments(context: SegmentContext): Promise<void> {
  const { crashReporter, fileStore } = context.services;
  const reportError = (error: unknown): void => crashReporter.reportError(error, 'recover segment');
  for (const segmentId of (await listSegmentIds(fileStore).catch(reportError)) ?? []) {
    await recoverSegment(context, segmentId).catch(reportError);
  }
}
