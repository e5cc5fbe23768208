import { z } from 'zod';

import contract from './release1Contract.json';
import { setUpTestServer, signIn } from './testServer';
import { putClip } from '../../../dev/testing/TestClient';

// The contract holds a submission by version 1.0 of the app, and the zod schemas with which it
// parses responses, as JSON Schema. Installed copies do not change, so neither does the contract.

const server = setUpTestServer();

async function postJson(name, request) {
  const { deviceId, idToken } = server.client;
  const response = await fetch(`${server.url}/${name}`, {
    method: 'POST',
    headers: { 'X-Device-Id': deviceId, ...(idToken && { Authorization: `Bearer ${idToken}` }) },
    body: JSON.stringify(request),
  });
  return { status: response.status, body: await response.json() };
}

async function callAsRelease1(name, request) {
  const { status, body } = await postJson(name, request);
  return z.fromJSONSchema(contract.responseSchemas[status === 200 ? name : 'error']).parse(body);
}

async function uploadKick() {
  const { jobId, target } = await callAsRelease1('createUpload', server.client.createRequest());
  await putClip(target);
  return jobId;
}

async function finishKick(jobId) {
  await callAsRelease1('submitKick', { jobId, ...contract.submission });
  return callAsRelease1('getResult', { jobId });
}

test('its submission gets a result that it can parse', async () => {
  expect(await finishKick(await uploadKick())).toMatchObject({ status: 'done' });
});

test('it can cancel an upload', async () => {
  expect(await callAsRelease1('cancelUpload', { jobId: await uploadKick() })).toEqual({});
});

test('it recognises a limit refusal', async () => {
  await server.client.analyzeKick();
  await server.setRemainingCount(0);
  const { error } = await callAsRelease1('createUpload', server.client.createRequest());
  expect(error.code).toBe('daily_limit_reached');
});

test('store_unreachable, unknown to it, has the HTTP status that it reads as unavailable', async () => {
  server.dependencies.purchaseVerifier = { verifyReceipt: () => Promise.reject(new Error('Down')) };
  expect((await postJson('createUpload', server.client.createRequest())).status).toBe(503);
});

test('it can delete an Apple account, although it sends no authorization code', async () => {
  const userId = await signIn(server.client, 'apple.com');
  expect(await callAsRelease1('deleteAccount', {})).toEqual({});
  await expect(server.dependencies.auth.getUser(userId)).rejects.toThrow();
});

test('a job that its server opened finishes and counts once', async () => {
  const jobId = await uploadKick();
  const { firestore } = server.dependencies;
  const [{ reservationId, ...job }] = await server.listDocuments('jobs');
  await firestore.doc(`jobs/${jobId}`).set({ ...job, isAlreadyCounted: false });
  for (const usageId of job.usageIds) {
    await firestore.doc(`usage/${usageId}`).update({ reservations: { [jobId]: job.deadlineMs } });
  }

  expect(await finishKick(jobId)).toMatchObject({ status: 'done' });
  expect(await server.getCounts()).toEqual({ finished: 1, reserved: 0 });
});
