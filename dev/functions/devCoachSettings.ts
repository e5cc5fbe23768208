import {
  coachModelSettingsSchema,
  parseSettings,
  type CoachModelSettings,
} from '../../functions/src/settings';

/** Null unless COACH_MODEL_URL is set; then throws if a setting is missing. The key is optional. */
export function getDevCoachSettings(): CoachModelSettings | null {
  if (!process.env.COACH_MODEL_URL) return null;
  return parseSettings(coachModelSettingsSchema, { COACH_MODEL_API_KEY: 'none', ...process.env });
}
