import { findHeatmapPeaks, refineWithHeatmap, type HeatmapPoint } from './heatmap';
import {
  createSide,
  MAX_CANDIDATE_COUNTS,
  type CandidateJoint,
  type Landmark,
  type Pose,
  type SideJoint,
} from './Pose';
import { createBodyRegion, projectToFrame, type Region } from './Region';
import { computeSigmoid } from '../../utils/statistics';

export interface PoseEstimate {
  pose: Pose;
  /** The probability that the region held a person. */
  presence: number;
  /** The region that fits this pose. */
  region: Region;
}

export const LANDMARK_INPUT_SIDE = 256;

const VALUES_PER_LANDMARK = 5;
const VISIBILITY_OFFSET = 3;
const NOSE_INDEX = 0;
const HIP_CENTER_INDEX = 33;
const BODY_TOP_INDEX = 34;
/** The right side's landmark follows the left side's. */
const LEFT_LANDMARK_INDICES: Record<SideJoint, number> = {
  shoulder: 11,
  elbow: 13,
  wrist: 15,
  hip: 23,
  knee: 25,
  ankle: 27,
  heel: 29,
  foot_index: 31,
};

export function convertTensorsToPose(
  [landmarks, presence, , heatmap]: Float32Array[],
  region: Region,
): PoseEstimate {
  function readPoint(index: number): HeatmapPoint {
    const regressedPoint = {
      x: landmarks[index * VALUES_PER_LANDMARK] / LANDMARK_INPUT_SIDE,
      y: landmarks[index * VALUES_PER_LANDMARK + 1] / LANDMARK_INPUT_SIDE,
    };
    const { x, y, heatmapPeak } = refineWithHeatmap(regressedPoint, heatmap, index);
    return { ...projectToFrame(region, x, y), heatmapPeak };
  }

  function readLandmark(index: number): Landmark {
    const { x, y, heatmapPeak } = readPoint(index);
    return {
      x,
      y,
      heatmapPeak,
      visibility: computeSigmoid(landmarks[index * VALUES_PER_LANDMARK + VISIBILITY_OFFSET]),
    };
  }

  function listCandidates(joint: CandidateJoint): Landmark[] {
    return findHeatmapPeaks(heatmap, LEFT_LANDMARK_INDICES[joint])
      .slice(0, MAX_CANDIDATE_COUNTS[joint])
      .map((peak) => ({ ...peak, ...projectToFrame(region, peak.x, peak.y), visibility: 1 }));
  }

  // In a mirror, the body's left side looks like a right side.
  const [leftOffset, rightOffset] = region.isMirrored ? [1, 0] : [0, 1];
  return {
    pose: {
      nose: readLandmark(NOSE_INDEX),
      left: createSide((joint) => readLandmark(LEFT_LANDMARK_INDICES[joint] + leftOffset)),
      right: createSide((joint) => readLandmark(LEFT_LANDMARK_INDICES[joint] + rightOffset)),
      candidates: { knee: listCandidates('knee'), ankle: listCandidates('ankle') },
    },
    presence: presence[0],
    region: createBodyRegion(readPoint(HIP_CENTER_INDEX), readPoint(BODY_TOP_INDEX)),
  };
}
