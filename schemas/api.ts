import { z } from 'zod';

import { kickAnalysisSchema } from './analysis';
import { answersSchema } from './profile';
import { kickResultSchema } from './result';
import { CHECK_KEYS, EVENT_KEYS, type CheckKey } from './terms';
import { MAX_TRIM_DURATION_MS } from '../domain/clips/clipLimits';
import { CHECK_LIMITS } from '../domain/scoring/checkLimits';

export const DEVICE_ID_HEADER = 'X-Device-Id';

/** Where `relayAppleSignIn` redirects. Fixed, so that no request can send a token anywhere else. */
export const APPLE_RETURN_URL = 'uprights://apple-sign-in';

// A 10 s clip at 240 fps has 2,400 frames: 100 MB of video at 80 Mbit/s, and 4.5 MB of pose JSON.
export const MAX_CLIP_BYTE_COUNT = 128 * 1024 * 1024;
export const MAX_FRAME_COUNT = 2_600;
export const MAX_BODY_BYTE_COUNT = 6 * 1024 * 1024;

/** A trimmed file can end a little after the requested range. */
const MAX_FRAME_TIME_MS = MAX_TRIM_DURATION_MS + 1_000;
const MAX_RECEIPT_LENGTH = 100_000;

/** The HTTP status of each error that a function returns. */
export const API_ERROR_STATUSES = {
  invalid_request: 400,
  unauthenticated: 401,
  /** The account is deleted or disabled, or its tokens are revoked. A new token cannot help. */
  session_ended: 401,
  not_entitled: 403,
  /** Unknown, expired or another caller's. Start again with `createUpload`. */
  job_not_found: 404,
  clip_missing: 409,
  too_large: 413,
  daily_limit_reached: 429,
  too_many_attempts: 429,
  unavailable: 503,
  /** The app store could not confirm the subscription. Wait, then repeat the call. */
  store_unreachable: 503,
} as const;
export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export const dailyUsageSchema = z.object({
  /** The caller's local date on the server. */
  date: z.iso.date(),
  /** The analyses finished on that date. A refusal also counts the reserved ones. */
  analysesCount: z.int().nonnegative(),
});
export type DailyUsage = z.infer<typeof dailyUsageSchema>;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(API_ERROR_STATUSES) as ApiErrorCode[]),
    message: z.string(),
    /** Sent with `daily_limit_reached`. */
    usage: dailyUsageSchema.optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

function describeSizeLimit(limit: number, unit: string): z.core.$ZodCustomParams {
  return { error: `Expected at most ${limit} ${unit}`, params: { isSizeLimit: true } };
}

export function isSizeLimitIssue(issue: z.core.$ZodIssue): boolean {
  return issue.code === 'custom' && issue.params?.isSizeLimit === true;
}

function areTimesValid(timesMs: number[]): boolean {
  return timesMs.every((timeMs, index) => timeMs <= (timesMs[index + 1] ?? MAX_FRAME_TIME_MS));
}

const INVALID_TIMES_MESSAGE = `Expected times in ascending order, up to ${MAX_FRAME_TIME_MS} ms`;

const submittedAnalysisSchema = kickAnalysisSchema.omit({ flight: true, ballTrack: true }).extend({
  eventsMs: kickAnalysisSchema.shape.eventsMs.refine(
    (eventsMs) => areTimesValid(EVENT_KEYS.map((eventKey) => eventsMs[eventKey])),
    INVALID_TIMES_MESSAGE,
  ),
  measured: z.strictObject(
    Object.fromEntries(
      CHECK_KEYS.map((checkKey) => {
        const { min, max } = CHECK_LIMITS[checkKey];
        return [checkKey, z.number().min(min).max(max)];
      }),
    ) as Record<CheckKey, z.ZodNumber>,
  ),
  // The count is checked first, so that no frame of an oversized list is parsed.
  frames: z
    .array(z.unknown())
    .refine(({ length }) => length <= MAX_FRAME_COUNT, describeSizeLimit(MAX_FRAME_COUNT, 'frames'))
    .pipe(kickAnalysisSchema.shape.frames)
    .refine((frames) => areTimesValid(frames.map(({ tMs }) => tMs)), INVALID_TIMES_MESSAGE),
});

export const uploadRequestSchema = z.object({
  kickId: z.uuid(),
  clipByteCount: z
    .int()
    .positive()
    .refine(
      (count) => count <= MAX_CLIP_BYTE_COUNT,
      describeSizeLimit(MAX_CLIP_BYTE_COUNT, 'bytes'),
    ),
  receipt: z.string().max(MAX_RECEIPT_LENGTH),
  /** Local time minus UTC: -300 in New York in winter. */
  utcOffsetMinutes: z.int().min(-720).max(840),
});
export type UploadRequest = z.infer<typeof uploadRequestSchema>;

const jobIdSchema = z.string().regex(/^[a-z0-9-]{1,64}$/i);

const uploadTargetSchema = z.object({ url: z.string(), headers: z.record(z.string(), z.string()) });
export type UploadTarget = z.infer<typeof uploadTargetSchema>;

export const uploadJobSchema = z.object({
  jobId: jobIdSchema,
  /** Null when the server has scored this kick or is scoring it: call `getResult`. */
  target: uploadTargetSchema.nullable(),
  /** True when an earlier attempt uploaded the clip, so that `submitKick` can follow at once. */
  hasClip: z.boolean().optional(),
  usage: dailyUsageSchema.optional(),
});
export type UploadJob = z.infer<typeof uploadJobSchema>;

export const jobRequestSchema = z.object({ jobId: jobIdSchema });
export type JobRequest = z.infer<typeof jobRequestSchema>;

export const submissionSchema = jobRequestSchema.extend({
  analysis: submittedAnalysisSchema,
  answers: answersSchema,
});
export type Submission = z.infer<typeof submissionSchema>;

export const jobStateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['awaiting_submission', 'scoring', 'failed']) }),
  z.object({ status: z.literal('done'), result: kickResultSchema }),
]);
export type JobState = z.infer<typeof jobStateSchema>;

const appleFieldSchema = z.string().min(1).max(2_048);

/** A new Sign in with Apple authorization code, with the parameters that it was requested with. */
const appleAuthorizationSchema = z.object({
  code: appleFieldSchema,
  /** The bundle identifier on iOS; the Services ID on Android. */
  clientId: appleFieldSchema,
  /** Only on Android. */
  redirectUri: appleFieldSchema.optional(),
});
export type AppleAuthorization = z.infer<typeof appleAuthorizationSchema>;

export const deletionRequestSchema = z.object({
  appleAuthorization: appleAuthorizationSchema.optional(),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const deletionResponseSchema = z.object({ isAppleRevoked: z.boolean().optional() });
export type DeletionResponse = z.infer<typeof deletionResponseSchema>;

export const emptyBodySchema = z.object({});

export const API_FUNCTION_NAMES = [
  'createUpload',
  'submitKick',
  'getResult',
  'cancelUpload',
  'deleteAccount',
] as const;
export type ApiFunctionName = (typeof API_FUNCTION_NAMES)[number];
