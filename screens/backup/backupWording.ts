import type { BackupWording } from '../../domain/backup/BackupError';
import type { BackupStage } from '../../state/backup/backupTask';
import type { RestoreCounts } from '../../state/backup/restoreBackup';
import { formatCount } from '../../utils/formatCount';

export const STAGE_LABELS: Record<BackupStage, string> = {
  collecting: 'Collecting your kicks',
  packing: 'Packing the file',
  unpacking: 'Reading the backup',
  merging: 'Adding kicks',
};

export const BACKUP_FAILURE: BackupWording = {
  title: 'The backup couldn’t be made',
  message: 'Your kicks are not affected. Try again.',
};

export const RESTORE_FAILURE: BackupWording = {
  title: 'The restore didn’t finish',
  message: 'Nothing was lost. Check your free space, then restore the same file again.',
};

export function describeRestore({
  kickerCount,
  kickCount,
  videoCount,
}: RestoreCounts): BackupWording {
  const phrases = [
    kickerCount > 0 && formatCount(kickerCount, 'kicker'),
    kickCount > 0 && formatCount(kickCount, 'kick'),
    videoCount > 0 && formatCount(videoCount, 'video'),
  ].filter(Boolean);
  if (phrases.length === 0) {
    return {
      title: 'Nothing new to add',
      message: 'Every kick in this backup is already on this phone.',
    };
  }
  const list = phrases.join(', ').replace(/, (?!.*,)/, ' and ');
  return { title: 'Backup restored', message: `Added ${list}.` };
}
