import type { PoseFrame } from '../../schemas/analysis';
import { ANGLE_KEYS, type AngleKey } from '../../schemas/terms';
import { computeAngleDeg, computeMidpoint, DEGREES_PER_RADIAN } from '../../utils/geometry';
import { roundTo } from '../../utils/statistics';
import type { TrackedFrame } from '../kick/TrackedKick';
import { MIN_SEEN_HEATMAP_PEAK, type Landmark } from '../pose/Pose';

type Body = Pick<TrackedFrame, 'plant' | 'kicking'>;

const MIN_CONFIDENCE = 0.5;

/** The model's visibility, lowered for a joint that it calls visible but cannot locate. */
export function getConfidence({ visibility, heatmapPeak }: Landmark): number {
  return roundTo(Math.min(visibility, (MIN_CONFIDENCE * heatmapPeak) / MIN_SEEN_HEATMAP_PEAK), 2);
}

/** Each angle is at the second point, between the first and the third: 180 is a straight line. */
const ANGLE_POINTS: Record<
  Exclude<AngleKey, 'trunk_lean'>,
  (body: Body) => [Landmark, Landmark, Landmark]
> = {
  plant_knee: ({ plant }) => [plant.hip, plant.knee, plant.ankle],
  kicking_hip: ({ kicking }) => [kicking.shoulder, kicking.hip, kicking.knee],
  kicking_knee: ({ kicking }) => [kicking.hip, kicking.knee, kicking.ankle],
};

function isConfident(landmark: Landmark): boolean {
  return getConfidence(landmark) >= MIN_CONFIDENCE;
}

/** From the true vertical; positive when the shoulders are toward the right of the image. */
function measureTrunkLeanDeg({ plant, kicking }: Body, cameraRollDeg: number): number | null {
  if (![plant.shoulder, kicking.shoulder, plant.hip, kicking.hip].every(isConfident)) return null;
  const shoulders = computeMidpoint(plant.shoulder, kicking.shoulder);
  const hips = computeMidpoint(plant.hip, kicking.hip);
  return (
    Math.atan2(shoulders.x - hips.x, hips.y - shoulders.y) * DEGREES_PER_RADIAN + cameraRollDeg
  );
}

function measureAngleDeg(angleKey: AngleKey, body: Body, cameraRollDeg: number): number | null {
  if (angleKey === 'trunk_lean') return measureTrunkLeanDeg(body, cameraRollDeg);
  const points = ANGLE_POINTS[angleKey](body);
  return points.every(isConfident) ? computeAngleDeg(...points) : null;
}

/** Angles in the image plane, without those that have a joint of low confidence. */
export function computeJointAngles(body: Body, cameraRollDeg: number): PoseFrame['angles'] {
  const anglesDeg: PoseFrame['angles'] = {};
  for (const angleKey of ANGLE_KEYS) {
    const angleDeg = measureAngleDeg(angleKey, body, cameraRollDeg);
    // `|| 0` replaces -0, which JSON does not preserve.
    if (angleDeg !== null) anglesDeg[angleKey] = Math.round(angleDeg) || 0;
  }
  return anglesDeg;
}
