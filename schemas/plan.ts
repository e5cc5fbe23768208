import { z } from 'zod';

import { PHASES } from './terms';

export const PLAN_WEEK_COUNT = 12;

const weekVolumeSchema = z.object({
  practiceDayCount: z.int().positive(),
  /** The practice days on which balls are kicked; on the others the drill is done without one. */
  kickingDayCount: z.int().positive(),
  /** Includes the drill's kicks. */
  kicksPerDay: z.int().positive(),
  drillRepsPerWeek: z.int().positive(),
  /** The longest distance for the week's kicks. */
  maxDistanceYd: z.int().positive(),
});
export type WeekVolume = z.infer<typeof weekVolumeSchema>;

const planWeekSchema = z.object({
  weekNo: z.int().min(1).max(PLAN_WEEK_COUNT),
  focusTitle: z.string(),
  focusPhase: z.enum(PHASES),
  drillId: z.string(),
  volume: weekVolumeSchema,
});
export type PlanWeek = z.infer<typeof planWeekSchema>;

export const planSchema = z.object({
  /** The local date on which week 1 of the first round begins. */
  startDate: z.iso.date(),
  /** False while the plan is only a preview; starting it resets `startDate`. */
  isStarted: z.boolean(),
  /** The last round whose opening notice the user dismissed. */
  acknowledgedRoundNo: z.int().positive().optional(),
  weeks: z.array(planWeekSchema).length(PLAN_WEEK_COUNT),
});
export type Plan = z.infer<typeof planSchema>;

/** The local dates that the user has ticked, in ascending order. */
export const practiceDatesSchema = z.array(z.iso.date());

export const reminderSchema = z.object({
  isEnabled: z.boolean(),
  /** 0 is Sunday, as in `Date.getDay`. */
  weekdays: z.array(z.int().min(0).max(6)).min(1),
  hour: z.int().min(0).max(23),
  minute: z.int().min(0).max(59),
});
export type Reminder = z.infer<typeof reminderSchema>;
