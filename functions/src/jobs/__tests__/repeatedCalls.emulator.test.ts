import { createSampleAnalysis } from '../../../../dev/testing/sampleKick';
import { getOutcome, setUpTestServer, signIn } from '../../__tests__/testServer';
import { DAY_MS, JOB_RETENTION_MS } from '../../durations';

const server = setUpTestServer();

function createPoorAnalysis() {
  const analysis = createSampleAnalysis();
  return { ...analysis, measured: { ...analysis.measured, backswing_height: 0 } };
}

async function expectCountedAndPaidOnce() {
  expect(await server.getCounts()).toEqual({ finished: 1, reserved: 0 });
  expect(server.observeKick).toHaveBeenCalledTimes(1);
  expect(await server.listClipIds()).toEqual([]);
}

test('createUpload after a lost response resumes the same job', async () => {
  const request = server.client.createRequest();
  const { jobId } = await server.client.api.createUpload(request);
  expect(await server.client.analyzeKick(request)).toMatchObject({ jobId, status: 'done' });
  await expectCountedAndPaidOnce();
});

test('createUpload says whether an earlier attempt uploaded the clip', async () => {
  const request = server.client.createRequest();
  await server.client.api.createUpload(request);
  expect(await server.client.api.createUpload(request)).toMatchObject({ hasClip: false });
  await server.client.uploadKick(request);
  expect(await server.client.api.createUpload(request)).toMatchObject({ hasClip: true });
});

test('createUpload for a finished kick returns its job without a target', async () => {
  const request = server.client.createRequest();
  const { jobId } = await server.client.analyzeKick(request);
  expect(await server.client.api.createUpload(request)).toMatchObject({ jobId, target: null });
  await expectCountedAndPaidOnce();
});

test('createUpload finds a guest’s finished kick after signing in', async () => {
  const request = server.client.createRequest();
  const { jobId } = await server.client.analyzeKick(request);
  await signIn(server.client);
  expect(await server.client.api.createUpload(request)).toMatchObject({ jobId, target: null });
});

test('submitKick after a lost response keeps the first result', async () => {
  const { jobId, ...firstState } = await server.client.analyzeKick();
  await server.client.submitKick(jobId, createPoorAnalysis());
  expect(await server.client.api.getResult(jobId)).toEqual(firstState);
  await expectCountedAndPaidOnce();
});

test('concurrent duplicates of submitKick score once', async () => {
  const jobId = await server.client.uploadKick();
  await Promise.all(Array.from({ length: 5 }, () => server.client.submitKick(jobId)));
  expect(await server.client.api.getResult(jobId)).toMatchObject({ status: 'done' });
  await expectCountedAndPaidOnce();
});

test.each([
  ['createUpload', (request) => server.client.api.createUpload(request)],
  ['cancelUpload', (_, jobId) => server.client.api.cancelUpload(jobId)],
])('%s during scoring neither restarts nor refunds the job', async (_, interruptJob) => {
  const request = server.client.createRequest();
  const jobId = await server.client.uploadKick(request);
  const modelCall = server.suspendNextModelCall();
  const submission = server.client.submitKick(jobId);
  const endModelCall = await modelCall;

  await interruptJob(request, jobId);
  endModelCall();
  await submission;

  expect(await server.client.api.getResult(jobId)).toMatchObject({ status: 'done' });
  await expectCountedAndPaidOnce();
});

test('a kick id reused for a clip of another size gets its own result and count', async () => {
  const request = server.client.createRequest();
  const first = await server.client.analyzeKick(request);
  const secondRequest = { ...request, clipByteCount: 999 };
  const second = await server.client.analyzeKick(secondRequest, createPoorAnalysis());

  expect(second.result.overallScore).toBeLessThan(first.result.overallScore);
  expect(await server.getCounts()).toEqual({ finished: 2, reserved: 0 });
});

test('an expired result is not served, even before the cleanup runs', async () => {
  const { jobId } = await server.client.analyzeKick();
  server.advanceClock(JOB_RETENTION_MS);
  expect(await getOutcome(server.client.api.getResult(jobId))).toBe('job_not_found');
});

test.each([
  ['expired', () => server.advanceClock(JOB_RETENTION_MS)],
  ['was deleted with the account', () => server.client.api.deleteAccount()],
])('a kick id whose result %s counts again', async (_, removeJob) => {
  const request = server.client.createRequest();
  await server.client.analyzeKick(request);
  await signIn(server.client);
  await removeJob();
  server.client.idToken = null;

  await server.client.analyzeKick(request, createPoorAnalysis());
  expect(await server.getCounts()).toEqual({ finished: 2, reserved: 0 });
});

test('a kick id whose job was deleted during scoring needs a reservation of its own', async () => {
  const request = server.client.createRequest();
  const modelCall = server.suspendNextModelCall();
  const outcome = getOutcome(server.client.analyzeKick(request));
  const endModelCall = await modelCall;
  await signIn(server.client);
  await server.client.api.deleteAccount();
  server.client.idToken = null;

  await server.client.uploadKick(request);
  endModelCall();
  await outcome;
  expect(await server.getCounts()).toEqual({ finished: 1, reserved: 1 });
});

test('a resend on a later day is a full analysis of that day', async () => {
  const request = server.client.createRequest();
  await server.client.analyzeKick(request);
  server.advanceClock(DAY_MS);
  await server.client.analyzeKick(request);

  expect(await server.getCounts()).toEqual({ finished: 1, reserved: 0 });
  expect(server.observeKick).toHaveBeenCalledTimes(2);
});
