import { setTimeout as sleep } from 'node:timers/promises';

import { deleteApp, getApps } from 'firebase/app';
import { getAuth, inMemoryPersistence } from 'firebase/auth';

import { createEmulatorAuthService } from '../../dev/entry/createEmulatorAuthService';
import { createTestServices } from '../../dev/testing/createTestServices';
import { TEST_ADDRESS } from '../../dev/testing/testAddress';
import { getOutcome, setUpTestServer } from '../../functions/src/__tests__/testServer';
import { createServerApi } from '../../services/server/createServerApi';
import { loadAccountStore } from '../accountStore';

const server = setUpTestServer();
let store;
let userId;

beforeEach(async () => {
  const services = createTestServices();
  const dependencies = { ...services, address: TEST_ADDRESS, secureStore: services.keyValueStore };
  const auth = createEmulatorAuthService(dependencies, inMemoryPersistence);
  const serverApi = createServerApi({ functionsUrl: server.url, auth });
  store = await loadAccountStore({ ...services, auth, server: serverApi });
});

afterEach(() => Promise.all(getApps().map(deleteApp)));

async function signIn(provider) {
  await store.getState().signIn(provider);
  userId = store.getState().account.userId;
}

async function revokeSession() {
  // Firebase compares the times of the sign-in and the revocation in whole seconds.
  await sleep(1_100);
  await server.dependencies.auth.revokeRefreshTokens(userId);
}

async function expectAccountDeleted() {
  expect(await getOutcome(server.dependencies.auth.getUser(userId))).toBe('auth/user-not-found');
  expect(store.getState().account).toBeNull();
}

test.each([
  ['is revoked', revokeSession],
  ['was dropped by Firebase after a refused token refresh', () => getAuth().signOut()],
])('an account whose session %s is deleted after a new sign-in', async (_, endSession) => {
  await signIn('google');
  await endSession();

  expect(await store.getState().deleteServerAccount()).toBe('session_ended');
  expect(store.getState().account).toMatchObject({ userId });
  expect(await store.getState().signInAndDeleteAccount()).toBe('deleted');
  await expectAccountDeleted();
});

test('an Apple account whose session is revoked is deleted, with its authorization', async () => {
  const { appleAuthorizations } = server.dependencies;
  const revokeAuthorization = jest.spyOn(appleAuthorizations, 'revokeAuthorization');
  await signIn('apple');
  await revokeSession();

  expect(await store.getState().deleteServerAccount()).toBe('deleted');
  expect(revokeAuthorization).toHaveBeenCalledTimes(1);
  await expectAccountDeleted();
});

test('a new sign-in that yields another user deletes nothing', async () => {
  await signIn('google');
  await server.dependencies.auth.updateUser(userId, { providersToUnlink: ['google.com'] });

  expect(await store.getState().signInAndDeleteAccount()).toBe('other_account');
  expect(await getOutcome(server.dependencies.auth.getUser(userId))).toBe('ok');
});
