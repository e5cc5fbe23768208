import { z } from 'zod';

import { kickSchema, kickSpotSchema, timestampSchema } from './kick';
import { OUTCOME_RESULTS } from './terms';
import { PAUSE_REASONS } from '../domain/practice/pauses';

/** Its kicks and attempts name it in `practiceId`. They can belong to several kickers. */
const practiceSchema = timestampSchema.extend({
  id: z.uuid(),
  /** Null while the practice runs, and after a crash during it. */
  endedAt: z.iso.datetime().nullable(),
  /** Why the practice was paused when it ended. Absent when it was running. */
  endReason: z.enum(PAUSE_REASONS).optional(),
});
export type Practice = z.infer<typeof practiceSchema>;

/** A kick that was charted without a video. */
const attemptSchema = timestampSchema.extend({
  id: z.uuid(),
  kickerId: z.string(),
  practiceId: z.string().optional(),
  spot: kickSpotSchema,
  outcome: z.enum(OUTCOME_RESULTS),
});
export type Attempt = z.infer<typeof attemptSchema>;

/** Stored text that does not parse. `id` names the directory of the kick's files, if it has any. */
const damagedKickSchema = z.object({ id: z.uuid(), text: z.string() });
export type DamagedKick = z.infer<typeof damagedKickSchema>;

/** One local day of every kicker on this phone. */
export const kickDaySchema = z.object({
  date: z.iso.date(),
  /** Newest first. */
  kicks: z.array(kickSchema),
  practices: z.array(practiceSchema),
  attempts: z.array(attemptSchema),
  damagedKicks: z.array(damagedKickSchema),
  /** The deleted kicks whose files are not yet removed. */
  deletedKickIds: z.array(z.uuid()),
  /** The `scoredDate` of each deleted kick that may still count against a day's limit. */
  deletedScoredDates: z.array(z.iso.date()),
});
export type KickDay = z.infer<typeof kickDaySchema>;
