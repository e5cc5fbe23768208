import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import {
  buildDaySections,
  buildHistorySections,
  HISTORY_PAGE_SIZE,
  type HistorySection,
} from './historyViewModel';
import { useAppStore, useServices } from '../../hooks/useAppContext';

interface KickSections {
  sections: HistorySection[];
  hasMore: boolean;
  loadNextPage: () => void;
}

/** With `excludedKickId`, lists only the other done kicks. */
export function useKickSections(excludedKickId: string | undefined): KickSections {
  const { crashReporter } = useServices();
  const today = useAppStore('device', (state) => state.today);
  const loadHistory = useAppStore('kicks', (state) => state.loadHistory);
  const hasMore = useAppStore('kicks', (state) => state.hasMoreHistory);
  const inputs = useAppStore(
    'kicks',
    useShallow(({ historyKickIds, kicksById, summary, unfinishedKicks }) => ({
      historyKickIds,
      kicksById,
      summary,
      unfinishedKicks,
    })),
  );
  const [requestedCount, setRequestedCount] = useState(HISTORY_PAGE_SIZE);

  useEffect(() => {
    loadHistory(requestedCount).catch((error) => crashReporter.reportError(error, 'load history'));
  }, [loadHistory, requestedCount, crashReporter]);

  const sections = useMemo(() => {
    if (excludedKickId === undefined) return buildHistorySections(inputs, today);
    return buildDaySections(inputs, today)
      .map((section) => ({
        ...section,
        data: section.data.filter(({ id }) => id !== excludedKickId),
      }))
      .filter(({ data }) => data.length > 0);
  }, [inputs, today, excludedKickId]);

  function loadNextPage(): void {
    const loadedCount = inputs.historyKickIds.length;
    if (hasMore && loadedCount >= requestedCount)
      setRequestedCount(loadedCount + HISTORY_PAGE_SIZE);
  }

  return { sections, hasMore, loadNextPage };
}
