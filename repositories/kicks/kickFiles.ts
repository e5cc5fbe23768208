import { readAtomicFile, removeAtomicFile, writeAtomicFile } from './atomicFile';
import { kickAnalysisSchema, type KickAnalysis } from '../../schemas/analysis';
import { kickSchema, type Kick } from '../../schemas/kick';
import type { FileStore } from '../../services/storage/FileStore';
import { DamagedRecordError, parseRecord, serializeRecord } from '../recordFormat';

export const KICKS_DIRECTORY = 'kicks';
export const INDEX_DIRECTORY = 'kickIndex';

const FILE_NAMES = {
  record: 'kick.json',
  pose: 'pose.json',
  video: 'clip.mp4',
  thumbnail: 'thumbnail.jpg',
} as const;

/** Below this, a failed write is attributed to the disk: a 10 s clip can need as much. */
const LOW_STORAGE_BYTE_COUNT = 50_000_000;

export function getKickPath(kickId: string, file: keyof typeof FILE_NAMES): string {
  return `${KICKS_DIRECTORY}/${kickId}/${FILE_NAMES[file]}`;
}

export function isKickId(text: string): boolean {
  return kickSchema.shape.id.safeParse(text).success;
}

export async function isStorageFull(fileStore: FileStore): Promise<boolean> {
  return (await fileStore.getFreeByteCount()) < LOW_STORAGE_BYTE_COUNT;
}

/** Null when the kick has no record; rejects with `DamagedRecordError` when it does not parse. */
export async function readKickRecord(fileStore: FileStore, kickId: string): Promise<Kick | null> {
  const path = getKickPath(kickId, 'record');
  const text = await readAtomicFile(fileStore, path);
  if (text === null) return null;
  const kick = parseRecord(kickSchema, text, path);
  if (kick.id !== kickId) throw new DamagedRecordError(path);
  return kick;
}

export function writeKickRecord(fileStore: FileStore, kick: Kick): Promise<void> {
  const json = serializeRecord(kickSchema.parse(kick));
  return writeAtomicFile(fileStore, getKickPath(kick.id, 'record'), json);
}

/** Rejects with `DamagedRecordError` when the file is missing or does not parse. */
export async function readPoseFile(fileStore: FileStore, kickId: string): Promise<KickAnalysis> {
  const path = getKickPath(kickId, 'pose');
  const text = await fileStore.readText(path);
  if (text === null) throw new DamagedRecordError(path);
  return parseRecord(kickAnalysisSchema, text, path);
}

/** Not atomic: the file counts only once the kick's record holds its measurements. */
export function writePoseFile(
  fileStore: FileStore,
  kickId: string,
  analysis: KickAnalysis,
): Promise<void> {
  return fileStore.writeText(getKickPath(kickId, 'pose'), serializeRecord(analysis));
}

/** Moves a temporary file into the kick's directory, and resolves with its path. */
export async function attachKickFile(
  fileStore: FileStore,
  kickId: string,
  file: 'video' | 'thumbnail',
  sourceUri: string,
): Promise<string> {
  const path = getKickPath(kickId, file);
  await fileStore.removePath(path);
  await fileStore.moveFile(sourceUri, path);
  return path;
}

/** The record goes first, so that a crash never leaves a kick with only some of its files. */
export async function removeKickFiles(fileStore: FileStore, kickId: string): Promise<void> {
  await removeAtomicFile(fileStore, getKickPath(kickId, 'record'));
  await fileStore.removePath(`${KICKS_DIRECTORY}/${kickId}`);
}

export interface StorageUse {
  /** Trimmed clips and untrimmed recordings. */
  videoByteCount: number;
  /** Records, pose frames and thumbnails. */
  dataByteCount: number;
}

export async function measureKickFiles(fileStore: FileStore, kickId: string): Promise<StorageUse> {
  const [videoByteCount, ...dataByteCounts] = await Promise.all(
    (['video', 'record', 'pose', 'thumbnail'] as const).map(
      async (file) => (await fileStore.getByteCount(getKickPath(kickId, file))) ?? 0,
    ),
  );
  return { videoByteCount, dataByteCount: dataByteCounts.reduce((sum, count) => sum + count) };
}
