import {
  createCompletionResponder,
  createErrorResponder,
  setUpMockChatServer,
  VALID_RESPONSE,
} from './mockChatServer';
import { TEST_ANSWERS } from '../../../../dev/testing/testAnswers';
import { createScoredChecks } from '../../../../domain/scoring/__tests__/createScoredChecks';
import { writeCatalogueCoaching } from '../../../../domain/scoring/cues';
import { CHECK_KEYS } from '../../../../schemas/terms';
import { coachKick } from '../coachKick';

const REQUEST = {
  clipUrl: 'https://clips.test/job-1?signature=abc',
  answers: { ...TEST_ANSWERS, level: 'youth' },
  eventsMs: { drive_step: 500, backswing: 570, contact: 640 },
  checks: createScoredChecks({ plant_knee_flex: { verdict: 'low', score: 60, measured: 3 } }),
};
const CATALOGUE_COACHING = writeCatalogueCoaching(REQUEST.checks, REQUEST.answers);

const server = setUpMockChatServer();
const logger = { warn: jest.fn() };

afterEach(() => jest.restoreAllMocks());

function requestCoaching() {
  return coachKick({ coachModel: server.coachModel, logger }, REQUEST);
}

async function captureRequest() {
  await requestCoaching();
  return server.requests[0];
}

function createContentResponder(fields) {
  return createCompletionResponder({ content: JSON.stringify({ ...VALID_RESPONSE, ...fields }) });
}

test('calls the configured model with its key', async () => {
  expect(await captureRequest()).toMatchObject({
    url: '/v1/chat/completions',
    headers: { authorization: 'Bearer test-key' },
    body: { model: 'test-model' },
  });
});

test('sends the clip as a video_url part', async () => {
  const [, { content }] = (await captureRequest()).body.messages;
  expect(content).toContainEqual({ type: 'video_url', video_url: { url: REQUEST.clipUrl } });
});

test('sends the profile, and each measurement with its error', async () => {
  const [, { content }] = (await captureRequest()).body.messages;
  const kick = JSON.parse(content.find(({ type }) => type === 'text').text);

  expect(kick).toMatchObject({ kicker: REQUEST.answers, focusCheckKey: 'plant_knee_flex' });
  expect(kick.checks).toHaveLength(6);
  expect(kick.checks[0]).toMatchObject({ measured: '3°', measurementError: '±5°' });
});

test('asks for words that suit the level', async () => {
  const [systemMessage] = (await captureRequest()).body.messages;
  expect(systemMessage.content).toContain('a child');
});

test('asks for strict structured output with a cue for each check', async () => {
  expect((await captureRequest()).body.response_format).toMatchObject({
    type: 'json_schema',
    json_schema: {
      strict: true,
      schema: { additionalProperties: false, properties: { cues: { required: CHECK_KEYS } } },
    },
  });
});

test('returns the model’s coaching', async () => {
  const expectedCoaching = { source: 'model', summary: VALID_RESPONSE.summary };
  expect(await requestCoaching()).toMatchObject(expectedCoaching);
});

test.each([
  ['HTTP 429', createErrorResponder(429, 'rate_limit', { 'Retry-After': '50' }), { status: 429 }],
  ['HTTP 500', createErrorResponder(500, 'server_error'), { status: 500 }],
  ['a refused key', createErrorResponder(401, 'invalid_request_error'), { status: 401 }],
  ['a refused video part', createErrorResponder(400, 'BadRequestError'), { status: 400 }],
  ['a refusal', createCompletionResponder({ refusal: 'I cannot help.' }), { code: 'refusal' }],
  ['empty content', createCompletionResponder({ content: '' }), { code: 'empty' }],
  [
    'truncated content',
    createCompletionResponder({ content: '{"cues":' }, 'length'),
    { errorType: 'LengthFinishReasonError' },
  ],
  [
    'filtered content',
    createCompletionResponder({}, 'content_filter'),
    { errorType: 'ContentFilterFinishReasonError' },
  ],
  ['prose', createCompletionResponder({ content: 'Nice kick!' }), { errorType: 'SyntaxError' }],
  ['missing cues', createContentResponder({ cues: {} }), { errorType: 'ZodError' }],
  ['a score field', createContentResponder({ overallScore: 99 }), { errorType: 'ZodError' }],
  [
    'a promise',
    createContentResponder({ summary: 'I guarantee more range.' }),
    { code: 'promises_results' },
  ],
  ['a dropped connection', (response) => response.destroy(), { errorType: 'APIConnectionError' }],
])('after %s, uses the catalogue, logs why and does not retry', async (_, respond, expectedLog) => {
  server.respond = respond;
  expect(await requestCoaching()).toEqual(CATALOGUE_COACHING);
  expect(logger.warn.mock.lastCall[1]).toMatchObject(expectedLog);
  expect(server.requests).toHaveLength(1);
});

test('the timeout also ends a response whose body never completes', async () => {
  const timeout = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
  server.respond = (response) => {
    response.writeHead(200, { 'Content-Type': 'application/json' }).write('{"id":');
    setTimeout(() => timeout.abort(), 50);
  };
  expect(await requestCoaching()).toEqual(CATALOGUE_COACHING);
});
