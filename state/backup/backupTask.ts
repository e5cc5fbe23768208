import type { ArchiveOptions } from '../../services/archive/ArchiveService';
import type { StoreContext } from '../loadStores';

export type BackupContext = StoreContext<'kickers' | 'kicks' | 'recordings'>;

export type BackupStage = 'collecting' | 'packing' | 'unpacking' | 'merging';

/** Follows and cancels one backup or restore. */
export interface BackupTask {
  /** `fraction` is of the stage. */
  onProgress?: (stage: BackupStage, fraction: number) => void;
  signal?: AbortSignal;
}

export function getArchiveOptions(
  { onProgress, signal }: BackupTask,
  stage: BackupStage,
): ArchiveOptions {
  return { signal, onProgress: (fraction) => onProgress?.(stage, fraction) };
}
