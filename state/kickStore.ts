import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  listKickIds,
  markKicksDeleted,
  mergeDays,
  upsertDay,
  upsertKick,
} from '../domain/kicks/kickDays';
import { findKick, listDoneKicks, listKicks } from '../domain/kicks/kickLists';
import { transitionKick } from '../domain/kicks/kickStates';
import { listStoredDates, readDay, readDays, writeDay } from '../repositories/dayRepository';
import {
  getKickDirectory,
  getKickPath,
  isStorageFull,
  KICKS_DIRECTORY,
} from '../repositories/kickFiles';
import { isDoneKick, type Kick, type KickErrorCode } from '../schemas/kick';
import type { KickDay } from '../schemas/kickDay';
import type { Services } from '../services/Services';
import { CancelledError, throwIfCancelled } from '../utils/cancellation';
import { toLocalDate, type LocalDate } from '../utils/localDate';

/** Enough for Home's seven-day strip and last seven kicks. */
const LAUNCH_DAY_COUNT = 7;

type DayUpdate = (day: KickDay) => KickDay | Promise<KickDay>;
type KickUpdate = (kick: Kick) => Partial<Kick> | Promise<Partial<Kick>>;

/** Each action changes the state only after its write succeeds, and rejects otherwise. */
export interface KickState {
  /** Of every kicker, newest first. Read them through `domain/kicks/kickLists`. */
  days: KickDay[];
  /** False while `days` holds only the newest days. */
  isHistoryLoaded: boolean;
  /** Resolves with all days. Repeats a day's failed read, and rejects if it fails again. */
  waitForHistory(): Promise<KickDay[]>;
  /** Reads the day from storage unless it is in `days`. */
  loadDay(date: LocalDate): Promise<KickDay>;
  /** Commits any change to one day. Calls run one at a time, so `update` may write kicks' files. */
  updateDay(date: LocalDate, update: DayUpdate): Promise<void>;
  /** Applies the changes that `update` returns. Rejects with `CancelledError` for a deleted kick. */
  updateKick(kickId: string, update: KickUpdate): Promise<Kick>;
  /** Shows the failure even when it cannot be written. Never rejects. */
  failKick(kickId: string, errorCode: KickErrorCode): Promise<void>;
  deleteKicks(kickIds: string[]): Promise<void>;
  /** Also removes practices, attempts and the files that no row names. The daily count stays. */
  deleteAllKicks(): Promise<void>;
  /** Removes the videos of the done kicks before `date`, and keeps the rest of each kick. */
  removeVideosBefore(date: LocalDate): Promise<void>;
}

type KickStore = StoreApi<KickState>;

