import { useMemo } from 'react';

import { useKickDays } from './useKicks';
import { listPracticeEntries, type PracticeEntry } from '../domain/practice/entries';

/** The active kicker's kicks in the practice, with and without video, oldest first. */
export function usePracticeEntries(practiceId: string): PracticeEntry[] {
  const days = useKickDays();
  return useMemo(() => listPracticeEntries(days, practiceId), [days, practiceId]);
}
