import type { StoreApi } from 'zustand/vanilla';

import { loadAccountStore, type AccountState } from './accountStore';
import { createDeviceStore, type DeviceState } from './deviceStore';
import { loadEntitlementStore, type EntitlementState } from './entitlementStore';
import { loadKickerStore, type KickerState } from './kickerStore';
import { loadKickStore, type KickState } from './kickStore';
import { loadPreferencesStore, type PreferencesState } from './preferencesStore';
import { loadRecordingStore, type RecordingState } from './recordingStore';
import { loadReminderStore, type ReminderState } from './reminderStore';
import { startRecordingCleanup } from './removal';
import { createToastStore, type ToastState } from './toastStore';
import { createScanQueue, type ScanState } from './tracking/scanQueue';
import { createTrackingQueue, type TrackingState } from './tracking/trackingQueue';
import { startUploadQueue, type UploadState } from './upload/uploadQueue';
import { migrateStorage } from '../repositories/migration/migrateStorage';
import type { Services } from '../services/Services';
import { startPracticeCleanup } from './practice/practiceCleanup';
import { recoverSegments } from './practice/saveSegment';
import { removeStagedFiles } from '../repositories/backupFiles';

const UNREAD_HISTORY_MESSAGE = 'Some of your kicks couldn’t be read. Reopen Uprights to try again.';

export interface StoreStates {
  account: AccountState;
  device: DeviceState;
  entitlement: EntitlementState;
  kickers: KickerState;
  kicks: KickState;
  preferences: PreferencesState;
  recordings: RecordingState;
  reminder: ReminderState;
  scans: ScanState;
  toasts: ToastState;
  tracking: TrackingState;
  uploads: UploadState;
}

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

/** The services, and the stores that a queue depends on. */
export type StoreContext<Name extends keyof Stores> = Pick<Stores, Name> & { services: Services };

/** Reads stored state without waiting for the network. Background work ends with `stopSignal`. */
export async function loadStores(services: Services, stopSignal: AbortSignal): Promise<Stores> {
  // First, because the migration may need the space.
  await services.video
    .removeTemporaryFiles()
    .catch((error) => services.crashReporter.reportError(error, 'remove temporary files'));
  await migrateStorage(services);
  const device = createDeviceStore(services, stopSignal);
  const toasts = createToastStore();
  const [account, entitlement, kickers, kicks, preferences, reminder] = await Promise.all([
    loadAccountStore(services),
    loadEntitlementStore(services, { device }, stopSignal),
    loadKickerStore(services),
    loadKickStore(services, stopSignal),
    loadPreferencesStore(services),
    loadReminderStore(services, stopSignal),
    removeStagedFiles(services),
  ]);
  const recordings = await loadRecordingStore(services, kickers, kicks);
  await recoverSegments({ services, recordings });
  const stores = { account, device, entitlement, kickers, kicks, recordings, toasts };
  const uploads = await startUploadQueue({ services, ...stores }, stopSignal);
  const scans = createScanQueue({ services, recordings });
  const tracking = createTrackingQueue({ services, ...stores, scans, uploads });
  const allStores = { ...stores, preferences, reminder, scans, tracking, uploads };
  startRecordingCleanup(services, allStores);
  startPracticeCleanup({ services, kicks, recordings });
  kicks
    .getState()
    .waitForHistory()
    .catch(() => toasts.getState().showToast(UNREAD_HISTORY_MESSAGE, 'danger'));
  return allStores;
}
