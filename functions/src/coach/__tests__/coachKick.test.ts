import {
  createCompletionResponder,
  createErrorResponder,
  setUpMockChatServer,
  VALID_RESPONSE,
} from './mockChatServer';
import { createObservedKick } from '../../../../domain/observations/__tests__/createObservedKick';
import { coachKick } from '../coachKick';

const REQUEST = createObservedKick({ clipUrl: 'https://clips.test/job-1?signature=abc' });
const MODEL_TEXT = 'Kick through the pain.';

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

test('sends no answer but the style, and no candidate that contradicts a verdict', async () => {
  const [, { content }] = (await captureRequest()).body.messages;
  const { candidates, ...kick } = JSON.parse(content.find(({ type }) => type === 'text').text);
  const candidateIds = candidates.map(({ id }) => id);

  expect(kick).toEqual({ foot: 'right', style: 'soccer', eventsMs: REQUEST.eventsMs });
  expect(candidateIds).toContain('head_up_early');
  expect(candidateIds).not.toContain('falling_away');
});

test('asks for strict structured output whose only values are an enumeration and a number', async () => {
  const { strict, schema } = (await captureRequest()).body.response_format.json_schema;
  const { items, maxItems } = schema.properties.observations;

  expect([strict, Object.keys(schema.properties), maxItems]).toEqual([true, ['observations'], 2]);
  expect(items.properties).toEqual({
    id: { type: 'string', enum: expect.arrayContaining(['head_up_early']) },
    tMs: { type: 'number' },
  });
});

test('returns the selected entries of the catalogue', async () => {
  expect(await requestCoaching()).toMatchObject([
    { kind: 'fault', title: 'Head up early', drillId: 'no_step_kicks' },
    { kind: 'strength', title: 'Ankle locked', drillId: 'sweet_spot_taps' },
  ]);
});

test('an empty selection is a valid response', async () => {
  server.respond = createContentResponder({ observations: [] });
  expect(await requestCoaching()).toEqual([]);
});

test.each([
  ['a field of its own', { summary: MODEL_TEXT }],
  ['an id', { observations: [{ id: MODEL_TEXT, tMs: 0 }] }],
  ['a time', { observations: [{ id: 'head_up_early', tMs: MODEL_TEXT }] }],
  ['a cue', { observations: [{ id: 'head_up_early', tMs: 0, cue: MODEL_TEXT }] }],
])('a response with text as %s is discarded', async (_, fields) => {
  server.respond = createContentResponder(fields);
  expect(await requestCoaching()).toBeNull();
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
  ['a score field', createContentResponder({ overallScore: 99 }), { errorType: 'ZodError' }],
  ['a dropped connection', (response) => response.destroy(), { errorType: 'APIConnectionError' }],
])('after %s, returns null, logs why and does not retry', async (_, respond, expectedLog) => {
  server.respond = respond;
  expect(await requestCoaching()).toBeNull();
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
  expect(await requestCoaching()).toBeNull();
});
