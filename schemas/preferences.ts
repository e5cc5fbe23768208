import { z } from 'zod';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCES),
  /** The delay before a recording starts. */
  countdownSeconds: z.int().nonnegative(),
  /** Whether a practice says its feedback aloud. */
  isSpeechOn: z.boolean().default(true),
});
export type Preferences = z.infer<typeof preferencesSchema>;
