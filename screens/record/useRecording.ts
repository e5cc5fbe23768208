import { usePreventRemove } from '@react-navigation/native';
import type { CameraView } from 'expo-camera';
import { useEffect, useState, type RefObject } from 'react';

import { findMainRotation, measureCamera } from '../../domain/clips/tilt';
import { useServices } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useImportRecording, type ImportOutcome } from '../../hooks/useImportRecording';
import type { ScreenProps } from '../../navigation/routes';
import type { MeasuredCamera } from '../../schemas/camera';
import { logTilts } from '../../services/gravity/logTilts';

interface RecordedVideo {
  uri: string;
  camera: MeasuredCamera;
}

interface RecordingControl {
  isRecording: boolean;
  startRecording(): void;
  stopRecording(): void;
  /** A finished recording is still only in the camera's temporary file. */
  hasUnsavedRecording: boolean;
  retrySave(): void;
}

/** Records one clip, stores it, and opens it in Trim. */
export function useRecording(
  cameraRef: RefObject<CameraView | null>,
  navigation: ScreenProps<'Record'>['navigation'],
): RecordingControl {
  const { cameraRecorder, crashReporter, gravity } = useServices();
  const importRecording = useImportRecording();
  const [stopController, setStopController] = useState<AbortController | null>(null);
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);
  const [unsavedVideo, setUnsavedVideo] = useState<RecordedVideo | null>(null);

  async function saveRecording(video: RecordedVideo): Promise<void> {
    setUnsavedVideo(null);
    try {
      setOutcome(await importRecording(video.uri, { camera: video.camera }));
    } catch (error) {
      crashReporter.reportError(error, 'save a recording');
      setUnsavedVideo(video);
    }
  }

  const { run: startRecording, isRunning: isRecording } = useAsyncAction(async () => {
    const cameraView = cameraRef.current;
    if (!cameraView) return;
    const controller = new AbortController();
    setStopController(controller);
    await logTilts(gravity, async (tilts) => {
      const uri = await cameraRecorder.recordVideo(cameraView, controller.signal, () =>
        findMainRotation(tilts),
      );
      await saveRecording({ uri, camera: measureCamera(tilts) });
    });
  }, 'The video couldn’t be recorded. Free up some space and try again.');
  const stopRecording = (): void => stopController?.abort();

  // Unmounting the camera discards its recording on iOS, so Back stops and saves it instead.
  usePreventRemove(isRecording, stopRecording);

  useEffect(() => {
    if (isRecording || !outcome) return;
    if ('recordingId' in outcome) navigation.replace('Trim', outcome);
    else navigation.popTo('Capture', outcome);
  }, [isRecording, outcome, navigation]);

  return {
    isRecording,
    startRecording,
    stopRecording,
    hasUnsavedRecording: unsavedVideo !== null,
    retrySave() {
      if (unsavedVideo !== null) void saveRecording(unsavedVideo);
    },
  };
}
