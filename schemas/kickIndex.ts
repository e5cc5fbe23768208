import { z } from 'zod';

import { HASHES, OUTCOME_RESULTS, outcomeSchema } from './kick';
import { CHECK_KEYS } from './terms';

/** One integer for each check, in the order of `CHECK_KEYS`. */
const checkValuesSchema = z.array(z.int()).length(CHECK_KEYS.length);

/** What one done kick contributes to the summary. */
export const indexEntrySchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  localDate: z.string(),
  overallScore: z.int(),
  /** Tenths of each check's unit, so that adding and subtracting a kick is exact. */
  measuredTenths: checkValuesSchema,
  outcome: outcomeSchema.nullable(),
  videoByteCount: z.int(),
  dataByteCount: z.int(),
});
export type IndexEntry = z.infer<typeof indexEntrySchema>;

export const kickDaySchema = z.object({
  date: z.string(),
  doneCount: z.number(),
  bestScore: z.number(),
  videoByteCount: z.number(),
  /** Present only in a row that merges `date` with every older day: the streak up to `date`. */
  mergedStreak: z.number().optional(),
});
export type KickDay = z.infer<typeof kickDaySchema>;

const fieldZoneSchema = z.object({
  minDistanceYd: z.int(),
  hash: z.enum(HASHES),
  resultCounts: z.record(z.enum(OUTCOME_RESULTS), z.int()),
});
export type FieldZone = z.infer<typeof fieldZoneSchema>;

/** Sums of `measuredTenths` over a group of kicks. */
const checkSumsSchema = z.object({
  kickCount: z.int(),
  sums: checkValuesSchema,
  squareSums: checkValuesSchema,
});
export type CheckSums = z.infer<typeof checkSumsSchema>;

const outcomeSummarySchema = z.object({
  /** Only zones with an attempt. */
  zones: z.array(fieldZoneSchema),
  makes: checkSumsSchema,
  misses: checkSumsSchema,
});
export type OutcomeSummary = z.infer<typeof outcomeSummarySchema>;

const usageDaySchema = z.object({ date: z.iso.date(), analysesCount: z.int().nonnegative() });

const kickSummarySchema = z.object({
  /** The days with a done kick, newest first. The last row may merge the oldest days. */
  days: z.array(kickDaySchema),
  scoreSum: z.int(),
  dataByteCount: z.int(),
  outcomes: outcomeSummarySchema,
  /** The last few days on which a kick was scored. Deleting a kick does not lower a count. */
  usageDays: z.array(usageDaySchema),
});
export type KickSummary = z.infer<typeof kickSummarySchema>;

export const indexRootSchema = z.object({
  summary: kickSummarySchema,
  /**
   * The kicks whose files may differ from the index: unfinished, damaged or being changed. Each id
   * maps to the entry that `summary` includes for it, if any.
   */
  pendingKicks: z.record(z.string(), indexEntrySchema.nullable()),
  /** True from the start of a deletion of all kicks until their files are gone. */
  isDeletingAll: z.boolean(),
});
export type IndexRoot = z.infer<typeof indexRootSchema>;
