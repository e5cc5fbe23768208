import { useAppStore } from './useAppContext';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import type { RestoreOutcome } from '../state/entitlementStore';
import type { Toast } from '../state/toastStore';

const OUTCOME_TOASTS: Record<RestoreOutcome, Toast> = {
  restored: { message: 'Subscription restored', tone: 'success' },
  not_found: { message: 'No active subscription found for your store account', tone: 'info' },
  unreachable: { message: 'The store couldn’t be reached. Try again later.', tone: 'danger' },
};

export function useRestorePurchases(): AsyncAction<[]> {
  const isEntitled = useAppStore('entitlement', (state) => state.isEntitled);
  const restorePurchases = useAppStore('entitlement', (state) => state.restorePurchases);
  const reopenAccountChoice = useAppStore('account', (state) => state.reopenAccountChoice);
  const showToast = useAppStore('toasts', (state) => state.showToast);

  return useAsyncAction(async () => {
    if (!isEntitled) reopenAccountChoice();
    const { message, tone } = OUTCOME_TOASTS[await restorePurchases()];
    showToast(message, tone);
  }, OUTCOME_TOASTS.unreachable.message);
}
