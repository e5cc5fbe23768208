// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../config/createAppConfig';

const config = createAppConfig({
  name: 'Uprights Dev',
  applicationId: 'app.uprights.kicker.dev',
});

// Metro and the emulators speak plain HTTP on the local network.
export default {
  ...config,
  platforms: ['ios', 'android', 'web'],
  ios: {
    ...config.ios,
    infoPlist: {
      ...config.ios?.infoPlist,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
  plugins: [
    ...(config.plugins ?? []),
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
  ],
} satisfies ExpoConfig;
