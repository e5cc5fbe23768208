import { DocumentReference } from 'firebase-admin/firestore';

import { setUpTestServer } from './testServer';
import { putClip } from '../../../dev/testing/TestClient';
import { deleteExpiredData } from '../deleteExpiredData';
import {
  CLEANUP_INTERVAL_MS,
  DAY_MS,
  JOB_RETENTION_MS,
  MINUTE_MS,
  SUBMISSION_TIMEOUT_MS,
  USAGE_RETENTION_MS,
} from '../durations';

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

function runCleanupAfter(durationMs) {
  server.advanceClock(durationMs);
  return deleteExpiredData(server.dependencies);
}

test('spares a job that can still be submitted', async () => {
  const jobId = await server.client.uploadKick();
  await runCleanupAfter(SUBMISSION_TIMEOUT_MS - MINUTE_MS);
  await server.client.submitKick(jobId);
  expect(await server.client.api.getResult(jobId)).toMatchObject({ status: 'done' });
});

test('deletes clips and results with runs to spare before 24 h', async () => {
  await server.client.analyzeKick();
  await server.client.uploadKick();
  await runCleanupAfter(DAY_MS - 4 * CLEANUP_INTERVAL_MS);

  expect(await server.listDocuments('jobs')).toEqual([]);
  expect(await server.listClipIds()).toEqual([]);
});

test('deletes a clip that arrived after its job had finished', async () => {
  const request = server.client.createRequest();
  const { target } = await server.client.api.createUpload(request);
  await server.client.analyzeKick(request);
  expect(await putClip(target)).toBe(200);

  await runCleanupAfter(JOB_RETENTION_MS);
  expect(await server.listClipIds()).toEqual([]);
});

test('keeps the day’s count after its jobs are gone, and deletes it later', async () => {
  await server.client.analyzeKick();
  await runCleanupAfter(JOB_RETENTION_MS);
  expect(await server.getCounts()).toEqual({ finished: 1, reserved: 0 });

  await runCleanupAfter(DAY_MS + USAGE_RETENTION_MS);
  expect(await server.listDocuments('usage')).toEqual([]);
});

test('goes on after a failed delete, reports it, and the next run completes it', async () => {
  for (let count = 0; count < 3; count += 1) await server.client.uploadKick();
  const error = new Error('Down');
  jest.spyOn(server.dependencies.clipStorage, 'deleteClip').mockRejectedValueOnce(error);
  jest.spyOn(DocumentReference.prototype, 'delete').mockRejectedValueOnce(error);

  await expect(runCleanupAfter(JOB_RETENTION_MS)).rejects.toThrow('failureCount=2');
  expect(await server.listClipIds()).toHaveLength(1);
  expect(await server.listDocuments('jobs')).toHaveLength(1);

  await runCleanupAfter(CLEANUP_INTERVAL_MS);
  expect(await server.listClipIds()).toEqual([]);
  expect(await server.listDocuments('jobs')).toEqual([]);
});

test('spares the count of a kicker who returns during the run, and reports no failure', async () => {
  await server.client.analyzeKick();
  const deleteDocument = DocumentReference.prototype.delete;
  let newKick;
  jest.spyOn(DocumentReference.prototype, 'delete').mockImplementation(async function (condition) {
    if (this.parent.id === 'usage') await (newKick ??= server.client.analyzeKick());
    return deleteDocument.call(this, condition);
  });

  await runCleanupAfter(DAY_MS + USAGE_RETENTION_MS);
  expect(await server.getCounts()).toEqual({ finished: 1, reserved: 0 });
});

test('deletes results while the clip storage is down', async () => {
  await server.client.analyzeKick();
  jest.spyOn(server.dependencies.clipStorage, 'listClips').mockImplementation(() => {
    throw new Error('Down');
  });

  await expect(runCleanupAfter(JOB_RETENTION_MS)).rejects.toThrow('failureCount=1');
  expect(await server.listDocuments('jobs')).toEqual([]);
});

test('deletes more than one page of jobs in a run', async () => {
  const { firestore } = server.dependencies;
  const batch = firestore.batch();
  for (let index = 0; index < 210; index += 1) {
    batch.create(firestore.doc(`jobs/job-${index}`), { expiresAtMs: 0 });
  }
  await batch.commit();

  await runCleanupAfter(0);
  expect(await server.listDocuments('jobs')).toEqual([]);
});
