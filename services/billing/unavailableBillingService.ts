import type { BillingService } from './BillingService';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('This build has no BillingService that reaches an app store.'));
}

/** Sells nothing and grants nothing. docs/accounts.md describes how to connect a store. */
export const unavailableBillingService: BillingService = {
  getProducts: rejectAsUnavailable,
  purchase: async () => ({ status: 'error' }),
  restore: rejectAsUnavailable,
  // A rejection would leave a cached entitlement in force; null ends it.
  getEntitlement: async () => null,
};
