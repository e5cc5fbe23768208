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
import {
  STORE_TIMEOUT_MS,
  type PurchaseResult,
  type StoreEntitlement,
} from '../services/billing/BillingService';
import { isServerError, ServerError } from '../services/server/ServerError';
import type { Services } from '../services/Services';
import { withTimeout } from '../utils/withTimeout';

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
  /** Asks the billing service without prompting the user. Resolves with false if it is unreachable. */
  recheckEntitlement(): Promise<boolean>;
  /**
   * Makes a server call with the receipt, and again with the store's newest if that is refused.
   * Rejects with `not_entitled` only when the store agrees, and otherwise with `store_unreachable`.
   */
  callWithReceipt<T>(call: (receipt: string) => Promise<T>): Promise<T>;
}

type EntitlementStore = StoreApi<EntitlementState>;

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

    callWithReceipt: (call) =>
      callWithCachedReceipt(call).catch(async (error) => {
        if (!isServerError(error, 'not_entitled')) throw error;
        if (await recheckEntitlement()) return callWithCachedReceipt(call);
        throw new ServerError('store_unreachable', 'The receipt could not be renewed.');
      }),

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

  async function callWithCachedReceipt<T>(call: (receipt: string) => Promise<T>): Promise<T> {
    const { entitlement, isEntitled } = store.getState();
    if (entitlement && isEntitled) return call(entitlement.receipt);
    throw new ServerError('not_entitled', 'No subscription is active.');
  }

  /** The record is only a cache: a failed write must not lock out a user who has paid. */
  function writeEntitlement(entitlement: Entitlement): Promise<void> {
    return repository
      .writeRecord(entitlement)
      .catch((error) => crashReporter.reportError(error, 'write entitlement'));
  }

  function applyEntitlement(entitlement: Entitlement | null): void {
    const now = clock.getNow();
    const status = getEntitlementStatus(entitlement, now);
    if (entitlement && status === 'unverified' && !entitlement.hasGraceEnded) {
      entitlement = { ...entitlement, hasGraceEnded: true };
      void writeEntitlement(entitlement);
    }
    store.setState({ entitlement, status, isEntitled: grantsAccess(status) });

    clearTimeout(statusTimer);
    const delayMs = getMsUntilStatusChange(entitlement, now);
    if (delayMs === null || stopSignal.aborted) return;
    statusTimer = setTimeout(recheckEntitlement, Math.min(delayMs, MAX_TIMER_DELAY_MS));
  }

  async function saveEntitlement(verified: StoreEntitlement): Promise<void> {
    const entitlement = { ...verified, lastVerifiedAt: clock.getNow().toISOString() };
    applyEntitlement(entitlement);
    await writeEntitlement(entitlement);
  }

  async function recheckEntitlement(): Promise<boolean> {
    applyEntitlement(store.getState().entitlement);
    const cached = store.getState().entitlement;
    try {
      const verified = await withTimeout(billing.getEntitlement(), STORE_TIMEOUT_MS);
      // A purchase that ended during this request is newer than its response.
      if (store.getState().entitlement !== cached || stopSignal.aborted) return true;
      if (verified) await saveEntitlement(verified);
      else if (cached) await saveEntitlement({ ...cached, active: false });
      return true;
    } catch {
      // The billing service is unreachable: the cached record and the grace period apply.
      return false;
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
