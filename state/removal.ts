// Removals that span several stores.
import type { Stores } from './loadStores';
import { listUnclearedKicks } from '../domain/kicks/consent';
import { listKicks } from '../domain/kicks/kickLists';
import { findKicker, isOwnedBy } from '../domain/kicks/ownership';
import { isRecordingNeeded, listRecordingKicks } from '../domain/kicks/recordingKicks';
import type { Kicker } from '../schemas/kicker';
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

/** The roster changes last: kicks that outlived their kicker would pass to the first one. */
export async function deleteKicker(stores: Stores, kicker: Kicker): Promise<void> {
  const { kickers, updateRoster } = stores.kickers.getState();
  const { waitForHistory, deleteKicks, updateDay } = stores.kicks.getState();
  const { recordings, removeRecording, removeKickerSegments } = stores.recordings.getState();
  const isOwn = (row: { kickerId: string }): boolean => isOwnedBy(row, kicker, kickers);

  await removeKickerSegments(kicker.id);
  for (const { id } of recordings.filter(isOwn)) await removeRecording(id);
  const days = await waitForHistory();
  await deleteKicks(
    listKicks(days)
      .filter(isOwn)
      .map(({ id }) => id),
  );
  for (const { date } of days.filter(({ attempts }) => attempts.some(isOwn))) {
    await updateDay(date, (day) => ({
      ...day,
      attempts: day.attempts.filter((row) => !isOwn(row)),
    }));
  }
  await updateRoster((roster) => {
    const otherKickers = roster.kickers.filter(({ id }) => id !== kicker.id);
    const activeKickerId = findKicker(otherKickers, roster.activeKickerId)?.id ?? null;
    return { kickers: otherKickers, activeKickerId };
  });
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
