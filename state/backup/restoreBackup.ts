// A restore only adds, and each of its writes stands alone, so an interrupted one can be repeated.
import { getArchiveOptions, type BackupContext, type BackupTask } from './backupTask';
import type { OpenedBackup } from './openBackup';
import { listNewRows, mergeDay } from '../../domain/backup/mergeDay';
import { findSameKicker, linkKicker, mergeKickers } from '../../domain/backup/mergeKickers';
import { countEntries } from '../../domain/practice/entries';
import { readBackupDay, withStagingDirectory } from '../../repositories/backupFiles';
import { getKickPath, KICK_FILES, measureKickFiles } from '../../repositories/kickFiles';
import type { BackupDay, BackupManifest } from '../../schemas/backup';
import type { Kick } from '../../schemas/kick';
import type { FileStore } from '../../services/storage/FileStore';
import { throwIfCancelled } from '../../utils/cancellation';

export interface RestoreCounts {
  kickerCount: number;
  /** Filmed or not. */
  kickCount: number;
  /** Clips and recordings. */
  videoCount: number;
}

/** Gives a row of the backup the id that its kicker has on this phone. */
type AssignKicker = <Row extends { kickerId: string }>(row: Row) => Row;

async function countContents({
  kickers,
  kicks,
  recordings,
}: BackupContext): Promise<RestoreCounts> {
  const days = await kicks.getState().waitForHistory();
  const clips = days.flatMap((day) => day.kicks.filter((kick) => kick.videoByteCount > 0));
  return {
    kickerCount: kickers.getState().kickers.length,
    kickCount: countEntries(days),
    videoCount: clips.length + recordings.getState().recordings.length,
  };
}

async function restoreKickers(
  context: BackupContext,
  manifest: BackupManifest,
  isSameKicker: boolean,
): Promise<AssignKicker> {
  const backupKickers = manifest.kickers;
  await context.kickers.getState().updateRoster(({ kickers, activeKickerId }) => ({
    kickers: mergeKickers(
      isSameKicker ? [linkKicker(kickers[0], backupKickers[0])] : kickers,
      backupKickers,
    ),
    activeKickerId: activeKickerId ?? manifest.activeKickerId,
  }));
  const { kickers } = context.kickers.getState();
  return (row) => {
    const owner = backupKickers.find(({ id }) => id === row.kickerId) ?? backupKickers[0];
    return { ...row, kickerId: (findSameKicker(kickers, owner) ?? owner).id };
  };
}

/** Moves in the files that the kick lacks, and replaces none. */
async function restoreKickFiles(
  fileStore: FileStore,
  directory: string,
  kick: Kick,
): Promise<Kick> {
  for (const path of KICK_FILES.map((file) => getKickPath(kick.id, file))) {
    const stagedPath = `${directory}/${path}`;
    if (
      (await fileStore.getByteCount(path)) === null &&
      (await fileStore.getByteCount(stagedPath))
    ) {
      await fileStore.moveFile(fileStore.getUri(stagedPath), path);
    }
  }
  return { ...kick, ...(await measureKickFiles(fileStore, kick.id)) };
}

function restoreDay(
  { services, kickers, kicks }: BackupContext,
  directory: string,
  backupDay: BackupDay,
): Promise<void> {
  return kicks.getState().updateDay(backupDay.date, async (storedDay) => {
    const day = mergeDay(storedDay, backupDay, kickers.getState().kickers);
    const dayKicks: Kick[] = [];
    for (const kick of day.kicks)
      dayKicks.push(await restoreKickFiles(services.fileStore, directory, kick));
    return { ...day, kicks: dayKicks };
  });
}

/**
 * Resolves with what it added. A `BackupError` or `signal` ends it only before its first change.
 * `isSameKicker` says that the backup's only kicker is this phone's only kicker.
 */
export async function restoreBackup(
  context: BackupContext,
  { manifest, extract }: OpenedBackup,
  { isSameKicker = false, ...task }: BackupTask & { isSameKicker?: boolean } = {},
): Promise<RestoreCounts> {
  const { fileStore } = context.services;
  const initialCounts = await countContents(context);

  await withStagingDirectory(context.services, async (stagingDirectory) => {
    const directory = await extract(stagingDirectory, getArchiveOptions(task, 'unpacking'));
    const days: BackupDay[] = [];
    for (const date of manifest.dates) days.push(await readBackupDay(fileStore, directory, date));
    throwIfCancelled(task.signal);

    // The kickers go first: a kick without its kicker would fall under another's consent.
    const assignKicker = await restoreKickers(context, manifest, isSameKicker);
    // A practice without a kick or a recording is removed, so the recordings go before the days.
    const { recordings, restoreRecording } = context.recordings.getState();
    for (const recording of listNewRows(recordings, manifest.recordings)) {
      const stagedPath = `${directory}/${recording.videoPath}`;
      if (!(await fileStore.getByteCount(stagedPath))) continue;
      await restoreRecording(assignKicker(recording), fileStore.getUri(stagedPath));
    }
    for (const [index, day] of days.entries()) {
      task.onProgress?.('merging', index / days.length);
      await restoreDay(context, directory, {
        ...day,
        kicks: day.kicks.map(assignKicker),
        attempts: day.attempts.map(assignKicker),
      });
    }
  });

  const counts = await countContents(context);
  return {
    kickerCount: counts.kickerCount - initialCounts.kickerCount,
    kickCount: counts.kickCount - initialCounts.kickCount,
    videoCount: counts.videoCount - initialCounts.videoCount,
  };
}
