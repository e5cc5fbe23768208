import type { ReactElement } from 'react';

import { Button } from './ui';
import { useAppStore } from '../hooks/useAppContext';

/** Ends the upload queue's pause. */
export function TryNowButton(): ReactElement {
  const restartQueue = useAppStore('uploads', (state) => state.restartQueue);
  return <Button variant="outlined" icon="refresh" label="Try now" onPress={restartQueue} />;
}
