import { z } from 'zod';

import { kickDaySchema } from './kickDay';
import { kickerSchema } from './kicker';
import { recordingSchema } from './recording';

const backupKickerSchema = kickerSchema.omit({ consent: true });
export type BackupKicker = z.infer<typeof backupKickerSchema>;

export const backupManifestSchema = z.object({
  createdAt: z.iso.datetime(),
  kickers: z.array(backupKickerSchema).min(1),
  activeKickerId: z.string().nullable(),
  /** Each has a file of `backupDaySchema`. */
  dates: z.array(z.iso.date()),
  recordings: z.array(recordingSchema),
});
export type BackupManifest = z.infer<typeof backupManifestSchema>;

export const backupDaySchema = kickDaySchema.pick({
  date: true,
  kicks: true,
  practices: true,
  attempts: true,
});
export type BackupDay = z.infer<typeof backupDaySchema>;
