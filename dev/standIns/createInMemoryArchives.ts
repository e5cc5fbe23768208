import { createZipArchives, type BinaryFileStore } from './createZipArchives';
import type { ArchiveService } from '../../services/archive/ArchiveService';

export interface InMemoryArchives extends ArchiveService {
  readonly createdFiles: Uint8Array[];
  /** What the user picks. Null cancels the picker. */
  pickedFile: Uint8Array | null;
}

export function createInMemoryArchives(fileStore: BinaryFileStore): InMemoryArchives {
  const archives: InMemoryArchives = {
    createdFiles: [],
    pickedFile: null,
    ...createZipArchives(fileStore, {
      saveFile: (bytes) => `memory:///archives/${archives.createdFiles.push(bytes)}`,
      pickFile: async () => archives.pickedFile,
    }),
  };
  return archives;
}
