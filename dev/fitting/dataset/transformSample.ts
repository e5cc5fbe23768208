import { createSide, mapCandidates, type BodySide, type Landmark } from '../../../engine/pose/Pose';
import type { PoseSample } from '../../../engine/tracking/Track';
import type { Point } from '../../../utils/geometry';

/** Scales, then shifts. A negative `scale.x` mirrors the person, which also swaps their sides. */
export function transformSample(
  sample: PoseSample,
  scale: Point,
  shift: Point = { x: 0, y: 0 },
): PoseSample {
  const transformLandmark = (landmark: Landmark): Landmark => ({
    ...landmark,
    x: scale.x * landmark.x + shift.x,
    y: scale.y * landmark.y + shift.y,
  });
  const transformSide = (side: BodySide): BodySide =>
    createSide((joint) => transformLandmark(side[joint]));
  const { pose, region } = sample;
  const [left, right] = (scale.x < 0 ? [pose.right, pose.left] : [pose.left, pose.right]).map(
    transformSide,
  );
  return {
    ...sample,
    pose: {
      nose: transformLandmark(pose.nose),
      left,
      right,
      candidates: mapCandidates(pose.candidates, transformLandmark),
    },
    region: { ...region, sidePx: scale.y * region.sidePx },
  };
}
