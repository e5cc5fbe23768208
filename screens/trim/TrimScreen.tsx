import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { DiscardRecordingButton } from './DiscardRecordingButton';
import { MissingRecording } from './MissingRecording';
import { ScanResults } from './ScanResults';
import { TrackingStatus } from './TrackingStatus';
import { TrimEditor } from './TrimEditor';
import { describeAnalyzeAll, describeRejection } from './trimViewModel';
import { useKickScan } from './useKickScan';
import { useResultNavigation } from './useResultNavigation';
import { useTracking } from './useTracking';
import { useTrimSelection } from './useTrimSelection';
import { KickQuestionSheet } from '../../components/kickQuestions/KickQuestionSheet';
import { needsAnswer } from '../../components/kickQuestions/userAction';
import { Button, Notice, Screen } from '../../components/ui';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { useDailyCount } from '../../hooks/useDailyCount';
import { useAllUnfinishedKicks } from '../../hooks/useUnfinishedKick';
import type { ScreenProps } from '../../navigation/routes';
import type { FoundKick, Recording } from '../../schemas/recording';
import { selectRecording } from '../../state/recordingStore';

interface RecordingTrimProps {
  recording: Recording;
  navigation: ScreenProps<'Trim'>['navigation'];
}

function RecordingTrim({ recording, navigation }: RecordingTrimProps): ReactElement {
  const { id, videoPath, durationMs } = recording;
  const { fileStore } = useServices();
  const [videoUri] = useState(() => fileStore.getUri(videoPath));
  const selection = useTrimSelection(durationMs);
  const scan = useKickScan(recording);
  const tracking = useTracking(id);
  const waitingKicks = useResultNavigation(tracking.results, navigation);
  const analyzeAllLabel = describeAnalyzeAll(
    scan,
    useDailyCount(recording.localDate).queueCapacity,
  );
  const rejection = tracking.results.map(describeRejection).find(Boolean);
  const hasUnsentKick = useAllUnfinishedKicks().some(
    (entry) => entry.kick.recordingId === id && needsAnswer(entry),
  );
  const isRemoved = useAppStore('recordings', (state) => !selectRecording(state, id));

  const firstNewKick = scan.newKicks.at(0);
  const proposeKick = useEffectEvent((kick: FoundKick) => {
    if (!tracking.progress && tracking.results.length === 0) selection.proposeKick(kick);
  });
  useEffect(() => firstNewKick && proposeKick(firstNewKick), [firstNewKick]);

  // A scan that ends while this screen is open can show that nothing is left to analyse.
  if (isRemoved && !tracking.isRunning && tracking.results.length === 0)
    return <MissingRecording />;

  const actions = (
    <>
      {rejection ? <Notice tone="danger" title={rejection} /> : null}
      {hasUnsentKick && tracking.results.length === 0 && (
        <Notice isAnnounced title="Not sent. Your kick is saved on this phone." />
      )}
      <Button label="Analyse kick" onPress={() => tracking.startTracking([selection.range])} />
      {analyzeAllLabel !== null && (
        <Button
          variant="outlined"
          label={analyzeAllLabel}
          onPress={() => tracking.startTracking('all')}
        />
      )}
    </>
  );

  return (
    <Screen
      title="Trim"
      onBack={navigation.goBack}
      headerActions={!tracking.progress && <DiscardRecordingButton recording={recording} />}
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
        isLocked={tracking.progress !== undefined || waitingKicks.length > 0}
      />
      {!tracking.progress && <ScanResults scan={scan} selection={selection} />}
      {waitingKicks.length > 0 && (
        <KickQuestionSheet waitingKicks={waitingKicks} onDecline={tracking.clearResults} />
      )}
    </Screen>
  );
}

export function TrimScreen({ navigation, route }: ScreenProps<'Trim'>): ReactElement {
  const recordings = useAppStore('recordings', (state) => state.recordings);
  // Read once: the store removes the recording just before this screen closes.
  const [recording] = useState(() => recordings.find(({ id }) => id === route.params.recordingId));

  return recording ? (
    <RecordingTrim recording={recording} navigation={navigation} />
  ) : (
    <MissingRecording />
  );
}
