// The input of the networks that correct the legs. Run `npm run fit` after any change to it.
import { computeCenter, VIEW_SIDES, type BodyFrame, type ViewPoint } from './kickView';
import { clamp } from '../../utils/clamp';
import { computeGaussianWeight } from '../../utils/statistics';
import { CANDIDATE_JOINTS, type CandidateJoint } from '../pose/Pose';

/** A position that a joint of either leg can have, in a kick view. */
export interface Candidate extends ViewPoint {
  /** True for the model's own landmark, and false for a peak of its heatmap. */
  isLandmark: boolean;
}

const PHASE_TIMES_MS = [-200, -100, 0, 100, 200];
const PHASE_SPREAD_MS = 60;
const NEIGHBOR_OFFSETS = [-2, -1, 1, 2];
/** In leg lengths. */
const NEAR_DISTANCE = 0.15;

/** 1 for a `distance` of 0, falling toward 0. */
export function computeProximity(distance: number): number {
  return 1 / (1 + (distance / NEAR_DISTANCE) ** 2);
}

/** For each candidate: where it is beside both legs in `frames[index]` and in the frames around. */
export function listCandidateFeatures(
  frames: BodyFrame[],
  index: number,
  joint: CandidateJoint,
  candidates: Candidate[],
): number[][] {
  const frame = frames[index];
  const hips = computeCenter(frame, 'hip');
  const neighbors = NEIGHBOR_OFFSETS.map(
    (offset) => frames[clamp(index + offset, 0, frames.length - 1)],
  );
  const references = VIEW_SIDES.flatMap((side) => [
    ...CANDIDATE_JOINTS.map((legJoint) => frame[side][legJoint]),
    ...neighbors.map((neighbor) => neighbor[side][joint]),
  ]);
  const timeFeatures = [
    frame.tMs,
    ...PHASE_TIMES_MS.map((tMs) => computeGaussianWeight(frame.tMs - tMs, PHASE_SPREAD_MS)),
  ];

  return candidates.map(({ x, y, heatmapPeak, isLandmark }) => {
    const features = [Math.sqrt(heatmapPeak), Number(isLandmark), x, y, x - hips.x, y - hips.y];
    for (const reference of references) {
      const offsetX = x - reference.x;
      const offsetY = y - reference.y;
      const proximity = computeProximity(Math.hypot(offsetX, offsetY));
      features.push(offsetX, offsetY, proximity, reference.heatmapPeak);
    }
    return features.concat(timeFeatures);
  });
}
