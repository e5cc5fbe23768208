import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Camera, useFrameOutput, useVideoOutput, VisionCamera } from 'react-native-vision-camera';
import type { Constraint, InterruptionReason } from 'react-native-vision-camera';

import { createFrameReader } from './createFrameReader';
import type { LiveCamera, LiveCameraViewProps } from './LiveCamera';
import { startSegmentRecording } from './startSegmentRecording';
import type { CameraInterruption } from '../../domain/practice/pauses';
import type { CrashReporter } from '../crashReports/CrashReporter';
import type { FileStore } from '../storage/FileStore';

const RECORDED_BITS_PER_SECOND = 16_000_000;

/**
 * In order of priority; the camera takes the nearest format that it has. Stabilisation would crop
 * and delay the recording against the live frames.
 */
const CONSTRAINTS: Constraint[] = [{ fps: 60 }, { videoStabilizationMode: 'off' }];

/** Android names no reason. */
const INTERRUPTIONS: Partial<Record<InterruptionReason, CameraInterruption>> = {
  'video-device-not-available-in-background': 'background',
  'video-device-not-available-due-to-system-pressure': 'heat',
};

export function createPhoneLiveCamera(
  fileStore: FileStore,
  crashReporter: CrashReporter,
): LiveCamera {
  function PhoneCameraView({
    isActive,
    facing,
    onStart,
    onInterrupt,
  }: LiveCameraViewProps): ReactElement {
    const [{ handleFrame, readFrame }] = useState(createFrameReader);
    const videoOutput = useVideoOutput({
      enableAudio: false,
      targetBitRate: RECORDED_BITS_PER_SECOND,
    });
    const frameOutput = useFrameOutput({
      pixelFormat: 'yuv',
      enableCameraMatrixDelivery: true,
      // On iOS a crop ignores an image's orientation. Android turns only the frames it converts.
      enablePhysicalBufferRotation: Platform.OS === 'ios',
      onFrame: handleFrame,
      // Frames are dropped during each conversion, and the library would log a warning for each.
      onFrameDropped: () => undefined,
    });

    function handleStart(): void {
      // An interruption can end after the camera was stopped.
      if (!isActive) return;
      onStart({
        readFrame,
        startRecording: (path) =>
          startSegmentRecording(videoOutput, fileStore.getUri(path), () =>
            onInterrupt('camera_failed'),
          ),
      });
    }

    function handleError(error: Error): void {
      crashReporter.reportError(error, 'run the live camera');
      onInterrupt('camera_failed');
    }

    return (
      <Camera
        style={{ flex: 1 }}
        resizeMode="contain"
        device={facing}
        // By default the front camera is mirrored, which would swap wide left and wide right.
        mirrorMode="off"
        isActive={isActive}
        outputs={[videoOutput, frameOutput]}
        constraints={CONSTRAINTS}
        onStarted={handleStart}
        onInterruptionStarted={(reason) => onInterrupt(INTERRUPTIONS[reason] ?? 'camera_in_use')}
        onInterruptionEnded={handleStart}
        onError={handleError}
      />
    );
  }

  return {
    hasPermission: () => VisionCamera.cameraPermissionStatus === 'authorized',
    requestPermission: () => VisionCamera.requestCameraPermission(),
    View: PhoneCameraView,
  };
}
