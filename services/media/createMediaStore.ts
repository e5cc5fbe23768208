import type { ClipUpload, MediaStore } from './MediaStore';
import type { PutFile } from './PutFile';
import { throwIfCancelled } from '../../utils/cancellation';
import type { ServerApi } from '../server/ServerApi';

/** An upload may take any time on a weak signal, as long as it makes progress this often. */
export const STALL_TIMEOUT_MS = 30_000;

interface MediaStoreDependencies {
  putFile: PutFile;
  server: Pick<ServerApi, 'cancelUpload'>;
}

export function createMediaStore({ putFile, server }: MediaStoreDependencies): MediaStore {
  return {
    async put(jobId, upload) {
      throwIfCancelled(upload.signal);
      const { status } = await putWithStallTimeout(putFile, upload);
      if (status < 200 || status > 299) {
        throw new Error(`The upload of job ${jobId} was refused with HTTP status ${status}.`);
      }
    },
    remove: (jobId) => server.cancelUpload(jobId),
  };
}

async function putWithStallTimeout(
  putFile: PutFile,
  { uri, target, signal, onProgress }: ClipUpload,
): ReturnType<PutFile> {
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  signal?.addEventListener('abort', abortUpload);
  let stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);

  function reportProgress(fraction: number): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
    onProgress?.(fraction);
  }

  try {
    return await putFile({ uri, target, signal: controller.signal, onProgress: reportProgress });
  } catch (error) {
    throwIfCancelled(signal);
    if (!controller.signal.aborted) throw error;
    throw new Error(`The upload stalled: it made no progress for ${STALL_TIMEOUT_MS} ms.`);
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortUpload);
  }
}
