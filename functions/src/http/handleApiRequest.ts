import type { z } from 'zod';

import {
  API_ERROR_STATUSES,
  deletionRequestSchema,
  isSizeLimitIssue,
  jobRequestSchema,
  MAX_BODY_BYTE_COUNT,
  submissionSchema,
  uploadRequestSchema,
  type ApiFunctionName,
  type ErrorResponse,
} from '../../../schemas/api';
import type { Caller } from '../accounts/Caller';
import { deleteAccount } from '../accounts/deleteAccount';
import { DeletedAccountError, identifyCaller } from '../accounts/identifyCaller';
import { ApiError } from '../ApiError';
import type { Dependencies } from '../Dependencies';
import { cancelUpload } from '../jobs/cancelUpload';
import { createUpload } from '../jobs/createUpload';
import { getResult } from '../jobs/getResult';
import { submitKick } from '../jobs/submitKick';
import { summarizeError } from '../logging';

/** A validation message can quote the request, as when it lists unknown keys. */
const MAX_MESSAGE_LENGTH = 300;

interface ApiRequest {
  method: string;
  body: unknown;
  bodyByteCount: number;
  getHeader: (name: string) => string | undefined;
}

interface ApiResponse {
  status: number;
  body: object;
}

type Operation<Body> = (
  dependencies: Dependencies,
  caller: Caller,
  body: Body,
) => Promise<object | void>;

function bindSchema<Body>(schema: z.ZodType<Body>, operation: Operation<Body>): Operation<unknown> {
  return (dependencies, caller, body) => {
    const parsed = schema.safeParse(body);
    if (parsed.success) return operation(dependencies, caller, parsed.data);
    const [issue] = parsed.error.issues;
    const code = isSizeLimitIssue(issue) ? 'too_large' : 'invalid_request';
    throw new ApiError(code, `${['body', ...issue.path].join('.')}: ${issue.message}.`);
  };
}

const OPERATIONS: Record<ApiFunctionName, Operation<unknown>> = {
  createUpload: bindSchema(uploadRequestSchema, createUpload),
  submitKick: bindSchema(submissionSchema, submitKick),
  getResult: bindSchema(jobRequestSchema, getResult),
  cancelUpload: bindSchema(jobRequestSchema, cancelUpload),
  deleteAccount: bindSchema(deletionRequestSchema, deleteAccount),
};

function validateEnvelope({ method, bodyByteCount }: ApiRequest): void {
  if (method !== 'POST') throw new ApiError('invalid_request', `Expected POST, not ${method}.`);
  if (bodyByteCount > MAX_BODY_BYTE_COUNT) {
    throw new ApiError('too_large', `body: Expected at most ${MAX_BODY_BYTE_COUNT} bytes.`);
  }
}

function toErrorResponse({ code, message, usage }: ErrorResponse['error']): ApiResponse {
  const error = { code, message: message.slice(0, MAX_MESSAGE_LENGTH), usage };
  return { status: API_ERROR_STATUSES[code], body: { error } };
}

/** Never rejects: every failure becomes a typed error response. */
export async function handleApiRequest(
  dependencies: Dependencies,
  name: ApiFunctionName,
  request: ApiRequest,
): Promise<ApiResponse> {
  try {
    validateEnvelope(request);
    const caller = await identifyCaller(dependencies.auth, request.getHeader);
    const body = await OPERATIONS[name](dependencies, caller, request.body);
    return { status: 200, body: body ?? {} };
  } catch (error) {
    const isRepeatedDeletion = name === 'deleteAccount' && error instanceof DeletedAccountError;
    if (isRepeatedDeletion) return { status: 200, body: {} };
    if (error instanceof ApiError) return toErrorResponse(error);
    dependencies.logger.error(`${name} failed.`, summarizeError(error));
    return toErrorResponse({ code: 'unavailable', message: `${name} failed. Repeat the call.` });
  }
}
