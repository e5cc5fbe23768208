import { useEffect, useState } from 'react';

import { useAppStore, useServices } from '../../hooks/useAppContext';
import type { StorageUse } from '../../repositories/kicks/kickFiles';

/** Null until the first measurement. It is repeated when kicks or recordings change. */
export function useStorageUse(): StorageUse | null {
  const { crashReporter } = useServices();
  const measureStorage = useAppStore('kicks', (state) => state.measureStorage);
  const summary = useAppStore('kicks', (state) => state.summary);
  const recordings = useAppStore('kicks', (state) => state.recordings);
  const [storageUse, setStorageUse] = useState<StorageUse | null>(null);

  useEffect(() => {
    let isCurrent = true;
    measureStorage().then(
      (measuredUse) => isCurrent && setStorageUse(measuredUse),
      (error) => crashReporter.reportError(error, 'measure storage'),
    );
    return () => {
      isCurrent = false;
    };
  }, [measureStorage, summary, recordings, crashReporter]);

  return storageUse;
}
