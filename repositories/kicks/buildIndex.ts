import { isKickId, KICKS_DIRECTORY, measureKickFiles, readKickRecord } from './kickFiles';
import { compareByCreation } from '../../domain/kicks/kickStates';
import {
  EMPTY_KICK_SUMMARY,
  incrementAnalysesCount,
  replaceDay,
  updateSums,
} from '../../domain/progress/kickSummary';
import { getCheckResult } from '../../domain/scoring/getCheckResult';
import { isDoneKick, type DoneKick } from '../../schemas/kick';
import type { IndexEntry, IndexRoot } from '../../schemas/kickIndex';
import { CHECK_KEYS } from '../../schemas/terms';
import type { FileStore } from '../../services/storage/FileStore';
import type { LocalDate } from '../../utils/localDate';

interface BuiltIndex {
  root: IndexRoot;
  pages: Map<LocalDate, IndexEntry[]>;
}

export async function createIndexEntry(fileStore: FileStore, kick: DoneKick): Promise<IndexEntry> {
  const { id, createdAt, localDate, outcome, result } = kick;
  const measuredTenths = CHECK_KEYS.map((checkKey) =>
    Math.round(getCheckResult(result, checkKey).measured * 10),
  );
  return {
    id,
    createdAt,
    localDate,
    overallScore: result.overallScore,
    measuredTenths,
    outcome,
    ...(await measureKickFiles(fileStore, id)),
  };
}

/** A page holds one day's entries, newest first. */
export function insertEntry(page: readonly IndexEntry[], entry: IndexEntry): IndexEntry[] {
  return [entry, ...page].sort((a, b) => compareByCreation(b, a));
}

/**
 * Reads every kick's record. `previousRoot` supplies what records cannot: the pending kicks and the
 * analyses of deleted kicks. A kick that is not done or cannot be read becomes pending.
 */
export async function buildIndex(
  fileStore: FileStore,
  previousRoot: IndexRoot | null,
): Promise<BuiltIndex> {
  const pendingKicks = { ...previousRoot?.pendingKicks };
  const entries = Object.values(pendingKicks).filter((entry) => entry !== null);
  const scoredDates: LocalDate[] = [];

  for (const kickId of await fileStore.listDirectory(KICKS_DIRECTORY)) {
    if (!isKickId(kickId) || kickId in pendingKicks) continue;
    const kick = await readKickRecord(fileStore, kickId).catch(() => null);
    if (isDoneKick(kick)) {
      entries.push(await createIndexEntry(fileStore, kick));
      scoredDates.push(kick.scoredDate);
    } else {
      pendingKicks[kickId] = null;
    }
  }

  let summary = previousRoot
    ? { ...EMPTY_KICK_SUMMARY, usageDays: previousRoot.summary.usageDays }
    : scoredDates.sort().reduce(incrementAnalysesCount, EMPTY_KICK_SUMMARY);
  const pages = new Map<LocalDate, IndexEntry[]>();
  for (const entry of entries) {
    summary = updateSums(summary, entry, 1);
    pages.set(entry.localDate, insertEntry(pages.get(entry.localDate) ?? [], entry));
  }
  for (const [date, page] of pages) summary = replaceDay(summary, date, page);
  return { root: { summary, pendingKicks, isDeletingAll: false }, pages };
}
