import type { CameraView } from 'expo-camera';

import type { RotationDeg } from '../../domain/clips/tilt';

export interface CameraRecorder {
  /**
   * Records what `camera` shows until `stopSignal` aborts or the clip reaches its greatest length,
   * and resolves with the URI of a temporary file. `getRotationDeg` says how the phone was held.
   */
  recordVideo(
    camera: CameraView,
    stopSignal: AbortSignal,
    getRotationDeg: () => RotationDeg,
  ): Promise<string>;
}
