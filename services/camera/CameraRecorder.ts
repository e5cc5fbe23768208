import type { CameraView } from 'expo-camera';

export interface CameraRecorder {
  /**
   * Records what `camera` shows until `stopSignal` aborts or the clip reaches its greatest length,
   * and resolves with the URI of a temporary file.
   */
  recordVideo(camera: CameraView, stopSignal: AbortSignal): Promise<string>;
}
