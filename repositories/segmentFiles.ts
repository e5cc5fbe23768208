// A segment is a directory with a record of who was filmed, the camera's file, and the kicks that
// are cut from it. It is outside the cache, so that the next launch finds one that a crash left.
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

function getCutDirectory(segmentId: string): string {
  return `${SEGMENTS_DIRECTORY}/${segmentId}/cuts`;
}

export function getCutPath(segmentId: string, kickIndex: number): string {
  return `${getCutDirectory(segmentId)}/${kickIndex}.mp4`;
}

export async function listCutPaths(fileStore: FileStore, segmentId: string): Promise<string[]> {
  const directory = getCutDirectory(segmentId);
  return (await fileStore.listDirectory(directory)).map((name) => `${directory}/${name}`);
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

export async function removeKickerSegments(fileStore: FileStore, kickerId: string): Promise<void> {
  for (const segmentId of await listSegmentIds(fileStore)) {
    const filming = await readSegmentFilming(fileStore, segmentId);
    if (filming.kickerId === kickerId) await removeSegment(fileStore, segmentId);
  }
}
