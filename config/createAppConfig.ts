import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

import { PRIVACY_MANIFEST } from './privacyManifest';
import { COLORS } from '../constants/colors';
import { version } from '../package.json';

const CAMERA_TEXT = 'Uprights uses the camera to film your kicks.';
const PHOTOS_TEXT = 'Uprights opens the kick videos that you choose from your library.';
const SAVE_TO_PHOTOS_TEXT = 'Uprights saves a clip or report card when you ask it to.';

/** Expo's template and libraries declare these. The system photo picker needs no permission. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/**
 * Android 10. Below it, `MediaMetadataRetriever` lacks the `close` that expo-video calls after each
 * decoded frame; below Android 8, LiteRT does not load and the app ends at launch.
 */
const MIN_ANDROID_SDK_VERSION = 29;

interface AppVariant {
  name: string;
  applicationId: string;
}

/** The configuration that the release and the development build share. */
export function createAppConfig({ name, applicationId }: AppVariant): ExpoConfig {
  return removePushEntitlement({
    name,
    slug: 'uprights',
    version,
    // Google redirects to the application identifier after sign-in.
    scheme: ['uprights', applicationId],
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: applicationId,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      privacyManifests: PRIVACY_MANIFEST,
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
        // The share sheet's Save action ends an app that lacks this text.
        NSPhotoLibraryAddUsageDescription: SAVE_TO_PHOTOS_TEXT,
      },
    },
    android: {
      package: applicationId,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        backgroundColor: COLORS.light.accent,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      ['expo-build-properties', { android: { minSdkVersion: MIN_ANDROID_SDK_VERSION } }],
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_TEXT,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_TEXT,
          photosPermission: PHOTOS_TEXT,
          microphonePermission: false,
        },
      ],
      [
        'expo-notifications',
        { icon: getAssetPath('adaptive-icon.png'), color: COLORS.light.accent },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-icon.png'),
          imageWidth: 160,
          backgroundColor: COLORS.light.background,
          dark: { backgroundColor: COLORS.dark.background },
        },
      ],
    ],
  });
}

/** Absolute, because Expo resolves an icon's path against the working directory. */
function getAssetPath(fileName: string): string {
  return path.join(__dirname, '../assets', fileName);
}

/** expo-notifications always adds the push entitlement; the app's notifications are local. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}
