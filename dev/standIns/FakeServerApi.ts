import type { KickAnalysis } from '../../schemas/analysis';
import {
  submissionSchema,
  type DailyUsage,
  type DeletionRequest,
  type DeletionResponse,
  type JobState,
  type UploadJob,
  type UploadRequest,
} from '../../schemas/api';
import type { Answers } from '../../schemas/profile';
import type { ServerApi } from '../../services/server/ServerApi';
import { ServerError, type ServerErrorCode } from '../../services/server/ServerError';
import { createTestResult } from '../testing/createTestAnalysis';

/**
 * For unit tests only. Its jobs behave as the functions' do, but it has no coach model and checks no
 * receipt, clip or limit.
 */
export class FakeServerApi implements ServerApi {
  /** Clear it to expire every job. */
  readonly jobsById = new Map<string, JobState>();
  /** In the order of scoring. A job's id is its kick's id. */
  readonly scoredKickIds: string[] = [];
  /** While set, every call rejects with it. */
  errorCode: ServerErrorCode | null = null;
  /** While set, it is sent with `createUpload` and with a scripted `daily_limit_reached`. */
  usage?: DailyUsage;
  /** The jobs whose clip the server holds. The fake sees no upload, so a test adds them. */
  readonly uploadedJobIds = new Set<string>();
  isAccountDeleted = false;

  async createUpload({ kickId }: UploadRequest): Promise<UploadJob> {
    this.throwScriptedError();
    const job = { jobId: kickId, usage: this.usage };
    if (this.jobsById.get(kickId)?.status === 'done') return { ...job, target: null };
    this.jobsById.set(kickId, { status: 'awaiting_submission' });
    const target = { url: `memory:///clips/${kickId}`, headers: {} };
    return { ...job, target, hasClip: this.uploadedJobIds.has(kickId) };
  }

  async submitKick(jobId: string, analysis: KickAnalysis, answers: Answers): Promise<void> {
    const { error } = submissionSchema.safeParse({ jobId, analysis, answers });
    if (error) throw new ServerError('invalid_request', error.message);
    const { status } = this.getJob(jobId);
    if (status === 'done') return;
    if (status === 'failed') throw new ServerError('job_not_found', `Job ${jobId} has ended.`);
    const result = createTestResult(analysis.measured, answers, analysis.evidence);
    this.jobsById.set(jobId, { status: 'done', result });
    this.scoredKickIds.push(jobId);
  }

  async getResult(jobId: string): Promise<JobState> {
    return this.getJob(jobId);
  }

  async cancelUpload(jobId: string): Promise<void> {
    if (this.getJob(jobId).status !== 'done') this.jobsById.set(jobId, { status: 'failed' });
  }

  async deleteAccount({ appleAuthorization }: DeletionRequest = {}): Promise<DeletionResponse> {
    this.throwScriptedError();
    this.isAccountDeleted = true;
    return appleAuthorization ? { isAppleRevoked: true } : {};
  }

  private throwScriptedError(): void {
    if (!this.errorCode) return;
    const usage = this.errorCode === 'daily_limit_reached' ? this.usage : undefined;
    throw new ServerError(this.errorCode, `Scripted "${this.errorCode}".`, { usage });
  }

  private getJob(jobId: string): JobState {
    this.throwScriptedError();
    const job = this.jobsById.get(jobId);
    if (!job) throw new ServerError('job_not_found', `Job ${jobId} does not exist.`);
    return job;
  }
}
