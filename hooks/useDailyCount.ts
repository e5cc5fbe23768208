import { useAppStore } from './useAppContext';
import { countAnalysesLeft, countQueueCapacity } from '../domain/kicks/dailyCount';
import type { LocalDate } from '../utils/localDate';

interface DailyCount {
  /** The 57 of "57 of 60 left". */
  analysesLeftCount: number;
  /** How many more kicks that were filmed on `filmedDate` can be queued. */
  queueCapacity: number;
}

/** `filmedDate` defaults to today. */
export function useDailyCount(filmedDate?: LocalDate): DailyCount {
  const inputs = {
    days: useAppStore('kicks', (state) => state.days),
    serverUsage: useAppStore('uploads', (state) => state.serverUsage),
    today: useAppStore('device', (state) => state.today),
  };
  return {
    analysesLeftCount: countAnalysesLeft(inputs),
    queueCapacity: countQueueCapacity(inputs, filmedDate ?? inputs.today),
  };
}
