import { z } from 'zod';

import { kickMeasurementsSchema } from './analysis';
import { MAKE_RANGE_YD } from './profile';
import { kickResultSchema, type KickResult } from './result';
import { CHECK_KEYS } from './terms';

const KICK_STATUSES = ['draft', 'tracking', 'uploading', 'scoring', 'done', 'failed'] as const;
export type KickStatus = (typeof KICK_STATUSES)[number];

const KICK_ERROR_CODES = [
  'interrupted',
  'tracking_failed',
  'storage_full',
  'video_missing',
  'pose_data_missing',
  'upload_failed',
  'scoring_failed',
  'unauthenticated',
  'not_entitled',
  'daily_limit_reached',
  'too_many_attempts',
  'too_large',
  'invalid_request',
  'unavailable',
] as const;
export type KickErrorCode = (typeof KICK_ERROR_CODES)[number];

export const OUTCOME_RESULTS = ['good', 'short', 'wide_left', 'wide_right'] as const;
export type OutcomeResult = (typeof OUTCOME_RESULTS)[number];

/** As the kicker sees them, facing the goal posts. */
export const HASHES = ['left', 'middle', 'right'] as const;
export type Hash = (typeof HASHES)[number];

/** Where the ball was placed. */
export const kickSpotSchema = z.object({
  distanceYd: z.int().min(MAKE_RANGE_YD.min).max(MAKE_RANGE_YD.max),
  hash: z.enum(HASHES),
});
export type KickSpot = z.infer<typeof kickSpotSchema>;

export const outcomeSchema = kickSpotSchema.extend({ result: z.enum(OUTCOME_RESULTS) });
export type Outcome = z.infer<typeof outcomeSchema>;

/** An untrimmed video, recorded or picked. */
export const recordingSchema = z.object({
  id: z.uuid(),
  createdAt: z.iso.datetime(),
  videoPath: z.string(),
  durationMs: z.number().positive(),
  frameSize: z.object({ width: z.int().positive(), height: z.int().positive() }),
});
export type Recording = z.infer<typeof recordingSchema>;

export const kickSchema = z
  .object({
    id: z.uuid(),
    createdAt: z.iso.datetime(),
    /** The local date at `createdAt`. It is stored so that travel moves no kick to another day. */
    localDate: z.iso.date(),
    status: z.enum(KICK_STATUSES),
    errorCode: z.enum(KICK_ERROR_CODES).nullable(),
    /** The recording that the trim refers to. It may have been removed. */
    recordingId: z.uuid(),
    trimStartMs: z.int().nonnegative(),
    trimEndMs: z.int().positive(),
    /** The trimmed clip. Null before it is written, and after the user removes old videos. */
    videoPath: z.string().nullable(),
    /** The contact frame. */
    thumbnailPath: z.string().nullable(),
    /** Null until tracking succeeds. The pose frames are in a file of their own. */
    measurements: kickMeasurementsSchema.nullable(),
    /** True while the clip shows another foot than the profile's and the user has not chosen. */
    needsFootConfirmation: z.boolean(),
    remoteJobId: z.string().nullable(),
    result: kickResultSchema.nullable(),
    /** The local date on which `result` arrived: the day whose limit the kick counts against. */
    scoredDate: z.iso.date().nullable(),
    /** Null unless the user recorded where the ball went. */
    outcome: outcomeSchema.nullable(),
  })
  .refine(
    ({ status, result, scoredDate }) =>
      status !== 'done' ||
      (scoredDate !== null &&
        new Set(result?.checks.map((check) => check.checkKey)).size === CHECK_KEYS.length),
    'A done kick needs scoredDate and a result for every check.',
  );
export type Kick = z.infer<typeof kickSchema>;

export type DoneKick = Kick & { status: 'done'; result: KickResult; scoredDate: string };

export function isDoneKick(kick: Kick | null | undefined): kick is DoneKick {
  return kick?.status === 'done';
}
