import { z } from 'zod';

import { FEET, KICK_STYLES, LEVELS, MAIN_ISSUES, POST_WIDTHS } from './terms';

export const MAKE_RANGE_YD = { min: 10, max: 70 } as const;
export const DAYS_PER_WEEK = { min: 1, max: 7 } as const;
export const HEIGHT_IN = { min: 42, max: 84 } as const;
const TEE_HEIGHTS_IN = [0, 0.5, 1, 2] as const;

export const answersSchema = z.object({
  foot: z.enum(FEET),
  level: z.enum(LEVELS),
  style: z.enum(KICK_STYLES),
  makeRangeYd: z.int().min(MAKE_RANGE_YD.min).max(MAKE_RANGE_YD.max),
  mainIssue: z.enum(MAIN_ISSUES),
  daysPerWeek: z.int().min(DAYS_PER_WEEK.min).max(DAYS_PER_WEEK.max),
  teeHeightIn: z.literal(TEE_HEIGHTS_IN).optional(),
});
/** The questionnaire's six answers, and the tee height from Settings. */
export type Answers = z.infer<typeof answersSchema>;

/** Adds the fields that never leave the phone. */
export const kickerAnswersSchema = answersSchema.extend({
  heightIn: z.int().min(HEIGHT_IN.min).max(HEIGHT_IN.max).optional(),
  /** Absent until the user chooses; `level` then decides. */
  postWidth: z.enum(POST_WIDTHS).optional(),
});
export type KickerAnswers = z.infer<typeof kickerAnswersSchema>;
