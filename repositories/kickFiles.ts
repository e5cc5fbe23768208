// A kick's large parts. No write here is atomic: a file counts only once the kick's row says so.
import { z } from 'zod';

import { decodePoseFrames, encodedPoseFramesSchema, encodePoseFrames } from './poseEncoding';
import { parseRecord, serializeRecord } from './recordFormat';
import { kickAnalysisSchema, type KickAnalysis } from '../schemas/analysis';
import { kickResultSchema, type KickResult } from '../schemas/result';
import type { FileStore } from '../services/storage/FileStore';

export const KICKS_DIRECTORY = 'kicks';

const FILE_NAMES = {
  pose: 'pose.json',
  result: 'result.json',
  video: 'clip.mp4',
  thumbnail: 'thumbnail.jpg',
} as const;
type KickFile = keyof typeof FILE_NAMES;
export const KICK_FILES = Object.keys(FILE_NAMES) as KickFile[];

/** Below this, a failed write is attributed to the disk: a 10 s clip can need as much. */
const LOW_STORAGE_BYTE_COUNT = 50_000_000;

/** A file from format 1 holds its frames unencoded. */
const poseFileSchema = kickAnalysisSchema.extend({
  frames: z.union([
    encodedPoseFramesSchema.transform(decodePoseFrames),
    kickAnalysisSchema.shape.frames,
  ]),
});

export function getKickDirectory(kickId: string): string {
  return `${KICKS_DIRECTORY}/${kickId}`;
}

export function getKickPath(kickId: string, file: KickFile): string {
  return `${getKickDirectory(kickId)}/${FILE_NAMES[file]}`;
}

export async function isStorageFull(fileStore: FileStore): Promise<boolean> {
  return (await fileStore.getFreeByteCount()) < LOW_STORAGE_BYTE_COUNT;
}

/** Rejects with `DamagedRecordError` when the file is missing or does not parse. */
async function readFile<T>(fileStore: FileStore, path: string, schema: z.ZodType<T>): Promise<T> {
  return parseRecord(schema, (await fileStore.readText(path)) ?? '', path);
}

export function readPoseFile(fileStore: FileStore, kickId: string): Promise<KickAnalysis> {
  return readFile(fileStore, getKickPath(kickId, 'pose'), poseFileSchema);
}

export function writePoseFile(
  fileStore: FileStore,
  kickId: string,
  analysis: KickAnalysis,
): Promise<void> {
  const text = serializeRecord({ ...analysis, frames: encodePoseFrames(analysis.frames) });
  return fileStore.writeText(getKickPath(kickId, 'pose'), text);
}

export function readResultFile(fileStore: FileStore, kickId: string): Promise<KickResult> {
  return readFile(fileStore, getKickPath(kickId, 'result'), kickResultSchema);
}

export function writeResultFile(
  fileStore: FileStore,
  kickId: string,
  result: KickResult,
): Promise<void> {
  return fileStore.writeText(getKickPath(kickId, 'result'), serializeRecord(result));
}

/** Null when the kick's clip is missing. */
export async function findVideoUri(fileStore: FileStore, kickId: string): Promise<string | null> {
  const path = getKickPath(kickId, 'video');
  return (await fileStore.getByteCount(path)) ? fileStore.getUri(path) : null;
}

/** Moves a temporary file into the kick's directory. */
export async function attachKickFile(
  fileStore: FileStore,
  kickId: string,
  file: 'video' | 'thumbnail',
  sourceUri: string,
): Promise<void> {
  await fileStore.removePath(getKickPath(kickId, file));
  await fileStore.moveFile(sourceUri, getKickPath(kickId, file));
}

export async function measureKickFiles(
  fileStore: FileStore,
  kickId: string,
): Promise<{ videoByteCount: number; dataByteCount: number }> {
  const [videoByteCount, poseByteCount, thumbnailByteCount] = await Promise.all(
    (['video', 'pose', 'thumbnail'] as const).map(
      async (file) => (await fileStore.getByteCount(getKickPath(kickId, file))) ?? 0,
    ),
  );
  return { videoByteCount, dataByteCount: poseByteCount + thumbnailByteCount };
}
