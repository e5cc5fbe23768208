import { millisecondsInDay } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceStore } from './deviceStore';
import {
  getEntitlementStatus,
  getMsUntilStatusChange,
  grantsAccess,
  type EntitlementStatus,
} from '../domain/subscription/entitlement';
import { createRecordRepository, type RecordServices } from '../repositories/recordRepository';
import { entitlementSchema, type Entitlement } from '../schemas/entitlement';
import type { PurchaseResult, StoreEntitlement } from '../services/billing/BillingService';
import type { Services } from '../services/Services';

/** setTimeout overflows at 2^31 ms, about 25 days, which is less than a subscription period. */
const MAX_TIMER_DELAY_MS = millisecondsInDay;

export type RestoreOutcome = 'restored' | 'not_found' | 'unreachable';

export interface EntitlementState {
  /** Null when this installation has never had a subscription. */
  entitlement: Entitlement | null;
  status: EntitlementStatus;
  isEntitled: boolean;
  purchaseProduct(productId: string): Promise<PurchaseResult['status']>;
  restorePurchases(): Promise<RestoreOutcome>;
  /** Asks the billing service without prompting the user. Never rejects. */
  recheckEntitlement(): Promise<void>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

/**
 * Resolves with the cached entitlement. It asks the billing service again in the background: at
 * launch, on resume, on reconnect and at expiry.
 */
export async function loadEntitlementStore(
  services: RecordServices & Pick<Services, 'billing'>,
  { device }: { device: DeviceStore },
  stopSignal: AbortSignal,
): Promise<EntitlementStore> {
  const { billing, clock, crashReporter } = services;
  const repository = createRecordRepository(services, 'entitlement', entitlementSchema);
  const { record } = await repository.readRecord();
  let statusTimer: ReturnType<typeof setTimeout> | undefined;

  const store = createStore<EntitlementState>(() => ({
    entitlement: record,
    status: 'none',
    isEntitled: false,
    recheckEntitlement,

    async purchaseProduct(productId) {
      const result = await billing.purchase(productId);
      if (result.status === 'success') await saveEntitlement(result.entitlement);
      return result.status;
    },

    async restorePurchases() {
      try {
        const restored = await billing.restore();
        if (!restored?.active) return 'not_found';
        await saveEntitlement(restored);
        return 'restored';
      } catch {
        return 'unreachable';
      }
    },
  }));

  function applyEntitlement(entitlement: Entitlement | null): void {
    const now = clock.getNow();
    const status = getEntitlementStatus(entitlement, now);
    store.setState({ entitlement, status, isEntitled: grantsAccess(status) });

    clearTimeout(statusTimer);
    const delayMs = getMsUntilStatusChange(entitlement, now);
    if (delayMs === null || stopSignal.aborted) return;
    statusTimer = setTimeout(recheckEntitlement, Math.min(delayMs, MAX_TIMER_DELAY_MS));
  }

  /** The record is only a cache: a failed write must not lock out a user who has paid. */
  async function saveEntitlement(verified: StoreEntitlement): Promise<void> {
    const entitlement = { ...verified, lastVerifiedAt: clock.getNow().toISOString() };
    applyEntitlement(entitlement);
    await repository
      .writeRecord(entitlement)
      .catch((error) => crashReporter.reportError(error, 'write entitlement'));
  }

  async function recheckEntitlement(): Promise<void> {
    const cached = store.getState().entitlement;
    applyEntitlement(cached);
    try {
      const verified = await billing.getEntitlement();
      // A purchase that ended during this request is newer than its response.
      if (store.getState().entitlement !== cached || stopSignal.aborted) return;
      if (verified) await saveEntitlement(verified);
      else if (cached) await saveEntitlement({ ...cached, active: false });
    } catch {
      // The billing service is unreachable: the cached record and the grace period apply.
    }
  }

  void recheckEntitlement();
  const unsubscribeFromClock = clock.subscribeToResume(recheckEntitlement);
  const unsubscribeFromDevice = device.subscribe((current, previous) => {
    if (current.isOnline && !previous.isOnline) void recheckEntitlement();
  });
  stopSignal.addEventListener('abort', () => {
    clearTimeout(statusTimer);
    unsubscribeFromClock();
    unsubscribeFromDevice();
  });
  return store;
}
