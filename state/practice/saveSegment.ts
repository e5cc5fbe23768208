// A kick is in its segment's video, or else in one cut, which a rename turns into a recording. So a
// crash at any step leaves the next launch exactly one copy of it.
import type { SegmentKick } from './captureSegment';
import type { TimeRange } from '../../domain/clips/clipLimits';
import { ClipRefusedError } from '../../domain/clips/clipRefusal';
import { getCutRange, getTailRange, shiftRange } from '../../domain/practice/segments';
import {
  getCutPath,
  getSegmentVideoPath,
  listCutPaths,
  listSegmentIds,
  readSegmentFilming,
  removeSegment,
} from '../../repositories/segmentFiles';
import type { Filming } from '../../schemas/kick';
import type { Services } from '../../services/Services';
import type { RecordingStore } from '../recordingStore';

interface SegmentContext {
  services: Services;
  recordings: RecordingStore;
}

export interface SavedKick extends SegmentKick {
  recordingId: string;
}

/** A segment whose file is closed. */
export interface FinishedSegment {
  id: string;
  kicks: SegmentKick[];
  filming: Filming;
}

/** Replaces the segment's video with a cut of each of `ranges`. */
async function cutSegment(
  { fileStore, video }: Services,
  segmentId: string,
  ranges: TimeRange[],
): Promise<void> {
  const videoPath = getSegmentVideoPath(segmentId);
  for (const path of await listCutPaths(fileStore, segmentId)) await fileStore.removePath(path);
  for (const [index, range] of ranges.entries()) {
    const copyUri = await video.copyClip(fileStore.getUri(videoPath), range);
    await fileStore.moveFile(copyUri, getCutPath(segmentId, index));
  }
  await fileStore.removePath(videoPath);
}

/** Turns each kick of the segment into a saved recording, and removes the segment. */
export async function saveSegment(
  { services, recordings }: SegmentContext,
  { id: segmentId, kicks, filming }: FinishedSegment,
  onKickSaved: (kick: SavedKick) => void,
): Promise<void> {
  const cutRanges = kicks.map(({ range }) => getCutRange(range));
  await cutSegment(services, segmentId, cutRanges);
  for (const [index, kick] of kicks.entries()) {
    const cutUri = services.fileStore.getUri(getCutPath(segmentId, index));
    const { id, durationMs } = await recordings.getState().importRecording(cutUri, filming);
    const range = shiftRange(kick.range, cutRanges[index].startMs, durationMs);
    onKickSaved({ ...kick, recordingId: id, range });
  }
  await removeSegment(services.fileStore, segmentId);
}

/** A file that was never closed may have no index, and then nothing can read it. */
function ignoreRefusal(error: unknown): void {
  if (!(error instanceof ClipRefusedError)) throw error;
}

async function recoverSegment(
  { services, recordings }: SegmentContext,
  segmentId: string,
): Promise<void> {
  const { fileStore, video } = services;
  const videoPath = getSegmentVideoPath(segmentId);
  if (await fileStore.getByteCount(videoPath)) {
    await video
      .readClipInfo(fileStore.getUri(videoPath), Infinity)
      .then(({ durationMs }) => cutSegment(services, segmentId, [getTailRange(durationMs)]))
      .catch(ignoreRefusal);
  }
  const filming = await readSegmentFilming(fileStore, segmentId);
  const { importRecording } = recordings.getState();
  for (const path of await listCutPaths(fileStore, segmentId)) {
    await importRecording(fileStore.getUri(path), filming).catch(ignoreRefusal);
  }
  await removeSegment(fileStore, segmentId);
}

/**
 * Saves the cuts, or else the end, of each segment that a crash or an error left behind. One that
 * cannot be saved now, as on a full disk, waits for the next call. Never call it during a capture.
 */
export async function recoverSegments(context: SegmentContext): Promise<void> {
  const { crashReporter, fileStore } = context.services;
  const reportError = (error: unknown): void => crashReporter.reportError(error, 'recover segment');
  for (const segmentId of (await listSegmentIds(fileStore).catch(reportError)) ?? []) {
    await recoverSegment(context, segmentId).catch(reportError);
  }
}
