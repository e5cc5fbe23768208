import { useAppStore } from './useAppContext';
import { useKicker, useKickers } from './useKicker';
import { isOwnedBy } from '../domain/kicks/ownership';
import type { Recording } from '../schemas/recording';

/** The active kicker's recordings, in a new array on each render. */
export function useKickerRecordings(): Recording[] {
  const kicker = useKicker();
  const kickers = useKickers();
  const recordings = useAppStore('recordings', (state) => state.recordings);
  return recordings.filter((recording) => isOwnedBy(recording, kicker, kickers));
}
