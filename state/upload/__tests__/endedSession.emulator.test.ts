import { deleteApp, getApps } from 'firebase/app';
import { getAuth, inMemoryPersistence } from 'firebase/auth';

import { createEmulatorAuthService } from '../../../dev/entry/createEmulatorAuthService';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { TEST_ADDRESS } from '../../../dev/testing/testAddress';
import { setUpTestServer } from '../../../functions/src/__tests__/testServer';
import { installEmulatedApp } from '../../__tests__/support/emulatedApp';

const server = setUpTestServer();
let app;
let userId;

beforeEach(async () => {
  const { connectivity, createUuid, keyValueStore: secureStore } = createTestServices();
  const dependencies = { address: TEST_ADDRESS, connectivity, createUuid, secureStore };
  const auth = createEmulatorAuthService(dependencies, inMemoryPersistence);
  app = await installEmulatedApp(server, { auth });
  await app.stores.account.getState().signIn('google');
  userId = app.stores.account.getState().account.userId;
});

afterEach(() => Promise.all(getApps().map(deleteApp)));

const deleteUser = () => server.dependencies.auth.deleteUser(userId);
const disableUser = () => server.dependencies.auth.updateUser(userId, { disabled: true });

async function deleteUserAndExpireToken() {
  await deleteUser();
  const user = getAuth().currentUser;
  const refreshIdToken = user.getIdToken.bind(user, true);
  jest.spyOn(user, 'getIdToken').mockImplementation(refreshIdToken);
}

describe.each([
  ['deleted on another phone', deleteUser],
  ['deleted before its ID token expired', deleteUserAndExpireToken],
  ['disabled', disableUser],
])('when the account was %s', (_, endSession) => {
  beforeEach(endSession);

  test('a kick is sent as a guest’s, and the user is told', async () => {
    expect(await app.sendKick()).toMatchObject({ status: 'done' });
    expect(app.stores.account.getState().account).toBeNull();
    expect(app.stores.toasts.getState().toast.message).toContain('signed out');
  });
});

test('a token that the server cannot verify pauses the queue and keeps the sign-in', async () => {
  jest.spyOn(app.services.auth, 'getIdToken').mockResolvedValue('not-a-token');

  await app.sendKick();
  expect(app.getActivities()).toEqual(['unauthenticated']);
  expect(app.stores.account.getState().account).toMatchObject({ userId });
});
