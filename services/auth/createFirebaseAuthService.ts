import { Mutex } from 'async-mutex';
import {
  AuthErrorCodes,
  OAuthProvider,
  reauthenticateWithCredential,
  signInWithCredential,
  signOut,
  updateCurrentUser,
  type Auth,
  type OAuthCredential,
  type User,
} from 'firebase/auth';

import type { AuthService, SignInFailure } from './AuthService';
import { hasErrorCode } from './hasErrorCode';
import type { ProviderToken, ProviderTokenSource } from './ProviderTokenSource';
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

function toCredential(
  provider: SignInProvider,
  { idToken, rawNonce }: ProviderToken,
): OAuthCredential {
  return new OAuthProvider(PROVIDER_IDS[provider]).credential({ idToken, rawNonce });
}

function classifyError(cause: unknown): SignInFailure {
  return hasErrorCode(cause, AuthErrorCodes.NETWORK_REQUEST_FAILED)
    ? { status: 'unreachable' }
    : { status: 'refused', cause };
}

export function createFirebaseAuthService({
  auth,
  requestProviderToken,
  secureStore,
  createUuid,
}: Dependencies): AuthService {
  const deviceIdMutex = new Mutex();
  /** Outlives `currentUser`, which Firebase clears when a token refresh is refused. */
  let lastUser: User | null = null;

  /** `currentUser` is null until Firebase has restored the stored sign-in. */
  async function getUser(): Promise<User | null> {
    await auth.authStateReady();
    lastUser = auth.currentUser ?? lastUser;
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
        const { user } = await signInWithCredential(auth, toCredential(provider, token));
        lastUser = user;
        return { status: 'success', account: toAccount(user) };
      } catch (cause) {
        return classifyError(cause);
      }
    },

    async reauthenticate() {
      try {
        const user = (await getUser()) ?? lastUser;
        if (!user) throw new Error('reauthenticate requires an earlier sign-in.');
        const { provider } = toAccount(user);
        const token = await requestProviderToken(provider);
        if (token.status !== 'success') return token;
        await reauthenticateWithCredential(user, toCredential(provider, token));
        await updateCurrentUser(auth, user);
        return { status: 'success', appleAuthorization: token.appleAuthorization };
      } catch (cause) {
        const isOtherAccount = hasErrorCode(cause, AuthErrorCodes.USER_MISMATCH);
        return isOtherAccount ? { status: 'other_account' } : classifyError(cause);
      }
    },

    async signOut() {
      await signOut(auth);
      lastUser = null;
    },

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
