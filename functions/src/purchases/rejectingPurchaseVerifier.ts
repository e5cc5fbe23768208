import type { PurchaseVerifier } from './PurchaseVerifier';

/** Fails closed: no store is integrated, so no receipt can be genuine. */
export const rejectingPurchaseVerifier: PurchaseVerifier = {
  verifyReceipt: async () => null,
};
