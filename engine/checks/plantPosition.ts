import { CAMERA_DISTANCE, type Camera } from './camera';
import type { BallSighting } from './findBall';
import { ANKLE_HEIGHT } from './kickView';
import { computeLocalMean } from './smoothing';
import { listPositions, type ViewFrame } from './ViewFrame';
import { listTimesMs } from '../../utils/timeSeries';

/** The planted ankle from the ball, in leg lengths. */
export interface PlantPosition {
  /** Along the line of the kick; positive ahead of the ball. */
  depth: number;
  /** Across that line. */
  width: number;
}

/** `depthFactor * depth + widthFactor * width` is `value`, with a standard deviation of `error`. */
interface Equation {
  depthFactor: number;
  widthFactor: number;
  value: number;
  error: number;
}

/** Where kickers usually plant. These decide what the image cannot, such as depth from ground level. */
const PRIOR_EQUATIONS: Equation[] = [
  { depthFactor: 1, widthFactor: 0, value: -0.02, error: 0.14 },
  { depthFactor: 0, widthFactor: 1, value: 0.42, error: 0.08 },
];

const BALL_X_ERROR = 0.03;
const BALL_Y_ERROR = 0.018;
/** At its lowest the kicking toe is at the ball, about level with the planted ankle. */
const TOE_Y_ERROR = 0.05;
const TOE_TIMES_MS = listTimesMs(-30, 30, 10);
const TOE_SPREAD_MS = 15;

function findLowestToeY(frames: ViewFrame[]): number {
  const samples = listPositions(frames, 'kickingToe', 'y');
  return Math.min(
    ...TOE_TIMES_MS.map((centerMs) =>
      computeLocalMean(samples, { centerMs, spreadMs: TOE_SPREAD_MS }),
    ),
  );
}

/** Weighted least squares, by Cramer's rule on the normal equations. */
function solveEquations(equations: Equation[]): PlantPosition {
  const sumProducts = (a: keyof Equation, b: keyof Equation): number =>
    equations.reduce((sum, equation) => sum + (equation[a] * equation[b]) / equation.error ** 2, 0);
  const depthSquares = sumProducts('depthFactor', 'depthFactor');
  const widthSquares = sumProducts('widthFactor', 'widthFactor');
  const crossProducts = sumProducts('depthFactor', 'widthFactor');
  const depthValues = sumProducts('depthFactor', 'value');
  const widthValues = sumProducts('widthFactor', 'value');
  const determinant = depthSquares * widthSquares - crossProducts ** 2;
  return {
    depth: (depthValues * widthSquares - widthValues * crossProducts) / determinant,
    width: (widthValues * depthSquares - depthValues * crossProducts) / determinant,
  };
}

export function estimatePlantPosition(
  frames: ViewFrame[],
  camera: Camera,
  ball: BallSighting,
): PlantPosition {
  const [sin, cos] = [Math.sin(camera.azimuthRad), Math.cos(camera.azimuthRad)];
  // How far the ground rises in the image for each leg length away from the camera.
  const groundSlope = (camera.height + ANKLE_HEIGHT) / CAMERA_DISTANCE;
  const imageX = { depthFactor: -sin, widthFactor: cos };
  const imageY = { depthFactor: -cos * groundSlope, widthFactor: -sin * groundSlope };
  return solveEquations([
    ...PRIOR_EQUATIONS,
    { ...imageX, value: ball.x, error: BALL_X_ERROR / ball.confidence },
    { ...imageY, value: ball.y + ANKLE_HEIGHT, error: BALL_Y_ERROR / ball.confidence },
    { ...imageY, value: findLowestToeY(frames), error: TOE_Y_ERROR },
  ]);
}
