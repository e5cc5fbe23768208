// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { findGoogleServicesFiles } from './config/crashReporting';
import { createAppConfig } from './config/createAppConfig';
import { parseReleaseEnvironment } from './config/releaseEnvironment';

/** `staticConfig` is app.json, which holds the EAS project ID once there is one. */
export default function createReleaseConfig({ config: staticConfig }: ConfigContext): ExpoConfig {
  const environment = parseReleaseEnvironment(process.env);
  const config = createAppConfig({ name: 'Uprights', applicationId: environment.APPLICATION_ID });
  return addCrashlytics({
    ...staticConfig,
    ...config,
    // Without this scheme, Metro's QR code opens only the development build.
    plugins: [...(config.plugins ?? []), ['expo-dev-client', { addGeneratedScheme: false }]],
    extra: { ...staticConfig.extra, environment },
  });
}

function addCrashlytics(config: ExpoConfig): ExpoConfig {
  const files = findGoogleServicesFiles();
  if (!files) return config;
  return {
    ...config,
    ios: { ...config.ios, googleServicesFile: files.ios },
    android: { ...config.android, googleServicesFile: files.android },
    plugins: [
      ...(config.plugins ?? []),
      // Firebase's Swift package needs dynamic frameworks, and TensorFlow Lite is a static one.
      ['@react-native-firebase/app', { ios: { disableSPM: true } }],
      '@react-native-firebase/crashlytics',
      [
        'expo-build-properties',
        { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
      ],
    ],
  };
}
