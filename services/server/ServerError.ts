import type { ApiErrorCode, DailyUsage } from '../../schemas/api';

/** `unreachable` means that no HTTP response arrived in time. A gateway's error is `unavailable`. */
export type ServerErrorCode = ApiErrorCode | 'unreachable';

export class ServerError extends Error {
  readonly code: ServerErrorCode;
  /** The server's count, with `daily_limit_reached`. */
  readonly usage?: DailyUsage;

  constructor(
    code: ServerErrorCode,
    message: string,
    options?: ErrorOptions & { usage?: DailyUsage },
  ) {
    super(message, options);
    this.name = 'ServerError';
    this.code = code;
    this.usage = options?.usage;
  }
}

export function isServerError(error: unknown, code: ServerErrorCode): boolean {
  return error instanceof ServerError && error.code === code;
}
