import { useAppStore } from './useAppContext';
import { useKicker, useKickers } from './useKicker';
import { filterKickerDays, findKick, listKicks } from '../domain/kicks/kickLists';
import type { Kick } from '../schemas/kick';
import type { KickDay } from '../schemas/kickDay';

/** Newest first, with only the active kicker's kicks and attempts. */
export function useKickDays(): KickDay[] {
  const days = useAppStore('kicks', (state) => state.days);
  return filterKickerDays(days, useKickers(), useKicker());
}

/** The active kicker's kicks, newest first. */
export function useKicks(): Kick[] {
  return listKicks(useKickDays());
}

export function useKick(kickId: string): Kick | undefined {
  return useAppStore('kicks', (state) => findKick(state.days, kickId));
}
