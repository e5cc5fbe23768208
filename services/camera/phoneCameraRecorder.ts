import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { CameraRecorder } from './CameraRecorder';
import { MAX_CLIP_DURATION_MS } from '../../domain/clips/clipLimits';
import type { RotationDeg } from '../../domain/clips/tilt';
import { deleteIfExists } from '../storage/fileSystem';
import { copyClip } from '../video/copyClip';

const STOP_INTERVAL_MS = 100;

export const phoneCameraRecorder: CameraRecorder = {
  async recordVideo(camera, stopSignal, getRotationDeg) {
    // iOS ignores a stop that arrives before the recording has started, so the stop is repeated.
    const stopTimer = setInterval(() => {
      if (stopSignal.aborted) camera.stopRecording();
    }, STOP_INTERVAL_MS);
    const video = await camera
      // `maxDuration` is in whole seconds on Android.
      .recordAsync({ maxDuration: MAX_CLIP_DURATION_MS / 1000 })
      .finally(() => clearInterval(stopTimer));
    if (!video) throw new Error('recordAsync returned no file: the camera view is not mounted.');
    // On Android, expo-camera marks every video as portrait, as the screen is.
    const rotationDeg = Platform.OS === 'android' ? getRotationDeg() : 0;
    return rotationDeg === 0 ? video.uri : rotateRecording(video.uri, rotationDeg);
  },
};

async function rotateRecording(uri: string, rotationDeg: RotationDeg): Promise<string> {
  try {
    const rotatedUri = await copyClip(uri, { startMs: 0, endMs: Infinity }, rotationDeg);
    deleteIfExists(new File(uri));
    return rotatedUri;
  } catch {
    // A full disk must not lose the recording, and the import names any fault of the file.
    return uri;
  }
}
