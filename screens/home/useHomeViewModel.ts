import { buildHomeViewModel, type HomeViewModel } from './homeViewModel';
import { useAppStore } from '../../hooks/useAppContext';
import { useCurrentWeek } from '../../hooks/useCurrentWeek';
import { useDailyCount } from '../../hooks/useDailyCount';
import { useKicker } from '../../hooks/useKicker';
import { useKickDays } from '../../hooks/useKicks';

export function useHomeViewModel(): HomeViewModel {
  return buildHomeViewModel({
    today: useAppStore('device', (state) => state.today),
    category: useKicker().answers,
    currentWeek: useCurrentWeek(),
    days: useKickDays(),
    isHistoryLoaded: useAppStore('kicks', (state) => state.isHistoryLoaded),
    analysesLeftCount: useDailyCount().analysesLeftCount,
  });
}
