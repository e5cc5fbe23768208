import { computeLocalMean } from './smoothing';
import { listPositions, type ViewFrame } from './ViewFrame';
import { clamp } from '../../utils/clamp';
import { computeGaussianWeight, findMaxBy, interpolate } from '../../utils/statistics';

export interface Camera {
  /** Above the planted ankle, in leg lengths. */
  height: number;
  /** From the line of the kick; positive on the kicking side. */
  azimuthRad: number;
}

/** In leg lengths: about 5.5 m, from where a phone frames the approach. A file has no focal length. */
export const CAMERA_DISTANCE = 6.5;

const APPROACH_WINDOW = { centerMs: -550, spreadMs: 150 };
const AT_BALL_WINDOW = { centerMs: 0, spreadMs: 150 };
/** A phone held at chest height. It decides only when the clip shows no approach. */
const DEFAULT_HEIGHT = 1.4;
const DEFAULT_HEIGHT_WEIGHT = 0.002;
/** A runner's lower ankle is often off the ground, which lowers the horizon by this much. */
const RUNNING_HEIGHT_BIAS = 0.1;
const MAX_HEIGHT = 2.5;
/** A distant camera sees too little change of scale to measure, so a typical one is mixed in. */
const TYPICAL_APPROACH_SHARE = 0.3;
const APPROACH_SPEED_PER_MS = 0.0033;

const ARC_HALF_DURATION_MS = 75;
const ARC_SPREAD_MS = 28;
/** How far the kicking ankle travels toward the target over the arc, in leg lengths. */
const ARC_LENGTH = 1.2;
const MAX_AZIMUTH_SINE = 0.8;

/**
 * A kicker who moves away shrinks toward the horizon, which is at the camera's height. So the feet
 * rise in the image by that height times the change of scale.
 */
function estimateHeight(frames: ViewFrame[]): number {
  const statureAtBall = computeLocalMean(listPositions(frames, 'shoulders', 'y'), AT_BALL_WINDOW);
  let productSum = DEFAULT_HEIGHT_WEIGHT * (DEFAULT_HEIGHT - RUNNING_HEIGHT_BIAS);
  let squareSum = DEFAULT_HEIGHT_WEIGHT;
  for (const { tMs, shoulders, plantAnkle, kickingAnkle } of frames) {
    const { y: groundY, weight: ankleWeight } = findMaxBy(
      [plantAnkle, kickingAnkle],
      ({ y }) => -y,
    );
    const weight =
      ankleWeight * computeGaussianWeight(tMs - APPROACH_WINDOW.centerMs, APPROACH_WINDOW.spreadMs);
    const observedChange = Math.max(0, (shoulders.y - groundY) / statureAtBall - 1);
    const typicalChange = (-tMs * APPROACH_SPEED_PER_MS) / CAMERA_DISTANCE;
    const scaleChange = interpolate(observedChange, typicalChange, TYPICAL_APPROACH_SHARE);
    productSum -= weight * scaleChange * groundY;
    squareSum += weight * scaleChange ** 2;
  }
  return clamp(productSum / squareSum + RUNNING_HEIGHT_BIAS, 0, MAX_HEIGHT);
}

/** The foot swings through the ball along the line of the kick: sideways only to a camera off it. */
function estimateAzimuthRad(frames: ViewFrame[]): number {
  const samples = listPositions(frames, 'kickingAnkle', 'x');
  const locateAnkle = (centerMs: number): number =>
    computeLocalMean(samples, { centerMs, spreadMs: ARC_SPREAD_MS });
  const sine =
    (locateAnkle(ARC_HALF_DURATION_MS) - locateAnkle(-ARC_HALF_DURATION_MS)) / ARC_LENGTH;
  return Math.asin(clamp(sine, -MAX_AZIMUTH_SINE, MAX_AZIMUTH_SINE));
}

export function estimateCamera(frames: ViewFrame[]): Camera {
  return { height: estimateHeight(frames), azimuthRad: estimateAzimuthRad(frames) };
}

/** The true height of a point at `imageY` that is `depth` further away than the planted ankle. */
export function correctPerspective(camera: Camera, imageY: number, depth: number): number {
  return imageY + ((imageY - camera.height) * depth) / CAMERA_DISTANCE;
}
