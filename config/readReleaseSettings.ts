import Constants from 'expo-constants';
import type { FirebaseOptions } from 'firebase/app';

import { parseReleaseEnvironment } from './releaseEnvironment';

export interface ReleaseSettings {
  firebase: FirebaseOptions;
  /** Without a trailing slash. */
  functionsUrl: string;
  google: { iosClientId: string; androidClientId: string };
  apple: { serviceId: string };
}

/** The settings that app.config.ts checked and embedded when the app was built. */
export function readReleaseSettings(): ReleaseSettings {
  const environment = parseReleaseEnvironment(Constants.expoConfig?.extra?.environment);
  return {
    firebase: { apiKey: environment.FIREBASE_API_KEY, projectId: environment.FIREBASE_PROJECT_ID },
    functionsUrl: environment.FUNCTIONS_URL,
    google: {
      iosClientId: environment.GOOGLE_IOS_CLIENT_ID,
      androidClientId: environment.GOOGLE_ANDROID_CLIENT_ID,
    },
    apple: { serviceId: environment.APPLE_SERVICE_ID },
  };
}
