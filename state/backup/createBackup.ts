import { getArchiveOptions, type BackupContext, type BackupTask } from './backupTask';
import { assertFreeSpace } from '../../domain/backup/assertFreeSpace';
import { estimateBackupByteCount, isVideoBackedUp } from '../../domain/backup/backupContents';
import { listKicks } from '../../domain/kicks/kickLists';
import {
  withStagingDirectory,
  writeBackupDay,
  writeManifest,
} from '../../repositories/backupFiles';
import { getKickPath, KICK_FILES } from '../../repositories/kickFiles';
import type { Kick } from '../../schemas/kick';
import { throwIfCancelled } from '../../utils/cancellation';

function listKickPaths(kick: Kick, includesVideos: boolean): string[] {
  const files = KICK_FILES.filter(
    (file) => file !== 'video' || isVideoBackedUp(kick, includesVideos),
  );
  return files.map((file) => getKickPath(kick.id, file));
}

/** Resolves with the URI of a temporary zip file. Rejects with `BackupError` without the space. */
export async function createBackup(
  context: BackupContext,
  { includesVideos, ...task }: BackupTask & { includesVideos: boolean },
): Promise<string> {
  const { archives, clock, fileStore } = context.services;
  const days = await context.kicks.getState().waitForHistory();
  const kicks = listKicks(days);
  const { kickers, activeKickerId } = context.kickers.getState();
  const recordings = includesVideos ? context.recordings.getState().recordings : [];
  const paths = [
    ...kicks.flatMap((kick) => listKickPaths(kick, includesVideos)),
    ...recordings.map(({ videoPath }) => videoPath),
  ];
  // The library packs only whole directories, so each file is copied once before it is packed.
  const requiredByteCount = 2 * estimateBackupByteCount(kicks, recordings, includesVideos);
  assertFreeSpace(requiredByteCount, await fileStore.getFreeByteCount());

  return withStagingDirectory(context.services, async (directory) => {
    const createdAt = clock.getNow().toISOString();
    const dates = days.map(({ date }) => date);
    await writeManifest(fileStore, directory, {
      createdAt,
      kickers,
      activeKickerId,
      dates,
      recordings,
    });
    for (const day of days) await writeBackupDay(fileStore, directory, day);
    for (const [index, path] of paths.entries()) {
      throwIfCancelled(task.signal);
      task.onProgress?.('collecting', index / paths.length);
      if (await fileStore.getByteCount(path))
        await fileStore.copyFile(path, `${directory}/${path}`);
    }
    return archives.createArchive(directory, {
      ...getArchiveOptions(task, 'packing'),
      isCompressed: !includesVideos,
    });
  });
}
