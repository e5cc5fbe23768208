import { z } from 'zod';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCES),
  /** The delay before a recording starts. */
  countdownSeconds: z.int().nonnegative(),
  /** Whether a practice says its feedback aloud. */
  isSpeechOn: z.boolean().default(true),
  /** Of a practice. Only `front` turns the screen to the kicker. */
  cameraFacing: z.enum(['back', 'front']).default('back'),
});
export type Preferences = z.infer<typeof preferencesSchema>;
export type CameraFacing = Preferences['cameraFacing'];
