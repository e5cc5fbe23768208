// Removals that span the kick store and the recording store.
import type { Stores } from './loadStores';
import { listUnclearedKicks } from '../domain/kicks/consent';
import { isRecordingNeeded, listRecordingKicks } from '../domain/kicks/recordingKicks';
import type { Recording } from '../schemas/recording';
import type { Services } from '../services/Services';
import type { LocalDate } from '../utils/localDate';

/** Also deletes its kicks that are not cleared to send, so that no later consent sends them. */
export async function discardRecording(stores: Stores, recording: Recording): Promise<void> {
  const { waitForHistory, deleteKicks } = stores.kicks.getState();
  stores.tracking.getState().cancelTracking(recording.id);
  const recordingKicks = listRecordingKicks(await waitForHistory(), recording);
  const unclearedKicks = listUnclearedKicks(recordingKicks, stores.kickers.getState().kickers);
  await deleteKicks(unclearedKicks.map(({ id }) => id));
  await stores.recordings.getState().removeRecording(recording.id);
}

export async function removeOldVideos(stores: Stores, beforeDate: LocalDate): Promise<void> {
  const { recordings, removeRecording } = stores.recordings.getState();
  for (const { id, localDate } of recordings) if (localDate < beforeDate) await removeRecording(id);
  await stores.kicks.getState().removeVideosBefore(beforeDate);
}

export async function deleteAllAnalyses({ kicks, recordings, tracking }: Stores): Promise<void> {
  for (const { id } of recordings.getState().recordings) tracking.getState().cancelTracking(id);
  await kicks.getState().deleteAllKicks();
  await recordings.getState().removeAllRecordings();
}

/** Removes each recording as soon as that can lose no kick. */
export function startRecordingCleanup({ crashReporter }: Services, stores: Stores): void {
  const { kickers, kicks, recordings, tracking } = stores;
  const { removeRecording } = recordings.getState();

  function removeRecordings(): void {
    for (const recording of recordings.getState().recordings) {
      if (tracking.getState().progressByRecordingId[recording.id]) continue;
      if (isRecordingNeeded(recording, kicks.getState().days, kickers.getState().kickers)) continue;
      removeRecording(recording.id).catch((error) => crashReporter.reportError(error, 'clean up'));
    }
  }

  for (const store of [kickers, kicks, recordings, tracking]) store.subscribe(removeRecordings);
  removeRecordings();
}
