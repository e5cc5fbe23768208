import { format } from 'date-fns/format';

import { formatLocalDate } from './formatLocalDate';
import type { Timestamp } from './localDate';

/** Such as "2.5 s". */
export function formatSeconds(durationMs: number, digitCount = 1): string {
  return `${(durationMs / 1000).toFixed(digitCount)} s`;
}

/** Such as "4:05 PM", whatever the phone's time zone is now. */
export function formatClockTime({ localTime }: Timestamp): string {
  // On `localDate`, the current zone's daylight saving could skip `localTime`.
  return format(`2000-01-01T${localTime}`, 'h:mm\u00a0a');
}

/** Such as "Jan 7, 4:05 PM". */
export function formatDateTime(timestamp: Timestamp): string {
  return `${formatLocalDate(timestamp.localDate, 'MMM d')}, ${formatClockTime(timestamp)}`;
}
