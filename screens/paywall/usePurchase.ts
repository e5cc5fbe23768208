import { useState } from 'react';

import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';

export const PURCHASE_ERROR_MESSAGE = 'Purchase could not be completed';

interface PurchaseAction extends AsyncAction<[productId: string]> {
  /** The product whose purchase last ended in a store error. */
  failedProductId: string | null;
}

export function usePurchase(): PurchaseAction {
  const purchaseProduct = useAppStore('entitlement', (state) => state.purchaseProduct);
  const reopenAccountChoice = useAppStore('account', (state) => state.reopenAccountChoice);
  const [failedProductId, setFailedProductId] = useState<string | null>(null);

  const action = useAsyncAction(async (productId: string) => {
    setFailedProductId(null);
    reopenAccountChoice();
    if ((await purchaseProduct(productId)) === 'error') setFailedProductId(productId);
  }, PURCHASE_ERROR_MESSAGE);

  return { ...action, failedProductId };
}
