import { createSampleAnalysis } from '../../../../dev/testing/sampleKick';
import { TEST_ANSWERS } from '../../../../dev/testing/testAnswers';
import { CLIP_BYTE_COUNT } from '../../../../dev/testing/TestClient';
import { getBand } from '../../../../domain/scoring/bands';
import { LEVELS } from '../../../../schemas/terms';
import { getOutcome, setUpTestServer, signIn } from '../../__tests__/testServer';
import { setUpMockChatServer, VALID_RESPONSE } from '../../coach/__tests__/mockChatServer';
import { COLLECTIONS } from '../../collections';

const server = setUpTestServer();
const chatServer = setUpMockChatServer();

test.each(LEVELS)('a kick is scored against the bands of level %s', async (level) => {
  const answers = { ...TEST_ANSWERS, level };
  const jobId = await server.client.uploadKick();
  await server.client.api.submitKick(jobId, createSampleAnalysis(), answers);

  const { result } = await server.client.api.getResult(jobId);
  result.checks.forEach(({ checkKey, band }) => expect(band).toEqual(getBand(checkKey, answers)));
});

test('the model’s words reach the result, and the scores stay the same', async () => {
  const { result: catalogueResult } = await server.client.analyzeKick();
  server.dependencies.coachModel = chatServer.coachModel;
  const { result } = await server.client.analyzeKick();

  const omitCues = ({ checks }) => checks.map(({ cue, ...check }) => check);
  expect(result.coaching).toMatchObject({ source: 'model', summary: VALID_RESPONSE.summary });
  expect(omitCues(result)).toEqual(omitCues(catalogueResult));
});

test('the model can download the clip during its call, and not after it', async () => {
  const modelCall = server.suspendNextModelCall();
  const kick = server.client.analyzeKick();
  const endModelCall = await modelCall;
  const [{ clipUrl }] = server.writeCoaching.mock.lastCall;

  expect((await (await fetch(clipUrl)).arrayBuffer()).byteLength).toBe(CLIP_BYTE_COUNT);
  endModelCall();
  await kick;
  expect((await fetch(clipUrl)).status).toBe(404);
});

test('Firestore holds no pose data, receipt or device identifier', async () => {
  await signIn(server.client);
  await server.client.analyzeKick();

  const documents = await Promise.all(Object.values(COLLECTIONS).map(server.listDocuments));
  const privateData = new RegExp(`left_knee|receipt|${server.client.deviceId}`);
  expect(documents.flat()).toHaveLength(5);
  expect(JSON.stringify(documents)).not.toMatch(privateData);
});

test('logs name a failure’s type, but not the URL or token that its message quotes', async () => {
  const { clipStorage, logger } = server.dependencies;
  const error = new TypeError('GET https://clips.test/a?signature=private\nBearer private');
  server.writeCoaching.mockRejectedValueOnce(error);
  await server.client.analyzeKick();
  jest.spyOn(clipStorage, 'getByteCount').mockRejectedValueOnce(error);
  await getOutcome(server.client.analyzeKick());

  const entries = [...logger.warn.mock.calls, ...logger.error.mock.calls];
  expect(entries.map(([, { errorType }]) => errorType)).toEqual(['TypeError', 'TypeError']);
  expect(JSON.stringify(entries)).not.toMatch(/signature=|Bearer/);
});
