import type { StoreApi } from 'zustand/vanilla';

import type { KickData } from './KickState';
import type { Services } from '../../services/Services';
import type { AccountStore } from '../accountStore';
import type { DeviceStore } from '../deviceStore';
import type { EntitlementStore } from '../entitlementStore';
import type { ProfileStore } from '../profileStore';
import type { ToastStore } from '../toastStore';

export type KickServices = Pick<
  Services,
  | 'clock'
  | 'crashReporter'
  | 'createUuid'
  | 'engine'
  | 'fileStore'
  | 'keyValueStore'
  | 'mediaStore'
  | 'server'
  | 'video'
>;

export interface OtherStores {
  account: AccountStore;
  device: DeviceStore;
  entitlement: EntitlementStore;
  profile: ProfileStore;
  toasts: ToastStore;
}

/** What the parts of the kick store share. */
export interface KickContext extends OtherStores {
  services: KickServices;
  stopSignal: AbortSignal;
  data: Pick<StoreApi<KickData>, 'getState' | 'subscribe'>;
  /** Applies `changes`, and derives `unfinishedKicks` in the same update. */
  updateData(changes: Partial<KickData>): void;
  /** Undefined removes the kick's entry from `progressByKickId`. */
  setProgress(kickId: string, fraction: number | undefined): void;
  hasConsent(): boolean;
}
