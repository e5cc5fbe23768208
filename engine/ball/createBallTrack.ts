import { RESTING_BALL_HEIGHT_M } from './fit/flightScene';
import type { BallCandidate } from './path/pathHypotheses';
import type { SpotView } from './SpotView';
import type { MeasuredCamera } from '../../schemas/camera';
import type { BallTrack, TimedPoint, Uprights } from '../../schemas/flight';
import type { Point } from '../../utils/geometry';
import { roundTo } from '../../utils/statistics';
import { listSparseFrames } from '../kick/framePlan';

/** In the coordinates of a `SpotView`. */
interface BallDetections {
  restingBase: Point | null;
  path: BallCandidate[];
  uprights: Uprights | null;
}

/** A fifth of a pixel, at most. */
const FRACTION_DIGIT_COUNT = 4;

export function createBallTrack(
  { camera, contactMs, frameSize, pixelsPerMeter, convertToPixel }: SpotView,
  timestampsMs: readonly number[],
  { restingBase, path, uprights }: BallDetections,
  padding: Point,
  measuredCamera?: MeasuredCamera,
): BallTrack {
  const convertToFractions = ({ x, y }: Point): Point => ({
    x: roundTo(x / frameSize.width, FRACTION_DIGIT_COUNT),
    y: roundTo(y / frameSize.height, FRACTION_DIGIT_COUNT),
  });
  const locatePoint = (point: Point, flightMs = 0): Point =>
    convertToFractions(convertToPixel(point, contactMs + flightMs));

  const spot = restingBase
    ? { x: restingBase.x, y: restingBase.y + RESTING_BALL_HEIGHT_M }
    : { x: 0, y: 0 };
  const timedPath: TimedPoint[] = [{ ...spot, flightMs: 0 }, ...path].map((point) => ({
    tMs: Math.round(contactMs + point.flightMs),
    ...locatePoint(point, point.flightMs),
  }));
  const shiftTimesMs = new Set([
    ...listSparseFrames(timestampsMs).map((frameIndex) => Math.round(timestampsMs[frameIndex])),
    ...timedPath.map(({ tMs }) => tMs),
  ]);
  return {
    path: timedPath,
    cameraShifts: [...shiftTimesMs]
      .sort((a, b) => a - b)
      .map((tMs) => ({ tMs, ...convertToFractions(camera.getShift(tMs)) })),
    uprights: uprights && { left: locatePoint(uprights.left), right: locatePoint(uprights.right) },
    scene: {
      ...measuredCamera,
      aspectRatio: frameSize.width / frameSize.height,
      padding,
      spotScaleM: roundTo(frameSize.height / pixelsPerMeter, 2),
      rollDeg: roundTo(camera.rollDeg, 2),
      rollErrorDeg: roundTo(camera.rollErrorDeg, 2),
    },
  };
}
