import { runInThisContext } from 'node:vm';

/** Both hemispheres' daylight saving, a change at midnight, part-hour offsets and both extremes. */
export const TIME_ZONES = [
  'UTC',
  'America/New_York',
  'America/Los_Angeles',
  'America/Santiago',
  'America/Havana',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
] as const;

// Jest gives tests a copy of `process`, and only the real one passes TZ on to `Date`.
const { env } = runInThisContext('process') as NodeJS.Process;
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function setTimeZone(timeZone: string): void {
  env.TZ = timeZone;
}

/** Call it in `afterEach`: the time zone belongs to the whole Jest worker. */
export function restoreTimeZone(): void {
  setTimeZone(originalTimeZone);
}
