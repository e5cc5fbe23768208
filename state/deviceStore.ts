import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/Services';
import { toLocalDate, type LocalDate } from '../utils/localDate';

export interface DeviceState {
  /** Changes at local midnight while the app is open. */
  today: LocalDate;
  isOnline: boolean;
}

export type DeviceStore = StoreApi<DeviceState>;

/** Follows the date and the connection until `stopSignal` aborts. */
export function createDeviceStore(
  { clock, connectivity }: Pick<Services, 'clock' | 'connectivity'>,
  stopSignal: AbortSignal,
): DeviceStore {
  const store = createStore<DeviceState>(() => ({
    today: toLocalDate(clock.getNow()),
    isOnline: true,
  }));
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshToday(): void {
    const now = clock.getNow();
    store.setState({ today: toLocalDate(now) });
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshToday, startOfDay(addDays(now, 1)).getTime() - now.getTime());
  }

  refreshToday();
  const unsubscribeFromClock = clock.subscribeToResume(refreshToday);
  const unsubscribeFromNetwork = connectivity.subscribe((isOnline) => store.setState({ isOnline }));
  stopSignal.addEventListener('abort', () => {
    clearTimeout(midnightTimer);
    unsubscribeFromClock();
    unsubscribeFromNetwork();
  });
  return store;
}
