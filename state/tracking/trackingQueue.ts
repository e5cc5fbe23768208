import { createStore, type StoreApi } from 'zustand/vanilla';

import { moveKick } from './flightEdits';
import { isClearedToSend } from '../../domain/kicks/consent';
import { selectKicker } from '../kickerStore';
import { trackStoredKick, type TrackingResult } from './trackStoredKick';
import type { TimeRange } from '../../domain/clips/clipLimits';
import { assignKick } from '../../domain/kickers/assignKick';
import { countQueueCapacity } from '../../domain/kicks/dailyCount';
import { upsertKick } from '../../domain/kicks/kickDays';
import { findKick } from '../../domain/kicks/kickLists';
import {
  createDraftKick,
  needsTracking,
  retryFailedKick,
  transitionKick,
} from '../../domain/kicks/kickStates';
import { listNewKicks, listRecordingKicks } from '../../domain/kicks/recordingKicks';
import type { AnalyzeOptions } from '../../engine/KickEngine';
import type { Recording } from '../../schemas/recording';
import type { StoreContext } from '../loadStores';
import { selectRecording } from '../recordingStore';

export interface TrackingProgress {
  rangeIndex: number;
  /** 0 while "all" waits for the end of the scan. */
  rangeCount: number;
  /** Of the range at `rangeIndex`. */
  fraction: number;
}

/** Tracks one kick at a time, whichever screen is open. Scans wait for it. */
export interface TrackingState {
  progressByRecordingId: Record<string, TrackingProgress | undefined>;
  /**
   * Saves and tracks a kick for each range; the upload queue then sends them. "all" waits for the
   * end of the scan, and takes the found kicks that are not saved. While a call for the recording
   * runs, another resolves with no results.
   */
  trackRecording(
    recordingId: string,
    ranges: TimeRange[] | 'all',
    options?: Omit<AnalyzeOptions, 'signal' | 'onProgress'>,
  ): Promise<TrackingResult[]>;
  /** Keeps the recording, and its kicks that are already tracked. */
  cancelTracking(recordingId: string): void;
  /** Queues a failed kick again. One without pose data is tracked first. */
  retryKick(kickId: string): Promise<TrackingResult>;
}

type TrackingQueue = StoreApi<TrackingState>;

export function createTrackingQueue(
  context: StoreContext<'device' | 'kickers' | 'kicks' | 'recordings' | 'scans' | 'uploads'>,
): TrackingQueue {
  const { services, device, kickers, kicks, recordings, scans, uploads } = context;
  const { updateDay, updateKick, loadDay } = kicks.getState();
  const { runBeforeScans, scanRecording } = scans.getState();
  const controllersByRecordingId = new Map<string, AbortController>();

  const store = createStore<TrackingState>(() => ({
    progressByRecordingId: {},
    cancelTracking: (recordingId) => controllersByRecordingId.get(recordingId)?.abort(),

    async trackRecording(recordingId, ranges, options) {
      const recording = selectRecording(recordings.getState(), recordingId);
      if (!recording || controllersByRecordingId.has(recordingId)) return [];
      const controller = new AbortController();
      const { signal } = controller;
      controllersByRecordingId.set(recordingId, controller);
      try {
        const rangeCount = ranges === 'all' ? 0 : ranges.length;
        setProgress(recordingId, { rangeIndex: 0, rangeCount, fraction: 0 });
        const rangeList = ranges === 'all' ? await listUnsavedRanges(recording, signal) : ranges;
        return await runBeforeScans(() =>
          trackRanges(recording, rangeList, { ...options, signal }),
        );
      } finally {
        controllersByRecordingId.delete(recordingId);
        setProgress(recordingId, undefined);
      }
    },

    async retryKick(kickId) {
      if (!needsTracking(await updateKick(kickId, retryFailedKick))) {
        return { status: 'tracked', kickId };
      }
      return runBeforeScans(async () => {
        // An earlier job can have tracked or deleted the kick.
        const kick = findKick(kicks.getState().days, kickId);
        return kick && needsTracking(kick)
          ? trackStoredKick(context, kick, {})
          : { status: 'cancelled' };
      });
    },
  }));

  function setProgress(recordingId: string, progress: TrackingProgress | undefined): void {
    store.setState(({ progressByRecordingId }) => ({
      progressByRecordingId: { ...progressByRecordingId, [recordingId]: progress },
    }));
  }

  async function listUnsavedRanges(
    recording: Recording,
    signal: AbortSignal,
  ): Promise<TimeRange[]> {
    const foundKicks = await Promise.race([
      scanRecording(recording.id),
      new Promise<[]>((resolve) => signal.addEventListener('abort', () => resolve([]))),
    ]);
    const savedKicks = listRecordingKicks([await loadDay(recording.localDate)], recording);
    return listNewKicks(foundKicks, savedKicks).map(({ range }) => range);
  }

  /** A saved kick with the same trim is reused, and tracked only if it has no pose data. */
  async function trackRange(
    recording: Recording,
    range: TimeRange,
    options: AnalyzeOptions,
  ): Promise<TrackingResult> {
    const day = await loadDay(recording.localDate);
    const draft = createDraftKick(services.createUuid(), recording, range);
    const savedKick = listRecordingKicks([day], recording).find(
      (kick) => kick.trimStartMs === draft.trimStartMs && kick.trimEndMs === draft.trimEndMs,
    );
    if (savedKick?.measurements) return { status: 'duplicate', kickId: savedKick.id };

    const countInputs = { ...kicks.getState(), ...uploads.getState(), ...device.getState() };
    if (!savedKick && countQueueCapacity(countInputs, draft.localDate) === 0) {
      return { status: 'daily_limit_reached' };
    }
    // The recording can have moved to another kicker since `savedKick` failed.
    const kick = savedKick
      ? assignKick(retryFailedKick(savedKick), { id: draft.kickerId, answers: draft.answers })
      : transitionKick(draft, 'confirm_trim');
    await updateDay(kick.localDate, (day) => upsertKick(day, kick));
    return trackStoredKick(context, kick, options);
  }

  /** A saved kick that is not cleared to send follows its recording to another kicker. */
  async function reassignKick(kickId: string, { kickerId }: Recording): Promise<void> {
    const roster = kickers.getState();
    const kick = findKick(kicks.getState().days, kickId);
    if (!kick || kick.kickerId === kickerId || isClearedToSend(kick, roster.kickers)) return;
    await moveKick(context, kickId, selectKicker(roster, kickerId));
  }

  async function trackRanges(
    recording: Recording,
    ranges: TimeRange[],
    options: AnalyzeOptions,
  ): Promise<TrackingResult[]> {
    const results: TrackingResult[] = [];
    for (const [rangeIndex, range] of ranges.entries()) {
      const onProgress = (fraction: number): void =>
        setProgress(recording.id, { rangeIndex, rangeCount: ranges.length, fraction });
      onProgress(0);
      const result: TrackingResult = options.signal?.aborted
        ? { status: 'cancelled' }
        : await trackRange(recording, range, { ...options, onProgress });
      if (result.status === 'duplicate') await reassignKick(result.kickId, recording);
      results.push(result);
    }
    const refusalCode = results.find((result) => result.status === 'refused')?.code ?? null;
    await recordings.getState().updateRecording(recording.id, { refusalCode });
    return results;
  }

  recordings.subscribe((state) => {
    for (const [recordingId, controller] of controllersByRecordingId) {
      if (!selectRecording(state, recordingId)) controller.abort();
    }
  });
  return store;
}
