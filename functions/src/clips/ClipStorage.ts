import type { UploadTarget } from '../../../schemas/api';

export const CLIP_CONTENT_TYPE = 'video/mp4';

export interface StoredClip {
  jobId: string;
  uploadedAtMs: number;
}

/** Holds at most one clip for each job. Methods reject when the storage cannot be reached. */
export interface ClipStorage {
  /** A short-lived HTTP PUT target that accepts only this job's clip at exactly `byteCount`. */
  createUploadTarget(jobId: string, byteCount: number): Promise<UploadTarget>;
  /** A short-lived HTTP GET URL. */
  createDownloadUrl(jobId: string): Promise<string>;
  /** Resolves with null when the job has no clip. */
  getByteCount(jobId: string): Promise<number | null>;
  /** Also resolves when the job has no clip. */
  deleteClip(jobId: string): Promise<void>;
  listClips(): AsyncIterable<StoredClip>;
}
