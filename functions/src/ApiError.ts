import type { ApiErrorCode, DailyUsage } from '../../schemas/api';

/** A refusal whose code, message and usage are sent to the caller. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly usage?: DailyUsage;

  constructor(code: ApiErrorCode, message: string, usage?: DailyUsage) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.usage = usage;
  }
}
