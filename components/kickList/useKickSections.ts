import { useMemo, useState } from 'react';

import {
  buildHistorySections,
  buildPickerSections,
  HISTORY_PAGE_SIZE,
  type HistoryPage,
} from './historyViewModel';
import { useAppStore } from '../../hooks/useAppContext';
import { useKickDays } from '../../hooks/useKicks';

interface KickSections extends HistoryPage {
  loadNextPage: () => void;
}

/** With `excludedKickId`, lists only the other done kicks. */
export function useKickSections(excludedKickId: string | undefined): KickSections {
  const today = useAppStore('device', (state) => state.today);
  const days = useKickDays();
  const [rowCount, setRowCount] = useState(HISTORY_PAGE_SIZE);

  const { sections, hasMore } = useMemo(() => {
    const inputs = { days, rowCount, today };
    return excludedKickId === undefined
      ? buildHistorySections(inputs)
      : buildPickerSections(inputs, excludedKickId);
  }, [days, rowCount, today, excludedKickId]);

  function loadNextPage(): void {
    if (hasMore) setRowCount(rowCount + HISTORY_PAGE_SIZE);
  }

  return { sections, hasMore, loadNextPage };
}
