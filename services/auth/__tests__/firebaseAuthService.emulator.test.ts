/**
 * These conditions select Firebase's React Native build, the one that a phone runs.
 * @jest-environment-options {"customExportConditions": ["react-native", "browser"]}
 */
import { randomUUID } from 'node:crypto';

import { deleteApp, getApps } from 'firebase/app';

import { createEmulatorAuthService } from '../../../dev/entry/createEmulatorAuthService';
import { FakeConnectivity } from '../../../dev/standIns/FakeConnectivity';
import { InMemoryKeyValueStore } from '../../../dev/standIns/InMemoryKeyValueStore';
import { TEST_ADDRESS } from '../../../dev/testing/testAddress';
import { createSecurePersistence } from '../createSecurePersistence';

let secureStore;

const stopApp = () => Promise.all(getApps().map(deleteApp));

async function launchAuth() {
  await stopApp();
  return createEmulatorAuthService(
    {
      address: TEST_ADDRESS,
      secureStore,
      createUuid: randomUUID,
      connectivity: new FakeConnectivity(),
    },
    createSecurePersistence(secureStore),
  );
}

function disconnectNetwork() {
  // Firebase leaves its 30 s request timer running when fetch rejects.
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
}

beforeEach(() => {
  secureStore = new InMemoryKeyValueStore();
});

afterEach(async () => {
  jest.restoreAllMocks();
  jest.useRealTimers();
  await stopApp();
});

test.each(['apple', 'google'])('a sign-in with %s survives a restart', async (provider) => {
  const { account } = await (await launchAuth()).signIn(provider);
  const auth = await launchAuth();
  expect(await auth.getAccount()).toEqual({ userId: account.userId, provider });
  const claims = JSON.parse(Buffer.from((await auth.getIdToken()).split('.')[1], 'base64url'));
  expect(claims.sub).toBe(account.userId);
});

test('a sign-in survives a restart without a connection', async () => {
  const { account } = await (await launchAuth()).signIn('google');
  disconnectNetwork();
  expect(await (await launchAuth()).getAccount()).toEqual(account);
});

test('every stored key is one that expo-secure-store accepts', async () => {
  await (await launchAuth()).signIn('google');
  expect([...secureStore.entries.keys()]).toEqual(['deviceId', expect.stringMatching(/^[\w.-]+$/)]);
});

test('signing out removes the session and keeps the device identifier', async () => {
  const auth = await launchAuth();
  await auth.signIn('apple');
  const deviceId = await auth.getDeviceId();
  await auth.signOut();
  expect(await auth.getIdToken()).toBeNull();
  expect([...secureStore.entries.values()]).toEqual([deviceId]);
});

test('concurrent first requests get the same device identifier', async () => {
  const auth = await launchAuth();
  const [firstId, secondId] = await Promise.all([auth.getDeviceId(), auth.getDeviceId()]);
  expect(secondId).toBe(firstId);
});

test('a token that Firebase rejects leaves a guest', async () => {
  const auth = await launchAuth();
  auth.scriptSignIn('refused');
  expect(await auth.signIn('google')).toMatchObject({ status: 'refused' });
  expect(await auth.getAccount()).toBeNull();
});

test('a sign-in that cannot reach Firebase is unreachable', async () => {
  disconnectNetwork();
  expect(await (await launchAuth()).signIn('apple')).toEqual({ status: 'unreachable' });
});
