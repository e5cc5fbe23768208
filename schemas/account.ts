import { z } from 'zod';

export const SIGN_IN_PROVIDERS = ['apple', 'google'] as const;
export type SignInProvider = (typeof SIGN_IN_PROVIDERS)[number];

const accountSchema = z.object({ userId: z.string().min(1), provider: z.enum(SIGN_IN_PROVIDERS) });
export type Account = z.infer<typeof accountSchema>;

/** Stored once the user has signed in or chosen to be a guest. `account` is null for a guest. */
export const accountChoiceSchema = z.object({ account: accountSchema.nullable() });
