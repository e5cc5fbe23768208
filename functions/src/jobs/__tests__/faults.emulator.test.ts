import { WriteBatch } from 'firebase-admin/firestore';

import { startHttpServer } from '../../../../dev/functions/startHttpServer';
import { getOutcome, setUpTestServer } from '../../__tests__/testServer';
import { connectCoachModel } from '../../coach/__tests__/mockChatServer';
import { deleteExpiredData } from '../../deleteExpiredData';
import { CLIP_RETENTION_MS, SCORING_LEASE_MS } from '../../durations';

const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

function failStorageOnce(methodName) {
  jest.spyOn(server.dependencies.clipStorage, methodName).mockRejectedValueOnce(new Error('Down'));
}

async function expectStateAfterCleanup(finishedCount) {
  server.advanceClock(CLIP_RETENTION_MS + 1_000);
  await deleteExpiredData(server.dependencies);
  expect(await server.listClipIds()).toEqual([]);
  expect(await server.getCounts()).toEqual({ finished: finishedCount, reserved: 0 });
}

/** A function that is suspended in its model call leaves the same state as one that is killed. */
async function suspendSubmission(request) {
  const jobId = await server.client.uploadKick(request);
  const modelCall = server.suspendNextModelCall();
  const outcome = getOutcome(server.client.submitKick(jobId));
  return { jobId, outcome, resumeSubmission: await modelCall };
}

describe('storage down', () => {
  test.each(['createUploadTarget', 'getByteCount', 'createDownloadUrl'])(
    'at %s, the call fails and a retry finishes the kick',
    async (methodName) => {
      const request = server.client.createRequest();
      failStorageOnce(methodName);
      expect(await getOutcome(server.client.analyzeKick(request))).toBe('unavailable');
      expect(await server.client.analyzeKick(request)).toMatchObject({ status: 'done' });
      await expectStateAfterCleanup(1);
    },
  );

  test('during scoring, the reservation and the clip go at once', async () => {
    const jobId = await server.client.uploadKick();
    failStorageOnce('getByteCount');
    await getOutcome(server.client.submitKick(jobId));

    expect(await server.client.api.getResult(jobId)).toEqual({ status: 'failed' });
    expect(await server.getCounts()).toEqual({ finished: 0, reserved: 0 });
    expect(await server.listClipIds()).toEqual([]);
  });

  test('at deleteClip, the kick finishes and the cleanup deletes the clip', async () => {
    failStorageOnce('deleteClip');
    expect(await server.client.analyzeKick()).toMatchObject({ status: 'done' });
    expect(await server.listClipIds()).toHaveLength(1);
    await expectStateAfterCleanup(1);
  });

  test('at the upload, submitKick is refused without a model call', async () => {
    const { jobId } = await server.client.api.createUpload(server.client.createRequest());
    expect(await getOutcome(server.client.submitKick(jobId))).toBe('clip_missing');
    expect(server.observeKick).not.toHaveBeenCalled();
    expect(await server.getCounts()).toEqual({ finished: 0, reserved: 0 });
  });
});

test('a hanging model times out after 15 s, and the kick is scored without it', async () => {
  const timeout = new AbortController();
  const createTimeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
  const modelServer = await startHttpServer(() => timeout.abort());
  server.dependencies.coachModel = connectCoachModel(modelServer.url);

  const { result } = await server.client.analyzeKick().finally(modelServer.stop);

  expect(createTimeout).toHaveBeenCalledWith(15_000);
  expect(result.observations).toBeNull();
  await expectStateAfterCleanup(1);
});

test('when Firestore fails to store the result, a retry finishes the kick', async () => {
  const request = server.client.createRequest();
  const { outcome, resumeSubmission } = await suspendSubmission(request);
  jest.spyOn(WriteBatch.prototype, 'commit').mockRejectedValueOnce(new Error('Down'));
  resumeSubmission();

  expect(await outcome).toBe('unavailable');
  expect(await server.client.analyzeKick(request)).toMatchObject({ status: 'done' });
  await expectStateAfterCleanup(1);
});

describe('function killed during scoring', () => {
  test('the job fails when its lease ends, and costs nothing', async () => {
    const { jobId } = await suspendSubmission();
    expect(await server.client.api.getResult(jobId)).toEqual({ status: 'scoring' });
    server.advanceClock(SCORING_LEASE_MS);
    expect(await server.client.api.getResult(jobId)).toEqual({ status: 'failed' });
    await expectStateAfterCleanup(0);
  });

  test('a retry finishes the kick and counts once', async () => {
    const request = server.client.createRequest();
    await suspendSubmission(request);
    server.advanceClock(SCORING_LEASE_MS);
    expect(await server.client.analyzeKick(request)).toMatchObject({ status: 'done' });
    await expectStateAfterCleanup(1);
  });
});

test('a function that resumes after its lease leaves the retry’s result as it is', async () => {
  const request = server.client.createRequest();
  const { outcome, resumeSubmission } = await suspendSubmission(request);
  server.advanceClock(SCORING_LEASE_MS);
  const { jobId, ...retryState } = await server.client.analyzeKick(request);
  resumeSubmission();
  await outcome;

  expect(await server.client.api.getResult(jobId)).toEqual(retryState);
  await expectStateAfterCleanup(1);
});
