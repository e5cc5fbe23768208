import { usePreventRemove } from '@react-navigation/native';
import type { CameraView } from 'expo-camera';
import { useEffect, useState, type RefObject } from 'react';

import { useServices } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useImportRecording, type ImportOutcome } from '../../hooks/useImportRecording';
import type { ScreenProps } from '../../navigation/routes';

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
  const { cameraRecorder, crashReporter } = useServices();
  const importRecording = useImportRecording();
  const [stopController, setStopController] = useState<AbortController | null>(null);
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);

  const [unsavedUri, setUnsavedUri] = useState<string | null>(null);

  async function saveRecording(uri: string): Promise<void> {
    setUnsavedUri(null);
    try {
      setOutcome(await importRecording(uri));
    } catch (error) {
      crashReporter.reportError(error, 'save a recording');
      setUnsavedUri(uri);
    }
  }

  const { run: startRecording, isRunning: isRecording } = useAsyncAction(async () => {
    if (!cameraRef.current) return;
    const controller = new AbortController();
    setStopController(controller);
    await saveRecording(await cameraRecorder.recordVideo(cameraRef.current, controller.signal));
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
    hasUnsavedRecording: unsavedUri !== null,
    retrySave() {
      if (unsavedUri !== null) void saveRecording(unsavedUri);
    },
  };
}
