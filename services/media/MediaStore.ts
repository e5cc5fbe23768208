import type { UploadTarget } from '../server/ServerApi';

export interface ClipUpload {
  uri: string;
  /** From `createUpload`. */
  target: UploadTarget;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Remote storage for the clip of a job. */
export interface MediaStore {
  /** Rejects when the upload fails or stalls, and with `CancelledError` when its signal aborts. */
  put(jobId: string, file: ClipUpload): Promise<void>;
  remove(jobId: string): Promise<void>;
}
