import { z } from 'zod';

import { DAILY_ANALYSIS_LIMIT } from '../../../domain/subscription/dailyLimit';
import type { DailyUsage } from '../../../schemas/api';
import { ApiError } from '../ApiError';
import { DAY_MS, HOUR_MS, MINUTE_MS, USAGE_RETENTION_MS } from '../durations';

/** Bounds the clips that a caller can upload in a day without finishing them. */
export const DAILY_ABANDONED_JOB_LIMIT = 60;

/** The shortest day is the 23 hours of a change to daylight saving time. */
const MIN_DAY_MS = 23 * HOUR_MS;

/** One day's use by one account, guest installation or purchase. */
export const usageSchema = z.object({
  /** The local date, in days since 1970-01-01. */
  dayIndex: z.int(),
  utcOffsetMinutes: z.int(),
  /** The `reservationId` of each finished job. */
  finishedJobIds: z.array(z.string()),
  /** When each unfinished job's reservation ends, by its id. A past time means abandoned. */
  reservations: z.record(z.string(), z.number()),
  expiresAtMs: z.number(),
});
export type Usage = z.infer<typeof usageSchema>;

function getDayEndMs(day: Pick<Usage, 'dayIndex' | 'utcOffsetMinutes'>): number {
  return (day.dayIndex + 1) * DAY_MS - day.utcOffsetMinutes * MINUTE_MS;
}

function getActiveReservations({ reservations }: Usage, nowMs: number): Usage['reservations'] {
  return Object.fromEntries(Object.entries(reservations).filter(([, endMs]) => endMs > nowMs));
}

export function toDailyUsage(usage: Usage, reservedCount = 0): DailyUsage {
  return {
    date: new Date(usage.dayIndex * DAY_MS).toISOString().slice(0, 10),
    analysesCount: usage.finishedJobIds.length + reservedCount,
  };
}

/** Returns `stored` until its day ends; only a new day takes `utcOffsetMinutes`. */
export function getCurrentUsage(
  stored: Usage | undefined,
  utcOffsetMinutes: number,
  nowMs: number,
): Usage {
  if (stored && nowMs < getDayEndMs(stored)) return stored;

  const localDayIndex = Math.floor((nowMs + utcOffsetMinutes * MINUTE_MS) / DAY_MS);
  // No date starts twice. Otherwise each step to a more western offset would reopen the last one.
  const dayIndex = stored ? Math.max(localDayIndex, stored.dayIndex + 1) : localDayIndex;
  const localEndMs = getDayEndMs({ dayIndex, utcOffsetMinutes });
  // A more eastern offset takes effect by an hour a day, or it could open a day of one minute.
  const endMs = stored ? Math.max(localEndMs, getDayEndMs(stored) + MIN_DAY_MS) : localEndMs;
  return {
    dayIndex,
    utcOffsetMinutes: utcOffsetMinutes - (endMs - localEndMs) / MINUTE_MS,
    finishedJobIds: [],
    reservations: stored ? getActiveReservations(stored, nowMs) : {},
    expiresAtMs: endMs + USAGE_RETENTION_MS,
  };
}

/** Adds or renews the job's reservation, or throws the `ApiError` of the limit that forbids it. */
export function reserveAnalysis(
  usage: Usage,
  { reservationId, endMs }: { reservationId: string; endMs: number },
  nowMs: number,
): Usage {
  const activeIds = Object.keys(getActiveReservations(usage, nowMs));
  const otherActiveCount = activeIds.filter((activeId) => activeId !== reservationId).length;
  if (usage.finishedJobIds.length + otherActiveCount >= DAILY_ANALYSIS_LIMIT) {
    const message = `${DAILY_ANALYSIS_LIMIT} analyses are finished or reserved today.`;
    throw new ApiError('daily_limit_reached', message, toDailyUsage(usage, otherActiveCount));
  }

  const abandonedCount = Object.keys(usage.reservations).length - activeIds.length;
  const isRetry = reservationId in usage.reservations;
  if (!isRetry && abandonedCount >= DAILY_ABANDONED_JOB_LIMIT) {
    throw new ApiError('too_many_attempts', `${abandonedCount} jobs were left unfinished today.`);
  }

  return { ...usage, reservations: { ...usage.reservations, [reservationId]: endMs } };
}
