// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../config/createAppConfig';

// Metro and the emulators speak plain HTTP on the local network.
const config = createAppConfig({
  name: 'Uprights Dev',
  applicationId: 'app.uprights.kicker.dev',
  buildProperties: { android: { usesCleartextTraffic: true } },
});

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
} satisfies ExpoConfig;
