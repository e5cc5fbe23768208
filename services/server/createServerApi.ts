import type { z } from 'zod';

import type { ServerApi } from './ServerApi';
import { ServerError, type ServerErrorCode } from './ServerError';
import type { KickAnalysis } from '../../schemas/analysis';
import {
  deletionResponseSchema,
  DEVICE_ID_HEADER,
  emptyBodySchema,
  errorResponseSchema,
  jobStateSchema,
  uploadJobSchema,
  type ApiFunctionName,
  type Submission,
} from '../../schemas/api';
import type { Answers } from '../../schemas/profile';
import type { AuthService } from '../auth/AuthService';
import { hasErrorCode } from '../auth/hasErrorCode';

interface ServerApiOptions {
  /** The URL under which each function answers at its own name. */
  functionsUrl: string;
  auth: Pick<AuthService, 'getIdToken' | 'getDeviceId'>;
}

interface HttpResponse {
  status: number;
  text: string;
}

/** Each allows for a cold start; `submitKick` also waits for the coach model. */
const TIMEOUTS_MS: Record<ApiFunctionName, number> = {
  createUpload: 20_000,
  submitKick: 45_000,
  getResult: 20_000,
  cancelUpload: 20_000,
  deleteAccount: 45_000,
};

/** For responses that the hosting platform sends in place of a function. */
const PLATFORM_ERROR_CODES: Partial<Record<number, ServerErrorCode>> = {
  400: 'invalid_request',
  413: 'too_large',
};

/** How Firebase Auth rejects the token refresh of an account that is deleted, disabled or revoked. */
const ENDED_SESSION_CODES = [
  'auth/invalid-refresh-token',
  'auth/user-disabled',
  'auth/user-token-expired',
];

async function getHeaders(auth: ServerApiOptions['auth']): Promise<Record<string, string>> {
  const [idToken, deviceId] = await Promise.all([auth.getIdToken(), auth.getDeviceId()]);
  return {
    'Content-Type': 'application/json',
    [DEVICE_ID_HEADER]: deviceId,
    ...(idToken !== null && { Authorization: `Bearer ${idToken}` }),
  };
}

function parseBody<Body>(schema: z.ZodType<Body>, text: string): Body | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

function toServerError(name: ApiFunctionName, { status, text }: HttpResponse): ServerError {
  const error = parseBody(errorResponseSchema, text)?.error;
  if (error) return new ServerError(error.code, error.message, { usage: error.usage });
  const code = PLATFORM_ERROR_CODES[status] ?? 'unavailable';
  return new ServerError(code, `${name} returned HTTP ${status} with an unexpected body.`);
}

/** Leaves out interpolated frames, the ball's flight and a profile's other fields. */
function minimizeSubmission(
  jobId: string,
  { flight, ballTrack, ...analysis }: KickAnalysis,
  answers: Answers,
): Submission {
  const { foot, level, style, makeRangeYd, mainIssue, daysPerWeek, teeHeightIn } = answers;
  return {
    jobId,
    analysis: { ...analysis, frames: analysis.frames.filter((frame) => !frame.isInterpolated) },
    answers: { foot, level, style, makeRangeYd, mainIssue, daysPerWeek, teeHeightIn },
  };
}

export function createServerApi({ functionsUrl, auth }: ServerApiOptions): ServerApi {
  const baseUrl = functionsUrl.replace(/\/$/, '');

  async function postJson(name: ApiFunctionName, body: object): Promise<HttpResponse> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TIMEOUTS_MS[name]);
    try {
      const response = await fetch(`${baseUrl}/${name}`, {
        method: 'POST',
        headers: await getHeaders(auth),
        body: JSON.stringify(body),
        signal: controller.signal,
      });
      return { status: response.status, text: await response.text() };
    } catch (cause) {
      if (ENDED_SESSION_CODES.some((code) => hasErrorCode(cause, code))) {
        throw new ServerError('session_ended', `${name} got no ID token.`, { cause });
      }
      throw new ServerError('unreachable', `${name} got no response.`, { cause });
    } finally {
      clearTimeout(timer);
    }
  }

  async function callFunction<Body>(
    name: ApiFunctionName,
    request: object,
    responseSchema: z.ZodType<Body>,
  ): Promise<Body> {
    const response = await postJson(name, request);
    const body = response.status === 200 ? parseBody(responseSchema, response.text) : null;
    if (body === null) throw toServerError(name, response);
    return body;
  }

  return {
    createUpload: (request) => callFunction('createUpload', request, uploadJobSchema),
    getResult: (jobId) => callFunction('getResult', { jobId }, jobStateSchema),
    async submitKick(jobId, analysis, answers) {
      const submission = minimizeSubmission(jobId, analysis, answers);
      await callFunction('submitKick', submission, emptyBodySchema);
    },
    async cancelUpload(jobId) {
      await callFunction('cancelUpload', { jobId }, emptyBodySchema);
    },
    deleteAccount: (request = {}) => callFunction('deleteAccount', request, deletionResponseSchema),
  };
}
