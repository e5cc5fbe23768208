import { useAppStore } from './useAppContext';
import { useKicker } from './useKicker';
import { getCurrentWeek, type CurrentWeek } from '../domain/plan/currentWeek';

/** Changes at local midnight, and when the answers are edited. */
export function useCurrentWeek(): CurrentWeek {
  const { plan } = useKicker();
  const today = useAppStore('device', (state) => state.today);
  return getCurrentWeek(plan, today);
}
