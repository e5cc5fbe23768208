import type { ExpoConfig } from 'expo/config';

/** Apple's reason codes, gathered from the manifests of the linked libraries. */
const REASONS_BY_API = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

/** What leaves the phone, and whether the receiver can link it to an account or a device. */
const IS_LINKED_BY_DATA_TYPE = {
  CrashData: false,
  DeviceID: true,
  Fitness: true,
  PhotosorVideos: true,
  PurchaseHistory: true,
  UserID: true,
};

export const PRIVACY_MANIFEST: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API).map(([api, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: Object.entries(IS_LINKED_BY_DATA_TYPE).map(([type, isLinked]) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};
