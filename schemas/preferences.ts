import { z } from 'zod';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const preferencesSchema = z.object({ appearance: z.enum(APPEARANCES) });
