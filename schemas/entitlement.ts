import { z } from 'zod';

/** The store's last answer about the subscription. */
export const entitlementSchema = z.object({
  productId: z.string(),
  active: z.boolean(),
  expiresAt: z.iso.datetime({ offset: true }),
  lastVerifiedAt: z.iso.datetime(),
  receipt: z.string(),
  /** Set once the clock has passed the grace period, so that setting it back unlocks nothing. */
  hasGraceEnded: z.boolean().optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
