import { useState } from 'react';

import { findLastSpot } from '../../domain/kicks/spots';
import { isFilmed, type PracticeEntry } from '../../domain/practice/entries';
import { findRestAdvice } from '../../domain/practice/restAdvice';
import { listSeasonKicks } from '../../domain/progress/seasonKicks';
import { useAppStore, useStoresWithServices } from '../../hooks/useAppContext';
import { useFailureHandler } from '../../hooks/useFailureHandler';
import { useKicker } from '../../hooks/useKicker';
import { useKickDays } from '../../hooks/useKicks';
import { usePracticeEntries } from '../../hooks/usePracticeEntries';
import type { KickSpot } from '../../schemas/kick';
import type { OutcomeResult } from '../../schemas/terms';
import { addAttempt, removeNewestAttempt } from '../../state/practice/entryEdits';

/** Taps are queued, so each one counts, in order, while earlier ones are still being written. */
interface Charting {
  practiceId: string;
  entries: PracticeEntry[];
  restAdvice: string | null;
  /** Of the kicks from now on. */
  spot: KickSpot;
  setSpot(spot: KickSpot): void;
  chartKick(outcome: OutcomeResult): void;
  canUndo: boolean;
  undoKick(): void;
}

/** Without `storedPracticeId`, attempts join today's kicks outside any hands-free practice. */
export function useCharting(storedPracticeId: string | undefined): Charting {
  const context = useStoresWithServices();
  const kicker = useKicker();
  const days = useKickDays();
  const today = useAppStore('device', (state) => state.today);
  const practiceId = storedPracticeId ?? today;
  const entries = usePracticeEntries(practiceId);
  const [spot, setSpot] = useState(() => findLastSpot(listSeasonKicks(days, today)));
  const handleFailure = useFailureHandler(
    'That tap couldn’t be saved. Free up some space and try again.',
  );
  const owner = { kickerId: kicker.id, practiceId: storedPracticeId };
  const lastEntry = entries.at(-1);

  return {
    practiceId,
    entries,
    restAdvice: findRestAdvice(days, kicker.answers.level, today),
    spot,
    setSpot,
    chartKick: (outcome) =>
      void addAttempt(context, { ...owner, spot, outcome }).catch(handleFailure),
    canUndo: lastEntry?.localDate === today && !isFilmed(lastEntry),
    undoKick: () => void removeNewestAttempt(context, today, owner).catch(handleFailure),
  };
}
