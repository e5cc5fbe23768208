import { createBody, type Body } from '../../../engine/estimators/kickView';
import type { Point } from '../../../utils/geometry';
import { findNearestIndex } from '../../../utils/timeSeries';
import { PIXELS_PER_METER, type CameraPose, type KickMotion } from '../dataset/Dataset';

const BALL_BASE_M = [0, 0, 0];

/** The image of a motion in a level pinhole camera. */
export function projectMotion(
  { timesMs, bodiesM }: KickMotion,
  { eyeM, targetM }: CameraPose,
): { bodies: Body<Point>[]; ballBase: Point } {
  const subtractEye = (pointM: number[]): number[] =>
    pointM.map((valueM, axis) => valueM - eyeM[axis]);
  const [aimX, aimY, aimZ] = subtractEye(targetM);
  const [yawRad, pitchRad] = [Math.atan2(aimX, -aimZ), Math.atan2(aimY, Math.hypot(aimX, aimZ))];

  function convertToCamera(pointM: number[]): Point & { depth: number } {
    const [x, y, z] = subtractEye(pointM);
    const ahead = x * Math.sin(yawRad) - z * Math.cos(yawRad);
    return {
      x: x * Math.cos(yawRad) + z * Math.sin(yawRad),
      y: ahead * Math.sin(pitchRad) - y * Math.cos(pitchRad),
      depth: ahead * Math.cos(pitchRad) + y * Math.sin(pitchRad),
    };
  }

  const hipM = bodiesM[findNearestIndex(timesMs, 0)].plant.hip;
  const focalLengthPx = PIXELS_PER_METER * convertToCamera(hipM).depth;
  function projectPoint(pointM: number[]): Point {
    const { x, y, depth } = convertToCamera(pointM);
    return { x: (focalLengthPx * x) / depth, y: (focalLengthPx * y) / depth };
  }
  return {
    bodies: bodiesM.map((bodyM) => createBody((side, joint) => projectPoint(bodyM[side][joint]))),
    ballBase: projectPoint(BALL_BASE_M),
  };
}
