import { z } from 'zod';

const textSchema = z.string().trim().min(1);
// Given an empty URL, each client would send clips to its own vendor's default host.
const urlSchema = z.url({ protocol: /^https?$/ });

export const clipStorageSettingsSchema = z.object({
  CLIP_STORAGE_URL: urlSchema,
  CLIP_STORAGE_REGION: textSchema,
  CLIP_STORAGE_BUCKET: textSchema,
  CLIP_STORAGE_ACCESS_KEY_ID: textSchema,
  CLIP_STORAGE_SECRET_ACCESS_KEY: textSchema,
});
export type ClipStorageSettings = z.infer<typeof clipStorageSettingsSchema>;

export const coachModelSettingsSchema = z.object({
  COACH_MODEL_URL: urlSchema,
  COACH_MODEL_NAME: textSchema,
  COACH_MODEL_API_KEY: textSchema,
});
export type CoachModelSettings = z.infer<typeof coachModelSettingsSchema>;

export const appleSettingsSchema = z.object({
  APPLE_TEAM_ID: textSchema,
  APPLE_KEY_ID: textSchema,
  APPLE_PRIVATE_KEY: textSchema,
});
export type AppleSettings = z.infer<typeof appleSettingsSchema>;

/** Throws an error that names each missing or invalid setting, and no value. */
export function parseSettings<Settings>(schema: z.ZodType<Settings>, values: object): Settings {
  const parsed = schema.safeParse({ ...values });
  if (!parsed.success) throw new Error(`Invalid settings:\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}
