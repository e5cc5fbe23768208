import { assertFreeSpace } from '../../domain/backup/assertFreeSpace';
import { BackupError } from '../../domain/backup/BackupError';
import { MANIFEST_NAME, readManifest, withStagingDirectory } from '../../repositories/backupFiles';
import { isStorageFull } from '../../repositories/kickFiles';
import type { BackupManifest } from '../../schemas/backup';
import type { ArchiveOptions, PickedArchive } from '../../services/archive/ArchiveService';
import type { Services } from '../../services/Services';
import { throwIfCancelled } from '../../utils/cancellation';

export interface OpenedBackup {
  manifest: BackupManifest;
  /** Resolves with the directory, `directory` or one inside it, that holds the manifest. */
  extract(directory: string, options: ArchiveOptions): Promise<string>;
}

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** An absolute path, a drive letter or a ".." segment, with either kind of slash. */
const UNSAFE_PATH_PATTERN = /^([a-z]:|[\\/])|(^|[\\/])\.\.([\\/]|$)/i;

/** Checks the archive and reads its manifest, or rejects with `BackupError`. Changes nothing. */
export async function openBackup(
  services: Services,
  archive: PickedArchive,
): Promise<OpenedBackup> {
  const { fileStore } = services;
  const header = archive.readHeader(ZIP_SIGNATURE.length);
  if (header.some((byte, index) => byte !== ZIP_SIGNATURE[index])) throw new BackupError('foreign');
  const entries = await archive.listEntries().catch(() => []);
  if (entries.length === 0) throw new BackupError('truncated');
  const paths = entries.map(({ path }) => path);
  if (paths.some((path) => UNSAFE_PATH_PATTERN.test(path))) throw new BackupError('unsafe_path');
  // A backup that was unpacked and zipped again lies one directory down.
  const manifestPath = paths.find((path) => `/${path}`.endsWith(`/${MANIFEST_NAME}`));
  if (!manifestPath) throw new BackupError('foreign');
  const byteCount = entries.reduce((sum, entry) => sum + entry.byteCount, 0);
  assertFreeSpace(byteCount, await fileStore.getFreeByteCount());

  async function extract(
    ...[directory, options]: Parameters<PickedArchive['extract']>
  ): Promise<string> {
    await archive.extract(directory, options).catch(async () => {
      throwIfCancelled(options.signal);
      throw new BackupError((await isStorageFull(fileStore)) ? 'storage_full' : 'damaged');
    });
    return `${directory}/${manifestPath}`.slice(0, -`/${MANIFEST_NAME}`.length);
  }

  const manifest = await withStagingDirectory(services, async (directory) =>
    readManifest(fileStore, await extract(directory, { entryPaths: [manifestPath] })),
  );
  return { manifest, extract };
}
