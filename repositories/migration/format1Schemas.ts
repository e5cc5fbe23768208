import { z } from 'zod';

import { kickMeasurementsSchema } from '../../schemas/analysis';
import { dailyUsageSchema } from '../../schemas/api';
import { kickSchema, kickSpotSchema } from '../../schemas/kick';
import { answersSchema } from '../../schemas/profile';
import { kickResultSchema } from '../../schemas/result';
import { OUTCOME_RESULTS } from '../../schemas/terms';

export const format1ProfileSchema = answersSchema.extend({
  id: z.uuid(),
  createdAt: z.iso.datetime(),
  uploadConsentAt: z.iso.datetime().nullable(),
});
export type Format1Profile = z.infer<typeof format1ProfileSchema>;

export const format1IndexSchema = z.object({
  summary: z.object({ usageDays: z.array(dailyUsageSchema) }),
  /** Its keys are the ids of the kicks that were being changed. */
  pendingKicks: z.record(z.string(), z.unknown()),
  isDeletingAll: z.boolean(),
});

export const format1KickSchema = z.object({
  id: z.uuid(),
  createdAt: z.iso.datetime(),
  localDate: z.iso.date(),
  status: kickSchema.shape.status,
  errorCode: z.string().nullable(),
  recordingId: z.uuid(),
  trimStartMs: z.int(),
  trimEndMs: z.int(),
  measurements: kickMeasurementsSchema.nullable(),
  needsFootConfirmation: z.boolean(),
  remoteJobId: z.string().nullable(),
  result: kickResultSchema.nullable(),
  scoredDate: z.iso.date().nullable(),
  outcome: kickSpotSchema.extend({ result: z.enum(OUTCOME_RESULTS) }).nullable(),
});
export type Format1Kick = z.infer<typeof format1KickSchema>;
