import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FoundKick } from '../../schemas/recording';
import type { StoreContext } from '../loadStores';
import { selectRecording } from '../recordingStore';

/** Looks for kicks in one recording at a time, the last requested first, whichever screen is open. */
export interface ScanState {
  /** What each unfinished scan has found. A finished one is in `Recording.foundKicks`. */
  kicksByRecordingId: Record<string, FoundKick[] | undefined>;
  /** Resolves with the recording's kicks, or with those found before its scan failed. */
  scanRecording(recordingId: string): Promise<FoundKick[]>;
  /** Gives the engine to one `job` at a time. A scan that was running starts again afterwards. */
  runBeforeScans<T>(job: () => Promise<T>): Promise<T>;
}

export function createScanQueue(context: StoreContext<'recordings'>): StoreApi<ScanState> {
  const { services, recordings } = context;
  const { crashReporter, engine, fileStore, video } = services;
  const engineMutex = new Mutex();
  const pendingScans = new Map<string, Promise<FoundKick[]>>();
  let controller = new AbortController();
  let requestCount = 0;

  const store = createStore<ScanState>(() => ({
    kicksByRecordingId: {},

    async scanRecording(id) {
      const foundKicks = selectRecording(recordings.getState(), id)?.foundKicks;
      if (foundKicks) return foundKicks;
      requestCount += 1;
      const scan = pendingScans.get(id) ?? runScan(id, requestCount);
      pendingScans.set(id, scan);
      return scan;
    },

    runBeforeScans(job) {
      interruptScans();
      return engineMutex.runExclusive(job, Infinity);
    },
  }));

  function interruptScans(): void {
    controller.abort();
    controller = new AbortController();
  }

  function setKicks(id: string, kicks: FoundKick[] | undefined): void {
    store.setState({ kicksByRecordingId: { ...store.getState().kicksByRecordingId, [id]: kicks } });
  }

  /** Resolves with false when it was interrupted. */
  async function tryScan(id: string, kicks: FoundKick[], signal: AbortSignal): Promise<boolean> {
    const recording = selectRecording(recordings.getState(), id);
    if (!recording) return true;
    let kickCount = 0;
    function onKickFound(kick: FoundKick): void {
      // A scan that starts again first finds the same kicks.
      kicks[kickCount++] ??= kick;
      setKicks(id, [...kicks]);
    }
    try {
      const frameSource = await video.openFrameSource(fileStore.getUri(recording.videoPath));
      const scan = engine.scanForKicks(frameSource, {
        style: recording.answers.style,
        signal,
        onKickFound,
        onBallError: (error) => crashReporter.reportError(error, 'find the ball in a scan'),
      });
      const foundKicks = await scan.finally(() => frameSource.close());
      await recordings.getState().updateRecording(id, { foundKicks });
    } catch (error) {
      if (signal.aborted) return false;
      // Trimming by hand still works, and tracking names a fault of the file.
      crashReporter.reportError(error, 'scan a recording');
    }
    return true;
  }

  async function runScan(id: string, priority: number): Promise<FoundKick[]> {
    const kicks: FoundKick[] = [];
    let hasEnded = false;
    interruptScans();
    setKicks(id, []);
    while (!hasEnded) {
      const { signal } = controller;
      hasEnded = await engineMutex.runExclusive(() => tryScan(id, kicks, signal), priority);
    }
    pendingScans.delete(id);
    setKicks(id, undefined);
    return kicks;
  }

  recordings.subscribe((state) => {
    if ([...pendingScans.keys()].some((id) => !selectRecording(state, id))) interruptScans();
  });
  return store;
}
