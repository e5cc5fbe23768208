import type { ApiErrorCode } from '../../schemas/api';

/** `unreachable` means no connection, or no response in time. */
export type ServerErrorCode = ApiErrorCode | 'unreachable';

export class ServerError extends Error {
  readonly code: ServerErrorCode;

  constructor(code: ServerErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ServerError';
    this.code = code;
  }
}

export function isServerError(error: unknown, code: ServerErrorCode): boolean {
  return error instanceof ServerError && error.code === code;
}
