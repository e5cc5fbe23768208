import { createSide, type Landmark, type Point, type Pose, type SideJoint } from './Pose';
import { createBodyRegion, orientVector, projectToFrame, type Region } from './Region';
import { computeSigmoid } from '../math/statistics';

export interface PoseEstimate {
  pose: Pose;
  /** The probability that the region held a person. */
  presence: number;
  /** The region that fits this pose. */
  region: Region;
}

export const LANDMARK_INPUT_SIDE = 256;

const LANDMARK_COUNT = 39;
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

const HEATMAP_SIDE = 64;
const HEATMAP_RADIUS = 3;
const MIN_HEATMAP_PEAK = 0.5;

/** Moves `point`, in fractions of the input, to the centroid of the heatmap around it. */
function refineWithHeatmap(point: Point, heatmap: Float32Array, landmarkIndex: number): Point {
  const column = Math.floor(point.x * HEATMAP_SIDE);
  const row = Math.floor(point.y * HEATMAP_SIDE);
  const lastColumn = Math.min(HEATMAP_SIDE - 1, column + HEATMAP_RADIUS);
  const lastRow = Math.min(HEATMAP_SIDE - 1, row + HEATMAP_RADIUS);
  let [sumX, sumY, weightSum, peak] = [0, 0, 0, 0];
  for (let y = Math.max(0, row - HEATMAP_RADIUS); y <= lastRow; y++) {
    for (let x = Math.max(0, column - HEATMAP_RADIUS); x <= lastColumn; x++) {
      const weight = computeSigmoid(
        heatmap[(y * HEATMAP_SIDE + x) * LANDMARK_COUNT + landmarkIndex],
      );
      sumX += weight * x;
      sumY += weight * y;
      weightSum += weight;
      if (weight > peak) peak = weight;
    }
  }
  if (peak < MIN_HEATMAP_PEAK) return point;
  return { x: sumX / weightSum / HEATMAP_SIDE, y: sumY / weightSum / HEATMAP_SIDE };
}

export function convertTensorsToPose(
  [landmarks, presence, , heatmap, worldLandmarks]: Float32Array[],
  region: Region,
): PoseEstimate {
  function readPoint(index: number): Point {
    const regressedPoint = {
      x: landmarks[index * VALUES_PER_LANDMARK] / LANDMARK_INPUT_SIDE,
      y: landmarks[index * VALUES_PER_LANDMARK + 1] / LANDMARK_INPUT_SIDE,
    };
    const { x, y } = refineWithHeatmap(regressedPoint, heatmap, index);
    return projectToFrame(region, x, y);
  }

  function readLandmark(index: number): Landmark {
    const { x, y } = readPoint(index);
    const world = orientVector(region, worldLandmarks[3 * index], worldLandmarks[3 * index + 1]);
    return {
      x,
      y,
      visibility: computeSigmoid(landmarks[index * VALUES_PER_LANDMARK + VISIBILITY_OFFSET]),
      world: { x: world.x, y: world.y, z: worldLandmarks[3 * index + 2] },
    };
  }

  // In a mirror, the body's left side looks like a right side.
  const [leftOffset, rightOffset] = region.isMirrored ? [1, 0] : [0, 1];
  return {
    pose: {
      nose: readLandmark(NOSE_INDEX),
      left: createSide((joint) => readLandmark(LEFT_LANDMARK_INDICES[joint] + leftOffset)),
      right: createSide((joint) => readLandmark(LEFT_LANDMARK_INDICES[joint] + rightOffset)),
    },
    presence: presence[0],
    region: createBodyRegion(readPoint(HIP_CENTER_INDEX), readPoint(BODY_TOP_INDEX)),
  };
}
