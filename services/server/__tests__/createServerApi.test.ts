import { json } from 'node:stream/consumers';

import { startHttpServer } from '../../../dev/functions/startHttpServer';
import { createSampleAnalysis } from '../../../dev/testing/sampleKick';
import { TEST_ANSWERS } from '../../../dev/testing/testAnswers';
import { createServerApi } from '../createServerApi';

let server;
let requests;
let respond;

beforeEach(async () => {
  requests = [];
  respond = (response) => response.end('{"status":"scoring"}');
  server = await startHttpServer(async (request, response) => {
    const { url, headers } = request;
    requests.push({ url, headers, body: await json(request) });
    respond(response);
  });
});

afterEach(async () => {
  jest.useRealTimers();
  await server.stop();
});

function createApi(getIdToken = async () => null) {
  const auth = { getIdToken, getDeviceId: async () => 'device-1' };
  return createServerApi({ functionsUrl: `${server.url}/`, auth });
}

function expectServerError(call, code) {
  return expect(call).rejects.toMatchObject({ name: 'ServerError', code });
}

test('a guest sends the device identifier and no Authorization header', async () => {
  expect(await createApi().getResult('job-1')).toEqual({ status: 'scoring' });
  expect(requests).toMatchObject([
    { url: '/getResult', headers: { 'x-device-id': 'device-1' }, body: { jobId: 'job-1' } },
  ]);
  expect(requests[0].headers.authorization).toBeUndefined();
});

test('a signed-in user sends the ID token as a bearer header', async () => {
  await createApi(async () => 'token-1').deleteAccount();
  expect(requests[0].headers.authorization).toBe('Bearer token-1');
});

test('a failed token refresh sends nothing, not a guest’s request', async () => {
  const api = createApi(() => Promise.reject(new Error('Offline')));
  await expectServerError(api.getResult('job-1'), 'unreachable');
  expect(requests).toEqual([]);
});

test('submitKick sends only tracked frames and the six answers', async () => {
  const analysis = createSampleAnalysis({ frameCount: 10, trackedFrameCount: 4 });
  const ballData = { flight: null, ballTrack: null };
  await createApi().submitKick(
    'job-1',
    { ...analysis, ...ballData },
    { ...TEST_ANSWERS, id: 'profile-1' },
  );

  expect(requests[0].body).toEqual({
    jobId: 'job-1',
    analysis: { ...analysis, frames: analysis.frames.slice(0, 4) },
    answers: TEST_ANSWERS,
  });
});

test.each([
  [429, '{"error":{"code":"daily_limit_reached","message":"60"}}', 'daily_limit_reached'],
  [429, 'Rate exceeded.', 'unavailable'],
  [404, 'No such function', 'unavailable'],
  [418, '{"error":{"code":"from_a_later_server","message":""}}', 'unavailable'],
  [400, '<html>Bad Request</html>', 'invalid_request'],
  [413, '<html>Too Large</html>', 'too_large'],
  [504, 'upstream request timeout', 'unavailable'],
  [200, '<html>Wi-Fi sign-in</html>', 'unavailable'],
  [200, '{"status":"done"}', 'unavailable'],
])('HTTP %d with %s rejects as %s', async (status, body, expectedCode) => {
  respond = (response) => response.writeHead(status).end(body);
  await expectServerError(createApi().getResult('job-1'), expectedCode);
});

test('a connection lost during the response is unreachable', async () => {
  respond = (response) => response.write('{"status":', () => response.destroy());
  await expectServerError(createApi().getResult('job-1'), 'unreachable');
});

test('no response within the timeout is unreachable', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  respond = () => jest.advanceTimersByTime(20_000);
  await expectServerError(createApi().getResult('job-1'), 'unreachable');
});
