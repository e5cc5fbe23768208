import { useEffect, useState } from 'react';

import { useAppStore, useServices } from '../../hooks/useAppContext';
import type { Product } from '../../services/billing/BillingService';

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
    void billing
      .getProducts()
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
