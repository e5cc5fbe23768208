import { format } from 'date-fns/format';

/** Such as "2.5 s". */
export function formatSeconds(durationMs: number, digitCount = 1): string {
  return `${(durationMs / 1000).toFixed(digitCount)} s`;
}

/** An ISO 8601 timestamp in the phone's time zone, such as "Jan 7, 4:05 PM". */
export function formatDateTime(timestamp: string): string {
  return format(timestamp, 'MMM d, h:mm\u00a0a');
}
