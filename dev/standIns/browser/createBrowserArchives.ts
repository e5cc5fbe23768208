import type { ArchiveService } from '../../../services/archive/ArchiveService';
import { createZipArchives, type BinaryFileStore } from '../createZipArchives';

async function pickFile(): Promise<Uint8Array | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file ? new Uint8Array(await file.arrayBuffer()) : null;
}

export function createBrowserArchives(fileStore: BinaryFileStore): ArchiveService {
  return createZipArchives(fileStore, {
    saveFile: (bytes) => URL.createObjectURL(new Blob([bytes as BlobPart])),
    pickFile,
  });
}
