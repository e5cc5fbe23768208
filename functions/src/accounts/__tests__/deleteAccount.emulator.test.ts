import { getOutcome, setUpTestServer, signIn } from '../../__tests__/testServer';
import { TOMBSTONE_RETENTION_MS } from '../../durations';

const server = setUpTestServer();

async function countStoredItems() {
  return {
    accounts: (await server.listDocuments('accounts')).length,
    entitlements: (await server.listDocuments('entitlements')).length,
    jobs: (await server.listDocuments('jobs')).length,
    clips: (await server.listClipIds()).length,
  };
}

const NO_ITEMS = { accounts: 0, entitlements: 0, jobs: 0, clips: 0 };

/** One job from before the sign-in, one finished and one uploaded. */
async function createUserWithJobs(client) {
  await client.uploadKick();
  const userId = await signIn(client);
  await client.analyzeKick();
  await client.uploadKick();
  return userId;
}

test('removes the Firebase user, the records, the jobs and the clips', async () => {
  const userId = await createUserWithJobs(server.client);
  await server.client.api.deleteAccount();

  expect(await countStoredItems()).toEqual(NO_ITEMS);
  expect(await getOutcome(server.dependencies.auth.getUser(userId))).toBe('auth/user-not-found');
});

test('leaves other users’ data', async () => {
  await createUserWithJobs(server.createClient());
  await createUserWithJobs(server.client);
  await server.client.api.deleteAccount();
  expect(await countStoredItems()).toEqual({ accounts: 1, entitlements: 1, jobs: 3, clips: 2 });
});

test('succeeds again after a lost response', async () => {
  await signIn(server.client);
  await server.client.api.deleteAccount();
  expect(await getOutcome(server.client.api.deleteAccount())).toBe('ok');
});

test('a repeat completes a call that failed part of the way', async () => {
  await createUserWithJobs(server.client);
  const { clipStorage } = server.dependencies;
  jest.spyOn(clipStorage, 'deleteClip').mockRejectedValueOnce(new Error('Down'));

  expect(await getOutcome(server.client.api.deleteAccount())).toBe('unavailable');
  await server.client.api.deleteAccount();
  expect(await countStoredItems()).toEqual(NO_ITEMS);
});

test('the token of a deleted account cannot create records again', async () => {
  await signIn(server.client);
  await server.client.api.deleteAccount();
  const verifyIdToken = jest.spyOn(server.dependencies.auth, 'verifyIdToken');

  expect(await getOutcome(server.client.uploadKick())).toBe('session_ended');
  expect(await countStoredItems()).toEqual(NO_ITEMS);
  // Against the emulator the SDK always looks the user up; in production only when asked.
  expect(verifyIdToken).toHaveBeenCalledWith(server.client.idToken, true);
});

test('a first createUpload whose token was verified before the deletion writes nothing', async () => {
  await signIn(server.client);
  const { purchaseVerifier } = server.dependencies;
  server.dependencies.purchaseVerifier = {
    async verifyReceipt(receipt) {
      await server.client.api.deleteAccount();
      return purchaseVerifier.verifyReceipt(receipt);
    },
  };

  expect(await getOutcome(server.client.uploadKick())).toBe('unavailable');
  expect(await countStoredItems()).toEqual(NO_ITEMS);
});

test('of ten deletions concurrent with a first createUpload, none leaves a record', async () => {
  for (let runIndex = 0; runIndex < 10; runIndex += 1) {
    const client = server.createClient();
    await signIn(client);
    const upload = getOutcome(client.api.createUpload(client.createRequest()));
    await Promise.all([upload, client.api.deleteAccount()]);
  }
  expect(await countStoredItems()).toEqual(NO_ITEMS);
});

test('an account whose deletion failed can analyse again when the tombstone expires', async () => {
  await signIn(server.client);
  jest.spyOn(server.dependencies.auth, 'deleteUser').mockRejectedValueOnce(new Error('Down'));
  await getOutcome(server.client.api.deleteAccount());
  server.advanceClock(TOMBSTONE_RETENTION_MS);
  expect(await server.client.analyzeKick()).toMatchObject({ status: 'done' });
});

describe('with an Apple authorization', () => {
  const appleAuthorization = { code: 'code-1', clientId: 'com.example.uprights' };
  let revokeAuthorization;
  let userId;

  beforeEach(async () => {
    userId = await signIn(server.client, 'apple.com');
    revokeAuthorization = jest.spyOn(
      server.dependencies.appleAuthorizations,
      'revokeAuthorization',
    );
  });

  test('revokes it', async () => {
    const response = await server.client.api.deleteAccount({ appleAuthorization });
    expect(response).toEqual({ isAppleRevoked: true });
    expect(revokeAuthorization).toHaveBeenCalledWith(appleAuthorization);
  });

  test('deletes the account when Apple fails, and says so', async () => {
    revokeAuthorization.mockRejectedValue(new Error('Down'));
    const response = await server.client.api.deleteAccount({ appleAuthorization });
    expect(response).toEqual({ isAppleRevoked: false });
    expect(await getOutcome(server.dependencies.auth.getUser(userId))).toBe('auth/user-not-found');
  });
});

test('a job that is being scored stores no result after the deletion, but counts', async () => {
  await signIn(server.client);
  const modelCall = server.suspendNextModelCall();
  const outcome = getOutcome(server.client.analyzeKick());
  const endModelCall = await modelCall;

  await server.client.api.deleteAccount();
  endModelCall();
  await outcome;
  expect(await server.getCounts()).toEqual({ finished: 1, reserved: 0 });
  expect(await countStoredItems()).toEqual(NO_ITEMS);
});

test('a guest is refused', async () => {
  expect(await getOutcome(server.client.api.deleteAccount())).toBe('unauthenticated');
});
