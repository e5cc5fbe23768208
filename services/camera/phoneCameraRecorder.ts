import type { CameraRecorder } from './CameraRecorder';
import { MAX_CLIP_DURATION_MS } from '../../domain/clipLimits';

export const phoneCameraRecorder: CameraRecorder = {
  async recordVideo(camera, stopSignal) {
    stopSignal.addEventListener('abort', () => camera.stopRecording());
    // `maxDuration` is in whole seconds on Android.
    const video = await camera.recordAsync({ maxDuration: MAX_CLIP_DURATION_MS / 1000 });
    if (!video) throw new Error('recordAsync returned no file: the camera view is not mounted.');
    return video.uri;
  },
};
