import { useAppStore } from './useAppContext';
import { getCurrentWeek, type CurrentWeek } from '../domain/plan/currentWeek';
import { selectPlan } from '../state/planStore';

/** Changes at local midnight, and when the answers are edited. */
export function useCurrentWeek(): CurrentWeek {
  const plan = useAppStore('plan', selectPlan);
  const today = useAppStore('device', (state) => state.today);
  return getCurrentWeek(plan, today);
}
