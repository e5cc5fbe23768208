import { createSampleAnalysis } from '../../../../dev/testing/sampleKick';
import { TEST_ANSWERS } from '../../../../dev/testing/testAnswers';
import { CLIP_BYTE_COUNT } from '../../../../dev/testing/TestClient';
import { getBand } from '../../../../domain/scoring/bands';
import { LEVELS } from '../../../../schemas/terms';
import { getOutcome, setUpTestServer } from '../../__tests__/testServer';
import { setUpMockChatServer, VALID_RESPONSE } from '../../coach/__tests__/mockChatServer';

const server = setUpTestServer();
const chatServer = setUpMockChatServer();

test.each(LEVELS)('a kick is scored against the bands of level %s', async (level) => {
  const answers = { ...TEST_ANSWERS, level };
  const jobId = await server.client.uploadKick();
  await server.client.api.submitKick(jobId, createSampleAnalysis(), answers);

  const { result } = await server.client.api.getResult(jobId);
  result.checks.forEach(({ checkKey, band }) => expect(band).toEqual(getBand(checkKey, answers)));
});

test('the model’s selection adds observations and changes nothing else', async () => {
  server.observeKick.mockRejectedValueOnce(new Error('Down'));
  const { result: resultWithoutModel } = await server.client.analyzeKick();
  server.dependencies.coachModel = chatServer.coachModel;
  const { result } = await server.client.analyzeKick();

  expect(result.observations).toMatchObject(VALID_RESPONSE.observations);
  expect({ ...result, observations: null }).toEqual(resultWithoutModel);
});

test('the model can download the clip during its call, and not after it', async () => {
  const modelCall = server.suspendNextModelCall();
  const kick = server.client.analyzeKick();
  const endModelCall = await modelCall;
  const [{ clipUrl }] = server.observeKick.mock.lastCall;

  expect((await (await fetch(clipUrl)).arrayBuffer()).byteLength).toBe(CLIP_BYTE_COUNT);
  endModelCall();
  await kick;
  expect((await fetch(clipUrl)).status).toBe(404);
});

test('logs name a failure’s type, but not the URL or token that its message quotes', async () => {
  const { clipStorage, logger } = server.dependencies;
  const error = new TypeError('GET https://clips.test/a?signature=private\nBearer private');
  server.observeKick.mockRejectedValueOnce(error);
  await server.client.analyzeKick();
  jest.spyOn(clipStorage, 'getByteCount').mockRejectedValueOnce(error);
  await getOutcome(server.client.analyzeKick());

  const entries = [...logger.warn.mock.calls, ...logger.error.mock.calls];
  expect(entries.map(([, { errorType }]) => errorType)).toEqual(['TypeError', 'TypeError']);
  expect(JSON.stringify(entries)).not.toMatch(/signature=|Bearer/);
});
