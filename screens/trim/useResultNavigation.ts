import { useEffect, useEffectEvent } from 'react';

import { describeRejection } from './trimViewModel';
import { needsAnswer } from '../../components/kickQuestions/userAction';
import { MISSING_BALL_CODES, type ClipRefusalCode } from '../../domain/clips/clipRefusal';
import type { UnfinishedKick } from '../../domain/kicks/kickActivity';
import { getPracticeId } from '../../domain/practice/entries';
import { useAppStore } from '../../hooks/useAppContext';
import { useKick } from '../../hooks/useKicks';
import { useAllUnfinishedKicks } from '../../hooks/useUnfinishedKick';
import type { ScreenProps } from '../../navigation/routes';
import type { Recording } from '../../schemas/recording';
import type { TrackingResult } from '../../state/tracking/trackStoredKick';

/** The refusals that another trim, or another choice on this screen, can end. */
const TRIM_REFUSAL_CODES: ClipRefusalCode[] = ['no_kick', ...MISSING_BALL_CODES];

/**
 * Leaves Trim when tracking has ended and no question is open, and returns the kicks that have one.
 * After a cancel, or any refusal of a practice's recording, the user stays, to trim again.
 */
export function useResultNavigation(
  { practiceId }: Recording,
  results: TrackingResult[],
  navigation: ScreenProps<'Trim'>['navigation'],
): UnfinishedKick[] {
  const unfinishedKicks = useAllUnfinishedKicks();
  const showToast = useAppStore('toasts', (state) => state.showToast);
  const kickIds = results.flatMap((result) => ('kickId' in result ? [result.kickId] : []));
  const waitingKicks = unfinishedKicks.filter(
    (entry) => kickIds.includes(entry.kick.id) && needsAnswer(entry),
  );
  const firstKick = useKick(kickIds[0]);
  const isSettled = results.length > 0 && waitingKicks.length === 0;

  const leaveTrim = useEffectEvent(() => {
    const [result] = results;
    if (results.length > 1 && firstKick) {
      const rejection = results.map(describeRejection).find(Boolean);
      const summary = `${kickIds.length} of ${results.length} kicks saved.`;
      showToast(rejection ? `${summary} ${rejection}` : summary, rejection ? 'danger' : 'success');
      const params = { practiceId: getPracticeId(firstKick) };
      navigation.reset({
        index: 1,
        routes: [{ name: 'Tabs' }, { name: 'PracticeSummary', params }],
      });
    } else if ('kickId' in result) {
      if (result.status === 'duplicate') showToast('This kick was already saved', 'info');
      const params = { kickId: result.kickId };
      // Back from the review leads to Home or the practice's summary, not to a finished trim.
      if (practiceId) navigation.replace('Analysing', params);
      else
        navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Analysing', params }] });
    } else if (
      result.status === 'refused' &&
      !practiceId &&
      !TRIM_REFUSAL_CODES.includes(result.code)
    ) {
      navigation.popTo('Capture', { refusalCode: result.code });
    }
  });

  useEffect(() => {
    if (isSettled) leaveTrim();
  }, [isSettled]);

  return waitingKicks;
}
