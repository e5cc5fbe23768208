import { z } from 'zod';

import { kickAnalysisSchema } from './analysis';
import { filmingSchema } from './kick';
import { CLIP_REFUSAL_MESSAGES, type ClipRefusalCode } from '../domain/clips/clipRefusal';

const foundKickSchema = z.object({
  contactMs: z.number(),
  range: z.object({ startMs: z.number(), endMs: z.number() }),
});
export type FoundKick = z.infer<typeof foundKickSchema>;

/** An untrimmed video, recorded or picked. */
export const recordingSchema = filmingSchema.extend({
  id: z.uuid(),
  videoPath: z.string(),
  videoByteCount: z.int().nonnegative(),
  durationMs: z.number().positive(),
  frameSize: kickAnalysisSchema.shape.frameSize,
  /** Null until a scan has finished. */
  foundKicks: z.array(foundKickSchema).nullable(),
  /** Why its last trim was refused. */
  refusalCode: z.enum(Object.keys(CLIP_REFUSAL_MESSAGES) as ClipRefusalCode[]).nullable(),
});
export type Recording = z.infer<typeof recordingSchema>;
