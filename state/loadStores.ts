import type { StoreApi } from 'zustand/vanilla';

import { loadAccountStore, type AccountState } from './accountStore';
import { createDeviceStore, type DeviceState } from './deviceStore';
import { loadEntitlementStore, type EntitlementState } from './entitlementStore';
import type { KickState } from './kicks/KickState';
import { loadKickStore } from './kicks/loadKickStore';
import { loadPlanStore, type PlanState } from './planStore';
import { loadPreferencesStore, type PreferencesState } from './preferencesStore';
import { loadProfileStore, type ProfileState } from './profileStore';
import { loadReminderStore, type ReminderState } from './reminderStore';
import { createToastStore, type ToastState } from './toastStore';
import type { Services } from '../services/Services';

export interface StoreStates {
  account: AccountState;
  device: DeviceState;
  entitlement: EntitlementState;
  kicks: KickState;
  plan: PlanState;
  preferences: PreferencesState;
  profile: ProfileState;
  reminder: ReminderState;
  toasts: ToastState;
}

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

/** Reads stored state without waiting for the network. Background work ends with `stopSignal`. */
export async function loadStores(services: Services, stopSignal: AbortSignal): Promise<Stores> {
  const device = createDeviceStore(services, stopSignal);
  const toasts = createToastStore();
  const [account, entitlement, preferences, profile, reminder] = await Promise.all([
    loadAccountStore(services),
    loadEntitlementStore(services, { device }, stopSignal),
    loadPreferencesStore(services),
    loadProfileStore(services),
    loadReminderStore(services, stopSignal),
  ]);
  const [kicks, plan] = await Promise.all([
    loadKickStore(services, { account, device, entitlement, profile, toasts }, stopSignal),
    loadPlanStore(services, { device, profile }, stopSignal),
  ]);
  return { account, device, entitlement, kicks, plan, preferences, profile, reminder, toasts };
}
