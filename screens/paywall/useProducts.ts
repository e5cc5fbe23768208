import { useEffect, useState } from 'react';

import { useAppStore, useServices } from '../../hooks/useAppContext';
import { STORE_TIMEOUT_MS, type Product } from '../../services/billing/BillingService';
import { withTimeout } from '../../utils/withTimeout';

interface ProductListing {
  /** Null while loading; empty when the store is unavailable. */
  products: Product[] | null;
  reloadProducts: () => void;
}

/** Also reloads when the connection changes. */
export function useProducts(): ProductListing {
  const { billing } = useServices();
  const isOnline = useAppStore('device', (state) => state.isOnline);
  const [products, setProducts] = useState<Product[] | null>(null);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void withTimeout(billing.getProducts(), STORE_TIMEOUT_MS)
      .catch(() => [])
      .then((loadedProducts) => isCurrent && setProducts(loadedProducts));
    return () => {
      isCurrent = false;
    };
  }, [billing, isOnline, reloadCount]);

  function reloadProducts(): void {
    setProducts(null);
    setReloadCount(reloadCount + 1);
  }

  return { products, reloadProducts };
}
