// A segment is a directory with the camera's file and a record of who was filmed. It is outside the
// cache, so that the next launch finds the segment that a crash interrupted.
import { parseRecord, serializeRecord } from './recordFormat';
import { filmingSchema, type Filming } from '../schemas/kick';
import type { FileStore } from '../services/storage/FileStore';

export const SEGMENTS_DIRECTORY = 'segments';

function getFilmingPath(segmentId: string): string {
  return `${SEGMENTS_DIRECTORY}/${segmentId}/filming.json`;
}

/** iOS records QuickTime. Android records MP4 under any name. */
export function getSegmentVideoPath(segmentId: string): string {
  return `${SEGMENTS_DIRECTORY}/${segmentId}/video.mov`;
}

export function createSegment(
  fileStore: FileStore,
  segmentId: string,
  filming: Filming,
): Promise<void> {
  return fileStore.writeText(getFilmingPath(segmentId), serializeRecord(filming));
}

/** Empty when the record is damaged, so that the video can still be saved. */
export async function readSegmentFilming(
  fileStore: FileStore,
  segmentId: string,
): Promise<Partial<Filming>> {
  const path = getFilmingPath(segmentId);
  try {
    return parseRecord(filmingSchema, (await fileStore.readText(path)) ?? '', path);
  } catch {
    return {};
  }
}

export function listSegmentIds(fileStore: FileStore): Promise<string[]> {
  return fileStore.listDirectory(SEGMENTS_DIRECTORY);
}

/** The video goes first, so that a crash never leaves it without its record. */
export async function removeSegment(fileStore: FileStore, segmentId: string): Promise<void> {
  await fileStore.removePath(getSegmentVideoPath(segmentId));
  await fileStore.removePath(`${SEGMENTS_DIRECTORY}/${segmentId}`);
}
