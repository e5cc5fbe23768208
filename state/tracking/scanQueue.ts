import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FoundKick, Recording } from '../../schemas/recording';
import type { Services } from '../../services/Services';
import { selectRecording, type RecordingStore } from '../recordingStore';

interface Scan {
  recording: Recording;
  foundKicks: FoundKick[];
}

/** Looks for kicks in one recording at a time, whichever screen is open. */
export interface ScanState {
  /** The unfinished scans, the running one first. A finished one is in `Recording.foundKicks`. */
  scans: Scan[];
  /**
   * Moves the recording to the front of the queue, unless a scan of it has finished. Resolves with
   * its kicks, or with those found before the scan failed or the recording was removed.
   */
  scanRecording(recordingId: string): Promise<FoundKick[]>;
  /** Frees the engine for `job`. The scan that was running starts again afterwards. */
  suspendScans<T>(job: () => Promise<T>): Promise<T>;
}

export type ScanQueue = StoreApi<ScanState>;

export function selectScan({ scans }: ScanState, recordingId: string): Scan | undefined {
  return scans.find(({ recording }) => recording.id === recordingId);
}

export function createScanQueue(
  { crashReporter, engine, fileStore, video }: Services,
  recordings: RecordingStore,
): ScanQueue {
  let activeScan: { recordingId: string; controller: AbortController } | undefined;
  let suspensionCount = 0;

  const store = createStore<ScanState>((set, get) => ({
    scans: [],

    async scanRecording(recordingId) {
      const recording = selectRecording(recordings.getState(), recordingId);
      if (!recording || recording.foundKicks) return recording?.foundKicks ?? [];
      const scan = selectScan(get(), recordingId) ?? { recording, foundKicks: [] };
      set({ scans: [scan, ...get().scans.filter((other) => other !== scan)] });
      advanceQueue();
      return new Promise((resolve) => {
        const unsubscribe = store.subscribe((state, previousState) => {
          if (selectScan(state, recordingId)) return;
          unsubscribe();
          resolve(selectScan(previousState, recordingId)?.foundKicks ?? []);
        });
      });
    },

    suspendScans(job) {
      suspensionCount += 1;
      advanceQueue();
      return job().finally(() => {
        suspensionCount -= 1;
        advanceQueue();
      });
    },
  }));

  function publishFoundKicks(recordingId: string, foundKicks: FoundKick[]): void {
    // A scan that starts again finds the same kicks, so the longer list stands.
    const isNew = (scan: Scan): boolean =>
      scan.recording.id === recordingId && scan.foundKicks.length < foundKicks.length;
    store.setState(({ scans }) => ({
      scans: scans.map((scan) => (isNew(scan) ? { ...scan, foundKicks } : scan)),
    }));
  }

  function removeScans(isEnded: (recordingId: string) => boolean): void {
    store.setState(({ scans }) => ({
      scans: scans.filter(({ recording }) => !isEnded(recording.id)),
    }));
    advanceQueue();
  }

  async function runScan({ id, videoPath }: Recording, signal: AbortSignal): Promise<void> {
    let foundKicks: FoundKick[] = [];
    function onKickFound(kick: FoundKick): void {
      foundKicks = [...foundKicks, kick];
      publishFoundKicks(id, foundKicks);
    }
    try {
      const frameSource = await video.openFrameSource(fileStore.getUri(videoPath));
      await engine
        .scanForKicks(frameSource, { signal, onKickFound })
        .finally(() => frameSource.close());
      await recordings.getState().updateRecording(id, { foundKicks });
    } catch (error) {
      // Trimming by hand still works, and tracking names a fault of the file.
      if (!signal.aborted) crashReporter.reportError(error, 'scan a recording');
    }
    activeScan = undefined;
    removeScans((recordingId) => recordingId === id && !signal.aborted);
  }

  function advanceQueue(): void {
    const recording = suspensionCount === 0 ? store.getState().scans.at(0)?.recording : undefined;
    if (activeScan) {
      if (activeScan.recordingId !== recording?.id) activeScan.controller.abort();
    } else if (recording) {
      activeScan = { recordingId: recording.id, controller: new AbortController() };
      void runScan(recording, activeScan.controller.signal);
    }
  }

  recordings.subscribe((state) =>
    removeScans((recordingId) => !selectRecording(state, recordingId)),
  );
  return store;
}
