import type { KickAnalysis } from '../../schemas/analysis';
import type { Answers } from '../../schemas/profile';
import type { KickResult } from '../../schemas/result';

export interface UploadTarget {
  url: string;
  headers: Record<string, string>;
}

export interface UploadRequest {
  kickId: string;
  clipByteCount: number;
  receipt: string;
  /** Local time minus UTC: -300 in New York in winter. */
  utcOffsetMinutes: number;
}

export interface UploadJob {
  jobId: string;
  /** Null when the server has already scored this kick: call `getResult`. */
  target: UploadTarget | null;
}

export type JobState =
  { status: 'awaiting_submission' | 'scoring' | 'failed' } | { status: 'done'; result: KickResult };

/** The Cloud Functions. Every call is safe to repeat, and rejects only with `ServerError`. */
export interface ServerApi {
  createUpload(request: UploadRequest): Promise<UploadJob>;
  /** Resolves once the server has accepted the kick. */
  submitKick(jobId: string, analysis: KickAnalysis, answers: Answers): Promise<void>;
  getResult(jobId: string): Promise<JobState>;
  /** Deletes the job's clip, and releases its reservation unless it is already scored. */
  cancelUpload(jobId: string): Promise<void>;
  deleteAccount(): Promise<void>;
}
