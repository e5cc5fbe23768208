import { Mutex } from 'async-mutex';
import {
  AuthErrorCodes,
  OAuthProvider,
  signInWithCredential,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';

import type { AuthService } from './AuthService';
import { hasErrorCode } from './hasErrorCode';
import type { ProviderTokenSource } from './ProviderTokenSource';
import type { Account, SignInProvider } from '../../schemas/account';
import type { KeyValueStore } from '../storage/KeyValueStore';

const DEVICE_ID_KEY = 'deviceId';
const PROVIDER_IDS: Record<SignInProvider, string> = { apple: 'apple.com', google: 'google.com' };

interface Dependencies {
  auth: Auth;
  requestProviderToken: ProviderTokenSource;
  secureStore: KeyValueStore;
  createUuid: () => string;
}

function toAccount({ uid, providerData }: User): Account {
  const isApple = providerData.some(({ providerId }) => providerId === PROVIDER_IDS.apple);
  return { userId: uid, provider: isApple ? 'apple' : 'google' };
}

export function createFirebaseAuthService({
  auth,
  requestProviderToken,
  secureStore,
  createUuid,
}: Dependencies): AuthService {
  const deviceIdMutex = new Mutex();

  /** `currentUser` is null until Firebase has restored the stored sign-in. */
  async function getUser(): Promise<User | null> {
    await auth.authStateReady();
    return auth.currentUser;
  }

  return {
    async getAccount() {
      const user = await getUser();
      return user && toAccount(user);
    },

    async signIn(provider) {
      try {
        const token = await requestProviderToken(provider);
        if (token.status !== 'success') return token;
        const { idToken, rawNonce } = token;
        const credential = new OAuthProvider(PROVIDER_IDS[provider]).credential({
          idToken,
          rawNonce,
        });
        const { user } = await signInWithCredential(auth, credential);
        return { status: 'success', account: toAccount(user) };
      } catch (cause) {
        return hasErrorCode(cause, AuthErrorCodes.NETWORK_REQUEST_FAILED)
          ? { status: 'unreachable' }
          : { status: 'refused', cause };
      }
    },

    signOut: () => signOut(auth),

    async getIdToken() {
      const user = await getUser();
      return user && user.getIdToken();
    },

    getDeviceId: () =>
      deviceIdMutex.runExclusive(async () => {
        const storedId = await secureStore.getItem(DEVICE_ID_KEY);
        if (storedId) return storedId;
        const deviceId = createUuid();
        await secureStore.setItem(DEVICE_ID_KEY, deviceId);
        return deviceId;
      }),
  };
}
