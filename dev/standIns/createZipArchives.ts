import { unzipSync, zipSync } from 'fflate';

import type {
  ArchiveEntry,
  ArchiveService,
  PickedArchive,
} from '../../services/archive/ArchiveService';

/** Binary access to a stand-in `FileStore`. */
export interface BinaryFileStore {
  /** The paths of all files below `directory`. */
  listFiles(directory: string): string[];
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
}

interface ArchiveFiles {
  /** Returns the URI of a temporary file. */
  saveFile(bytes: Uint8Array): string;
  pickFile(): Promise<Uint8Array | null>;
}

function openArchive(fileStore: BinaryFileStore, bytes: Uint8Array): PickedArchive {
  return {
    readHeader: (byteCount) => bytes.subarray(0, byteCount),
    close() {},

    async listEntries() {
      const entries: ArchiveEntry[] = [];
      unzipSync(bytes, {
        filter({ name, originalSize }) {
          entries.push({ path: name, byteCount: originalSize });
          return false;
        },
      });
      return entries;
    },

    async extract(directory, { entryPaths, onProgress }) {
      const files = Object.entries(
        unzipSync(bytes, {
          filter: ({ name }) => entryPaths?.includes(name) ?? !name.endsWith('/'),
        }),
      );
      for (const [index, [path, fileBytes]] of files.entries()) {
        onProgress?.(index / files.length);
        await fileStore.writeBytes(`${directory}/${path}`, fileBytes);
      }
    },
  };
}

/** Reads and writes real zip files. Unlike a phone, it holds them in memory and skips checksums. */
export function createZipArchives(
  fileStore: BinaryFileStore,
  { saveFile, pickFile }: ArchiveFiles,
): ArchiveService {
  return {
    async createArchive(directory, { isCompressed, onProgress }) {
      const bytesByPath: Record<string, Uint8Array> = {};
      const paths = fileStore.listFiles(directory);
      for (const [index, path] of paths.entries()) {
        onProgress?.(index / paths.length);
        bytesByPath[path.slice(directory.length + 1)] = await fileStore.readBytes(path);
      }
      return saveFile(zipSync(bytesByPath, { level: isCompressed ? 1 : 0 }));
    },

    async pickArchive() {
      const bytes = await pickFile();
      return bytes && openArchive(fileStore, bytes);
    },
  };
}
