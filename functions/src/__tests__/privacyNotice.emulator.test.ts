import { getOutcome, setUpTestServer, signIn } from './testServer';
import { parseFakeReceipt } from '../../../dev/standIns/fakeReceipt';
import { PRIVACY_NOTICE } from '../../../screens/legal/privacyNotice';
import { deleteExpiredData } from '../deleteExpiredData';
import { CLEANUP_INTERVAL_MS, DAY_MS } from '../durations';

const server = setUpTestServer();

/** Fails when the notice no longer makes `claim`, so that its text and its tests change together. */
function describeClaim(claim, defineTests) {
  describe(`"${claim}"`, () => {
    beforeEach(() => expect(JSON.stringify(PRIVACY_NOTICE)).toContain(claim));
    defineTests();
  });
}

/** The last scheduled run that is certain to come within `durationMs`. */
function runCleanupWithin(durationMs) {
  server.advanceClock(durationMs - CLEANUP_INTERVAL_MS);
  return deleteExpiredData(server.dependencies);
}

/** Every document of every collection, with its path. */
async function dumpFirestore() {
  const collections = await server.dependencies.firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const documents = snapshots.flatMap(({ docs }) => docs);
  return documents.map((document) => document.ref.path + JSON.stringify(document.data())).join('');
}

describeClaim('the clip is deleted when scoring ends or fails, and always within 24 hours', () => {
  test('after scoring', async () => {
    await server.client.analyzeKick();
    expect(await server.listClipIds()).toEqual([]);
  });

  test('after a failure', async () => {
    const { clipStorage } = server.dependencies;
    jest.spyOn(clipStorage, 'createDownloadUrl').mockRejectedValue(new Error('Down'));
    expect(await getOutcome(server.client.analyzeKick())).toBe('unavailable');
    expect(await server.listClipIds()).toEqual([]);
  });

  test('after an upload that is never submitted', async () => {
    await server.client.uploadKick();
    await runCleanupWithin(DAY_MS);
    expect(await server.listClipIds()).toEqual([]);
  });
});

describeClaim('Its scores and coaching leave the server within 24 hours', () => {
  test('for a user whose account stays', async () => {
    await signIn(server.client);
    await server.client.analyzeKick();
    expect(await dumpFirestore()).toContain('overallScore');
    await runCleanupWithin(DAY_MS);
    expect(await dumpFirestore()).not.toMatch(/score|measured|cue/i);
  });
});

describeClaim('Joint positions are never stored on the server', () => {
  test('during scoring or after it', async () => {
    const modelCall = server.suspendNextModelCall();
    const kick = server.client.analyzeKick();
    const endModelCall = await modelCall;
    const dumpDuringScoring = await dumpFirestore();
    endModelCall();
    await kick;
    expect(dumpDuringScoring + (await dumpFirestore())).not.toMatch(/left_knee|confidence/);
  });
});

describeClaim('The server stores neither', () => {
  test('the receipt nor the device identifier', async () => {
    await signIn(server.client);
    await server.client.analyzeKick();
    const { purchaseId } = parseFakeReceipt(server.client.receipt);
    expect(await dumpFirestore()).not.toMatch(RegExp(`${purchaseId}|${server.client.deviceId}`));
  });
});

describeClaim('count of analyses and your time zone’s offset for up to five days', () => {
  test('which is all that a guest leaves after 24 hours', async () => {
    await server.client.analyzeKick();
    await runCleanupWithin(DAY_MS);

    const collections = await server.dependencies.firestore.listCollections();
    expect(collections.map(({ id }) => id)).toEqual(['usage']);
    const expectedUsage = {
      dayIndex: expect.any(Number),
      utcOffsetMinutes: expect.any(Number),
      finishedJobIds: [expect.any(String)],
      reservations: {},
      expiresAtMs: expect.any(Number),
    };
    expect(await server.listDocuments('usage')).toEqual([expectedUsage, expectedUsage]);
  });

  test('also for the longest day, which follows a move from UTC+14 to UTC-12', async () => {
    await server.client.analyzeKick({ ...server.client.createRequest(), utcOffsetMinutes: 840 });
    server.advanceClock(DAY_MS);
    await server.client.analyzeKick({ ...server.client.createRequest(), utcOffsetMinutes: -720 });
    await runCleanupWithin(5 * DAY_MS);
    expect(await dumpFirestore()).toBe('');
  });
});

describeClaim('If you sign in, it also keeps these until you delete your account', () => {
  test('so a guest’s subscription is never stored', async () => {
    await server.client.analyzeKick();
    const { productId, expiresAt } = parseFakeReceipt(server.client.receipt);
    expect(await dumpFirestore()).not.toMatch(RegExp(`${productId}|${expiresAt}`));
  });

  test('so the user ID, the sign-in and the subscription go at once', async () => {
    const userId = await signIn(server.client);
    await server.client.analyzeKick();
    await server.client.api.deleteAccount();

    const { productId, expiresAt } = parseFakeReceipt(server.client.receipt);
    expect(await dumpFirestore()).not.toMatch(RegExp(`${userId}|google|${productId}|${expiresAt}`));
    expect(await getOutcome(server.dependencies.auth.getUser(userId))).toBe('auth/user-not-found');
  });

  test('so nothing at all is left five days after a deletion', async () => {
    await signIn(server.client);
    await server.client.analyzeKick();
    await server.client.api.deleteAccount();
    await runCleanupWithin(5 * DAY_MS);
    expect(await dumpFirestore()).toBe('');
  });
});
