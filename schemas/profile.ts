import { z } from 'zod';

import { FEET, KICK_STYLES, LEVELS, MAIN_ISSUES } from './terms';

export const MAKE_RANGE_YD = { min: 10, max: 70 } as const;
export const DAYS_PER_WEEK = { min: 1, max: 7 } as const;

export const answersSchema = z.object({
  foot: z.enum(FEET),
  level: z.enum(LEVELS),
  style: z.enum(KICK_STYLES),
  makeRangeYd: z.int().min(MAKE_RANGE_YD.min).max(MAKE_RANGE_YD.max),
  mainIssue: z.enum(MAIN_ISSUES),
  daysPerWeek: z.int().min(DAYS_PER_WEEK.min).max(DAYS_PER_WEEK.max),
});
/** The questionnaire's six answers. */
export type Answers = z.infer<typeof answersSchema>;

export const profileSchema = answersSchema.extend({
  id: z.uuid(),
  uploadConsentAt: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
});
export type Profile = z.infer<typeof profileSchema>;
