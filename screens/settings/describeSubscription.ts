import { format } from 'date-fns/format';

import type { EntitlementState } from '../../state/entitlementStore';

export function describeSubscription({
  entitlement,
  status,
}: Pick<EntitlementState, 'entitlement' | 'status'>): string {
  if (!entitlement) return 'Not subscribed';
  if (status === 'ended') return 'Your subscription has ended';
  if (status === 'active') return `Paid through ${format(entitlement.expiresAt, 'MMM d, yyyy')}`;
  return 'Go online to confirm your renewal';
}
