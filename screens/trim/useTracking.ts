import { useState } from 'react';

import type { TimeRange } from '../../domain/clips/clipLimits';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { TrackingProgress } from '../../state/tracking/trackingQueue';
import type { TrackingResult } from '../../state/tracking/trackStoredKick';

interface TrackingOptions {
  allowsMissingBall: boolean;
}

export interface Tracking {
  /** Undefined unless the queue is working on this recording. */
  progress: TrackingProgress | undefined;
  /** Of this screen's last run; empty during a run and after `clearResults`. */
  results: TrackingResult[];
  /** Whether this screen waits for its results. */
  isRunning: boolean;
  startTracking(ranges: TimeRange[] | 'all', options?: TrackingOptions): void;
  cancelTracking(): void;
  clearResults(): void;
}

export function useTracking(recordingId: string): Tracking {
  const trackRecording = useAppStore('tracking', (state) => state.trackRecording);
  const cancelTracking = useAppStore('tracking', (state) => state.cancelTracking);
  const progress = useAppStore('tracking', (state) => state.progressByRecordingId[recordingId]);
  const [results, setResults] = useState<TrackingResult[]>([]);

  const { run, isRunning } = useAsyncAction(
    async (ranges: TimeRange[] | 'all', options?: TrackingOptions) => {
      setResults([]);
      setResults(await trackRecording(recordingId, ranges, options));
    },
    'The kick couldn’t be saved. Free up some space and try again.',
  );

  return {
    progress,
    results,
    isRunning,
    startTracking: run,
    cancelTracking: () => cancelTracking(recordingId),
    clearResults: () => setResults([]),
  };
}
