import { useAppStore } from './useAppContext';
import { useKickFile } from './useKickFile';
import { useKick } from './useKicks';
import { findVideoUri, readPoseFile, readResultFile } from '../repositories/kickFiles';
import type { KickAnalysis } from '../schemas/analysis';
import type { Kick } from '../schemas/kick';
import type { KickResult } from '../schemas/result';

export interface KickDetails {
  kick: Kick;
  /** Null before tracking succeeds, and when the pose file cannot be read. */
  analysis: KickAnalysis | null;
  /** `kick.scores` with the coaching text. Null before scoring, and when its file cannot be read. */
  result: KickResult | null;
  /** Null when the video has been removed or is missing. */
  videoUri: string | null;
}

/** A kick with its files. `unavailable` means that its row is deleted or damaged. */
export function useKickDetails(kickId: string): KickDetails | 'loading' | 'unavailable' {
  const kick = useKick(kickId);
  const isHistoryLoaded = useAppStore('kicks', (state) => state.isHistoryLoaded);
  // The result does not count as loading, so that its arrival leaves an open review in place.
  const result = useKickFile(readResultFile, kick?.scores ? kickId : null) ?? null;
  const analysis = useKickFile(readPoseFile, kick?.measurements ? kickId : null);
  const videoUri = useKickFile(findVideoUri, kick?.videoByteCount ? kickId : null);

  if (!kick) return isHistoryLoaded ? 'unavailable' : 'loading';
  if (analysis === undefined || videoUri === undefined) return 'loading';
  return { kick, analysis, result, videoUri };
}
