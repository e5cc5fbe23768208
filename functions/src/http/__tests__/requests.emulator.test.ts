import { getFunctionsUrl } from '../../../../dev/endpoints';
import { createSampleAnalysis } from '../../../../dev/testing/sampleKick';
import { TEST_ADDRESS } from '../../../../dev/testing/testAddress';
import { TEST_ANSWERS } from '../../../../dev/testing/testAnswers';
import { TestClient } from '../../../../dev/testing/TestClient';
import { CHECK_LIMITS } from '../../../../domain/scoring/checkLimits';
import { MAX_BODY_BYTE_COUNT, MAX_CLIP_BYTE_COUNT, MAX_FRAME_COUNT } from '../../../../schemas/api';
import { getOutcome, signIn } from '../../__tests__/testServer';

// These tests call the dev entry in the Functions emulator.
const FUNCTIONS_URL = getFunctionsUrl(TEST_ADDRESS);

let client;
beforeEach(() => {
  client = new TestClient(FUNCTIONS_URL);
});

test('a signed-in user analyses a kick, then deletes the account', async () => {
  await signIn(client);
  const { jobId, result } = await client.analyzeKick();
  expect(result).toMatchObject({ overallScore: 100, hasProvisionalBands: false });

  await client.api.deleteAccount();
  expect(await getOutcome(client.api.getResult(jobId))).toBe('session_ended');
});

test('every frame of a 10 s clip at 240 fps is within the limits', async () => {
  const analysis = createSampleAnalysis({ durationMs: 10_000, frameCount: 2_400 });
  const state = await client.analyzeKick(client.createRequest(), analysis);
  expect(state.status).toBe('done');
});

test.each([
  ['a kick id that is no UUID', { kickId: '../jobs' }, 'invalid_request'],
  ['an empty clip', { clipByteCount: 0 }, 'invalid_request'],
  ['an offset of no time zone', { utcOffsetMinutes: 900 }, 'invalid_request'],
  ['a missing receipt', { receipt: undefined }, 'invalid_request'],
  ['a clip at the limit', { clipByteCount: MAX_CLIP_BYTE_COUNT }, 'ok'],
  ['a clip over the limit', { clipByteCount: MAX_CLIP_BYTE_COUNT + 1 }, 'too_large'],
  ['a body over the limit', { padding: 'x'.repeat(MAX_BODY_BYTE_COUNT) }, 'too_large'],
])('createUpload with %s', async (_, fields, expectedOutcome) => {
  const call = client.api.createUpload({ ...client.createRequest(), ...fields });
  expect(await getOutcome(call)).toBe(expectedOutcome);
});

test.each([
  ['NaN', 'measured.plant_depth', ({ measured }) => (measured.plant_depth = NaN)],
  ['an impossible value', 'measured.hip_rotation', ({ measured }) => (measured.hip_rotation = 1e9)],
  ['a knee at -31°', 'plant_knee_flex', ({ measured }) => (measured.plant_knee_flex = -31)],
  ['a lean of 350°', 'contact_trunk_lean', ({ measured }) => (measured.contact_trunk_lean = 350)],
  ['a missing check', 'measured.hip_rotation', ({ measured }) => delete measured.hip_rotation],
  ['an infinite joint', 'nose.x', ({ frames }) => (frames[2].joints.nose.x = Infinity)],
  ['a missing joint', 'frames.3.joints.nose', ({ frames }) => delete frames[3].joints.nose],
  ['unordered frames', 'frames', ({ frames }) => frames.reverse()],
  ['a frame past 10 s', 'frames', ({ frames }) => (frames.at(-1).tMs = 60_000)],
  ['no frames', 'frames', ({ frames }) => frames.splice(0)],
  ['contact before the plant', 'eventsMs', ({ eventsMs }) => (eventsMs.contact = 0)],
])('submitKick with %s names %s and scores nothing', async (_, fieldPath, corruptAnalysis) => {
  const jobId = await client.uploadKick();
  const analysis = createSampleAnalysis();
  corruptAnalysis(analysis);

  await expect(client.submitKick(jobId, analysis)).rejects.toMatchObject({
    code: 'invalid_request',
    message: expect.stringContaining(fieldPath),
  });
  expect(await client.api.getResult(jobId)).toEqual({ status: 'awaiting_submission' });
});

test.each(['min', 'max'])('submitKick scores a kick with every check at its %s', async (bound) => {
  const analysis = createSampleAnalysis();
  for (const [checkKey, limits] of Object.entries(CHECK_LIMITS)) {
    analysis.measured[checkKey] = limits[bound];
  }
  expect((await client.analyzeKick(client.createRequest(), analysis)).status).toBe('done');
});

test.each(['measured', 'eventsMs'])(
  '400,000 unknown keys in %s get a short error',
  async (field) => {
    const analysis = createSampleAnalysis();
    for (let index = 0; index < 400_000; index += 1) analysis[field][`k${index}`] = 0;

    const { code, message } = await client.submitKick('job-0', analysis).catch((error) => error);
    expect([code, message.split(':')[0]]).toEqual(['invalid_request', `body.analysis.${field}`]);
    expect(message.length).toBeLessThanOrEqual(300);
  },
);

test('submitKick refuses more frames than the limit', async () => {
  const analysis = createSampleAnalysis({ frameCount: MAX_FRAME_COUNT + 1 });
  await expect(client.submitKick(await client.uploadKick(), analysis)).rejects.toMatchObject({
    code: 'too_large',
    message: expect.stringContaining('frames'),
  });
});

test('submitKick refuses free text in the answers, which go into the prompt', async () => {
  const answers = { ...TEST_ANSWERS, level: 'varsity' };
  const call = client.api.submitKick(await client.uploadKick(), createSampleAnalysis(), answers);
  expect(await getOutcome(call)).toBe('invalid_request');
});

test.each([
  ['job-0', 'job_not_found'],
  ['a/b', 'invalid_request'],
])('the job id "%s" gets %s from each function', async (jobId, expectedCode) => {
  const calls = [
    client.submitKick(jobId),
    client.api.getResult(jobId),
    client.api.cancelUpload(jobId),
  ];
  expect(await Promise.all(calls.map(getOutcome))).toEqual(Array(3).fill(expectedCode));
});

test.each([
  ['a GET request', { method: 'GET' }],
  ['no body', { method: 'POST' }],
  ['a text body', { method: 'POST', body: 'jobId' }],
])('%s gets a typed error', async (_, request) => {
  const headers = { 'X-Device-Id': client.deviceId };
  const response = await fetch(`${FUNCTIONS_URL}/getResult`, { ...request, headers });
  expect(response.status).toBe(400);
  expect(await response.json()).toMatchObject({ error: { code: 'invalid_request' } });
});

test('malformed JSON is refused by the platform with HTTP 400', async () => {
  const request = { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: '{' };
  expect((await fetch(`${FUNCTIONS_URL}/getResult`, request)).status).toBe(400);
});
