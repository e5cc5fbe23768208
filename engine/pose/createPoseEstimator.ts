import type { Region } from './Region';
import { convertRegionToTensor, createInputTensor } from './regionToTensor';
import {
  convertTensorsToDetections,
  DETECTOR_INPUT_SIDE,
  type Detection,
} from './tensorsToDetections';
import { convertTensorsToPose, LANDMARK_INPUT_SIDE, type PoseEstimate } from './tensorsToPose';
import type { DecodedFrame, Size } from '../FrameSource';
import type { InferenceRuntime, ModelName } from '../InferenceRuntime';

/** BlazePose on one decoded frame. Calls must not overlap: they share the input tensors. */
export interface FramePoseEstimator {
  detectPeople(searchRegion: Region): Promise<Detection[]>;
  estimatePose(region: Region): Promise<PoseEstimate>;
}

export type PoseEstimator = (frame: DecodedFrame, frameSize: Size) => FramePoseEstimator;

export function createPoseEstimator(
  runtime: InferenceRuntime,
  landmarkModel: Exclude<ModelName, 'detector'> = 'landmarksFull',
): PoseEstimator {
  const detectorInput = createInputTensor(DETECTOR_INPUT_SIDE, -1, 1);
  const landmarkInput = createInputTensor(LANDMARK_INPUT_SIDE, 0, 1);

  return (frame, frameSize) => ({
    async detectPeople(searchRegion) {
      await convertRegionToTensor(frame, frameSize, searchRegion, detectorInput);
      const tensors = await runtime.runModel('detector', detectorInput.values);
      return convertTensorsToDetections(tensors, searchRegion);
    },
    async estimatePose(region) {
      await convertRegionToTensor(frame, frameSize, region, landmarkInput);
      return convertTensorsToPose(
        await runtime.runModel(landmarkModel, landmarkInput.values),
        region,
      );
    },
  });
}
