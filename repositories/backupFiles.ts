// The records in a backup's directory. Its other files have the paths that they have in the app.
import { z } from 'zod';

import { FORMAT_VERSION, parseRecord, serializeRecord } from './recordFormat';
import { RECORDINGS_DIRECTORY } from './recordingFiles';
import { BackupError } from '../domain/backup/BackupError';
import {
  backupDaySchema,
  backupManifestSchema,
  type BackupDay,
  type BackupManifest,
} from '../schemas/backup';
import type { Services } from '../services/Services';
import type { FileStore } from '../services/storage/FileStore';

export const MANIFEST_NAME = 'uprights-backup.json';
const STAGING_DIRECTORY = 'staging';
const RECORDING_PATH_PATTERN = new RegExp(`^${RECORDINGS_DIRECTORY}/\\w[\\w.-]*$`);

/** Compiled, because a restore validates every row and Hermes has no JIT. */
const compiledDaySchema = z.compile(backupDaySchema);

function getDayPath(directory: string, date: string): string {
  return `${directory}/days/${date}.json`;
}

/** Never rejects. A launch calls it for what a crash left behind. */
export async function removeStagedFiles({ crashReporter, fileStore }: Services): Promise<void> {
  await fileStore
    .removePath(STAGING_DIRECTORY)
    .catch((error) => crashReporter.reportError(error, 'remove staged files'));
}

/** Gives `task` a new directory, and removes it afterwards. */
export function withStagingDirectory<T>(
  services: Services,
  task: (directory: string) => Promise<T>,
): Promise<T> {
  return task(`${STAGING_DIRECTORY}/${services.createUuid()}`).finally(() =>
    removeStagedFiles(services),
  );
}

/** The schema drops each kicker's consent. */
export function writeManifest(
  fileStore: FileStore,
  directory: string,
  manifest: BackupManifest,
): Promise<void> {
  const text = serializeRecord(backupManifestSchema.parse(manifest));
  return fileStore.writeText(`${directory}/${MANIFEST_NAME}`, text);
}

/** A job's id gives access to it on the server, so none is written. */
export function writeBackupDay(
  fileStore: FileStore,
  directory: string,
  day: BackupDay,
): Promise<void> {
  const kicks = day.kicks.map((kick) => ({ ...kick, remoteJobId: null }));
  const text = serializeRecord(compiledDaySchema.parse({ ...day, kicks }));
  return fileStore.writeText(getDayPath(directory, day.date), text);
}

async function readRecord<T>(fileStore: FileStore, path: string, schema: z.ZodType<T>): Promise<T> {
  const text = (await fileStore.readText(path)) ?? '';
  try {
    return parseRecord(schema, text, path);
  } catch {
    const formatVersion = Number(/"formatVersion":\s*(\d+)/.exec(text)?.[1]);
    throw new BackupError(formatVersion > FORMAT_VERSION ? 'newer_format' : 'damaged');
  }
}

export async function readManifest(
  fileStore: FileStore,
  directory: string,
): Promise<BackupManifest> {
  const manifest = await readRecord(
    fileStore,
    `${directory}/${MANIFEST_NAME}`,
    backupManifestSchema,
  );
  if (!manifest.recordings.every(({ videoPath }) => RECORDING_PATH_PATTERN.test(videoPath))) {
    throw new BackupError('unsafe_path');
  }
  return manifest;
}

export function readBackupDay(
  fileStore: FileStore,
  directory: string,
  date: string,
): Promise<BackupDay> {
  return readRecord(fileStore, getDayPath(directory, date), compiledDaySchema);
}
