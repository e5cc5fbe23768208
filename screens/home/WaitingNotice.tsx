import type { ReactElement } from 'react';

import { TryNowButton } from '../../components/TryNowButton';
import { Notice } from '../../components/ui';
import { ACTIVITY_WORDING } from '../../domain/kicks/activityWording';
import { useAppStore } from '../../hooks/useAppContext';

/** Why the upload queue is paused, said once for all of its kicks. */
export function WaitingNotice(): ReactElement | null {
  const pauseCode = useAppStore('uploads', (state) => state.pauseCode);
  if (!pauseCode) return null;
  return (
    <Notice tone="warning" {...ACTIVITY_WORDING[pauseCode]}>
      <TryNowButton />
    </Notice>
  );
}
