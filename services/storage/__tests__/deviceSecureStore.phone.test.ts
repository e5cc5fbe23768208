import { deviceSecureStore as store } from '../deviceSecureStore';

// The keychain of a phone that was unlocked once since it started and is now locked.
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
    setItemAsync: async (key, value, options) => void items.set(key, { value, ...options }),
    deleteItemAsync: async (key) => void items.delete(key),
    async getItemAsync(key) {
      const item = items.get(key);
      if (item && !item.keychainAccessible) throw new Error('User interaction is not allowed.');
      return item?.value ?? null;
    },
  };
});

describe('deviceSecureStore', () => {
  test('reads an item while the phone is locked', async () => {
    await store.setItem('deviceId', 'abc');
    expect(await store.getItem('deviceId')).toBe('abc');
  });

  test('gives null for a removed item', async () => {
    await store.setItem('deviceId', 'abc');
    await store.removeItem('deviceId');
    expect(await store.getItem('deviceId')).toBeNull();
  });
});
