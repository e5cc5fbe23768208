import { getOutcome, setUpTestServer } from '../../../functions/src/__tests__/testServer';
import { TEST_EVIDENCE } from '../../testing/createTestAnalysis';
import { createSampleAnalysis } from '../../testing/sampleKick';
import { TEST_ANSWERS } from '../../testing/testAnswers';
import { putClip } from '../../testing/TestClient';
import { FakeServerApi } from '../FakeServerApi';

const server = setUpTestServer();

/** Resolves with each call's outcome and the job's state after it. */
async function recordCalls(api, uploadClip, callNames) {
  const request = server.client.createRequest();
  const analysis = { ...createSampleAnalysis(), evidence: TEST_EVIDENCE };
  let jobId = 'job-unknown';
  let hasTarget;
  const calls = {
    async create() {
      const job = await api.createUpload(request);
      [jobId, hasTarget] = [job.jobId, job.target !== null];
      if (hasTarget) await uploadClip(job.target);
    },
    submit: () => api.submitKick(jobId, analysis, TEST_ANSWERS),
    submitInvalid: () => api.submitKick(jobId, { ...analysis, frames: [] }, TEST_ANSWERS),
    cancel: () => api.cancelUpload(jobId),
  };

  const records = [];
  for (const callName of callNames) {
    const outcome = await getOutcome(calls[callName]());
    const state = await api.getResult(jobId).catch(({ code }) => code);
    delete state.result?.observations;
    records.push({ callName, outcome, hasTarget, state });
  }
  return records;
}

test.each([
  'submit cancel',
  'create create submit submit create cancel',
  'create cancel submit create submit',
  'create submitInvalid submit',
])('the fake answers as the functions do to: %s', async (sequence) => {
  const callNames = sequence.split(' ');
  const expectedRecords = await recordCalls(server.client.api, putClip, callNames);

  expect(await recordCalls(new FakeServerApi(), () => {}, callNames)).toEqual(expectedRecords);
});
