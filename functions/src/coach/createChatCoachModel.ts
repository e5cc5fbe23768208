import OpenAI from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import type { ChatCompletionContentPart } from 'openai/resources';
import { z } from 'zod';

import { CoachResponseError, type CoachModel } from './CoachModel';
import { describeKick, SYSTEM_PROMPT } from './coachPrompt';
import { OBSERVATION_CATALOGUE } from '../../../domain/observations/catalogue';
import {
  createObservations,
  MAX_OBSERVATION_COUNT,
} from '../../../domain/observations/createObservations';
import type { CoachModelSettings } from '../settings';

/** Several times the longest valid response. */
const MAX_COMPLETION_TOKENS = 200;

/** Has only enumerations and numbers, so that no text of the model's can reach a kicker. */
const coachResponseSchema = z.strictObject({
  observations: z
    .array(
      z.strictObject({
        id: z.enum(OBSERVATION_CATALOGUE.map(({ id }) => id)),
        tMs: z.number(),
      }),
    )
    .max(MAX_OBSERVATION_COUNT),
});

/** `video_url` is an extension of video-capable servers, which the client's types lack. */
function createVideoPart(url: string): ChatCompletionContentPart {
  return { type: 'video_url', video_url: { url } } as unknown as ChatCompletionContentPart;
}

export function createChatCoachModel(settings: CoachModelSettings): CoachModel {
  const client = new OpenAI({
    baseURL: settings.COACH_MODEL_URL,
    apiKey: settings.COACH_MODEL_API_KEY,
    // A retry could pay twice, and the client's wait for Retry-After ignores the abort signal.
    maxRetries: 0,
    // The client's own log can hold the request body, and so the signed URL.
    logLevel: 'off',
  });

  return {
    async observeKick(request, signal) {
      const { choices } = await client.chat.completions.parse(
        {
          model: settings.COACH_MODEL_NAME,
          max_completion_tokens: MAX_COMPLETION_TOKENS,
          temperature: 0,
          response_format: zodResponseFormat(coachResponseSchema, 'coaching'),
          messages: [
            { role: 'system', content: SYSTEM_PROMPT },
            {
              role: 'user',
              content: [
                createVideoPart(request.clipUrl),
                { type: 'text', text: describeKick(request) },
              ],
            },
          ],
        },
        { signal },
      );
      const message = choices.at(0)?.message;
      if (!message?.parsed) throw new CoachResponseError(message?.refusal ? 'refusal' : 'empty');
      return createObservations(message.parsed.observations, request);
    },
  };
}
