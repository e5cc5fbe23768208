import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withEntitlementsPlist, withGradleProperties } from 'expo/config-plugins';
import type withBuildProperties from 'expo-build-properties';

import { PRIVACY_MANIFEST } from './privacyManifest';
import { COLORS } from '../constants/colors';
import { version } from '../package.json';

const CAMERA_TEXT = 'Uprights uses the camera to film your kicks.';
const PHOTOS_TEXT = 'Uprights opens the kick videos that you choose from your library.';
const SAVE_TO_PHOTOS_TEXT = 'Uprights saves a clip or report card when you ask it to.';
const MOTION_TEXT = 'Uprights reads the tilt of your phone to keep the picture level.';
/** App Store Connect requires it, because the camera and audio libraries contain recording code. */
const MICROPHONE_TEXT = 'Uprights films your kicks without sound and does not use the microphone.';

/** Expo's template and libraries declare these. The system photo picker needs no permission. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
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

/** Android's default of 6 MB holds about 2,000 kicks. This is a limit, not a reservation. */
const ASYNC_STORAGE_SIZE_MB = 512;

export type BuildProperties = Parameters<typeof withBuildProperties>[1];

interface AppVariant {
  name: string;
  applicationId: string;
  /** Merged into the one `expo-build-properties` entry: a second entry would overwrite the first. */
  buildProperties: BuildProperties;
}

/** The configuration that the release and the development build share. */
export function createAppConfig({ name, applicationId, buildProperties }: AppVariant): ExpoConfig {
  const config: ExpoConfig = {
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
        // By default a restored iPhone would get the videos without the kicks that name them.
        RCTAsyncStorageExcludeFromBackup: false,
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
        {
          microphonePermission: MICROPHONE_TEXT,
          recordAudioAndroid: false,
          enableBackgroundPlayback: false,
        },
      ],
      [
        'expo-build-properties',
        {
          android: { minSdkVersion: MIN_ANDROID_SDK_VERSION, ...buildProperties.android },
          // An app that is built with the iOS 27 SDK does not launch without scene support.
          ios: { enableSceneSupport: true, ...buildProperties.ios },
        },
      ],
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_TEXT,
          microphonePermission: MICROPHONE_TEXT,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_TEXT,
          photosPermission: PHOTOS_TEXT,
          microphonePermission: MICROPHONE_TEXT,
        },
      ],
      [
        'expo-notifications',
        { icon: getAssetPath('adaptive-icon.png'), color: COLORS.light.accent },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-sensors', { motionPermission: MOTION_TEXT }],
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
  };
  return raiseAsyncStorageLimit(removePushEntitlement(config));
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

function raiseAsyncStorageLimit(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
}
