import { z } from 'zod';

/** The storage format that this release writes. docs/storage.md describes it. */
export const FORMAT_VERSION = 2;

/** A record whose schema did not change keeps the version in which it was written. */
const envelopeSchema = z.object({
  formatVersion: z.int().min(1).max(FORMAT_VERSION),
  record: z.unknown(),
});

/** A stored record does not parse. The stored text must be kept as it is. */
export class DamagedRecordError extends Error {
  constructor(location: string, options?: ErrorOptions) {
    super(`The record at "${location}" is not valid in format ${FORMAT_VERSION}.`, options);
    this.name = 'DamagedRecordError';
  }
}

export function serializeRecord(record: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, record });
}

/** Throws `DamagedRecordError`, which names `location`, when `text` does not match `schema`. */
export function parseRecord<T>(schema: z.ZodType<T>, text: string, location: string): T {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).record);
  } catch (cause) {
    throw new DamagedRecordError(location, { cause });
  }
}
