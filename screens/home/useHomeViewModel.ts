import { useShallow } from 'zustand/react/shallow';

import { buildHomeViewModel, type HomeViewModel } from './homeViewModel';
import { useAppStore } from '../../hooks/useAppContext';
import { useCurrentWeek } from '../../hooks/useCurrentWeek';
import { selectPlan } from '../../state/planStore';

export function useHomeViewModel(): HomeViewModel {
  const today = useAppStore('device', (state) => state.today);
  const category = useAppStore('plan', (state) => selectPlan(state).answers);
  const currentWeek = useCurrentWeek();
  const kicks = useAppStore(
    'kicks',
    useShallow(({ summary, recentDoneKicks, unfinishedKicks }) => ({
      summary,
      recentDoneKicks,
      unfinishedKicks,
    })),
  );
  return buildHomeViewModel({ today, category, currentWeek, kicks });
}
