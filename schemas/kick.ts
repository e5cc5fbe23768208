import { z } from 'zod';

import { kickMeasurementsSchema } from './analysis';
import { measuredCameraSchema } from './camera';
import { uprightsSchema } from './flight';
import { kickerAnswersSchema, MAKE_RANGE_YD } from './profile';
import { kickResultSchema } from './result';
import { CHECK_KEYS, FEET, OUTCOME_RESULTS } from './terms';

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
  'too_large',
  'invalid_request',
  'restored',
] as const;
export type KickErrorCode = (typeof KICK_ERROR_CODES)[number];

/** As the kicker sees them, facing the goal posts. */
export const HASHES = ['left', 'middle', 'right'] as const;
export type Hash = (typeof HASHES)[number];

/** Where the ball was placed. */
export const kickSpotSchema = z.object({
  distanceYd: z.int().min(MAKE_RANGE_YD.min).max(MAKE_RANGE_YD.max),
  hash: z.enum(HASHES),
});
export type KickSpot = z.infer<typeof kickSpotSchema>;

/** The local date and time are stored, so that a change of time zone moves nothing. */
export const timestampSchema = z.object({
  createdAt: z.iso.datetime(),
  localDate: z.iso.date(),
  localTime: z.iso.time(),
});

/** Who was filmed, when and how. A kick copies this from its recording. */
export const filmingSchema = timestampSchema.extend({
  kickerId: z.string(),
  answers: kickerAnswersSchema,
  spot: kickSpotSchema.nullable(),
  practiceId: z.string().optional(),
  camera: measuredCameraSchema.optional(),
});
export type Filming = z.infer<typeof filmingSchema>;

const checkScoreSchema = kickResultSchema.shape.checks.element.omit({
  target: true,
  cue: true,
  drillId: true,
});

/** The numbers of a `KickResult`, without its text. */
export const kickScoresSchema = kickResultSchema.pick({ overallScore: true }).extend({
  checks: z.array(checkScoreSchema).length(CHECK_KEYS.length),
});
export type KickScores = z.infer<typeof kickScoresSchema>;

/** A kick's row. Its clip, thumbnail, poses and coaching text are files. */
export const kickSchema = filmingSchema
  .extend({
    id: z.uuid(),
    status: z.enum(KICK_STATUSES),
    errorCode: z.enum(KICK_ERROR_CODES).nullable(),
    /** The recording that the trim refers to. It may have been removed. */
    recordingId: z.string(),
    trimStartMs: z.int().nonnegative(),
    trimEndMs: z.int().positive(),
    /** 0 before tracking succeeds, and after the user removes old videos. */
    videoByteCount: z.int().nonnegative(),
    /** The poses and the thumbnail. */
    dataByteCount: z.int().nonnegative(),
    /** Null until tracking succeeds. */
    measurements: kickMeasurementsSchema.nullable(),
    /**
     * The foot that kicked, which differs from `measurements.foot` in a mirrored video. Null until
     * tracking finds the foot of `answers`, or the user chooses.
     */
    foot: z.enum(FEET).nullable(),
    /** The server's job, once it has the clip. */
    remoteJobId: z.string().nullable(),
    scores: kickScoresSchema.nullable(),
    /** The local date on which `scores` arrived: the day whose limit the kick counts against. */
    scoredDate: z.string().nullable(),
    /** Where the ball went. */
    outcome: z.enum(OUTCOME_RESULTS).nullable(),
    /** `user` also when the user has cleared `outcome`. Detection never replaces that. */
    outcomeSource: z.enum(['detected', 'user']).nullable(),
    /** Absent when the user gave `spot`. A `suggested` one is copied from an earlier kick. */
    spotSource: z.enum(['suggested', 'detected']).optional(),
    /** Marked by the user, on this kick or on one filmed from the same place. */
    tappedUprights: uprightsSchema.optional(),
  })
  .refine(
    ({ status, measurements, scores, scoredDate }) =>
      status !== 'done' || (measurements !== null && scores !== null && scoredDate !== null),
    'A done kick needs measurements, scores and scoredDate.',
  );
export type Kick = z.infer<typeof kickSchema>;

export type DoneKick = Kick & {
  status: 'done';
  measurements: NonNullable<Kick['measurements']>;
  scores: KickScores;
  scoredDate: string;
};

export function isDoneKick(kick: Kick): kick is DoneKick {
  return kick.status === 'done';
}
