// Format 1 kept each kick's record in kicks/<id>/kick.json, and an index of them. Nothing of it is
// removed until all of format 2 is written, and no format 2 record is written twice. So after an
// interruption, the whole migration runs again.
import type { z } from 'zod';

import { convertKick, convertProfile } from './convertFormat1';
import {
  format1IndexSchema,
  format1KickSchema,
  format1ProfileSchema,
  type Format1Profile,
} from './format1Schemas';
import { createEmptyDay, upsertKick } from '../../domain/kicks/kickDays';
import type { Kick } from '../../schemas/kick';
import type { KickDay } from '../../schemas/kickDay';
import { planSchema, practiceDatesSchema } from '../../schemas/plan';
import type { KickResult } from '../../schemas/result';
import type { Services } from '../../services/Services';
import type { FileStore } from '../../services/storage/FileStore';
import type { LocalDate } from '../../utils/localDate';
import { listStoredDates, writeDay } from '../dayRepository';
import { getKickDirectory, KICKS_DIRECTORY, measureKickFiles, writeResultFile } from '../kickFiles';
import { FORMAT_VERSION, parseRecord, serializeRecord } from '../recordFormat';
import { RECORDINGS_DIRECTORY } from '../recordingFiles';
import { createRecordRepository } from '../recordRepository';

const VERSION_KEY = 'formatVersion';
const FORMAT_1_KEYS = ['profile', 'plan', 'practiceDates', 'lastKickSpot', 'kickIndex'];
const FORMAT_1_INDEX_DIRECTORY = 'kickIndex';
/** The day that holds the kicks whose date cannot be read. */
const UNKNOWN_DATE = '1970-01-01';

/** A crash in format 1 could leave a record only as its staged copy, which is listed first. */
function listRecordPaths(kickId: string): string[] {
  return ['kick.json.staged', 'kick.json'].map((name) => `${getKickDirectory(kickId)}/${name}`);
}

async function readRecord<T>(
  services: Services,
  key: string,
  schema: z.ZodType<T>,
): Promise<T | null> {
  const { keyValueStore } = services;
  const { record, isDamaged } = await createRecordRepository(services, key, schema).readRecord();
  if (isDamaged)
    await keyValueStore.setItem(`${key}.damaged`, (await keyValueStore.getItem(key)) ?? '');
  return record;
}

async function writeNewRecord(
  { keyValueStore }: Services,
  key: string,
  record: unknown,
): Promise<void> {
  if ((await keyValueStore.getItem(key)) === null) {
    await keyValueStore.setItem(key, serializeRecord(record));
  }
}

function isJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/** A torn staged copy without an original is a first write that format 1 never committed. */
async function readStagedText(fileStore: FileStore, stagedPath: string): Promise<string | null> {
  const text = await fileStore.readText(stagedPath);
  return text !== null && isJson(text) ? text : null;
}

/** Null without a record. Empty when the read fails, as on iOS for a file that is not valid UTF-8. */
async function readKickText(fileStore: FileStore, kickId: string): Promise<string | null> {
  const [stagedPath, path] = listRecordPaths(kickId);
  try {
    return (await fileStore.readText(path)) ?? (await readStagedText(fileStore, stagedPath));
  } catch {
    return '';
  }
}

/** Writes each kick's result file, and resolves with the days. */
async function convertKicks(
  { crashReporter, fileStore }: Services,
  kickIds: string[],
  profile: Format1Profile | null,
  pendingKicks: Record<string, unknown>,
): Promise<KickDay[]> {
  const daysByDate = new Map<LocalDate, KickDay>();
  const unknownDay = createEmptyDay(UNKNOWN_DATE);
  daysByDate.set(UNKNOWN_DATE, unknownDay);

  for (const id of kickIds) {
    const text = await readKickText(fileStore, id);
    if (text === null) {
      // A deletion removed the record first.
      if (id in pendingKicks) await fileStore.removePath(getKickDirectory(id));
      continue;
    }
    const byteCounts = await measureKickFiles(fileStore, id);
    let converted: { kick: Kick; result: KickResult | null };
    try {
      const oldKick = parseRecord(format1KickSchema, text, getKickDirectory(id));
      converted = {
        kick: convertKick({ ...oldKick, id }, profile, byteCounts),
        result: oldKick.result,
      };
    } catch (error) {
      crashReporter.reportError(error, 'migrate kick');
      unknownDay.damagedKicks.push({ id, text });
      continue;
    }
    const { kick, result } = converted;
    if (result) await writeResultFile(fileStore, id, result);
    const day = daysByDate.get(kick.localDate) ?? createEmptyDay(kick.localDate);
    daysByDate.set(kick.localDate, upsertKick(day, kick));
  }
  return [...daysByDate.values()];
}

/** Call it before anything else reads the kicks, the kickers or the recordings. */
export async function migrateStorage(services: Services): Promise<void> {
  const { fileStore, keyValueStore } = services;
  if ((await keyValueStore.getItem(VERSION_KEY)) !== null) return;

  const index = await readRecord(services, 'kickIndex', format1IndexSchema);
  if (index?.isDeletingAll) {
    await fileStore.removePath(KICKS_DIRECTORY);
    await fileStore.removePath(RECORDINGS_DIRECTORY);
  }
  // This count includes the deleted kicks, as the server's does.
  const usage = index?.summary.usageDays[0];
  if (usage) await writeNewRecord(services, 'serverUsage', usage);

  const profile = await readRecord(services, 'profile', format1ProfileSchema);
  if (profile) {
    const plan = await readRecord(services, 'plan', planSchema);
    const practiceDates = await readRecord(services, 'practiceDates', practiceDatesSchema);
    const kickers = [convertProfile(profile, plan, practiceDates)];
    await writeNewRecord(services, 'kickers', { kickers, activeKickerId: profile.id });
  }

  const names = await fileStore.listDirectory(KICKS_DIRECTORY);
  const kickIds = names.filter((name) => format1KickSchema.shape.id.validate(name));
  const storedDates = await listStoredDates(services);
  const days = await convertKicks(services, kickIds, profile, index?.pendingKicks ?? {});
  for (const day of days) {
    if (!storedDates.includes(day.date)) await writeDay(services, day);
  }

  // The index goes first: with it, a kick whose record is gone would pass for a deleted one.
  for (const key of FORMAT_1_KEYS) await keyValueStore.removeItem(key);
  // A damaged kick keeps its record file, which may be the only copy.
  const recordPaths = days.flatMap(({ kicks }) => kicks.flatMap(({ id }) => listRecordPaths(id)));
  for (const path of [FORMAT_1_INDEX_DIRECTORY, ...recordPaths]) {
    await fileStore.removePath(path);
  }
  await keyValueStore.setItem(VERSION_KEY, String(FORMAT_VERSION));
}
