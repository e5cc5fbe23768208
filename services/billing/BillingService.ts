/** For the requests that show no store interface: `getProducts` and `getEntitlement`. */
export const STORE_TIMEOUT_MS = 10_000;

export interface Product {
  id: string;
  period: 'weekly' | 'monthly' | 'annual';
  /** As the store formats it, with the currency. */
  price: string;
}

export interface StoreEntitlement {
  productId: string;
  active: boolean;
  /** ISO 8601. */
  expiresAt: string;
  /** The store's proof of purchase, which the server's `PurchaseVerifier` checks. */
  receipt: string;
}

export type PurchaseResult =
  | { status: 'success'; entitlement: StoreEntitlement }
  | { status: 'cancelled' }
  | { status: 'error' };

/** The app store. Methods other than `purchase` reject when the store cannot be reached. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Resolves with null when the store account has no purchase. */
  restore(): Promise<StoreEntitlement | null>;
  /** Resolves with null when this installation has no purchase. */
  getEntitlement(): Promise<StoreEntitlement | null>;
}
