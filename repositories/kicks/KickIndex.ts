import { z } from 'zod';

import { readAtomicRecord, writeAtomicFile } from './atomicFile';
import { buildIndex, createIndexEntry, insertEntry } from './buildIndex';
import { DayArchive } from './DayArchive';
import { INDEX_DIRECTORY, KICKS_DIRECTORY } from './kickFiles';
import { RECORDINGS_DIRECTORY } from './recordingFiles';
import {
  EMPTY_KICK_SUMMARY,
  getMergedRow,
  incrementAnalysesCount,
  replaceDay,
  ROOT_DAY_COUNT,
  updateSums,
} from '../../domain/progress/kickSummary';
import type { DoneKick } from '../../schemas/kick';
import {
  indexEntrySchema,
  indexRootSchema,
  type IndexEntry,
  type IndexRoot,
  type KickDay,
} from '../../schemas/kickIndex';
import type { Services } from '../../services/Services';
import type { LocalDate } from '../../utils/localDate';
import { serializeRecord } from '../recordFormat';
import {
  createRecordRepository,
  type RecordRepository,
  type RecordServices,
} from '../recordRepository';

export type StorageServices = RecordServices & Pick<Services, 'fileStore'>;

/** The root gains a row a day until a launch merges the oldest again. */
const MAX_ROOT_ROW_COUNT = ROOT_DAY_COUNT + 20;
const pageSchema = z.array(indexEntrySchema);
const EMPTY_ROOT: IndexRoot = {
  summary: EMPTY_KICK_SUMMARY,
  pendingKicks: {},
  isDeletingAll: false,
};

function getPagePath(date: LocalDate): string {
  return `${INDEX_DIRECTORY}/${date}.json`;
}

/**
 * A root record with the aggregates, and a page of entries for each day. A kick is marked pending
 * before its files change and committed afterwards, so a launch reads only the pending kicks to
 * recover from a crash. Calls must not overlap.
 */
export class KickIndex {
  root = EMPTY_ROOT;
  private pages = new Map<LocalDate, IndexEntry[]>();
  private unwrittenDates = new Set<LocalDate>();
  private archive: DayArchive;
  private readonly services: StorageServices;
  private readonly rootRepository: RecordRepository<IndexRoot>;

  private constructor(services: StorageServices) {
    this.services = services;
    this.archive = new DayArchive(services.fileStore);
    this.rootRepository = createRecordRepository(services, 'kickIndex', indexRootSchema);
  }

  static async open(services: StorageServices): Promise<KickIndex> {
    const index = new KickIndex(services);
    const { record } = await index.rootRepository.readRecord();
    if (record) index.root = record;
    else await index.rebuildIndex(null);
    if (record?.isDeletingAll) await index.deleteAllKicks();
    if (index.root.summary.days.length > MAX_ROOT_ROW_COUNT) await index.readAllDays();
    return index;
  }

  /** A row for each day, none merged. Rebuilds the index when the archive is missing or damaged. */
  async readAllDays(): Promise<KickDay[]> {
    try {
      const days = await this.archive.expandDays(this.root.summary.days);
      this.root = { ...this.root, summary: { ...this.root.summary, days } };
    } catch (error) {
      await this.repairIndex(error);
    }
    return this.root.summary.days;
  }

  /** Rebuilds the index when the page is missing or damaged. */
  async readPage(date: LocalDate): Promise<IndexEntry[]> {
    const mergedRow = getMergedRow(this.root.summary.days);
    if (mergedRow && date <= mergedRow.date) await this.readAllDays();
    if (!this.pages.has(date) && this.root.summary.days.some((day) => day.date === date)) {
      await readAtomicRecord(this.services.fileStore, getPagePath(date), pageSchema).then(
        (page) => this.pages.set(date, page),
        (error) => this.repairIndex(error),
      );
    }
    return this.pages.get(date) ?? [];
  }

  /** `entry` is what the summary includes for the kick. Rejects when the root cannot be written. */
  async markPending(kickId: string, entry: IndexEntry | null): Promise<void> {
    if (kickId in this.root.pendingKicks) return;
    const root = { ...this.root, pendingKicks: { ...this.root.pendingKicks, [kickId]: entry } };
    await this.writeIndex(root);
    this.root = root;
  }

  /** Replaces a pending kick's contribution with that of `kick`; null stands for a deleted kick. */
  async commitKick(kickId: string, kick: DoneKick | null): Promise<void> {
    const date = kick?.localDate ?? this.root.pendingKicks[kickId]?.localDate;
    let page = date ? (await this.readPage(date)).filter(({ id }) => id !== kickId) : [];
    const { [kickId]: previousEntry, ...pendingKicks } = this.root.pendingKicks;
    let { summary } = this.root;

    if (previousEntry) summary = updateSums(summary, previousEntry, -1);
    if (kick) {
      const entry = await createIndexEntry(this.services.fileStore, kick);
      page = insertEntry(page, entry);
      summary = updateSums(summary, entry, 1);
      if (!previousEntry) summary = incrementAnalysesCount(summary, kick.scoredDate);
    }
    if (date) {
      summary = replaceDay(summary, date, page);
      this.pages.set(date, page);
      this.unwrittenDates.add(date);
    }
    await this.replaceRoot({ ...this.root, summary, pendingKicks });
  }

  /** Removes the recordings too. A launch repeats this until it ends. */
  async deleteAllKicks(): Promise<void> {
    const summary = { ...EMPTY_KICK_SUMMARY, usageDays: this.root.summary.usageDays };
    this.replacePages(new Map());
    await this.replaceRoot({ ...EMPTY_ROOT, summary, isDeletingAll: true });
    // Cleared in memory at once: a later write with the flag set would delete newer kicks.
    this.root = { ...EMPTY_ROOT, summary };
    for (const directory of [INDEX_DIRECTORY, KICKS_DIRECTORY, RECORDINGS_DIRECTORY]) {
      await this.services.fileStore.removePath(directory);
    }
    await this.replaceRoot(this.root);
  }

  private repairIndex(error: unknown): Promise<void> {
    this.services.crashReporter.reportError(error, 'read kick index');
    return this.rebuildIndex(this.root);
  }

  private async rebuildIndex(previousRoot: IndexRoot | null): Promise<void> {
    const { root, pages } = await buildIndex(this.services.fileStore, previousRoot);
    await this.services.fileStore.removePath(INDEX_DIRECTORY);
    this.replacePages(pages);
    await this.replaceRoot(root);
  }

  /** Treats every file of the index as unwritten. */
  private replacePages(pages: Map<LocalDate, IndexEntry[]>): void {
    this.pages = pages;
    this.unwrittenDates = new Set(pages.keys());
    this.archive = new DayArchive(this.services.fileStore);
  }

  /** A failed write loses nothing: the next write includes it, or a launch derives it again. */
  private async replaceRoot(root: IndexRoot): Promise<void> {
    this.root = root;
    await this.writeIndex(root).catch((error) =>
      this.services.crashReporter.reportError(error, 'write kick index'),
    );
  }

  private async writeIndex(root: IndexRoot): Promise<void> {
    for (const date of this.unwrittenDates) {
      const json = serializeRecord(this.pages.get(date));
      await writeAtomicFile(this.services.fileStore, getPagePath(date), json);
      this.unwrittenDates.delete(date);
    }
    const days = await this.archive.collapseDays(root.summary.days);
    await this.rootRepository.writeRecord({ ...root, summary: { ...root.summary, days } });
  }
}
