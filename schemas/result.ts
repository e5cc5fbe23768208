import { z } from 'zod';

import { observationSchema } from './observation';
import { CHECK_KEYS, EVIDENCE_GAPS, VERDICTS } from './terms';

const scoreSchema = z.int().min(0).max(100);

export const unclearReasonSchema = z.enum(['near_edge', ...EVIDENCE_GAPS]);
export type UnclearReason = z.infer<typeof unclearReasonSchema>;

const checkResultSchema = z.object({
  checkKey: z.enum(CHECK_KEYS),
  score: scoreSchema,
  measured: z.number(),
  /** The target band, in the unit of `measured`. */
  band: z.object({ min: z.number(), max: z.number() }),
  /** The expected error of `measured`, in its unit. */
  tolerance: z.number().nonnegative(),
  /** Absent in a result from version 1.0; `getVerdict` reads both kinds. */
  verdict: z.enum(VERDICTS).optional(),
  unclearReason: unclearReasonSchema.nullish(),
  /** True when the check has no verdict. */
  isRoughEstimate: z.boolean(),
  /** The target band in the kicker's words. */
  target: z.string(),
  cue: z.string(),
  /** The drill that practises the cue. */
  drillId: z.string(),
});
export type CheckResult = z.infer<typeof checkResultSchema>;

export const kickResultSchema = z.object({
  overallScore: scoreSchema,
  /** All six checks, the one with the most useful cue first. */
  checks: z.array(checkResultSchema).length(CHECK_KEYS.length),
  hasProvisionalBands: z.boolean(),
  coaching: z.object({
    /** Version 1.0 requires it. It is `model` only in results from that version. */
    source: z.enum(['model', 'catalogue']),
    summary: z.string(),
    nextFocus: z.string(),
  }),
  /** Null when the model failed. Absent in a result from version 1.0. */
  observations: z.array(observationSchema).nullish(),
});
export type KickResult = z.infer<typeof kickResultSchema>;
