import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { FacingPicker } from './FacingPicker';
import { PracticeCamera } from './PracticeCamera';
import { PracticeOverlay } from './PracticeOverlay';
import { SpeechButton } from './SpeechButton';
import { StartButton } from './StartButton';
import { useCameraPermission } from './useCameraPermission';
import { usePractice } from './usePractice';
import { CameraScreen } from '../../components/camera/CameraScreen';
import { KickerButton } from '../../components/kickers/KickerButton';
import { PermissionNotice } from '../../components/PermissionNotice';
import { SpotButton } from '../../components/SpotButton';
import { Button } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { formatCount } from '../../utils/formatCount';

export function PracticeScreen({ navigation }: ScreenProps<'Practice'>): ReactElement {
  const stores = usePractice();
  const practice = useStore(stores.practice);
  const feedback = useStore(stores.feedback);
  const hasPermission = useCameraPermission();
  const [resumeCount, setResumeCount] = useState(0);
  const [ending, setEnding] = useState<{ practiceId: string | null }>();
  const { stage, spot, pauseReason } = practice;

  async function endPractice(): Promise<void> {
    if (stage === 'running') setEnding({ practiceId: await practice.endPractice() });
  }

  // The camera must stay mounted until the last segment is closed.
  usePreventRemove(stage !== 'setup' && !ending, endPractice);

  useEffect(() => {
    if (!ending) return;
    if (ending.practiceId === null) navigation.goBack();
    else navigation.replace('PracticeSummary', { practiceId: ending.practiceId });
  }, [ending, navigation]);

  const footer = (
    <>
      {stage === 'setup' && <FacingPicker />}
      <View className="flex-row gap-3">
        <SpotButton spot={spot} onSave={practice.setSpot} />
        <View className="min-w-28 grow">
          {stage === 'setup' ? (
            <StartButton
              isDisabled={!hasPermission || pauseReason !== null}
              onStart={practice.startPractice}
            />
          ) : (
            <Button
              label="End"
              accessibilityLabel="End practice"
              icon="stop"
              className="grow"
              isBusy={stage === 'ended'}
              onPress={endPractice}
            />
          )}
        </View>
      </View>
    </>
  );

  return (
    <CameraScreen
      title="Practice"
      subtitle={
        stage === 'setup'
          ? 'Tap Start, then just kick'
          : `${formatCount(feedback.kickCount, 'kick')} saved`
      }
      onBack={navigation.goBack}
      headerActions={<SpeechButton />}
      footer={footer}
    >
      <KickerButton className="mx-5 mb-3" />
      {hasPermission === false ? (
        <View className="px-5">
          <PermissionNotice permission="camera" />
        </View>
      ) : (
        <View className="flex-1 bg-letterbox">
          {hasPermission && <PracticeCamera key={resumeCount} practice={practice} />}
          <PracticeOverlay
            practice={practice}
            feedback={feedback}
            onResume={() => setResumeCount(resumeCount + 1)}
          />
        </View>
      )}
    </CameraScreen>
  );
}
