import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import type { VerifiedAccount } from './Caller';
import { ApiError } from '../ApiError';
import { COLLECTIONS } from '../collections';
import { deriveId } from '../deriveId';
import { TOMBSTONE_RETENTION_MS } from '../durations';
import type { Purchase } from '../purchases/PurchaseVerifier';

interface AccountUpdate {
  account: VerifiedAccount;
  purchase: Purchase;
  nowMs: number;
}

function getReferences(
  firestore: Firestore,
  userId: string,
): Record<'account' | 'entitlement' | 'tombstone', DocumentReference> {
  return {
    account: firestore.collection(COLLECTIONS.accounts).doc(userId),
    entitlement: firestore.collection(COLLECTIONS.entitlements).doc(userId),
    tombstone: firestore.collection(COLLECTIONS.tombstones).doc(deriveId('user', userId)),
  };
}

/**
 * Throws once the account's deletion has begun, which aborts `transaction`. Reads before it writes,
 * so call it before any other write of `transaction`.
 */
export async function saveAccountRecords(
  firestore: Firestore,
  transaction: Transaction,
  { account, purchase: { productId, expiresAt }, nowMs }: AccountUpdate,
): Promise<void> {
  const references = getReferences(firestore, account.userId);
  const [tombstone, entitlement] = await transaction.getAll(
    references.tombstone,
    references.entitlement,
  );
  if (tombstone.exists && nowMs < tombstone.get('expiresAtMs')) {
    // Not `session_ended`: the deletion can still fail and leave the account in use.
    throw new ApiError('unavailable', 'The account is being deleted. Repeat the call.');
  }

  const now = new Date(nowMs).toISOString();
  if (!entitlement.exists) transaction.set(references.account, { ...account, createdAt: now });
  if (entitlement.get('productId') !== productId || entitlement.get('expiresAt') !== expiresAt) {
    transaction.set(references.entitlement, { productId, expiresAt, recordedAt: now });
  }
}

/** The tombstone stops a call whose token was verified earlier from writing the records again. */
export async function deleteAccountRecords(
  firestore: Firestore,
  userId: string,
  nowMs: number,
): Promise<void> {
  const references = getReferences(firestore, userId);
  await firestore
    .batch()
    .set(references.tombstone, { expiresAtMs: nowMs + TOMBSTONE_RETENTION_MS })
    .delete(references.account)
    .delete(references.entitlement)
    .commit();
}
