import type { ReactElement } from 'react';

import { KeepAwake } from './KeepAwake';
import { OFFLINE_MESSAGE } from './OfflineStrip';
import { listUnfinishedKicks } from '../domain/kicks/kickLists';
import { needsTracking } from '../domain/kicks/kickStates';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppStore } from '../hooks/useAppContext';

/** Effects that must run once, however many screens and sheets are mounted. */
export function AppEffects(): ReactElement | null {
  useAnnouncement(useAppStore('toasts', (state) => state.toast?.message ?? null));
  useAnnouncement(useAppStore('device', (state) => (state.isOnline ? null : OFFLINE_MESSAGE)));
  const isTracking = useAppStore('kicks', (state) =>
    listUnfinishedKicks(state.days).some(needsTracking),
  );
  const isScanning = useAppStore('scans', (state) =>
    Object.values(state.kicksByRecordingId).some(Boolean),
  );
  return isTracking || isScanning ? <KeepAwake /> : null;
}
