import { z } from 'zod';

import { readAtomicRecord, writeAtomicFile } from './atomicFile';
import { INDEX_DIRECTORY } from './kickFiles';
import { getMergedRow, mergeDays, ROOT_DAY_COUNT } from '../../domain/progress/kickSummary';
import { kickDaySchema, type KickDay } from '../../schemas/kickIndex';
import type { FileStore } from '../../services/storage/FileStore';
import { serializeRecord } from '../recordFormat';

const ARCHIVE_PATH = `${INDEX_DIRECTORY}/days.json`;
const archiveSchema = z.array(kickDaySchema);

/** Keeps the rows of the oldest days out of the index root, which every change rewrites. */
export class DayArchive {
  /** The rows that the file is known to end with. */
  private storedDays: KickDay[] = [];
  private readonly fileStore: FileStore;

  constructor(fileStore: FileStore) {
    this.fileStore = fileStore;
  }

  /** Stores the rows after the newest `ROOT_DAY_COUNT`, and replaces them with a merged row. */
  async collapseDays(days: KickDay[]): Promise<KickDay[]> {
    if (days.length <= ROOT_DAY_COUNT || getMergedRow(days)) return days;
    const oldDays = days.slice(ROOT_DAY_COUNT);
    const isStored =
      oldDays.length === this.storedDays.length &&
      oldDays.every((day, index) => day === this.storedDays[index]);
    if (!isStored) {
      // Every row, so that the file also serves the previous root if a crash keeps that one.
      await writeAtomicFile(this.fileStore, ARCHIVE_PATH, serializeRecord(days));
      this.storedDays = oldDays;
    }
    return [...days.slice(0, ROOT_DAY_COUNT), mergeDays(oldDays)];
  }

  /** The inverse of `collapseDays`. Rejects when the file is missing or damaged. */
  async expandDays(days: KickDay[]): Promise<KickDay[]> {
    const mergedRow = getMergedRow(days);
    if (!mergedRow) return days;
    const archivedDays = await readAtomicRecord(this.fileStore, ARCHIVE_PATH, archiveSchema);
    this.storedDays = archivedDays.filter(({ date }) => date <= mergedRow.date);
    return [...days.slice(0, -1), ...this.storedDays];
  }
}
