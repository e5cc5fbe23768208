import { useState } from 'react';

import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';

export const PURCHASE_ERROR_MESSAGE = 'Purchase could not be completed';

export function usePurchase(): AsyncAction<[productId: string]> & { hasFailed: boolean } {
  const purchaseProduct = useAppStore('entitlement', (state) => state.purchaseProduct);
  const reopenAccountChoice = useAppStore('account', (state) => state.reopenAccountChoice);
  const [hasFailed, setHasFailed] = useState(false);

  const action = useAsyncAction(async (productId: string) => {
    setHasFailed(false);
    reopenAccountChoice();
    setHasFailed((await purchaseProduct(productId)) === 'error');
  }, PURCHASE_ERROR_MESSAGE);

  return { ...action, hasFailed };
}
