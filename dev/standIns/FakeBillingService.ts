import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { z } from 'zod';

import { createFakeReceipt } from './fakeReceipt';
import type {
  BillingService,
  Product,
  PurchaseResult,
  StoreEntitlement,
} from '../../services/billing/BillingService';
import type { Services } from '../../services/Services';

const PURCHASE_KEY = 'fakeBilling.purchase';

const PRODUCTS: Product[] = [
  { id: 'uprights.weekly', period: 'weekly', price: '$4.99' },
  { id: 'uprights.monthly', period: 'monthly', price: '$14.99' },
  { id: 'uprights.annual', period: 'annual', price: '$79.99' },
];

const PERIOD_DURATIONS: Record<Product['period'], Duration> = {
  weekly: { weeks: 1 },
  monthly: { months: 1 },
  annual: { years: 1 },
};

const purchaseSchema = z.object({
  purchaseId: z.string(),
  productId: z.string(),
  expiresAt: z.iso.datetime(),
  willRenew: z.boolean(),
  needsRestore: z.boolean(),
  /** A real store has its own clock: setting the phone's back revives no subscription. */
  hasEnded: z.boolean().optional(),
});
type Purchase = z.infer<typeof purchaseSchema>;

type Dependencies = Pick<Services, 'clock' | 'connectivity' | 'keyValueStore' | 'createUuid'>;

function addPeriod(start: Date | string, productId: string): string {
  const product = PRODUCTS.find(({ id }) => id === productId);
  if (!product) throw new Error(`productId "${productId}" is not a product of the fake store.`);
  return add(start, PERIOD_DURATIONS[product.period]).toISOString();
}

/** An app store that charges nothing. A purchase survives a restart and renews until cancelled. */
export class FakeBillingService implements BillingService {
  private isOnline = true;
  private readonly scriptedStatuses: ('cancelled' | 'error')[] = [];

  constructor(private readonly dependencies: Dependencies) {
    dependencies.connectivity.subscribe((isOnline) => (this.isOnline = isOnline));
  }

  /** The next purchase ends with `status`. Calls queue up. */
  scriptPurchase(status: 'cancelled' | 'error'): void {
    this.scriptedStatuses.push(status);
  }

  /** The subscription ends with its current period. */
  async cancelRenewal(): Promise<void> {
    const purchase = await this.readPurchase();
    if (purchase) await this.writePurchase({ ...purchase, willRenew: false });
  }

  /** Adds a purchase made on another phone, which only `restore` finds. */
  async addRestorablePurchase(productId: string): Promise<void> {
    await this.writePurchase({ ...this.createPurchase(productId), needsRestore: true });
  }

  async getProducts(): Promise<Product[]> {
    this.assertOnline();
    return PRODUCTS;
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    const status = this.isOnline ? this.scriptedStatuses.shift() : 'error';
    if (status) return { status };
    const purchase = this.createPurchase(productId);
    await this.writePurchase(purchase);
    return { status: 'success', entitlement: this.toEntitlement(purchase) };
  }

  async restore(): Promise<StoreEntitlement | null> {
    this.assertOnline();
    const purchase = await this.readPurchase();
    if (purchase) await this.writePurchase({ ...purchase, needsRestore: false });
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement | null> {
    this.assertOnline();
    const purchase = await this.readPurchase();
    return purchase && !purchase.needsRestore ? this.toEntitlement(purchase) : null;
  }

  private assertOnline(): void {
    if (!this.isOnline) throw new Error('FakeBillingService is unreachable while offline.');
  }

  private hasExpired({ expiresAt, hasEnded }: Purchase): boolean {
    return hasEnded || Date.parse(expiresAt) <= this.dependencies.clock.getNow().getTime();
  }

  private createPurchase(productId: string): Purchase {
    const { clock, createUuid } = this.dependencies;
    const expiresAt = addPeriod(clock.getNow(), productId);
    return { purchaseId: createUuid(), productId, expiresAt, willRenew: true, needsRestore: false };
  }

  private toEntitlement(purchase: Purchase): StoreEntitlement {
    const { purchaseId, productId, expiresAt } = purchase;
    const receipt = createFakeReceipt({ purchaseId, productId, expiresAt });
    return { productId, active: !this.hasExpired(purchase), expiresAt, receipt };
  }

  /** The stored purchase, renewed up to the clock's time. */
  private async readPurchase(): Promise<Purchase | null> {
    const text = await this.dependencies.keyValueStore.getItem(PURCHASE_KEY);
    if (text === null) return null;
    const purchase = purchaseSchema.parse(JSON.parse(text));
    while (purchase.willRenew && this.hasExpired(purchase)) {
      purchase.expiresAt = addPeriod(purchase.expiresAt, purchase.productId);
    }
    if (this.hasExpired(purchase)) await this.writePurchase({ ...purchase, hasEnded: true });
    return purchase;
  }

  private writePurchase(purchase: Purchase): Promise<void> {
    return this.dependencies.keyValueStore.setItem(PURCHASE_KEY, JSON.stringify(purchase));
  }
}
