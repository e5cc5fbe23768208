import { useEffect, useState } from 'react';

import { useAppStore, useServices } from './useAppContext';
import { useUnfinishedKick } from './useUnfinishedKick';
import type { KickAnalysis } from '../schemas/analysis';
import type { Kick } from '../schemas/kick';

interface KickFiles {
  /** Null before tracking succeeds, and when the pose file cannot be read. */
  analysis: KickAnalysis | null;
  /** Null when the video has been removed or is missing. */
  videoUri: string | null;
}

export interface KickDetails extends KickFiles {
  kick: Kick;
}

/** A kick with its files. `unavailable` means that its record is deleted or damaged. */
export function useKickDetails(kickId: string): KickDetails | 'loading' | 'unavailable' {
  const { fileStore, crashReporter } = useServices();
  const kick = useAppStore('kicks', (state) => state.kicksById[kickId]);
  const loadKick = useAppStore('kicks', (state) => state.loadKick);
  const loadAnalysis = useAppStore('kicks', (state) => state.loadAnalysis);
  const isTracking = useUnfinishedKick(kickId)?.activity === 'tracking';
  const [loaded, setLoaded] = useState<{ kickId: string; files: KickFiles } | null>(null);

  // Tracking writes the files, so they are read again when it ends.
  useEffect(() => {
    function reportFailure(error: unknown): null {
      crashReporter.reportError(error, 'open a kick');
      return null;
    }
    async function findVideoUri(): Promise<string | null> {
      const videoPath = (await loadKick(kickId))?.videoPath;
      return videoPath && (await fileStore.getByteCount(videoPath))
        ? fileStore.getUri(videoPath)
        : null;
    }

    let isCurrent = true;
    void Promise.all([
      loadAnalysis(kickId).catch(reportFailure),
      findVideoUri().catch(reportFailure),
    ]).then(
      ([analysis, videoUri]) => isCurrent && setLoaded({ kickId, files: { analysis, videoUri } }),
    );
    return () => {
      isCurrent = false;
    };
  }, [kickId, isTracking, loadKick, loadAnalysis, fileStore, crashReporter]);

  if (loaded?.kickId !== kickId) return 'loading';
  return kick ? { kick, ...loaded.files } : 'unavailable';
}
