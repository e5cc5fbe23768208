import { z } from 'zod';

const textSchema = z.string('is not set').trim().min(1, 'is not set');
const googleClientIdSchema = textSchema.pipe(
  z.string().endsWith('.apps.googleusercontent.com', 'must end with .apps.googleusercontent.com'),
);

const releaseEnvironmentSchema = z.object({
  // It is also a URL scheme, so it can hold neither capitals nor underscores.
  APPLICATION_ID: z
    .string()
    .regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/, 'must be lowercase words joined by dots')
    .default('app.uprights.kicker'),
  FIREBASE_API_KEY: textSchema,
  FIREBASE_PROJECT_ID: textSchema,
  FUNCTIONS_URL: textSchema
    .pipe(z.url({ protocol: /^https$/, error: 'must be an https:// URL' }))
    .transform((url) => url.replace(/\/+$/, '')),
  GOOGLE_IOS_CLIENT_ID: googleClientIdSchema,
  GOOGLE_ANDROID_CLIENT_ID: googleClientIdSchema,
  APPLE_SERVICE_ID: textSchema,
});

/** The release's own variables, unchecked. */
export function pickReleaseVariables(variables: Record<string, string | undefined>): object {
  const names = Object.keys(releaseEnvironmentSchema.shape);
  return Object.fromEntries(names.map((name) => [name, variables[name]]));
}

export function parseApplicationId(variables: unknown): string {
  const schema = releaseEnvironmentSchema.pick({ APPLICATION_ID: true });
  return parseVariables(schema, variables).APPLICATION_ID;
}

export function parseReleaseEnvironment(
  variables: unknown,
): z.infer<typeof releaseEnvironmentSchema> {
  return parseVariables(releaseEnvironmentSchema, variables);
}

/** Throws an error that names each invalid variable. */
function parseVariables<Settings>(schema: z.ZodType<Settings>, variables: unknown): Settings {
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
  throw new Error(['Invalid release settings (see .env.example):', ...lines].join('\n'));
}
