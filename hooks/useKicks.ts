import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useAppStore, useStores } from './useAppContext';
import { useKicker, useKickers } from './useKicker';
import { findKick, listKicks } from '../domain/kicks/kickLists';
import { filterKickerDays } from '../domain/kicks/ownership';
import type { Kick } from '../schemas/kick';
import type { KickDay } from '../schemas/kickDay';

/** Renders no hidden screen: the tabs stay mounted, and a practice needs the JavaScript thread. */
function useDaysWhileFocused(): KickDay[] {
  const { kicks } = useStores();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFromKicks = kicks.subscribe(() => navigation.isFocused() && listener());
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      return () => {
        unsubscribeFromKicks();
        unsubscribeFromFocus();
      };
    },
    [kicks, navigation],
  );
  return useSyncExternalStore(subscribe, () => kicks.getState().days);
}

/** Newest first, with only the active kicker's kicks and attempts. */
export function useKickDays(): KickDay[] {
  return filterKickerDays(useDaysWhileFocused(), useKickers(), useKicker());
}

/** The active kicker's kicks, newest first. */
export function useKicks(): Kick[] {
  return listKicks(useKickDays());
}

export function useKick(kickId: string): Kick | undefined {
  return useAppStore('kicks', (state) => findKick(state.days, kickId));
}
