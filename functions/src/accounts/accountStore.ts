import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { VerifiedAccount } from './Caller';
import { COLLECTIONS } from '../collections';
import type { Purchase } from '../purchases/PurchaseVerifier';

interface AccountUpdate {
  account: VerifiedAccount;
  purchase: Purchase;
  nowMs: number;
}

/** Reads before it writes, so call it before any other write of `transaction`. */
export async function saveAccountRecords(
  firestore: Firestore,
  transaction: Transaction,
  { account, purchase, nowMs }: AccountUpdate,
): Promise<void> {
  const now = new Date(nowMs).toISOString();
  const accountReference = firestore.collection(COLLECTIONS.accounts).doc(account.userId);
  const { exists } = await transaction.get(accountReference);
  if (!exists) transaction.create(accountReference, { ...account, createdAt: now });
  transaction.set(firestore.collection(COLLECTIONS.entitlements).doc(account.userId), {
    productId: purchase.productId,
    expiresAt: purchase.expiresAt,
    recordedAt: now,
  });
}

export async function deleteAccountRecords(firestore: Firestore, userId: string): Promise<void> {
  await firestore
    .batch()
    .delete(firestore.collection(COLLECTIONS.accounts).doc(userId))
    .delete(firestore.collection(COLLECTIONS.entitlements).doc(userId))
    .commit();
}
