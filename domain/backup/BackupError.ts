import { formatByteCount } from '../../utils/formatByteCount';

const WORDING = {
  unreadable: {
    title: 'That file couldn’t be opened',
    message: 'If it is in the cloud, download it to this phone and try again.',
  },
  truncated: {
    title: 'This backup is cut off',
    message: 'The end of the file is missing. Copy or download it again.',
  },
  foreign: {
    title: 'That file isn’t an Uprights backup',
    message: 'A backup’s name starts with “uprights-backup” and ends in “.zip”.',
  },
  newer_format: {
    title: 'This backup is from a newer Uprights',
    message: 'Update the app, then restore it.',
  },
  unsafe_path: {
    title: 'This file isn’t safe to restore',
    message: 'Part of it points outside the backup. Use a backup as Uprights made it.',
  },
  damaged: {
    title: 'This backup is damaged',
    message: 'Part of it can’t be read. Copy it again, or make a new backup.',
  },
  storage_full: {
    title: 'This phone doesn’t have enough space',
    message: 'Free up some space and try again.',
  },
};

type BackupErrorCode = keyof typeof WORDING;

export interface BackupWording {
  title: string;
  message: string;
}

/** A refusal before anything is changed. It is not reported: a file's name can hold a kicker's. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    /** For `storage_full`, when it is known. */
    readonly missingByteCount?: number,
  ) {
    super(`The backup or restore was refused with code "${code}".`);
    this.name = 'BackupError';
  }
}

export function describeBackupError({ code, missingByteCount }: BackupError): BackupWording {
  if (missingByteCount === undefined) return WORDING[code];
  return {
    ...WORDING[code],
    message: `Free up ${formatByteCount(missingByteCount)} and try again.`,
  };
}
