import { z } from 'zod';

import { planSchema, practiceDatesSchema } from './plan';
import { kickerAnswersSchema } from './profile';
import { LEVELS } from './terms';

export const kickerSchema = z.object({
  id: z.uuid(),
  /** The ids that the same person has in restored backups. */
  aliasIds: z.array(z.uuid()).optional(),
  createdAt: z.iso.datetime(),
  /** Empty until the user gives one. */
  name: z.string(),
  answers: kickerAnswersSchema,
  plan: planSchema,
  practiceDates: practiceDatesSchema,
  /** Upload consent. `level` decided whether the sheet asked for a guardian. */
  consent: z
    .object({
      agreedAt: z.iso.datetime(),
      level: z.enum(LEVELS),
      /** The sheet also said that a practice sends every kick in view. */
      coversPractice: z.boolean().optional(),
    })
    .nullable(),
});
export type Kicker = z.infer<typeof kickerSchema>;

export const rosterSchema = z.object({
  /** Empty until the questionnaire is answered. */
  kickers: z.array(kickerSchema),
  activeKickerId: z.string().nullable(),
});
export type Roster = z.infer<typeof rosterSchema>;
