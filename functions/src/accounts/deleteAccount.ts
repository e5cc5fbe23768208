import { deleteAccountRecords } from './accountStore';
import type { Caller } from './Caller';
import { isUserNotFound } from './identifyCaller';
import { ApiError } from '../ApiError';
import type { Dependencies } from '../Dependencies';
import { getJobReference, listJobIds } from '../jobs/jobStore';

/** Usage counts stay until they expire, so that deleting an account resets no limit. */
export async function deleteAccount(
  { auth, clipStorage, firestore }: Dependencies,
  { account, ownerIds }: Caller,
): Promise<void> {
  if (!account) throw new ApiError('unauthenticated', 'deleteAccount requires an ID token.');

  const jobIds = await listJobIds(firestore, ownerIds);
  await Promise.all(
    jobIds.map(async (jobId) => {
      await clipStorage.deleteClip(jobId);
      await getJobReference(firestore, jobId).delete();
    }),
  );
  await deleteAccountRecords(firestore, account.userId);

  // Last, so that the caller can still authenticate to repeat a call that failed above.
  await auth.deleteUser(account.userId).catch((error: unknown) => {
    if (!isUserNotFound(error)) throw error;
  });
}
