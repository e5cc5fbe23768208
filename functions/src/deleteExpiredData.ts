import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { COLLECTIONS } from './collections';
import type { Dependencies } from './Dependencies';
import { CLIP_RETENTION_MS } from './durations';
import { isWriteConflict } from './jobs/jobStore';
import { summarizeError } from './logging';

type ErrorHandler = (error: unknown) => void;

const PAGE_SIZE = 200;
const EXPIRING_COLLECTIONS = [COLLECTIONS.jobs, COLLECTIONS.tombstones, COLLECTIONS.usage];

/** Goes by the storage's own listing, so that it also finds clips whose job is gone. */
async function deleteExpiredClips(
  { clipStorage, getNowMs }: Dependencies,
  onError: ErrorHandler,
): Promise<void> {
  for await (const { jobId, uploadedAtMs } of clipStorage.listClips()) {
    if (getNowMs() - uploadedAtMs >= CLIP_RETENTION_MS) {
      await clipStorage.deleteClip(jobId).catch(onError);
    }
  }
}

/** Spares a document that a new upload has rewritten since the query. */
async function deleteUnlessChanged({ ref, updateTime }: QueryDocumentSnapshot): Promise<void> {
  await ref.delete({ lastUpdateTime: updateTime }).catch((error: unknown) => {
    if (!isWriteConflict(error)) throw error;
  });
}

async function deleteExpiredDocuments(
  { firestore, getNowMs }: Dependencies,
  collectionName: string,
  onError: ErrorHandler,
): Promise<void> {
  const query = firestore
    .collection(collectionName)
    .where('expiresAtMs', '<=', getNowMs())
    .orderBy('expiresAtMs')
    .select('expiresAtMs')
    .limit(PAGE_SIZE);

  let cursor: QueryDocumentSnapshot | undefined;
  do {
    const { docs } = await (cursor ? query.startAfter(cursor) : query).get();
    await Promise.all(docs.map((snapshot) => deleteUnlessChanged(snapshot).catch(onError)));
    cursor = docs.at(PAGE_SIZE - 1);
  } while (cursor);
}

/** Deletes all that it can, then rejects if anything failed, so that the run shows as failed. */
export async function deleteExpiredData(dependencies: Dependencies): Promise<void> {
  let failureCount = 0;
  const onError: ErrorHandler = (error) => {
    failureCount += 1;
    dependencies.logger.error('A cleanup operation failed.', summarizeError(error));
  };

  await Promise.all([
    deleteExpiredClips(dependencies, onError).catch(onError),
    ...EXPIRING_COLLECTIONS.map((collectionName) =>
      deleteExpiredDocuments(dependencies, collectionName, onError).catch(onError),
    ),
  ]);
  if (failureCount > 0) throw new Error(`Cleanup ended with failureCount=${failureCount}.`);
}
