import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import type { KeyValueStore } from '../storage/KeyValueStore';

// Firebase's React Native build exports this function, but its published types omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: KeyValueStore): Persistence;
}

/** Firebase's keys hold ":", "[" and "]", which expo-secure-store rejects. */
function toSecureKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

/** Keeps Firebase's session, with its refresh token, in the keychain or keystore. */
export function createSecurePersistence(secureStore: KeyValueStore): Persistence {
  return getReactNativePersistence({
    getItem: (key) => secureStore.getItem(toSecureKey(key)),
    setItem: (key, value) => secureStore.setItem(toSecureKey(key), value),
    removeItem: (key) => secureStore.removeItem(toSecureKey(key)),
  });
}
