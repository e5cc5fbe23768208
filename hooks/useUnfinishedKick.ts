import { useMemo } from 'react';

import { useAppStore } from './useAppContext';
import { useKickers } from './useKicker';
import { useKickDays } from './useKicks';
import { getActivity, type UnfinishedKick } from '../domain/kicks/kickActivity';
import { listUnfinishedKicks } from '../domain/kicks/kickLists';
import type { KickDay } from '../schemas/kickDay';

function useActivities(days: KickDay[]): UnfinishedKick[] {
  const kickers = useKickers();
  const isOnline = useAppStore('device', (state) => state.isOnline);
  const pauseCode = useAppStore('uploads', (state) => state.pauseCode);
  return useMemo(
    () =>
      listUnfinishedKicks(days).map((kick) => ({
        kick,
        activity: getActivity(kick, { kickers, isOnline, pauseCode }),
      })),
    [days, kickers, isOnline, pauseCode],
  );
}

/** The active kicker's kicks that are not done, oldest first. */
export function useUnfinishedKicks(): UnfinishedKick[] {
  return useActivities(useKickDays());
}

/** The kicks of every kicker that are not done, oldest first. */
export function useAllUnfinishedKicks(): UnfinishedKick[] {
  return useActivities(useAppStore('kicks', (state) => state.days));
}

/** Undefined once the kick is done or deleted. */
export function useUnfinishedKick(kickId: string): UnfinishedKick | undefined {
  return useAllUnfinishedKicks().find(({ kick }) => kick.id === kickId);
}
