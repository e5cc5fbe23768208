import { randomUUID } from 'node:crypto';

import { createReceipt } from '../../../../dev/testing/TestClient';
import { getOutcome, setUpTestServer, signIn } from '../../__tests__/testServer';
import { DAY_MS, MINUTE_MS, SCORING_LEASE_MS, SUBMISSION_TIMEOUT_MS } from '../../durations';

const server = setUpTestServer();

async function setRemainingCount(remainingCount) {
  await server.client.analyzeKick();
  await server.setRemainingCount(remainingCount);
}

test('of concurrent calls for the last analysis, exactly one succeeds', async () => {
  await setRemainingCount(1);
  const calls = Array.from({ length: 3 }, () => getOutcome(server.client.analyzeKick()));
  const outcomes = await Promise.all(calls);
  expect(outcomes.sort()).toEqual(['daily_limit_reached', 'daily_limit_reached', 'ok']);
});

test('after a reinstall, createUpload returns the purchase’s count for the local date', async () => {
  await setRemainingCount(20);
  server.client.deviceId = randomUUID();
  const request = server.client.createRequest();
  const localTime = new Date(Date.now() + request.utcOffsetMinutes * MINUTE_MS);

  const { usage } = await server.client.api.createUpload(request);
  expect(usage).toEqual({ date: localTime.toISOString().slice(0, 10), analysesCount: 40 });
});

test('a refusal returns a count that includes reserved analyses', async () => {
  await setRemainingCount(1);
  await server.client.uploadKick();
  await expect(server.client.uploadKick()).rejects.toMatchObject({ usage: { analysesCount: 60 } });
});

test('the limit lifts on the next day', async () => {
  await setRemainingCount(0);
  server.advanceClock(DAY_MS);
  await server.client.analyzeKick();
  expect(await server.getCounts()).toEqual({ finished: 1, reserved: 0 });
});

test.each([
  ['a new device identifier', (client) => (client.deviceId = randomUUID())],
  ['a second purchase', (client) => (client.receipt = createReceipt())],
  ['signing in', (client) => signIn(client)],
])('%s gains nothing at the limit', async (_, changeClient) => {
  await setRemainingCount(0);
  await changeClient(server.client);
  expect(await getOutcome(server.client.uploadKick())).toBe('daily_limit_reached');
});

test('an account has one limit across devices and purchases', async () => {
  await signIn(server.client);
  await setRemainingCount(0);
  const secondPhone = Object.assign(server.createClient(), { idToken: server.client.idToken });
  expect(await getOutcome(secondPhone.uploadKick())).toBe('daily_limit_reached');
});

test('deleting the account gains nothing at the limit', async () => {
  await signIn(server.client);
  await setRemainingCount(0);
  await server.client.api.deleteAccount();
  await signIn(server.client);
  expect(await getOutcome(server.client.uploadKick())).toBe('daily_limit_reached');
});

test('another caller is not affected', async () => {
  await setRemainingCount(0);
  expect(await server.createClient().analyzeKick()).toMatchObject({ status: 'done' });
});

test.each([
  ['a cancelled', (jobId) => server.client.api.cancelUpload(jobId)],
  ['an abandoned', () => server.advanceClock(SUBMISSION_TIMEOUT_MS + SCORING_LEASE_MS)],
])('%s job gives up the last analysis for good', async (_, endJob) => {
  await setRemainingCount(1);
  const jobId = await server.client.uploadKick();
  await endJob(jobId);

  expect(await server.client.analyzeKick()).toMatchObject({ status: 'done' });
  expect(await getOutcome(server.client.submitKick(jobId))).toBe('job_not_found');
});
