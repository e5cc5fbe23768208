import { Mutex } from 'async-mutex';

import { createRangeKicks } from './createRangeKicks';
import type { KickContext } from './KickContext';
import type { KickRecords } from './KickRecords';
import type { KickActivity, KickData, KickState, TrackingOutcome } from './KickState';
import { trackKick } from './trackKick';
import { ClipRefusedError } from '../../domain/clips/clipRefusal';
import { needsTracking, retryFailedKick } from '../../domain/kicks/kickStates';
import type { AnalyzeOptions } from '../../engine/KickEngine';
import { storeRecording } from '../../repositories/kicks/recordingFiles';

type TrackingActions = Pick<
  KickState,
  'importRecording' | 'discardRecording' | 'trackRanges' | 'confirmFoot' | 'retryKick'
>;

const CLEARED_ACTIVITIES: KickActivity[] = ['waiting_for_connection', 'uploading', 'scoring'];

function isClearedToUpload({ kicksById, unfinishedKicks }: KickData, kickId: string): boolean {
  const activity = unfinishedKicks.find(({ kick }) => kick.id === kickId)?.activity;
  return activity ? CLEARED_ACTIVITIES.includes(activity) : kicksById[kickId] !== undefined;
}

/** Takes a recording as far as kicks that are ready to upload. */
export function createTrackingActions(context: KickContext, records: KickRecords): TrackingActions {
  const { services, data, updateData } = context;
  const trackingMutex = new Mutex();
  // Recordings to remove once these kicks are cleared. Not stored: after a crash they are kept.
  const kickIdsByRecordingId = new Map<string, string[]>();

  async function discardRecording(recordingId: string): Promise<void> {
    kickIdsByRecordingId.delete(recordingId);
    // A kick without its own clip could never be tracked afterwards.
    for (const { kick } of data.getState().unfinishedKicks) {
      if (kick.recordingId === recordingId && !kick.videoPath) await records.deleteKick(kick.id);
    }
    const recording = data.getState().recordings.find(({ id }) => id === recordingId);
    if (recording) await services.fileStore.removePath(recording.videoPath);
    updateData({ recordings: data.getState().recordings.filter((other) => other !== recording) });
  }

  /** Tracks the kick unless an earlier call has. */
  async function resumeKick(kickId: string, options?: AnalyzeOptions): Promise<TrackingOutcome> {
    const kick = data.getState().kicksById[kickId];
    if (!kick) return { status: 'cancelled' };
    if (needsTracking(kick)) return trackKick(context, records, kickId, options);
    return { status: kick.status === 'failed' ? 'failed' : 'tracked', kickId };
  }

  data.subscribe((state) => {
    for (const [recordingId, kickIds] of kickIdsByRecordingId) {
      if (!kickIds.every((kickId) => isClearedToUpload(state, kickId))) continue;
      discardRecording(recordingId).catch((error) =>
        services.crashReporter.reportError(error, 'remove recording'),
      );
    }
  });

  return {
    discardRecording,

    async importRecording(uri) {
      const recording = await storeRecording(services, uri);
      updateData({ recordings: [recording, ...data.getState().recordings] });
      return recording;
    },

    trackRanges: (recordingId, ranges, { keepsRecording, signal, onProgress }) =>
      trackingMutex.runExclusive(async () => {
        if (signal.aborted) return ranges.map(() => ({ status: 'cancelled' }));
        kickIdsByRecordingId.delete(recordingId);
        const kickIds = await createRangeKicks(context, records, recordingId, ranges);
        const outcomes: TrackingOutcome[] = [];
        for (const [rangeIndex, kickId] of kickIds.entries()) {
          if (!kickId) {
            outcomes.push({ status: 'daily_limit_reached' });
            continue;
          }
          // When this write rejects, the kick stays failed or deleted, and its outcome says so.
          await records.updateKick(kickId, retryFailedKick).catch(() => undefined);
          const reportProgress = (fraction: number): void => onProgress(rangeIndex, fraction);
          outcomes.push(await resumeKick(kickId, { signal, onProgress: reportProgress }));
        }
        if (!keepsRecording && kickIds.length > 0 && kickIds.every((kickId) => kickId !== null)) {
          kickIdsByRecordingId.set(recordingId, kickIds);
          updateData({});
        }
        return outcomes;
      }),

    async confirmFoot(kickId, foot) {
      await records.updateKick(kickId, (kick) => ({
        ...kick,
        measurements: kick.measurements && { ...kick.measurements, foot },
        needsFootConfirmation: false,
      }));
    },

    async retryKick(kickId) {
      const kick = await records.updateKick(kickId, retryFailedKick);
      if (!needsTracking(kick)) return;
      const outcome = await trackingMutex.runExclusive(() => resumeKick(kickId));
      if (outcome.status === 'refused') throw new ClipRefusedError(outcome.code);
    },
  };
}
