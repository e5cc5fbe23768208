import { useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { BACKUP_FAILURE, describeRestore, RESTORE_FAILURE } from './backupWording';
import {
  BackupError,
  describeBackupError,
  type BackupWording,
} from '../../domain/backup/BackupError';
import { isKickerAmbiguous } from '../../domain/backup/mergeKickers';
import { useStoresWithServices } from '../../hooks/useAppContext';
import type { BackupKicker } from '../../schemas/backup';
import type { BackupStage, BackupTask } from '../../state/backup/backupTask';
import { createBackup } from '../../state/backup/createBackup';
import { openBackup } from '../../state/backup/openBackup';
import { restoreBackup } from '../../state/backup/restoreBackup';
import { throwIfCancelled } from '../../utils/cancellation';

export interface KickerQuestion {
  backupKicker: BackupKicker;
  onAnswer: (isSameKicker: boolean) => void;
}

export interface BackupProgress {
  stage: BackupStage;
  percent: number;
}

interface BackupActions {
  /** Null unless a backup or a restore is running. */
  progress: BackupProgress | null;
  question: KickerQuestion | null;
  outcome: (BackupWording & { tone: 'success' | 'danger' }) | null;
  backUp(includesVideos: boolean): Promise<void>;
  restore(): Promise<void>;
  cancel(): void;
}

export function useBackupActions(): BackupActions {
  const context = useStoresWithServices();
  const { archives, crashReporter, sharing } = context.services;
  const [progress, setProgress] = useState<BackupActions['progress']>(null);
  const [question, setQuestion] = useState<BackupActions['question']>(null);
  const [outcome, setOutcome] = useState<BackupActions['outcome']>(null);
  const controllerRef = useRef<AbortController>(null);

  function onProgress(stage: BackupStage, fraction: number): void {
    const next = { stage, percent: Math.floor(100 * fraction) };
    setProgress((previous) => (shallow(previous, next) ? previous : next));
  }

  async function runTask(
    firstStage: BackupStage,
    failure: BackupWording,
    action: (task: Required<BackupTask>) => Promise<void>,
  ): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setOutcome(null);
    onProgress(firstStage, 0);
    await action({ onProgress, signal }).catch((error) => {
      if (signal.aborted) return;
      const isRefusal = error instanceof BackupError;
      if (!isRefusal) crashReporter.reportError(error, failure.title);
      setOutcome({ tone: 'danger', ...(isRefusal ? describeBackupError(error) : failure) });
    });
    controllerRef.current = null;
    setProgress(null);
  }

  function askIsSameKicker(backupKicker: BackupKicker, signal: AbortSignal): Promise<boolean> {
    throwIfCancelled(signal);
    return new Promise<boolean>((resolve, reject) => {
      signal.addEventListener('abort', reject);
      setQuestion({ backupKicker, onAnswer: resolve });
    }).finally(() => setQuestion(null));
  }

  return {
    progress,
    question,
    outcome,
    cancel: () => controllerRef.current?.abort(),

    backUp: (includesVideos) =>
      runTask('collecting', BACKUP_FAILURE, async (task) => {
        const uri = await createBackup(context, { ...task, includesVideos });
        const suffix = includesVideos ? '-with-videos' : '';
        await sharing.shareArchive(
          uri,
          `uprights-backup-${context.device.getState().today}${suffix}.zip`,
        );
      }),

    restore: () =>
      runTask('unpacking', RESTORE_FAILURE, async (task) => {
        const archive = await archives.pickArchive();
        if (!archive) return;
        try {
          const backup = await openBackup(context.services, archive);
          const backupKickers = backup.manifest.kickers;
          const isSameKicker =
            isKickerAmbiguous(context.kickers.getState().kickers, backupKickers) &&
            (await askIsSameKicker(backupKickers[0], task.signal));
          const counts = await restoreBackup(context, backup, { ...task, isSameKicker });
          setOutcome({ tone: 'success', ...describeRestore(counts) });
        } finally {
          archive.close();
        }
      }),
  };
}
