import { deriveId } from '../deriveId';

export interface VerifiedAccount {
  userId: string;
  provider: 'apple' | 'google';
}

export interface Caller {
  /** Null for a guest. */
  account: VerifiedAccount | null;
  /** Derived from the device identifier; the same before and after signing in. */
  installationId: string;
  /** Whose daily limit applies: the account's, or a guest's installation's. */
  usageId: string;
  /** Every identity that the caller has proven. */
  ownerIds: string[];
}

export function createCaller(deviceId: string, account: VerifiedAccount | null): Caller {
  const installationId = deriveId('device', deviceId.toLowerCase());
  const usageId = account ? deriveId('user', account.userId) : installationId;
  return { account, installationId, usageId, ownerIds: [...new Set([usageId, installationId])] };
}
