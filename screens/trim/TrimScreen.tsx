import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { DiscardRecordingButton } from './DiscardRecordingButton';
import { MissingRecording } from './MissingRecording';
import { ScanResults } from './ScanResults';
import { TrackingStatus } from './TrackingStatus';
import { TrimActions } from './TrimActions';
import { TrimEditor } from './TrimEditor';
import { useKickScan } from './useKickScan';
import { useResultNavigation } from './useResultNavigation';
import { useTracking } from './useTracking';
import { useTrimSelection } from './useTrimSelection';
import { KickerButton } from '../../components/kickers/KickerButton';
import { KickQuestionSheet } from '../../components/kickQuestions/KickQuestionSheet';
import { Screen } from '../../components/ui';
import { useAppStore, useServices } from '../../hooks/useAppContext';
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
  const waitingKicks = useResultNavigation(recording, tracking.results, navigation);
  const isRemoved = useAppStore('recordings', (state) => !selectRecording(state, id));
  const updateRecording = useAppStore('recordings', (state) => state.updateRecording);

  const firstNewKick = scan.newKicks.at(0);
  const proposeKick = useEffectEvent((kick: FoundKick) => {
    if (!tracking.progress && tracking.results.length === 0) selection.proposeKick(kick);
  });
  useEffect(() => firstNewKick && proposeKick(firstNewKick), [firstNewKick]);

  // A scan that ends while this screen is open can show that nothing is left to analyse.
  if (isRemoved && !tracking.isRunning && tracking.results.length === 0)
    return <MissingRecording isAnalyzed={scan.marks.length > 0 && scan.newKicks.length === 0} />;

  return (
    <Screen
      title="Trim"
      onBack={navigation.goBack}
      headerActions={
        !tracking.progress && (
          <>
            <KickerButton
              onSwitch={({ id: kickerId, answers }) => updateRecording(id, { kickerId, answers })}
            />
            <DiscardRecordingButton recording={recording} />
          </>
        )
      }
      footer={
        tracking.progress ? (
          <TrackingStatus progress={tracking.progress} onCancel={tracking.cancelTracking} />
        ) : (
          <TrimActions
            recording={recording}
            range={selection.range}
            scan={scan}
            tracking={tracking}
          />
        )
      }
    >
      <TrimEditor
        videoUri={videoUri}
        durationMs={durationMs}
        selection={selection}
        kickMarks={scan.marks}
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
