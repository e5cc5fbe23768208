import { getJobState } from './job';
import { getOwnedJob } from './jobStore';
import type { JobRequest, JobState } from '../../../schemas/api';
import type { Caller } from '../accounts/Caller';
import type { Dependencies } from '../Dependencies';

export async function getResult(
  dependencies: Dependencies,
  caller: Caller,
  { jobId }: JobRequest,
): Promise<JobState> {
  const job = await getOwnedJob(dependencies, caller, jobId);
  return getJobState(job, dependencies.getNowMs());
}
