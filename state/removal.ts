// Removals that span the kick store and the recording store.
import type { KickerStore } from './kickerStore';
import type { KickStore } from './kickStore';
import type { RecordingStore } from './recordingStore';
import type { TrackingQueue } from './tracking/trackingQueue';
import { listUnclearedKicks } from '../domain/kicks/consent';
import { isFullyAnalyzed, listRecordingKicks } from '../domain/kicks/recordingKicks';
import type { Recording } from '../schemas/recording';
import type { Services } from '../services/Services';
import type { LocalDate } from '../utils/localDate';

interface RemovalStores {
  kickers: KickerStore;
  kicks: KickStore;
  recordings: RecordingStore;
  tracking: TrackingQueue;
}

/** Also deletes its kicks that are not cleared to send, so that no later consent sends them. */
export async function discardRecording(stores: RemovalStores, recording: Recording): Promise<void> {
  const { waitForHistory, deleteKicks } = stores.kicks.getState();
  stores.tracking.getState().cancelTracking(recording.id);
  const recordingKicks = listRecordingKicks(await waitForHistory(), recording);
  const unclearedKicks = listUnclearedKicks(recordingKicks, stores.kickers.getState().kickers);
  await deleteKicks(unclearedKicks.map(({ id }) => id));
  await stores.recordings.getState().removeRecording(recording.id);
}

export async function removeOldVideos(
  { kicks, recordings }: RemovalStores,
  beforeDate: LocalDate,
): Promise<void> {
  for (const { id, localDate } of recordings.getState().recordings) {
    if (localDate < beforeDate) await recordings.getState().removeRecording(id);
  }
  await kicks.getState().removeVideosBefore(beforeDate);
}

export async function deleteAllAnalyses({
  kicks,
  recordings,
  tracking,
}: RemovalStores): Promise<void> {
  for (const { id } of recordings.getState().recordings) tracking.getState().cancelTracking(id);
  await kicks.getState().deleteAllKicks();
  await recordings.getState().removeAllRecordings();
}

/** Removes each recording once it can hold no other kick and all of its kicks are cleared to send. */
export function startRecordingCleanup({ crashReporter }: Services, stores: RemovalStores): void {
  const { kickers, kicks, recordings, tracking } = stores;

  function removeAnalyzedRecordings(): void {
    for (const recording of recordings.getState().recordings) {
      const recordingKicks = listRecordingKicks(kicks.getState().days, recording);
      const isNeeded =
        tracking.getState().progressByRecordingId[recording.id] !== undefined ||
        !isFullyAnalyzed(recording, recordingKicks) ||
        listUnclearedKicks(recordingKicks, kickers.getState().kickers).length > 0;
      if (isNeeded) continue;
      recordings
        .getState()
        .removeRecording(recording.id)
        .catch((error) => crashReporter.reportError(error, 'remove recording'));
    }
  }

  for (const store of [kickers, kicks, recordings, tracking])
    store.subscribe(removeAnalyzedRecordings);
  removeAnalyzedRecordings();
}
