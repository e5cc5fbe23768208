import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from './localDate';

/** `pattern` is a date-fns pattern. Given the string itself, `format` would read it as UTC. */
export function formatLocalDate(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}
