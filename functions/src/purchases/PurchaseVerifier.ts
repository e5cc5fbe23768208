export interface Purchase {
  /** The same for every renewal, restore and device of one subscription. */
  purchaseId: string;
  productId: string;
  /** The end of the paid period, in ISO 8601. */
  expiresAt: string;
}

export interface PurchaseVerifier {
  /**
   * Resolves with null for a receipt that is forged, refunded or another app's. Rejects when the
   * store cannot be reached.
   */
  verifyReceipt(receipt: string): Promise<Purchase | null>;
}
