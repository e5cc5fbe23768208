import type { ApiErrorCode } from '../../schemas/api';

/** A refusal whose code and message are sent to the caller. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}
