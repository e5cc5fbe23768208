import { useAppStore } from './useAppContext';
import { selectQueueCapacity } from '../state/kicks/selectors';

/** How many more kicks can be queued today. */
export function useQueueCapacity(): number {
  const today = useAppStore('device', (state) => state.today);
  return useAppStore('kicks', (state) => selectQueueCapacity(state, today));
}
