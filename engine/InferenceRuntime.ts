/** The BlazePose models, by their file names in the npm package `@mediapipe/pose`. */
export const MODEL_FILE_NAMES = {
  detector: 'pose_solution_packed_assets.data',
  landmarksFull: 'pose_landmark_full.tflite',
  landmarksLite: 'pose_landmark_lite.tflite',
} as const;

export type ModelName = keyof typeof MODEL_FILE_NAMES;

/** Runs TensorFlow Lite models. It loads each on first use and keeps it loaded. */
export interface InferenceRuntime {
  /**
   * Resolves with the output tensors in the model's order.
   *
   * Calls must not overlap. The caller leaves `input` unchanged until the call settles, and the
   * outputs are valid only until the next call: the runtime can reuse their buffers.
   */
  runModel(modelName: ModelName, input: Float32Array<ArrayBuffer>): Promise<Float32Array[]>;
}
