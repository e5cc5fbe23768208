import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CountdownPicker } from './CountdownPicker';
import { RecordingClock } from './RecordingClock';
import { ShutterButton } from './ShutterButton';
import { useCountdown } from './useCountdown';
import { useRecording } from './useRecording';
import { CameraScreen } from '../../components/camera/CameraScreen';
import { FramingOverlay } from '../../components/camera/FramingOverlay';
import { Button, Notice, Text } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';
import type { ScreenProps } from '../../navigation/routes';

export function RecordScreen({ navigation }: ScreenProps<'Record'>): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const countdownSeconds = useAppStore('preferences', (state) => state.countdownSeconds);
  const { isRecording, startRecording, stopRecording, hasUnsavedRecording, retrySave } =
    useRecording(cameraRef, navigation);
  const { remainingSeconds, startCountdown, cancelCountdown } = useCountdown(startRecording);

  const isBusy = isRecording || remainingSeconds !== null;

  function renderShutter(): ReactElement {
    if (isRecording)
      return <ShutterButton isActive label="Stop recording" onPress={stopRecording} />;
    if (remainingSeconds !== null)
      return <ShutterButton isActive label="Cancel countdown" onPress={cancelCountdown} />;
    return (
      <ShutterButton
        isActive={false}
        label="Start recording"
        isDisabled={cameraStatus !== 'ready'}
        onPress={countdownSeconds > 0 ? () => startCountdown(countdownSeconds) : startRecording}
      />
    );
  }

  return (
    <CameraScreen title="Record" onBack={navigation.goBack}>
      <View className="flex-1 bg-letterbox">
        <CameraView
          ref={cameraRef}
          style={{ flex: 1 }}
          // iOS opens the microphone if it applies video mode before `mute`, so video comes second.
          mode={cameraStatus === 'ready' ? 'video' : 'picture'}
          mute
          videoQuality="1080p"
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setCameraStatus('ready')}
          onMountError={() => setCameraStatus('failed')}
        />
        <FramingOverlay caption="Film from behind, with the full body in view" facing="back">
          {isRecording && <RecordingClock />}
        </FramingOverlay>
        <View className="absolute inset-0 justify-center p-5">
          {remainingSeconds !== null && (
            <View
              role="timer"
              className="h-32 w-32 items-center justify-center self-center rounded-full bg-scrim"
            >
              <Text variant="hero">{remainingSeconds}</Text>
            </View>
          )}
          {cameraStatus === 'failed' && (
            <Notice
              tone="danger"
              title="The camera couldn’t start"
              message="Close other apps that use it, or go back and upload a video."
            />
          )}
          {hasUnsavedRecording && !isBusy && (
            <Notice
              tone="danger"
              title="The video couldn’t be saved"
              message="Free up some space, then retry. Leaving this screen or recording again discards it."
            >
              <Button label="Retry" icon="refresh" onPress={retrySave} />
            </Notice>
          )}
        </View>
      </View>
      <View className="gap-3 px-5 py-3">
        <CountdownPicker isDisabled={isBusy} />
        {renderShutter()}
      </View>
    </CameraScreen>
  );
}
