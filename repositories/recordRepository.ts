import type { z } from 'zod';

import { parseRecord, serializeRecord } from './recordFormat';
import type { Services } from '../services/Services';

export type RecordServices = Pick<Services, 'keyValueStore' | 'crashReporter' | 'clock'>;

interface StoredRecord<T> {
  /** Null when nothing is stored, or when what is stored is damaged. */
  record: T | null;
  isDamaged: boolean;
}

/** One small record under one AsyncStorage key. */
interface RecordRepository<T> {
  readRecord(): Promise<StoredRecord<T>>;
  /** First copies a damaged record that it would replace to `<key>.damaged.<time>`. */
  writeRecord(record: T): Promise<void>;
}

export function createRecordRepository<T>(
  { keyValueStore, crashReporter, clock }: RecordServices,
  key: string,
  schema: z.ZodType<T>,
): RecordRepository<T> {
  let damagedText: string | null = null;

  return {
    async readRecord() {
      const text = await keyValueStore.getItem(key);
      if (text === null) return { record: null, isDamaged: false };
      try {
        return { record: parseRecord(schema, text, key), isDamaged: false };
      } catch (error) {
        damagedText = text;
        crashReporter.reportError(error, `read ${key}`);
        return { record: null, isDamaged: true };
      }
    },

    async writeRecord(record) {
      const text = serializeRecord(schema.parse(record));
      if (damagedText !== null) {
        await keyValueStore.setItem(`${key}.damaged.${clock.getNow().getTime()}`, damagedText);
        damagedText = null;
      }
      await keyValueStore.setItem(key, text);
    },
  };
}
