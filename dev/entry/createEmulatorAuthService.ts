import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';

import type { AuthService, SignInFailure } from '../../services/auth/AuthService';
import { createFirebaseAuthService } from '../../services/auth/createFirebaseAuthService';
import type { Connectivity } from '../../services/connectivity/Connectivity';
import type { KeyValueStore } from '../../services/storage/KeyValueStore';
import { DEV_PROJECT_ID, getEmulatorUrl, type DevAddress } from '../endpoints';
import { getFakeAppleAuthorization } from '../standIns/FakeAuthService';

export interface DevAuthDependencies {
  address: DevAddress;
  secureStore: KeyValueStore;
  createUuid: () => string;
  connectivity: Connectivity;
}

export interface DevAuthService extends AuthService {
  /** The next sign-in ends with `status`. Calls queue up. */
  scriptSignIn(status: SignInFailure['status']): void;
}

/** The real Firebase client against the Auth emulator, with a test login for each provider. */
export function createEmulatorAuthService(
  { address, secureStore, createUuid, connectivity }: DevAuthDependencies,
  persistence: Persistence,
): DevAuthService {
  const app = initializeApp({ projectId: DEV_PROJECT_ID, apiKey: 'emulator' });
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, getEmulatorUrl('auth', address), { disableWarnings: true });

  const scriptedStatuses: SignInFailure['status'][] = [];
  let isOnline = true;
  connectivity.subscribe((current) => (isOnline = current));

  const service: AuthService = createFirebaseAuthService({
    auth,
    secureStore,
    createUuid,
    async requestProviderToken(provider) {
      const status = isOnline ? scriptedStatuses.shift() : 'unreachable';
      if (status === 'cancelled' || status === 'unreachable') return { status };
      // The emulator takes JSON claims as an ID token, and refuses claims without `sub`. Each
      // installation has its own logins, so that tests can run in parallel.
      const claims =
        status === 'refused' ? {} : { sub: `${provider}-${await service.getDeviceId()}` };
      const appleAuthorization = getFakeAppleAuthorization(provider);
      return { status: 'success', idToken: JSON.stringify(claims), appleAuthorization };
    },
  });

  return { ...service, scriptSignIn: (status) => void scriptedStatuses.push(status) };
}
