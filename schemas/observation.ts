import { z } from 'zod';

import { PHASES } from './terms';

/** Something that the AI coach saw. Its text comes from the catalogue, never from the model. */
export const observationSchema = z.object({
  /** A newer server can send an id that this release's catalogue lacks. */
  id: z.string(),
  kind: z.enum(['strength', 'fault']),
  phase: z.enum(PHASES),
  /** When it shows, from the start of the trimmed clip. */
  tMs: z.int().nonnegative(),
  title: z.string(),
  cue: z.string(),
  drillId: z.string(),
});
export type Observation = z.infer<typeof observationSchema>;
