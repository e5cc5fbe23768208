export type ServerErrorCode =
  /** No connection, or no response in time. */
  | 'unreachable'
  | 'unauthenticated'
  | 'not_entitled'
  | 'daily_limit_reached'
  | 'too_many_attempts'
  /** Unknown, expired or another caller's. Start again with `createUpload`. */
  | 'job_not_found'
  | 'clip_missing'
  | 'too_large'
  | 'invalid_request'
  | 'unavailable';

export class ServerError extends Error {
  readonly code: ServerErrorCode;

  constructor(code: ServerErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ServerError';
    this.code = code;
  }
}
