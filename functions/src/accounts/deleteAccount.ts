import { deleteAccountRecords } from './accountStore';
import type { Caller } from './Caller';
import { isUserNotFound } from './identifyCaller';
import type { AppleAuthorization, DeletionRequest, DeletionResponse } from '../../../schemas/api';
import { ApiError } from '../ApiError';
import type { Dependencies } from '../Dependencies';
import { getJobReference, listJobIds } from '../jobs/jobStore';
import { summarizeError } from '../logging';

/** Never rejects: an account must be deleted even when its authorization cannot be revoked. */
async function revokeAppleAuthorization(
  { appleAuthorizations, logger }: Dependencies,
  authorization: AppleAuthorization,
): Promise<boolean> {
  try {
    await appleAuthorizations.revokeAuthorization(authorization);
    return true;
  } catch (error) {
    logger.error('The Apple authorization was not revoked.', summarizeError(error));
    return false;
  }
}

/** Usage counts stay until they expire, so that deleting an account resets no limit. */
export async function deleteAccount(
  dependencies: Dependencies,
  { account, ownerIds }: Caller,
  { appleAuthorization }: DeletionRequest,
): Promise<DeletionResponse> {
  const { auth, clipStorage, firestore, getNowMs } = dependencies;
  if (!account) throw new ApiError('unauthenticated', 'deleteAccount requires an ID token.');

  // First, so that its tombstone admits no job after the query below.
  await deleteAccountRecords(firestore, account.userId, getNowMs());
  const jobIds = await listJobIds(firestore, ownerIds);
  await Promise.all(
    jobIds.map(async (jobId) => {
      await clipStorage.deleteClip(jobId);
      await getJobReference(firestore, jobId).delete();
    }),
  );
  const isAppleRevoked =
    appleAuthorization && (await revokeAppleAuthorization(dependencies, appleAuthorization));

  // Last, so that the caller can still authenticate to repeat a call that failed above.
  await auth.deleteUser(account.userId).catch((error: unknown) => {
    if (!isUserNotFound(error)) throw error;
  });
  return { isAppleRevoked };
}
