import type { KickServices } from './KickContext';
import { isStorageFull } from '../../repositories/kicks/kickFiles';
import type { KickErrorCode } from '../../schemas/kick';
import { ServerError, type ServerErrorCode } from '../../services/server/ServerError';

/** A step of the pipeline failed for a known cause. */
export class KickFailedError extends Error {
  readonly code: KickErrorCode;

  constructor(code: KickErrorCode, options?: ErrorOptions) {
    super(`The kick failed with code "${code}".`, options);
    this.name = 'KickFailedError';
    this.code = code;
  }
}

function toKickErrorCode(code: ServerErrorCode): KickErrorCode {
  switch (code) {
    case 'clip_missing':
    case 'job_not_found':
    case 'store_unreachable':
    case 'unreachable':
      return 'upload_failed';
    case 'session_ended':
      return 'unauthenticated';
    default:
      return code;
  }
}

/**
 * Reports an error of unknown cause. The native libraries have no common code for a full disk, so
 * the free space decides.
 */
export async function diagnoseError(
  { fileStore, crashReporter }: KickServices,
  error: unknown,
  defaultCode: KickErrorCode,
): Promise<KickErrorCode> {
  if (error instanceof KickFailedError) return error.code;
  if (error instanceof ServerError) {
    if (error.code === 'invalid_request') crashReporter.reportError(error, 'send kick');
    return toKickErrorCode(error.code);
  }
  if (await isStorageFull(fileStore)) return 'storage_full';
  crashReporter.reportError(error, defaultCode);
  return defaultCode;
}
