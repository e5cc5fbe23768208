import { json } from 'node:stream/consumers';

import { startHttpServer } from '../../../../dev/functions/startHttpServer';
import { createChatCoachModel } from '../createChatCoachModel';

export const VALID_RESPONSE = {
  observations: [
    { id: 'head_up_early', tMs: 640 },
    { id: 'ankle_locked', tMs: 640 },
  ],
};

export function connectCoachModel(serverUrl) {
  return createChatCoachModel({
    COACH_MODEL_URL: `${serverUrl}/v1`,
    COACH_MODEL_NAME: 'test-model',
    COACH_MODEL_API_KEY: 'test-key',
  });
}

function createJsonResponder(status, body, headers) {
  return (response) =>
    response
      .writeHead(status, { 'Content-Type': 'application/json', ...headers })
      .end(JSON.stringify(body));
}

export function createCompletionResponder(message, finishReason = 'stop') {
  return createJsonResponder(200, {
    id: 'chatcmpl-1',
    object: 'chat.completion',
    created: 1_700_000_000,
    model: 'test-model',
    choices: [
      {
        index: 0,
        message: { role: 'assistant', content: null, refusal: null, tool_calls: [], ...message },
        logprobs: null,
        finish_reason: finishReason,
      },
    ],
  });
}

export function createErrorResponder(status, type, headers) {
  const error = { message: 'The request failed.', type, param: null, code: null };
  return createJsonResponder(status, { error }, headers);
}

/** Gives each test a chat-completions server that records `requests` and calls `respond`. */
export function setUpMockChatServer() {
  const mock = { coachModel: undefined, requests: [], respond: undefined, stop: undefined };

  beforeEach(async () => {
    const { url, stop } = await startHttpServer(async (request, response) => {
      mock.requests.push({ url: request.url, headers: request.headers, body: await json(request) });
      mock.respond(response);
    });
    const respond = createCompletionResponder({ content: JSON.stringify(VALID_RESPONSE) });
    Object.assign(mock, { coachModel: connectCoachModel(url), requests: [], respond, stop });
  });
  afterEach(() => mock.stop());

  return mock;
}
