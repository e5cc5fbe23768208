import { MIN_SEEN_PEAK } from './fillHiddenJoints';
import type { PoseFrame } from '../../schemas/analysis';
import { ANGLE_KEYS, type AngleKey } from '../../schemas/terms';
import { computeAngleDeg, computeMidpoint } from '../../utils/geometry';
import { roundTo } from '../../utils/statistics';
import type { TrackedFrame } from '../kick/TrackedKick';
import type { Landmark } from '../pose/Pose';

type Body = Pick<TrackedFrame, 'plant' | 'kicking'>;

const MIN_CONFIDENCE = 0.5;

/** The model's visibility, lowered for a joint that it calls visible but cannot locate. */
export function getConfidence({ visibility, heatmapPeak }: Landmark): number {
  return roundTo(Math.min(visibility, (MIN_CONFIDENCE * heatmapPeak) / MIN_SEEN_PEAK), 2);
}

/** It is as confident as the less confident of `a` and `b`. */
function getMidpoint(a: Landmark, b: Landmark): Landmark {
  return { ...(getConfidence(a) < getConfidence(b) ? a : b), ...computeMidpoint(a, b) };
}

/** Each angle is at the second point, between the first and the third: 180 is a straight line. */
const ANGLE_POINTS: Record<AngleKey, (body: Body) => [Landmark, Landmark, Landmark]> = {
  plant_knee: ({ plant }) => [plant.hip, plant.knee, plant.ankle],
  kicking_hip: ({ kicking }) => [kicking.shoulder, kicking.hip, kicking.knee],
  kicking_knee: ({ kicking }) => [kicking.hip, kicking.knee, kicking.ankle],
  // From the image's vertical, so 0 is upright.
  trunk_lean: ({ plant, kicking }) => {
    const hips = getMidpoint(plant.hip, kicking.hip);
    return [getMidpoint(plant.shoulder, kicking.shoulder), hips, { ...hips, y: hips.y - 1 }];
  },
};

/** Angles in the image plane, without those that have a joint of low confidence. */
export function computeJointAngles(body: Body): PoseFrame['angles'] {
  const anglesDeg: PoseFrame['angles'] = {};
  for (const angleKey of ANGLE_KEYS) {
    const [a, b, c] = ANGLE_POINTS[angleKey](body);
    if ([a, b, c].some((point) => getConfidence(point) < MIN_CONFIDENCE)) continue;
    anglesDeg[angleKey] = Math.round(computeAngleDeg(a, b, c));
  }
  return anglesDeg;
}
