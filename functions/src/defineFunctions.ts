import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  onRequest,
  type HttpsFunction,
  type HttpsOptions,
  type Request,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { deleteExpiredData } from './deleteExpiredData';
import type { Adapters, Dependencies } from './Dependencies';
import { CLEANUP_INTERVAL_MS, FUNCTION_TIMEOUT_MS, MINUTE_MS, SECOND_MS } from './durations';
import { getAppleRedirectUrl } from './http/appleSignInRelay';
import { handleApiRequest } from './http/handleApiRequest';
import type { ApiFunctionName } from '../../schemas/api';

interface EntryOptions extends Pick<HttpsOptions, 'secrets'> {
  /** Called for each invocation; `request` is absent for a scheduled one. */
  getAdapters: (request?: Request) => Adapters;
}

interface CloudFunctions extends Record<ApiFunctionName, HttpsFunction> {
  relayAppleSignIn: HttpsFunction;
  runCleanup: ScheduleFunction;
}

const HTTP_OPTIONS: HttpsOptions = {
  invoker: 'public',
  timeoutSeconds: FUNCTION_TIMEOUT_MS / SECOND_MS,
  // Room for `concurrency` bodies of the largest size, raw and parsed.
  memory: '1GiB',
  concurrency: 40,
  maxInstances: 50,
};

export function defineFunctions({ getAdapters, secrets = [] }: EntryOptions): CloudFunctions {
  const app = initializeApp();

  function getDependencies(request?: Request): Dependencies {
    const firebase = { auth: getAuth(app), firestore: getFirestore(app), logger };
    return { ...getAdapters(request), ...firebase, getNowMs: Date.now };
  }

  function defineApiFunction(name: ApiFunctionName): HttpsFunction {
    return onRequest({ ...HTTP_OPTIONS, secrets }, async (request, response) => {
      const { status, body } = await handleApiRequest(getDependencies(request), name, {
        method: request.method,
        body: request.body,
        // `rawBody` is undefined for a request without a body, whatever its type says.
        bodyByteCount: request.rawBody?.byteLength ?? 0,
        getHeader: (headerName) => request.get(headerName),
      });
      response.status(status).json(body);
    });
  }

  return {
    createUpload: defineApiFunction('createUpload'),
    submitKick: defineApiFunction('submitKick'),
    getResult: defineApiFunction('getResult'),
    cancelUpload: defineApiFunction('cancelUpload'),
    deleteAccount: defineApiFunction('deleteAccount'),

    relayAppleSignIn: onRequest(HTTP_OPTIONS, (request, response) => {
      response.set('Cache-Control', 'no-store');
      if (request.method === 'POST') response.redirect(303, getAppleRedirectUrl(request.body));
      else response.set('Allow', 'POST').sendStatus(405);
    }),

    runCleanup: onSchedule(
      {
        schedule: `every ${CLEANUP_INTERVAL_MS / MINUTE_MS} minutes`,
        timeoutSeconds: 540,
        memory: '512MiB',
        secrets,
      },
      () => deleteExpiredData(getDependencies()),
    ),
  };
}
