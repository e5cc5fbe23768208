import type { CameraRecorder } from './CameraRecorder';
import { MAX_CLIP_DURATION_MS } from '../../domain/clips/clipLimits';

const STOP_INTERVAL_MS = 100;

export const phoneCameraRecorder: CameraRecorder = {
  async recordVideo(camera, stopSignal) {
    // iOS ignores a stop that arrives before the recording has started, so the stop is repeated.
    const stopTimer = setInterval(() => {
      if (stopSignal.aborted) camera.stopRecording();
    }, STOP_INTERVAL_MS);
    const video = await camera
      // `maxDuration` is in whole seconds on Android.
      .recordAsync({ maxDuration: MAX_CLIP_DURATION_MS / 1000 })
      .finally(() => clearInterval(stopTimer));
    if (!video) throw new Error('recordAsync returned no file: the camera view is not mounted.');
    return video.uri;
  },
};
