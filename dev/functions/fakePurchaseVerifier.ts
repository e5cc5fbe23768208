import type { PurchaseVerifier } from '../../functions/src/purchases/PurchaseVerifier';
import { parseFakeReceipt } from '../standIns/fakeReceipt';

export const fakePurchaseVerifier: PurchaseVerifier = {
  verifyReceipt: async (receipt) => parseFakeReceipt(receipt),
};
