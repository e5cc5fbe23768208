import { z } from 'zod';

const RECEIPT_PREFIX = 'uprights-fake-receipt:';

const fakePurchaseSchema = z.object({
  purchaseId: z.string().min(1),
  productId: z.string().min(1),
  expiresAt: z.iso.datetime({ offset: true }),
});
type FakePurchase = z.infer<typeof fakePurchaseSchema>;

/** A receipt that only the dev entry of the functions accepts. */
export function createFakeReceipt(purchase: FakePurchase): string {
  return RECEIPT_PREFIX + JSON.stringify(purchase);
}

/** Returns null unless `receipt` came from `createFakeReceipt`. */
export function parseFakeReceipt(receipt: string): FakePurchase | null {
  if (!receipt.startsWith(RECEIPT_PREFIX)) return null;
  try {
    return fakePurchaseSchema.parse(JSON.parse(receipt.slice(RECEIPT_PREFIX.length)));
  } catch {
    return null;
  }
}
