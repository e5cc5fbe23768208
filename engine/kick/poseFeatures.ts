import { OTHER_FOOT, type Foot } from '../../schemas/terms';
import { computeMidpoint, type Point } from '../../utils/geometry';
import { findMaxBy } from '../../utils/statistics';
import { getLegLengthPx, type PoseSample } from '../tracking/Track';

export const POSE_FEATURES = [
  'ankleLift',
  'ankleSeparation',
  'legSlant',
  'raisedLegSlant',
  'shankSlant',
  'hipHeight',
  'armReach',
  'armHeight',
  'wristSeparation',
  'shoulderTilt',
] as const;
type PoseFeature = (typeof POSE_FEATURES)[number];

/**
 * Distances in the image, in leg lengths, for a kick with `foot`. None depends on which leg or arm
 * the model calls left, since it swaps them as they cross.
 */
export function computePoseFeatures(sample: PoseSample, foot: Foot): Record<PoseFeature, number> {
  const { left, right } = sample.pose;
  const legLengthPx = getLegLengthPx(sample);
  const direction = foot === 'right' ? 1 : -1;
  /** How far `point` is towards the kicking side of `origin`. */
  const getOffset = (point: Point, origin: Point): number =>
    (direction * (point.x - origin.x)) / legLengthPx;
  const getHeight = (point: Point, origin: Point): number => (origin.y - point.y) / legLengthPx;

  const shoulders = computeMidpoint(left.shoulder, right.shoulder);
  const hips = computeMidpoint(left.hip, right.hip);
  const ankles = computeMidpoint(left.ankle, right.ankle);
  const [raised, lowered] = left.ankle.y < right.ankle.y ? [left, right] : [right, left];
  const plantSideArm = findMaxBy([left, right], (arm) => -direction * (arm.elbow.x + arm.wrist.x));
  return {
    ankleLift: getHeight(raised.ankle, lowered.ankle),
    ankleSeparation: Math.abs(getOffset(left.ankle, right.ankle)),
    legSlant: getOffset(ankles, hips),
    raisedLegSlant: getOffset(raised.ankle, hips),
    shankSlant: getOffset(ankles, computeMidpoint(left.knee, right.knee)),
    hipHeight: getHeight(hips, lowered.ankle),
    armReach: getOffset(shoulders, plantSideArm.wrist),
    armHeight: getHeight(plantSideArm.wrist, shoulders),
    wristSeparation: Math.abs(getOffset(left.wrist, right.wrist)),
    shoulderTilt: getHeight(sample.pose[OTHER_FOOT[foot]].shoulder, sample.pose[foot].shoulder),
  };
}
