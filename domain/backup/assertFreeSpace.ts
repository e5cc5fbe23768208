import { BackupError } from './BackupError';

/** Left free for the day entries and for the system. */
const RESERVE_BYTE_COUNT = 100_000_000;

export function assertFreeSpace(requiredByteCount: number, freeByteCount: number): void {
  const missingByteCount = requiredByteCount + RESERVE_BYTE_COUNT - freeByteCount;
  if (missingByteCount > 0) throw new BackupError('storage_full', missingByteCount);
}
