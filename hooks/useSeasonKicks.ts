import { useAppStore } from './useAppContext';
import { useKickDays } from './useKicks';
import { listSeasonKicks, type SeasonKick } from '../domain/progress/seasonKicks';

/** The active kicker's filmed and unfilmed kicks, scored or not, with the newest day first. */
export function useSeasonKicks(): SeasonKick[] {
  const days = useKickDays();
  const today = useAppStore('device', (state) => state.today);
  return listSeasonKicks(days, today);
}