/** Resolves with the newest days. The others load in the background. */
export async function loadKickStore(
  services: Services,
  stopSignal: AbortSignal,
): Promise<KickStore> {
  const { clock, crashReporter, fileStore } = services;
  const writeMutex = new Mutex();
  const reportError = (error: unknown): void => crashReporter.reportError(error, 'kick store');
  const dates = await listStoredDates(services);
  const launchDays = await readDays(services, dates.slice(0, LAUNCH_DAY_COUNT));

  const store = createStore<KickState>((_, get) => ({
    days: launchDays,
    isHistoryLoaded: false,
    loadDay,
    updateDay,
    updateKick,
    deleteKicks,

    async waitForHistory() {
      await historyLoad;
      if (listUnreadDates().length > 0) await loadHistory();
      const unreadCount = listUnreadDates().length;
      if (unreadCount > 0) throw new Error(`The read of ${unreadCount} stored days failed.`);
      return get().days;
    },

    failKick: (kickId, errorCode) =>
      writeMutex
        .runExclusive(async () => {
          const kick = findKick(store.getState().days, kickId);
          if (!kick || kick.status === 'failed' || stopSignal.aborted) return;
          const failedKick = transitionKick(kick, 'fail', { errorCode });
          const day = upsertKick(await loadDay(kick.localDate), failedKick);
          publishDay(day);
          await writeDay(services, day);
        })
        .catch(reportError),

    async deleteAllKicks() {
      await deleteKicks((await get().waitForHistory()).flatMap(listKickIds));
      for (const { date } of get().days) {
        await updateDay(date, (day) => ({ ...day, practices: [], attempts: [] }));
      }
      if (listKicks(get().days).length === 0) await fileStore.removePath(KICKS_DIRECTORY);
    },

    async removeVideosBefore(date) {
      for (const day of await get().waitForHistory()) {
        const hasVideo = listDoneKicks(day.kicks).some((kick) => kick.videoByteCount > 0);
        if (day.date < date && hasVideo) await updateDay(day.date, removeDayVideos);
      }
    },
  }));

  async function loadDay(date: LocalDate): Promise<KickDay> {
    return store.getState().days.find((day) => day.date === date) ?? readDay(services, date);
  }

  function getKick(kickId: string): Kick {
    const kick = findKick(store.getState().days, kickId);
    if (!kick) throw new CancelledError();
    return kick;
  }

  function publishDay(day: KickDay): void {
    store.setState(({ days }) => ({ days: upsertDay(days, day) }));
  }

  function updateDay(date: LocalDate, update: DayUpdate): Promise<void> {
    return writeMutex.runExclusive(async () => {
      throwIfCancelled(stopSignal);
      const storedDay = await loadDay(date);
      const day = await update(storedDay);
      if (day === storedDay) return;
      await writeDay(services, day);
      publishDay(day);
    });
  }

  async function updateKick(kickId: string, update: KickUpdate): Promise<Kick> {
    await updateDay(getKick(kickId).localDate, async (day) => {
      const kick = getKick(kickId);
      const changes = await update(kick);
      return changes === kick ? day : upsertKick(day, { ...kick, ...changes });
    });
    return getKick(kickId);
  }

  async function removeVideos(kickIds: string[]): Promise<void> {
    for (const kickId of kickIds) await fileStore.removePath(getKickPath(kickId, 'video'));
  }

  async function removeDayVideos(day: KickDay): Promise<KickDay> {
    await removeVideos(listDoneKicks(day.kicks).map(({ id }) => id));
    const kicks = day.kicks.map((kick) =>
      isDoneKick(kick) ? { ...kick, videoByteCount: 0 } : kick,
    );
    return { ...day, kicks };
  }

  async function removeDeletedFiles(day: KickDay): Promise<KickDay> {
    for (const kickId of day.deletedKickIds) await fileStore.removePath(getKickDirectory(kickId));
    return { ...day, deletedKickIds: [] };
  }

  async function deleteKicks(kickIds: string[]): Promise<void> {
    const deletedIds = new Set(kickIds);
    const today = toLocalDate(clock.getNow());
    for (const storedDay of store.getState().days) {
      const dayKickIds = listKickIds(storedDay).filter((id) => deletedIds.has(id));
      if (dayKickIds.length === 0) continue;
      // A full disk has room for the write only once the videos are gone.
      if (await isStorageFull(fileStore)) await removeVideos(dayKickIds);
      await updateDay(storedDay.date, (day) => markKicksDeleted(day, deletedIds, today));
      await updateDay(storedDay.date, removeDeletedFiles);
    }
  }

  function listUnreadDates(): LocalDate[] {
    const loadedDates = new Set(store.getState().days.map(({ date }) => date));
    return dates.filter((date) => !loadedDates.has(date));
  }

  /** Also finishes the deletions that a crash interrupted. Never rejects. */
  async function loadHistory(): Promise<void> {
    const olderDays = await readDays(services, listUnreadDates());
    store.setState(({ days }) => ({ days: mergeDays(olderDays, days), isHistoryLoaded: true }));
    for (const { date, deletedKickIds } of store.getState().days) {
      if (deletedKickIds.length > 0) await updateDay(date, removeDeletedFiles).catch(reportError);
    }
  }

  const historyLoad = loadHistory();
  return store;
}
