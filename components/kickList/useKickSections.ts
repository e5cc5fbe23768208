import { useMemo, useState } from 'react';

import {
  buildDaySections,
  buildHistorySections,
  HISTORY_PAGE_SIZE,
  type HistoryPage,
} from './historyViewModel';
import { useAppStore } from '../../hooks/useAppContext';
import { useKickDays } from '../../hooks/useKicks';
import { useUnfinishedKicks } from '../../hooks/useUnfinishedKick';

interface KickSections extends HistoryPage {
  loadNextPage: () => void;
}

/** With `excludedKickId`, lists only the other done kicks. */
export function useKickSections(excludedKickId: string | undefined): KickSections {
  const today = useAppStore('device', (state) => state.today);
  const days = useKickDays();
  const unfinishedKicks = useUnfinishedKicks();
  const [rowCount, setRowCount] = useState(HISTORY_PAGE_SIZE);

  const { sections, hasMore } = useMemo(() => {
    const inputs = { days, rowCount, today };
    if (excludedKickId === undefined) return buildHistorySections(inputs, unfinishedKicks);
    return buildDaySections(inputs, (item) => 'kick' in item && item.id !== excludedKickId);
  }, [days, rowCount, today, unfinishedKicks, excludedKickId]);

  function loadNextPage(): void {
    if (hasMore) setRowCount(rowCount + HISTORY_PAGE_SIZE);
  }

  return { sections, hasMore, loadNextPage };
}
