import { useEffect, useState } from 'react';

import { findLastSpot } from '../../domain/kicks/spots';
import { listSeasonKicks } from '../../domain/progress/seasonKicks';
import { useAppStore, useStoresWithServices } from '../../hooks/useAppContext';
import { useKickDays } from '../../hooks/useKicks';
import { createPracticeStores, type PracticeStores } from '../../state/practice/practiceStore';

/** A practice that lasts at most as long as the screen. Its kicks are analysed afterwards too. */
export function usePractice(): PracticeStores {
  const context = useStoresWithServices();
  const today = useAppStore('device', (state) => state.today);
  const days = useKickDays();
  const [stores] = useState(() =>
    createPracticeStores(context, findLastSpot(listSeasonKicks(days, today))),
  );
  useEffect(() => () => void stores.practice.getState().endPractice(), [stores]);
  return stores;
}
