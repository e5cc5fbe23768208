import { isSubmitted } from './job';
import { getOwnedJob, transitionJob } from './jobStore';
import type { JobRequest } from '../../../schemas/api';
import type { Caller } from '../accounts/Caller';
import type { Dependencies } from '../Dependencies';

/** A job that is being scored keeps its reservation, because its model call is already paid. */
export async function cancelUpload(
  dependencies: Dependencies,
  caller: Caller,
  { jobId }: JobRequest,
): Promise<void> {
  const { clipStorage, firestore, getNowMs } = dependencies;
  const job = await getOwnedJob(dependencies, caller, jobId);
  if (!isSubmitted(job, getNowMs())) await transitionJob(firestore, job, { status: 'failed' });
  await clipStorage.deleteClip(jobId);
}
