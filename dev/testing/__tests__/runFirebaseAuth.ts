import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';

import { createFirebaseAuthService } from '../../../services/auth/createFirebaseAuthService';
import { createSecurePersistence } from '../../../services/auth/createSecurePersistence';
import { InMemoryKeyValueStore } from '../../standIns/InMemoryKeyValueStore';

/** Signs in, refreshes the token and signs out. `responses` holds a body for each endpoint. */
export default async function runFirebaseAuth(responses: Record<string, object>) {
  globalThis.fetch = async (url) => ({
    ok: true,
    json: async () => responses[new URL(url).pathname],
  });
  const secureStore = new InMemoryKeyValueStore();
  const service = createFirebaseAuthService({
    auth: initializeAuth(initializeApp({ apiKey: 'key' }), {
      persistence: createSecurePersistence(secureStore),
    }),
    requestProviderToken: async () => ({ status: 'success', idToken: 'token', rawNonce: 'n' }),
    secureStore,
  });

  const signInResult = await service.signIn('apple');
  const idToken = await service.getIdToken();
  const storedItemCount = secureStore.entries.size;
  await service.signOut();
  return { signInResult, idToken, storedItemCount, lastAccount: await service.getAccount() };
}
