import { useAppStore } from './useAppContext';
import type { UnfinishedKick } from '../state/kicks/KickState';

/** Undefined once the kick is done or deleted. */
export function useUnfinishedKick(kickId: string): UnfinishedKick | undefined {
  return useAppStore('kicks', (state) =>
    state.unfinishedKicks.find(({ kick }) => kick.id === kickId),
  );
}
