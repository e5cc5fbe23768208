import type { ReactElement } from 'react';

import { describeAnalyzeAll, describeRejection } from './trimViewModel';
import type { KickScan } from './useKickScan';
import type { Tracking } from './useTracking';
import { needsAnswer } from '../../components/kickQuestions/userAction';
import { Button, Notice } from '../../components/ui';
import type { TimeRange } from '../../domain/clips/clipLimits';
import { MISSING_BALL_CODES } from '../../domain/clips/clipRefusal';
import { useDailyCount } from '../../hooks/useDailyCount';
import { useAllUnfinishedKicks } from '../../hooks/useUnfinishedKick';
import type { Recording } from '../../schemas/recording';

interface TrimActionsProps {
  recording: Recording;
  range: TimeRange;
  scan: KickScan;
  tracking: Tracking;
}

export function TrimActions({ recording, range, scan, tracking }: TrimActionsProps): ReactElement {
  const { results, startTracking } = tracking;
  const { queueCapacity } = useDailyCount(recording.localDate);
  const analyzeAllLabel = describeAnalyzeAll(scan, queueCapacity);
  const rejection = results.map(describeRejection).find(Boolean);
  const hasNoBall =
    results.length === 1 &&
    results[0].status === 'refused' &&
    MISSING_BALL_CODES.includes(results[0].code);
  const hasUnsentKick = useAllUnfinishedKicks().some(
    (entry) => entry.kick.recordingId === recording.id && needsAnswer(entry),
  );

  return (
    <>
      {rejection ? (
        <Notice tone="danger" title={rejection}>
          {hasNoBall && (
            <Button
              variant="outlined"
              label="Analyse the swing anyway"
              onPress={() => startTracking([range], { allowsMissingBall: true })}
            />
          )}
        </Notice>
      ) : null}
      {hasUnsentKick && results.length === 0 && (
        <Notice isAnnounced title="Not sent. Your kick is saved on this phone." />
      )}
      <Button label="Analyse kick" onPress={() => startTracking([range])} />
      {analyzeAllLabel !== null && (
        <Button variant="outlined" label={analyzeAllLabel} onPress={() => startTracking('all')} />
      )}
    </>
  );
}
