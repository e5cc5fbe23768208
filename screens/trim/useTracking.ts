import { useEffect, useState } from 'react';

import type { TimeRange } from '../../domain/clips/clipLimits';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { TrackingOutcome } from '../../state/kicks/KickState';

export interface TrackingProgress {
  rangeIndex: number;
  rangeCount: number;
  /** Of all ranges together. */
  fraction: number;
}

interface Tracking {
  /** Null unless tracking is under way. */
  progress: TrackingProgress | null;
  /** Of the last run; empty during a run and after `clearOutcomes`. */
  outcomes: TrackingOutcome[];
  startTracking(ranges: TimeRange[], keepsRecording: boolean): void;
  cancelTracking(): void;
  clearOutcomes(): void;
}

/** Tracks ranges of a recording. Leaving the screen cancels the run. */
export function useTracking(recordingId: string): Tracking {
  const trackRanges = useAppStore('kicks', (state) => state.trackRanges);
  const [controller, setController] = useState<AbortController | null>(null);
  const [progress, setProgress] = useState<TrackingProgress | null>(null);
  const [outcomes, setOutcomes] = useState<TrackingOutcome[]>([]);

  const { run, isRunning } = useAsyncAction(
    async (ranges: TimeRange[], keepsRecording: boolean) => {
      const rangeCount = ranges.length;
      const onProgress = (rangeIndex: number, fraction: number): void =>
        setProgress({ rangeIndex, rangeCount, fraction: (rangeIndex + fraction) / rangeCount });
      const runController = new AbortController();
      setController(runController);
      setOutcomes([]);
      onProgress(0, 0);
      setOutcomes(
        await trackRanges(recordingId, ranges, {
          keepsRecording,
          signal: runController.signal,
          onProgress,
        }),
      );
    },
    'The kick couldn’t be saved. Free up some space and try again.',
  );

  useEffect(() => () => controller?.abort(), [controller]);

  return {
    progress: isRunning ? progress : null,
    outcomes,
    startTracking: run,
    cancelTracking: () => controller?.abort(),
    clearOutcomes: () => setOutcomes([]),
  };
}
