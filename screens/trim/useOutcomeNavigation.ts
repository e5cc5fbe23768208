import { useEffect, useEffectEvent } from 'react';

import { describeRejection } from './trimViewModel';
import { needsAnswer } from '../../components/kickQuestions/userAction';
import { useAppStore } from '../../hooks/useAppContext';
import type { ScreenProps } from '../../navigation/routes';
import type { TrackingOutcome, UnfinishedKick } from '../../state/kicks/KickState';

/**
 * Leaves Trim when tracking has ended and no question is open, and returns the kicks that have one.
 * After a cancel or "No kick found" the user stays, to trim again.
 */
export function useOutcomeNavigation(
  outcomes: TrackingOutcome[],
  navigation: ScreenProps<'Trim'>['navigation'],
): UnfinishedKick[] {
  const unfinishedKicks = useAppStore('kicks', (state) => state.unfinishedKicks);
  const showToast = useAppStore('toasts', (state) => state.showToast);
  const kickIds = outcomes.flatMap((outcome) => ('kickId' in outcome ? [outcome.kickId] : []));
  const waitingKicks = unfinishedKicks.filter(
    (entry) => kickIds.includes(entry.kick.id) && needsAnswer(entry),
  );
  const isSettled = outcomes.length > 0 && waitingKicks.length === 0;

  const leaveTrim = useEffectEvent(() => {
    const [outcome] = outcomes;
    if (outcomes.length > 1 && kickIds.length > 0) {
      const rejection = outcomes.map(describeRejection).find(Boolean);
      const summary = `${kickIds.length} of ${outcomes.length} kicks saved.`;
      showToast(rejection ? `${summary} ${rejection}` : summary, rejection ? 'danger' : 'success');
      navigation.popTo('Tabs', { screen: 'History' });
    } else if ('kickId' in outcome) {
      // Back from the review then leads to Home, not to a trim that is finished.
      navigation.reset({
        index: 1,
        routes: [{ name: 'Tabs' }, { name: 'Analysing', params: { kickId: outcome.kickId } }],
      });
    } else if (outcome.status === 'refused' && outcome.code !== 'no_kick') {
      navigation.popTo('Capture', { refusalCode: outcome.code });
    }
  });

  useEffect(() => {
    if (isSettled) leaveTrim();
  }, [isSettled]);

  return waitingKicks;
}
