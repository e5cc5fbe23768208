import { z } from 'zod';

import { DamagedRecordError, parseRecord, serializeRecord } from './recordFormat';
import { createEmptyDay, isEmptyDay } from '../domain/kicks/kickDays';
import { failInterruptedKick } from '../domain/kicks/kickStates';
import { kickSchema, type Kick } from '../schemas/kick';
import { kickDaySchema, type DamagedKick, type KickDay } from '../schemas/kickDay';
import type { Services } from '../services/Services';
import type { LocalDate } from '../utils/localDate';

export type DayServices = Pick<Services, 'crashReporter' | 'createUuid' | 'keyValueStore'>;

const KEY_PREFIX = 'day.';

/** Compiled, because a launch validates every row and Hermes has no JIT. */
const compiledKickSchema = z.compile(kickSchema);
const storedDaySchema = kickDaySchema.extend({ kicks: z.array(z.unknown()) });
const rowIdSchema = z.object({ id: z.uuid() });

function isKick(row: unknown): row is Kick {
  return compiledKickSchema.validate(row);
}

/** Newest first. */
export async function listStoredDates({ keyValueStore }: DayServices): Promise<LocalDate[]> {
  return (await keyValueStore.getAllKeys())
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length))
    .sort()
    .reverse();
}

/** A row, or a whole entry, that does not parse is reported and kept in `damagedKicks`. */
export async function readDay(services: DayServices, date: LocalDate): Promise<KickDay> {
  const key = KEY_PREFIX + date;
  const text = await services.keyValueStore.getItem(key);
  if (text === null) return createEmptyDay(date);

  function reportDamage(damagedText: string, id = services.createUuid()): DamagedKick {
    services.crashReporter.reportError(new DamagedRecordError(key), 'read day');
    return { id, text: damagedText };
  }

  try {
    const { kicks: rows, ...day } = parseRecord(storedDaySchema, text, key);
    const kicks: Kick[] = [];
    for (const row of rows) {
      if (isKick(row)) kicks.push(failInterruptedKick(row));
      else
        day.damagedKicks.push(
          reportDamage(JSON.stringify(row), rowIdSchema.safeParse(row).data?.id),
        );
    }
    return { ...day, kicks };
  } catch {
    return { ...createEmptyDay(date), damagedKicks: [reportDamage(text)] };
  }
}

/**
 * One at a time, so that parsing leaves the JavaScript thread free between days. Reports and omits
 * a day whose read fails.
 */
export async function readDays(services: DayServices, dates: LocalDate[]): Promise<KickDay[]> {
  const days: KickDay[] = [];
  for (const date of dates) {
    try {
      days.push(await readDay(services, date));
    } catch (error) {
      services.crashReporter.reportError(error, 'read day');
    }
  }
  return days;
}

/** Commits every change to the day in one write. Rejects a day that `readDay` would not accept. */
export async function writeDay({ keyValueStore }: DayServices, day: KickDay): Promise<void> {
  const key = KEY_PREFIX + day.date;
  if (isEmptyDay(day)) return keyValueStore.removeItem(key);
  const kicks = day.kicks.map((kick) => compiledKickSchema.parse(kick));
  await keyValueStore.setItem(key, serializeRecord(storedDaySchema.parse({ ...day, kicks })));
}
