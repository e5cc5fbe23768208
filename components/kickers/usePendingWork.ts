import { isOwnedBy } from '../../domain/kicks/ownership';
import { useAppStore } from '../../hooks/useAppContext';
import { useKickers } from '../../hooks/useKicker';
import { useAllUnfinishedKicks } from '../../hooks/useUnfinishedKick';
import type { Kicker } from '../../schemas/kicker';
import { formatCount } from '../../utils/formatCount';
import { needsUserAction } from '../kickQuestions/userAction';

/** Returns a function that says what waits for the user on a kicker's Home, or null if nothing. */
export function usePendingWork(): (kicker: Kicker) => string | null {
  const kickers = useKickers();
  const recordings = useAppStore('recordings', (state) => state.recordings);
  const waitingKicks = useAllUnfinishedKicks().filter(needsUserAction);

  return (kicker) => {
    const kickCount = waitingKicks.filter(({ kick }) => isOwnedBy(kick, kicker, kickers)).length;
    const recordingCount = recordings.filter((row) => isOwnedBy(row, kicker, kickers)).length;
    const phrases = [
      kickCount > 0 && `${formatCount(kickCount, 'kick')} waiting for you`,
      recordingCount > 0 && formatCount(recordingCount, 'saved recording'),
    ];
    return phrases.filter(Boolean).join(' · ') || null;
  };
}
