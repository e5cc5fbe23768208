import { MAX_CLIP_DURATION_MS } from '../../../domain/clips/clipLimits';
import type { CameraRecorder } from '../../../services/camera/CameraRecorder';

/** expo-camera previews in a browser but does not record there, so this opens its own stream. */
export const browserCameraRecorder: CameraRecorder = {
  async recordVideo(_camera, stopSignal) {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    const recorder = new MediaRecorder(stream, { mimeType: 'video/mp4' });
    const recorded = new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve));
    recorder.start();

    const signal = AbortSignal.any([stopSignal, AbortSignal.timeout(MAX_CLIP_DURATION_MS)]);
    if (!signal.aborted) await new Promise((resolve) => (signal.onabort = resolve));
    recorder.stop();
    stream.getTracks().forEach((track) => track.stop());
    return URL.createObjectURL((await recorded).data);
  },
};
