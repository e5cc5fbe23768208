import { useState, type ReactElement } from 'react';

import { DiscardRecordingButton } from './DiscardRecordingButton';
import { ScanResults } from './ScanResults';
import { TrackingStatus } from './TrackingStatus';
import { TrimEditor } from './TrimEditor';
import { describeRejection, mayHoldOtherKicks } from './trimViewModel';
import { useKickScan } from './useKickScan';
import { useOutcomeNavigation } from './useOutcomeNavigation';
import { useTracking } from './useTracking';
import { useTrimSelection } from './useTrimSelection';
import { KickQuestionSheet } from '../../components/kickQuestions/KickQuestionSheet';
import { needsAnswer } from '../../components/kickQuestions/userAction';
import { Button, EmptyState, Notice, Screen } from '../../components/ui';
import type { TimeRange } from '../../domain/clips/clipLimits';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { useQueueCapacity } from '../../hooks/useQueueCapacity';
import type { ScreenProps } from '../../navigation/routes';
import type { Recording } from '../../schemas/kick';

interface RecordingTrimProps {
  recording: Recording;
  navigation: ScreenProps<'Trim'>['navigation'];
}

function RecordingTrim({ recording, navigation }: RecordingTrimProps): ReactElement {
  const { id, videoPath, durationMs } = recording;
  const { fileStore } = useServices();
  const [videoUri] = useState(() => fileStore.getUri(videoPath));
  const selection = useTrimSelection(durationMs);
  const scan = useKickScan(videoUri, (kick, index) => index === 0 && selection.proposeKick(kick));
  const tracking = useTracking(id);
  const waitingKicks = useOutcomeNavigation(tracking.outcomes, navigation);
  const allRanges = scan.kicks.slice(0, useQueueCapacity()).map((kick) => kick.range);
  const rejection = tracking.outcomes.map(describeRejection).find(Boolean);
  const hasUnsentKick = useAppStore('kicks', (state) =>
    state.unfinishedKicks.some((entry) => entry.kick.recordingId === id && needsAnswer(entry)),
  );

  function analyzeRanges(ranges: TimeRange[]): void {
    scan.stopScan();
    tracking.startTracking(ranges, mayHoldOtherKicks(scan, ranges, durationMs));
  }

  const actions = (
    <>
      {rejection ? <Notice tone="danger" title={rejection} /> : null}
      {hasUnsentKick && tracking.outcomes.length === 0 && (
        <Notice isAnnounced title="Not sent. Your kick is saved on this phone." />
      )}
      <Button label="Analyse kick" onPress={() => analyzeRanges([selection.range])} />
      {allRanges.length > 1 && (
        <Button
          variant="outlined"
          label={
            allRanges.length < scan.kicks.length
              ? `Analyse the first ${allRanges.length}: today’s limit`
              : `Analyse all ${allRanges.length}`
          }
          onPress={() => analyzeRanges(allRanges)}
        />
      )}
    </>
  );

  return (
    <Screen
      title="Trim"
      onBack={navigation.goBack}
      headerActions={!tracking.progress && <DiscardRecordingButton recordingId={id} />}
      footer={
        tracking.progress ? (
          <TrackingStatus progress={tracking.progress} onCancel={tracking.cancelTracking} />
        ) : (
          actions
        )
      }
    >
      <TrimEditor
        videoUri={videoUri}
        durationMs={durationMs}
        selection={selection}
        kickTimesMs={scan.kicks.map((kick) => kick.contactMs)}
        isLocked={tracking.progress !== null || waitingKicks.length > 0}
      />
      {!tracking.progress && <ScanResults scan={scan} selection={selection} />}
      {waitingKicks.length > 0 && (
        <KickQuestionSheet waitingKicks={waitingKicks} onDecline={tracking.clearOutcomes} />
      )}
    </Screen>
  );
}

export function TrimScreen({ navigation, route }: ScreenProps<'Trim'>): ReactElement {
  const recordings = useAppStore('kicks', (state) => state.recordings);
  // Read once: the store removes the recording just before this screen closes.
  const [recording] = useState(() => recordings.find(({ id }) => id === route.params.recordingId));

  if (recording) return <RecordingTrim recording={recording} navigation={navigation} />;
  return (
    <Screen title="Trim" onBack={navigation.goBack}>
      <EmptyState
        icon="videocam-off-outline"
        title="This video is no longer here"
        message="Go back to record or upload another."
      />
    </Screen>
  );
}
