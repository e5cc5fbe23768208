import type { KickAnalysis } from '../../schemas/analysis';
import type {
  DeletionRequest,
  DeletionResponse,
  JobState,
  UploadJob,
  UploadRequest,
} from '../../schemas/api';
import type { Answers } from '../../schemas/profile';

export type {
  DailyUsage,
  JobState,
  UploadJob,
  UploadRequest,
  UploadTarget,
} from '../../schemas/api';

/** The Cloud Functions. Every call is safe to repeat, and rejects only with `ServerError`. */
export interface ServerApi {
  createUpload(request: UploadRequest): Promise<UploadJob>;
  /** Resolves once the server has accepted the kick. */
  submitKick(jobId: string, analysis: KickAnalysis, answers: Answers): Promise<void>;
  getResult(jobId: string): Promise<JobState>;
  /** Deletes the job's clip, and releases its reservation unless it is already scored. */
  cancelUpload(jobId: string): Promise<void>;
  deleteAccount(request?: DeletionRequest): Promise<DeletionResponse>;
}
