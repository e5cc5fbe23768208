// A Kalman filter for the ball's path in a `SpotView`. Each coordinate is
// (start + velocity * t + acceleration * t² / 2) / (1 + depthRate * t), which is linear in all
// seven unknowns once it is multiplied out.
import type { Point } from '../../../utils/geometry';
import type { Gaussian } from '../fit/leastSquares';

export interface PathFilter {
  /** In the order of `PRIORS`. */
  state: number[];
  covariance: number[][];
}

export interface PathPrediction extends Point {
  /** The ball's distance from the camera, over the spot's. */
  depthRatio: number;
  /** Of a detection, in metres at the ball's distance. */
  deviationM: Point;
}

const PRIORS = {
  startX: { mean: 0, deviation: 0.2 },
  velocityX: { mean: 0, deviation: 5 },
  accelerationX: { mean: 0, deviation: 3 },
  // The ball rises this far within the error of the time of contact.
  startY: { mean: 0, deviation: 0.4 },
  velocityY: { mean: 10, deviation: 5.5 },
  // Backspin cancels up to half of gravity.
  accelerationY: { mean: -8, deviation: 2.5 },
  depthRate: { mean: 3.3, deviation: 1.4 },
} satisfies Record<string, Gaussian>;
const ACCELERATION_Y_INDEX = 5;
const DEPTH_RATE_INDEX = 6;
/** Beside a child, whose size sets the scale, gravity looks this strong. */
const MIN_ACCELERATION_Y = -14;
const MIN_DEPTH_RATE = 0.7;

/** The share of its speed that drag takes from the ball in a second. */
const DRAG_PER_S = 0.22;
const DETECTION_DEVIATION_M = 0.04;
/** The share by which that grows in a second: the ball shrinks to a few pixels. */
const DEVIATION_GROWTH_PER_S = 0.8;
/** Earlier detections count for less at each update, because the model is approximate. */
const FORGETTING_FACTOR = 1.2;

export const INITIAL_PATH_FILTER: PathFilter = {
  state: Object.values(PRIORS).map(({ mean }) => mean),
  covariance: Object.values(PRIORS).map(({ deviation }, row, priors) =>
    priors.map((_, column) => (row === column ? deviation ** 2 : 0)),
  ),
};

function computeDotProduct(a: number[], b: number[]): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += a[index] * b[index];
  return sum;
}

/** What `t` becomes under a drag that is linear in speed. */
function computeDragTime(flightS: number): number {
  return (1 - Math.exp(-DRAG_PER_S * flightS)) / DRAG_PER_S;
}

/** The row that, times the state, gives `value`, which the ball has along `axis`. */
function createDesignRow(axis: keyof Point, value: number, flightS: number): number[] {
  const time = computeDragTime(flightS);
  const halfSquare = (flightS - time) / DRAG_PER_S;
  return axis === 'x'
    ? [1, time, halfSquare, 0, 0, 0, -time * value]
    : [0, 0, 0, 1, time, halfSquare, -time * value];
}

function computeDetectionVariance(flightS: number): number {
  return (DETECTION_DEVIATION_M * (1 + DEVIATION_GROWTH_PER_S * flightS)) ** 2;
}

export function predictPosition(
  { state, covariance }: PathFilter,
  flightMs: number,
): PathPrediction {
  const flightS = flightMs / 1000;
  const depthRatio = Math.max(1, 1 + state[DEPTH_RATE_INDEX] * computeDragTime(flightS));
  const x = computeDotProduct(createDesignRow('x', 0, flightS), state) / depthRatio;
  const y = computeDotProduct(createDesignRow('y', 0, flightS), state) / depthRatio;
  function computeDeviation(row: number[]): number {
    const spread = covariance.map((line) => computeDotProduct(line, row));
    return Math.sqrt(computeDotProduct(row, spread) + computeDetectionVariance(flightS));
  }
  const deviationM = {
    x: computeDeviation(createDesignRow('x', x, flightS)),
    y: computeDeviation(createDesignRow('y', y, flightS)),
  };
  return { x, y, depthRatio, deviationM };
}

/** False for what lingers near the spot, such as a tee, and for a ball that drops from a net. */
export function isPlausibleFlight({ state }: PathFilter): boolean {
  return (
    state[DEPTH_RATE_INDEX] > MIN_DEPTH_RATE && state[ACCELERATION_Y_INDEX] > MIN_ACCELERATION_Y
  );
}

function updateAxis(
  { state, covariance }: PathFilter,
  axis: keyof Point,
  value: number,
  flightS: number,
): PathFilter {
  const row = createDesignRow(axis, value, flightS);
  const spread = covariance.map((line) => computeDotProduct(line, row));
  const variance = computeDotProduct(row, spread) + computeDetectionVariance(flightS);
  const innovation = value - computeDotProduct(row, state);
  const inflation = Math.sqrt(FORGETTING_FACTOR);
  return {
    state: state.map((mean, index) => mean + (spread[index] * innovation) / variance),
    covariance: covariance.map((line, i) =>
      line.map((cell, j) => inflation * (cell - (spread[i] * spread[j]) / variance)),
    ),
  };
}

export function addDetection(filter: PathFilter, { x, y }: Point, flightMs: number): PathFilter {
  const flightS = flightMs / 1000;
  return updateAxis(updateAxis(filter, 'x', x, flightS), 'y', y, flightS);
}
