import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { Platform } from 'react-native';

import type { AuthService } from './AuthService';
import { createFirebaseAuthService } from './createFirebaseAuthService';
import { createSecurePersistence } from './createSecurePersistence';
import { requestAppleToken } from './requestAppleToken';
import { requestGoogleToken } from './requestGoogleToken';
import type { ReleaseSettings } from '../../config/readReleaseSettings';
import type { KeyValueStore } from '../storage/KeyValueStore';

interface Dependencies {
  settings: ReleaseSettings;
  secureStore: KeyValueStore;
  createUuid: () => string;
}

export function createPhoneAuthService({
  settings: { firebase, functionsUrl, google, apple },
  secureStore,
  createUuid,
}: Dependencies): AuthService {
  const googleClientId = Platform.OS === 'ios' ? google.iosClientId : google.androidClientId;
  const relayUrl = `${functionsUrl}/relayAppleSignIn`;
  const persistence = createSecurePersistence(secureStore);

  return createFirebaseAuthService({
    auth: initializeAuth(initializeApp(firebase), { persistence }),
    requestProviderToken: (provider) =>
      provider === 'apple'
        ? requestAppleToken(createUuid(), { serviceId: apple.serviceId, relayUrl })
        : requestGoogleToken(googleClientId),
    secureStore,
    createUuid,
  });
}
