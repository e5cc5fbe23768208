import { readdir } from 'node:fs/promises';

import { setUpTestServer } from './testServer';
import { getClipDirectory } from '../../../dev/commands/startEmulators';
import { getFunctionsUrl } from '../../../dev/endpoints';
import { TEST_ADDRESS } from '../../../dev/testing/testAddress';
import { putClip, TestClient } from '../../../dev/testing/TestClient';

const LOAD_TEST_TIMEOUT_MS = 300_000;
const RETRYABLE_CODES = ['unreachable', 'unavailable'];

const server = setUpTestServer();

function createClient() {
  return new TestClient(getFunctionsUrl(TEST_ADDRESS));
}

/** Repeats its calls as the app does: a request can time out in the emulator's queue. */
async function finishKick(client, request = client.createRequest()) {
  try {
    const { jobId, target } = await client.api.createUpload(request);
    if (target) {
      await putClip(target);
      await client.submitKick(jobId);
    }
    const { status } = await client.api.getResult(jobId);
    if (status !== 'scoring') return { jobId, outcome: status };
  } catch (error) {
    if (!RETRYABLE_CODES.includes(error.code)) return { outcome: error.code };
  }
  return finishKick(client, request);
}

function countOutcomes(kicks) {
  const counts = {};
  kicks.forEach(({ outcome }) => (counts[outcome] = (counts[outcome] ?? 0) + 1));
  return counts;
}

async function listRemainingClips(kicks) {
  const clipIds = await readdir(getClipDirectory(TEST_ADDRESS));
  return kicks.filter(({ jobId }) => clipIds.includes(jobId));
}

test.each([
  // The Functions emulator runs four requests at a time, each in a process of its own.
  ['several instances', createClient],
  ['one instance', () => server.client],
])(
  '100 concurrent kicks from one caller to %s end with exactly 60 done',
  async (_, getClient) => {
    const client = getClient();
    const kicks = await Promise.all(Array.from({ length: 100 }, () => finishKick(client)));
    expect(countOutcomes(kicks)).toEqual({ done: 60, daily_limit_reached: 40 });
  },
  LOAD_TEST_TIMEOUT_MS,
);

test(
  '200 callers at once all finish, with no clip left',
  async () => {
    const kicks = await Promise.all(Array.from({ length: 200 }, () => finishKick(createClient())));
    expect(countOutcomes(kicks)).toEqual({ done: 200 });
    expect(await listRemainingClips(kicks)).toEqual([]);
  },
  LOAD_TEST_TIMEOUT_MS,
);
