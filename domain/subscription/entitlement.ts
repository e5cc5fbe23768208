import { millisecondsInDay } from 'date-fns/constants';

import type { Entitlement } from '../../schemas/entitlement';

export const GRACE_PERIOD_DAYS = 3;

/**
 * The store's last answer, read at a later time. `grace` and `unverified` follow `expiresAt` when
 * the store has not been reached since, so that the subscription may or may not have renewed.
 */
export type EntitlementStatus = 'none' | 'active' | 'grace' | 'unverified' | 'ended';

function getGraceEndMs({ expiresAt }: Entitlement): number {
  return Date.parse(expiresAt) + GRACE_PERIOD_DAYS * millisecondsInDay;
}

export function getEntitlementStatus(
  entitlement: Entitlement | null,
  now: Date,
): EntitlementStatus {
  if (!entitlement) return 'none';
  if (!entitlement.active) return 'ended';
  if (entitlement.hasGraceEnded) return 'unverified';
  if (now.getTime() < Date.parse(entitlement.expiresAt)) return 'active';
  return now.getTime() < getGraceEndMs(entitlement) ? 'grace' : 'unverified';
}

export function grantsAccess(status: EntitlementStatus): boolean {
  return status === 'active' || status === 'grace';
}

/** Null when time alone will not change the status. */
export function getMsUntilStatusChange(entitlement: Entitlement | null, now: Date): number | null {
  if (!entitlement?.active || entitlement.hasGraceEnded) return null;
  const delaysMs = [Date.parse(entitlement.expiresAt), getGraceEndMs(entitlement)].map(
    (deadlineMs) => deadlineMs - now.getTime(),
  );
  return delaysMs.find((delayMs) => delayMs > 0) ?? null;
}
