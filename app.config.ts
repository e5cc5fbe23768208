// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

import { findGoogleServicesFiles } from './config/crashReporting';
import { createAppConfig, type BuildProperties } from './config/createAppConfig';
import { loadEnvironmentFile } from './config/loadEnvironmentFile';
import {
  parseApplicationId,
  parseReleaseEnvironment,
  pickReleaseVariables,
} from './config/releaseEnvironment';

const CRASHLYTICS_BUILD_PROPERTIES: BuildProperties = {
  ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] },
};

/** `staticConfig` is app.json, which holds the EAS project ID once there is one. */
export default function createReleaseConfig({ config: staticConfig }: ConfigContext): ExpoConfig {
  loadEnvironmentFile();
  const environment = pickReleaseVariables(process.env);
  const googleServicesFiles = findGoogleServicesFiles();
  const sharedConfig = createAppConfig({
    name: 'Uprights',
    applicationId: parseApplicationId(environment),
    buildProperties: googleServicesFiles ? CRASHLYTICS_BUILD_PROPERTIES : {},
  });
  const config = requireSettings({
    ...staticConfig,
    ...sharedConfig,
    // Without this scheme, Metro's QR code opens only the development build.
    plugins: [...(sharedConfig.plugins ?? []), ['expo-dev-client', { addGeneratedScheme: false }]],
    extra: { ...staticConfig.extra, environment },
  });
  return googleServicesFiles ? addCrashlytics(config, googleServicesFiles) : config;
}

/** Fails at prebuild, not sooner: EAS CLI reads the configuration before it fetches the settings. */
function requireSettings(config: ExpoConfig): ExpoConfig {
  function checkSettings<ModConfig>(modConfig: ModConfig): ModConfig {
    parseReleaseEnvironment(config.extra?.environment);
    return modConfig;
  }
  return withAndroidManifest(withInfoPlist(config, checkSettings), checkSettings);
}

function addCrashlytics(config: ExpoConfig, files: { ios: string; android: string }): ExpoConfig {
  return {
    ...config,
    ios: { ...config.ios, googleServicesFile: files.ios },
    android: { ...config.android, googleServicesFile: files.android },
    plugins: [
      ...(config.plugins ?? []),
      // Firebase's Swift package needs dynamic frameworks, and TensorFlow Lite is a static one.
      ['@react-native-firebase/app', { ios: { disableSPM: true } }],
      '@react-native-firebase/crashlytics',
    ],
  };
}
