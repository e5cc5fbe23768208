import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import {
  BEST_SPEED,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

import type { ArchiveOptions, ArchiveService, PickedArchive } from './ArchiveService';
import { assertFreeSpace } from '../../domain/backup/assertFreeSpace';
import { BackupError } from '../../domain/backup/BackupError';
import { deleteIfExists, prepareTemporaryFile } from '../storage/fileSystem';

/** The library drops "file://", but decodes no percent-escapes. */
function getNativePath({ uri }: File | Directory): string {
  return decodeURIComponent(uri).replace(/\/$/, '');
}

function getDirectoryPath(directory: string): string {
  return getNativePath(new Directory(Paths.document, directory));
}

/** The library has one progress event for all of its operations. */
async function runWithProgress(
  { onProgress }: ArchiveOptions,
  operation: () => Promise<unknown>,
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  await operation().finally(() => subscription.remove());
}

/** iOS's picker gives a copy. Android's gives a content:// URI, which the library cannot open. */
async function importPickedFile(pickedFile: File): Promise<File> {
  const file = prepareTemporaryFile('picked.zip');
  const isCopy = Platform.OS === 'ios';
  try {
    if (!isCopy) assertFreeSpace(pickedFile.size, Paths.availableDiskSpace);
    await (isCopy ? pickedFile.move(file) : pickedFile.copy(file));
    return file;
  } catch (error) {
    deleteIfExists(file);
    throw error instanceof BackupError ? error : new BackupError('unreadable');
  }
}

function openArchive(file: File): PickedArchive {
  const path = getNativePath(file);
  return {
    readHeader(byteCount) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
    listEntries: async () =>
      (await listContents(path)).map((entry) => ({ path: entry.path, byteCount: entry.size })),
    extract: (directory, options) =>
      runWithProgress(options, () =>
        unzip(path, getDirectoryPath(directory), {
          entries: options.entryPaths,
          signal: options.signal,
        }),
      ),
    close: () => deleteIfExists(file),
  };
}

export const deviceArchives: ArchiveService = {
  async createArchive(directory, options) {
    // On Android the library would add to a file that exists.
    const file = prepareTemporaryFile('created.zip');
    const compressionLevel = options.isCompressed ? BEST_SPEED : NO_COMPRESSION;
    // iOS stops at `signal` only when the source is a list.
    try {
      await runWithProgress(options, () =>
        zip([getDirectoryPath(directory)], getNativePath(file), {
          compressionLevel,
          signal: options.signal,
        }),
      );
      return file.uri;
    } catch (error) {
      deleteIfExists(file);
      throw error;
    }
  },

  async pickArchive() {
    // No type filter: mail and cloud apps give a zip file several types.
    const { result } = await File.pickFileAsync();
    return result && openArchive(await importPickedFile(result));
  },
};
