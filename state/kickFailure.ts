import { isStorageFull } from '../repositories/kickFiles';
import type { KickErrorCode } from '../schemas/kick';
import { isServerError } from '../services/server/ServerError';
import type { Services } from '../services/Services';

/** A step of the pipeline failed for a known cause. */
export class KickFailedError extends Error {
  readonly code: KickErrorCode;

  constructor(code: KickErrorCode, options?: ErrorOptions) {
    super(`The kick failed with code "${code}".`, options);
    this.name = 'KickFailedError';
    this.code = code;
  }
}

/**
 * Reports an error of unknown cause. The native libraries have no common code for a full disk, so
 * the free space decides.
 */
export async function diagnoseError(
  { fileStore, crashReporter }: Services,
  error: unknown,
  defaultCode: KickErrorCode,
): Promise<KickErrorCode> {
  if (error instanceof KickFailedError) return error.code;
  if (isServerError(error, 'too_large')) return 'too_large';
  if (await isStorageFull(fileStore)) return 'storage_full';
  crashReporter.reportError(error, defaultCode);
  return isServerError(error, 'invalid_request') ? 'invalid_request' : defaultCode;
}
