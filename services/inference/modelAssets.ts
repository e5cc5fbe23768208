import landmarksFull from '@mediapipe/pose/pose_landmark_full.tflite';
import landmarksLite from '@mediapipe/pose/pose_landmark_lite.tflite';
import detector from '@mediapipe/pose/pose_solution_packed_assets.data';

import type { ModelName } from '../../engine/InferenceRuntime';

/** Metro's asset identifiers. Metro bundles only files whose import paths are literal. */
export const MODEL_ASSETS: Record<ModelName, number> = {
  detector,
  landmarksFull,
  landmarksLite,
};
