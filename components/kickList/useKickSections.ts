import { useMemo, useState } from 'react';

import {
  buildDaySections,
  buildHistorySections,
  HISTORY_PAGE_SIZE,
  type HistorySection,
} from './historyViewModel';
import { listDoneKicks, listKicks } from '../../domain/kicks/kickLists';
import { useAppStore } from '../../hooks/useAppContext';
import { useKickDays } from '../../hooks/useKicks';
import { useUnfinishedKicks } from '../../hooks/useUnfinishedKick';

interface KickSections {
  sections: HistorySection[];
  hasMore: boolean;
  loadNextPage: () => void;
}

/** With `excludedKickId`, lists only the other done kicks. */
export function useKickSections(excludedKickId: string | undefined): KickSections {
  const today = useAppStore('device', (state) => state.today);
  const days = useKickDays();
  const unfinishedKicks = useUnfinishedKicks();
  const [kickCount, setKickCount] = useState(HISTORY_PAGE_SIZE);
  const hasMore = kickCount < listDoneKicks(listKicks(days)).length;

  const sections = useMemo(() => {
    const inputs = { days, kickCount, today };
    if (excludedKickId === undefined) return buildHistorySections(inputs, unfinishedKicks);
    return buildDaySections(inputs)
      .map((section) => ({
        ...section,
        data: section.data.filter(({ id }) => id !== excludedKickId),
      }))
      .filter(({ data }) => data.length > 0);
  }, [days, kickCount, today, unfinishedKicks, excludedKickId]);

  function loadNextPage(): void {
    if (hasMore) setKickCount(kickCount + HISTORY_PAGE_SIZE);
  }

  return { sections, hasMore, loadNextPage };
}
