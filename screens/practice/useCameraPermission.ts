import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useAppContext';

/** Asks once, and looks again when the user returns from Settings. Null until the answer. */
export function useCameraPermission(): boolean | null {
  const { clock, liveCamera } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    liveCamera.requestPermission().then(setIsGranted, () => setIsGranted(false));
    return clock.subscribeToResume(() => setIsGranted(liveCamera.hasPermission()));
  }, [clock, liveCamera]);

  return isGranted;
}
