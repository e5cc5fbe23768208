import { recoverAtomicFile } from './atomicFile';
import {
  getKickPath,
  isStorageFull,
  readKickRecord,
  removeKickFiles,
  writeKickRecord,
} from './kickFiles';
import { KickIndex, type StorageServices } from './KickIndex';
import { countDoneKicks, getMergedRow } from '../../domain/progress/kickSummary';
import { isDoneKick, type Kick } from '../../schemas/kick';
import type { IndexEntry, KickSummary } from '../../schemas/kickIndex';
import type { LocalDate } from '../../utils/localDate';

/** Keeps the kicks' files and their index in step. Calls must not overlap. */
export interface KickRepository {
  getSummary(): KickSummary;
  /** The kicks that no page lists: unfinished ones, and damaged ones whose date is unknown. */
  listUnindexedKickIds(): string[];
  /** Up to `kickCount` done kicks, newest first. */
  listDoneKickIds(kickCount: number): Promise<string[]>;
  listKickIdsWithVideo(beforeDate: LocalDate): Promise<string[]>;
  /** The newest of the kicks with the highest score. */
  findBestKickId(excludedKickId: string): Promise<string | null>;
  saveKick(kick: Kick): Promise<void>;
  /** Resolves with the kick without its video. */
  removeVideo(kick: Kick): Promise<Kick>;
  /** `localDate` is unknown for a damaged record. */
  deleteKick(kickId: string, localDate: LocalDate | undefined): Promise<void>;
  deleteAllKicks(): Promise<void>;
}

/** Finishes whatever change a crash interrupted. */
export async function openKickRepository(services: StorageServices): Promise<KickRepository> {
  const { fileStore, crashReporter } = services;
  const index = await KickIndex.open(services);

  /** Commits a pending kick if its record is done or gone. */
  async function reconcileKick(kickId: string): Promise<void> {
    const kick = await readKickRecord(fileStore, kickId);
    if (!kick) {
      await removeKickFiles(fileStore, kickId);
      await index.commitKick(kickId, null);
    } else if (isDoneKick(kick)) {
      if (!kick.videoPath) await fileStore.removePath(getKickPath(kickId, 'video'));
      await index.commitKick(kickId, kick);
    }
  }

  async function findEntry(kickId: string, localDate?: LocalDate): Promise<IndexEntry | null> {
    for (const { date } of localDate ? [{ date: localDate }] : await index.readAllDays()) {
      const entry = (await index.readPage(date)).find(({ id }) => id === kickId);
      if (entry) return entry;
    }
    return null;
  }

  async function saveKick(kick: Kick): Promise<void> {
    await index.markPending(kick.id, await findEntry(kick.id, kick.localDate));
    await writeKickRecord(fileStore, kick);
    if (isDoneKick(kick)) await reconcileKick(kick.id);
  }

  /** A removal starts with a write, for which a full disk has room only once the video is gone. */
  async function runRemoval(kickId: string, write: () => Promise<void>): Promise<void> {
    try {
      await write();
    } catch (error) {
      if (!(await isStorageFull(fileStore))) throw error;
      await fileStore.removePath(getKickPath(kickId, 'video'));
      await write();
    }
  }

  for (const kickId of Object.keys(index.root.pendingKicks)) {
    await recoverAtomicFile(fileStore, getKickPath(kickId, 'record'))
      .then(() => reconcileKick(kickId))
      .catch((error) => crashReporter.reportError(error, 'recover kick'));
  }

  return {
    getSummary: () => index.root.summary,
    saveKick,
    deleteAllKicks: () => index.deleteAllKicks(),

    listUnindexedKickIds() {
      const { pendingKicks } = index.root;
      return Object.keys(pendingKicks).filter((kickId) => pendingKicks[kickId] === null);
    },

    async listDoneKickIds(kickCount) {
      const { days } = index.root.summary;
      const unmergedKickCount = countDoneKicks(days) - (getMergedRow(days)?.doneCount ?? 0);
      const kickIds: string[] = [];
      for (const { date } of kickCount > unmergedKickCount ? await index.readAllDays() : days) {
        if (kickIds.length >= kickCount) break;
        kickIds.push(...(await index.readPage(date)).map(({ id }) => id));
      }
      return kickIds.slice(0, kickCount);
    },

    async listKickIdsWithVideo(beforeDate) {
      const entries: IndexEntry[] = [];
      for (const { date, videoByteCount } of await index.readAllDays()) {
        if (date < beforeDate && videoByteCount > 0) entries.push(...(await index.readPage(date)));
      }
      return entries.filter((entry) => entry.videoByteCount > 0).map(({ id }) => id);
    },

    async findBestKickId(excludedKickId) {
      const days = [...(await index.readAllDays())].sort(
        (a, b) => b.bestScore - a.bestScore || (a.date < b.date ? 1 : -1),
      );
      let best: IndexEntry | undefined;
      for (const { date, bestScore } of days) {
        if (best && best.overallScore >= bestScore) break;
        for (const entry of await index.readPage(date)) {
          const isBetter = !best || entry.overallScore > best.overallScore;
          if (isBetter && entry.id !== excludedKickId) best = entry;
        }
      }
      return best?.id ?? null;
    },

    async removeVideo(kick) {
      const kickWithoutVideo = { ...kick, videoPath: null };
      await runRemoval(kick.id, () => saveKick(kickWithoutVideo));
      return kickWithoutVideo;
    },

    async deleteKick(kickId, localDate) {
      const entry = kickId in index.root.pendingKicks ? null : await findEntry(kickId, localDate);
      if (entry) await runRemoval(kickId, () => index.markPending(kickId, entry));
      await removeKickFiles(fileStore, kickId);
      await index.commitKick(kickId, null);
    },
  };
}
