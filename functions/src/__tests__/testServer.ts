import { signInToEmulator } from '../../../dev/testing/signInToEmulator';
import { startInProcessFunctions } from '../../../dev/testing/startInProcessFunctions';
import { TEST_ADDRESS } from '../../../dev/testing/testAddress';
import { TestClient } from '../../../dev/testing/TestClient';
import { DAILY_ANALYSIS_LIMIT } from '../../../domain/subscription/dailyLimit';

/** Signs `client` in to the Auth emulator. Resolves with the Firebase user id. */
export async function signIn(client, providerId) {
  const { idToken, localId } = await signInToEmulator(TEST_ADDRESS, providerId);
  client.idToken = idToken;
  return localId;
}

export async function listClipIds(clipStorage) {
  const jobIds = [];
  for await (const { jobId } of clipStorage.listClips()) jobIds.push(jobId);
  return jobIds;
}

/** Resolves with the code of the `ServerError` that `call` rejects with, or with 'ok'. */
export function getOutcome(call) {
  return call.then(
    () => 'ok',
    (error) => error.code,
  );
}

/** Gives each test of a file new in-process functions, and `client`, a guest of theirs. */
export function setUpTestServer() {
  let functions;
  let clockOffsetMs;

  const server = {
    url: undefined,
    client: undefined,
    dependencies: undefined,
    observeKick: undefined,
    createClient: () => new TestClient(functions.url),
    advanceClock: (durationMs) => (clockOffsetMs += durationMs),
    listClipIds: () => listClipIds(server.dependencies.clipStorage),

    async listDocuments(collectionName) {
      const { docs } = await server.dependencies.firestore.collection(collectionName).get();
      return docs.map((snapshot) => snapshot.data());
    },

    /** The counts of a test's only caller, which its purchase's counts must equal. */
    async getCounts() {
      const nowMs = server.dependencies.getNowMs();
      const [callerCounts, ...otherCounts] = (await server.listDocuments('usage')).map((usage) => ({
        finished: usage.finishedJobIds.length,
        reserved: Object.values(usage.reservations).filter((endMs) => endMs > nowMs).length,
      }));
      expect(otherCounts).toEqual([callerCounts]);
      return callerCounts;
    },

    /** Edits the usage documents that an earlier kick wrote. */
    async setRemainingCount(remainingCount) {
      const length = DAILY_ANALYSIS_LIMIT - remainingCount;
      const finishedJobIds = Array.from({ length }, (_, index) => `job-${index}`);
      const references = await server.dependencies.firestore.collection('usage').listDocuments();
      await Promise.all(references.map((reference) => reference.update({ finishedJobIds })));
    },

    /** Resolves, once the next model call has started, with a function that lets it fail. */
    suspendNextModelCall() {
      return new Promise((resolve) => {
        server.observeKick.mockImplementationOnce(() => new Promise((_, fail) => resolve(fail)));
      });
    },
  };

  beforeEach(async () => {
    functions = await startInProcessFunctions(TEST_ADDRESS);
    clockOffsetMs = 0;
    server.url = functions.url;
    server.dependencies = Object.assign(functions.dependencies, {
      getNowMs: () => Date.now() + clockOffsetMs,
      logger: { warn: jest.fn(), error: jest.fn() },
    });
    server.observeKick = jest.spyOn(server.dependencies.coachModel, 'observeKick');
    server.client = server.createClient();
  });
  afterEach(() => functions.stop());

  return server;
}
