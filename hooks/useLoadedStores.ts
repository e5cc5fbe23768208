import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { Services } from '../services/Services';
import { loadStores, type Stores } from '../state/loadStores';

/** Null while the stores load. They stop when the component unmounts. */
export function useLoadedStores(services: Services): Stores | null {
  const [stores, setStores] = useState<Stores | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const controller = new AbortController();
    loadStores(services, controller.signal).then((loadedStores) => {
      if (!controller.signal.aborted) setStores(loadedStores);
    }, showBoundary);
    return () => controller.abort();
  }, [services, showBoundary]);

  return stores;
}
