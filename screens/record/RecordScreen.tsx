import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FramingOverlay } from './FramingOverlay';
import { RecordingClock } from './RecordingClock';
import { ShutterButton } from './ShutterButton';
import { useCountdown } from './useCountdown';
import { useRecording } from './useRecording';
import { KeepAwake } from '../../components/KeepAwake';
import { Chip, Notice, Screen, Text, ThemeScope } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';

const COUNTDOWN_CHOICES = [
  { seconds: 0, label: 'Off', accessibilityLabel: 'No countdown' },
  { seconds: 5, label: '5 s', accessibilityLabel: '5-second countdown' },
  { seconds: 10, label: '10 s', accessibilityLabel: '10-second countdown' },
];

export function RecordScreen({ navigation }: ScreenProps<'Record'>): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [countdownSeconds, setCountdownSeconds] = useState(0);
  const { isRecording, startRecording, stopRecording } = useRecording(cameraRef, navigation);
  const { remainingSeconds, startCountdown, cancelCountdown } = useCountdown(startRecording);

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
    <ThemeScope scheme="dark">
      <StatusBar style="light" />
      <KeepAwake />
      <Screen title="Record" onBack={navigation.goBack} isScrollable={false}>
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
          <FramingOverlay>{isRecording && <RecordingClock />}</FramingOverlay>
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
                title="The camera could not start"
                message="Close other apps that use it, or go back and upload a video."
              />
            )}
          </View>
        </View>
        <View className="gap-3 px-5 py-3">
          <View
            role="radiogroup"
            aria-label="Countdown"
            className="flex-row flex-wrap items-center justify-center gap-2"
          >
            <Text variant="captionStrong" color="secondary">
              Countdown
            </Text>
            {COUNTDOWN_CHOICES.map(({ seconds, ...labels }) => (
              <Chip
                key={seconds}
                {...labels}
                isSelected={countdownSeconds === seconds}
                onPress={() => setCountdownSeconds(seconds)}
              />
            ))}
          </View>
          {renderShutter()}
        </View>
      </Screen>
    </ThemeScope>
  );
}
