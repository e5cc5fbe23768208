import { format } from 'date-fns/format';

import { formatLocalDate } from './formatLocalDate';
import type { Timestamp } from './localDate';

/** Such as "2.5 s". */
export function formatSeconds(durationMs: number, digitCount = 1): string {
  return `${(durationMs / 1000).toFixed(digitCount)} s`;
}

/** Such as "Jan 7, 4:05 PM", whatever the phone's time zone is now. */
export function formatDateTime({ localDate, localTime }: Timestamp): string {
  // On `localDate`, the current zone's daylight saving could skip `localTime`.
  const time = format(`2000-01-01T${localTime}`, 'h:mm\u00a0a');
  return `${formatLocalDate(localDate, 'MMM d')}, ${time}`;
}
