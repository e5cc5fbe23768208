import { setImmediate as flushPromises } from 'node:timers/promises';

import { FakeAuthService } from '../../dev/standIns/FakeAuthService';
import { FakeClock } from '../../dev/standIns/FakeClock';
import { FakeServerApi } from '../../dev/standIns/FakeServerApi';
import { InMemoryCrashReporter } from '../../dev/standIns/InMemoryCrashReporter';
import { InMemoryKeyValueStore } from '../../dev/standIns/InMemoryKeyValueStore';
import { loadAccountStore } from '../accountStore';

let services;

async function launchStore() {
  const store = await loadAccountStore(services);
  await flushPromises();
  return store;
}

beforeEach(() => {
  services = {
    auth: new FakeAuthService(),
    clock: new FakeClock(),
    crashReporter: new InMemoryCrashReporter(),
    keyValueStore: new InMemoryKeyValueStore(),
    server: new FakeServerApi(),
  };
});

test('the choice to be a guest survives a restart', async () => {
  await (await launchStore()).getState().continueAsGuest();
  expect((await launchStore()).getState()).toMatchObject({ account: null, hasChosenAccount: true });
});

test('launch shows the stored account without waiting for the auth service', async () => {
  await (await launchStore()).getState().signIn('apple');
  jest.spyOn(services.auth, 'getAccount').mockReturnValue(new Promise(() => {}));
  expect((await launchStore()).getState().account).toMatchObject({ provider: 'apple' });
});

test('a sign-in that ended elsewhere leaves a guest at the next launch', async () => {
  await (await launchStore()).getState().signIn('google');
  await services.auth.signOut();
  expect((await launchStore()).getState()).toMatchObject({ account: null, hasChosenAccount: true });
});

test('a guest does not inherit the sign-in of an earlier installation', async () => {
  await services.auth.signIn('apple');
  await (await launchStore()).getState().continueAsGuest();
  expect(await services.auth.getIdToken()).toBeNull();
});

test.each([
  ['refused', 1],
  ['cancelled', 0],
  ['unreachable', 0],
])('a sign-in that is %s sends %i crash reports', async (status, expectedReportCount) => {
  services.auth.scriptSignIn(status);
  expect(await (await launchStore()).getState().signIn('google')).toBe(status);
  expect(services.crashReporter.reports).toHaveLength(expectedReportCount);
});

test.each([
  ['cancelled', 'cancelled', false],
  ['refused', 'deleted_without_revocation', true],
])(
  'when Apple’s confirmation is %s, the deletion is %s',
  async (signInStatus, status, isDeleted) => {
    const store = await launchStore();
    await store.getState().signIn('apple');
    services.auth.scriptSignIn(signInStatus);
    expect(await store.getState().deleteServerAccount()).toBe(status);
    expect(services.server.isAccountDeleted).toBe(isDeleted);
  },
);
