import { z } from 'zod';

import { kickMeasurementsSchema } from './analysis';
import { kickResultSchema } from './result';

export const KICK_STATUSES = [
  'draft',
  'tracking',
  'uploading',
  'scoring',
  'done',
  'failed',
] as const;
export type KickStatus = (typeof KICK_STATUSES)[number];

/** An untrimmed video, recorded or picked. */
export const recordingSchema = z.object({
  id: z.uuid(),
  createdAt: z.iso.datetime(),
  videoPath: z.string(),
  durationMs: z.number().positive(),
  frameSize: z.object({ width: z.int().positive(), height: z.int().positive() }),
});
export type Recording = z.infer<typeof recordingSchema>;

export const kickSchema = z.object({
  id: z.uuid(),
  createdAt: z.iso.datetime(),
  status: z.enum(KICK_STATUSES),
  errorCode: z.string().nullable(),
  trimStartMs: z.int().nonnegative(),
  trimEndMs: z.int().positive(),
  /** The trimmed clip. Null before it is written, and after the user removes old videos. */
  videoPath: z.string().nullable(),
  /** The contact frame. */
  thumbnailPath: z.string().nullable(),
  /** Null until tracking succeeds. The pose frames are in a file of their own. */
  measurements: kickMeasurementsSchema.nullable(),
  remoteJobId: z.string().nullable(),
  result: kickResultSchema.nullable(),
});
export type Kick = z.infer<typeof kickSchema>;
