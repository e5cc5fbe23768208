import { advanceBall } from './ballistics';
import { createFlightScene, type FlightScene, type SceneParameters } from './flightScene';
import { computeZScore, solveLeastSquares, type Gaussian, type Solution } from './leastSquares';
import { convertToContactFrame } from '../../../domain/flight/tracer';
import type { BallTrack } from '../../../schemas/flight';
import { computeDistance, computeMidpoint, type Point } from '../../../utils/geometry';
import { computeMean } from '../../../utils/statistics';

/** What is known apart from the video. */
export interface KickSetup {
  postWidthM: number;
  distanceM?: number;
  isTapped: boolean;
  /** Over the adult's that `spotScaleM` assumes. */
  logKickerSize: Gaussian;
}

export interface FlightFit extends Solution<keyof SceneParameters> {
  /** Of the path and the uprights, in standard deviations: 1 or less for a good fit. */
  rmsResidual: number;
  /** How far each point of the path after the spot lies from the fit, in standard deviations. */
  pathErrors: number[];
}

interface BallObservation extends Point {
  sinceContactS: number;
  cameraShift: number;
}

/** In the image coordinates of `FlightScene`. */
interface Observations {
  spot: Point;
  path: BallObservation[];
  /** The crossbar's left and right ends, or none. */
  corners: Point[];
}

// What field goals and the people who film them are like. These expose a zoomed lens.
const CAMERA_HEIGHT_M: Gaussian = { mean: 1, deviation: 0.6 };
const LOG_CAMERA_DISTANCE_M: Gaussian = { mean: Math.log(5.5), deviation: 0.3 };
const LOG_GOAL_DISTANCE_M: Gaussian = { mean: Math.log(30), deviation: 0.3 };
const LAUNCH_ANGLE_DEG: Gaussian = { mean: 35, deviation: 7 };
const TYPICAL_GOAL_SCALE_M = 45;

/** Relative. From a hash mark the posts look up to 6% further away than they are. */
const KNOWN_DISTANCE_DEVIATION = 0.03;
const MEASURED_PITCH_DEVIATION_DEG = 1;
const IMAGE_DEVIATION = 0.00025;
const CORNER_DEVIATIONS = { found: 0.001, tapped: 0.005 };
/** The ball is not round, and a hand-held lens does not stay at the origin. */
const BALL_DEVIATION_M = 0.012;
/** Aligning frame after frame gathers error as the camera moves. */
const DEVIATION_PER_ROOT_SHIFT = 0.02;
const DEVIATION_PER_MEAN_ERROR = 1.25;
const SPOT_DEVIATION_M = 0.1;

function listObservations(track: BallTrack): Observations {
  const convertPoint = ({ x, y }: Point): Point => ({
    x: (x - 0.5) * track.scene.aspectRatio,
    y: 0.5 - y,
  });
  const [spot, ...path] = track.path.map((point) => {
    const steadyPoint = convertPoint(convertToContactFrame(track, point, point.tMs));
    return {
      ...steadyPoint,
      sinceContactS: (point.tMs - track.path[0].tMs) / 1000,
      cameraShift: computeDistance(steadyPoint, convertPoint(point)),
    };
  });
  const corners = Object.values(track.uprights ?? {}).map(convertPoint);
  return { spot, path, corners: corners.sort((a, b) => a.x - b.x) };
}

function createPriors(
  { spotScaleM, rollDeg, rollErrorDeg }: BallTrack['scene'],
  { spot, corners: [left, right] }: Observations,
  { postWidthM, logKickerSize }: KickSetup,
  logFocalLength: Gaussian,
): Record<keyof SceneParameters, Gaussian> {
  const goalScaleM = left ? postWidthM / computeDistance(left, right) : TYPICAL_GOAL_SCALE_M;
  return {
    logFocalLength,
    horizonY: { mean: spot.y + CAMERA_HEIGHT_M.mean / spotScaleM, deviation: 0.5 },
    rollDeg: { mean: rollDeg, deviation: DEVIATION_PER_MEAN_ERROR * rollErrorDeg },
    spotX: { mean: spot.x, deviation: SPOT_DEVIATION_M / spotScaleM },
    spotY: { mean: spot.y, deviation: SPOT_DEVIATION_M / spotScaleM },
    logSpotScale: { ...logKickerSize, mean: Math.log(spotScaleM) + logKickerSize.mean },
    goalX: { mean: left ? computeMidpoint(left, right).x : 0, deviation: 0.5 },
    logGoalScale: { mean: Math.log(goalScaleM), deviation: 1 },
    velocityX: { mean: 0, deviation: 8 },
    velocityY: { mean: 13, deviation: 8 },
    depthRatePerS: { mean: 3, deviation: 3 },
    launchLeadS: { mean: 0, deviation: 0.04 },
    logDragPerM: { mean: Math.log(0.012), deviation: 0.4 },
    // Two filmed field goals both fit 0.012. A ball with no backspin has none.
    liftPerM: { mean: 0.005, deviation: 0.005 },
    tailwindMps: { mean: 0, deviation: 2.5 },
    sideAccelerationMps2: { mean: 0, deviation: 0.8 },
  };
}

function listPathResiduals(scene: FlightScene, path: BallObservation[], leadS: number): number[] {
  const residuals: number[] = [];
  let state = scene.launch;
  let previousS = -leadS;
  path.forEach(({ x, y, sinceContactS, cameraShift }) => {
    state = advanceBall(state, scene.air, sinceContactS - previousS);
    previousS = sinceContactS;
    const expected = scene.projectPoint(state.position);
    const deviation = Math.hypot(
      IMAGE_DEVIATION,
      (BALL_DEVIATION_M * scene.focalLength) / state.position.z,
      DEVIATION_PER_ROOT_SHIFT * Math.sqrt(cameraShift),
    );
    residuals.push((expected.x - x) / deviation, (expected.y - y) / deviation);
  });
  return residuals;
}

function listCornerResiduals(scene: FlightScene, corners: Point[], setup: KickSetup): number[] {
  const { goalCenter, goalBearingRad } = scene;
  const deviation = CORNER_DEVIATIONS[setup.isTapped ? 'tapped' : 'found'];
  return corners.flatMap(({ x, y }, index) => {
    const offsetM = (index - 0.5) * setup.postWidthM;
    const expected = scene.projectPoint({
      x: goalCenter.x + offsetM * Math.cos(goalBearingRad),
      y: goalCenter.y,
      z: goalCenter.z - offsetM * Math.sin(goalBearingRad),
    });
    return [(expected.x - x) / deviation, (expected.y - y) / deviation];
  });
}

function listSceneResiduals(
  scene: FlightScene,
  { distanceM }: KickSetup,
  pitchDeg?: number,
): number[] {
  const logGoalDistanceM =
    distanceM === undefined
      ? LOG_GOAL_DISTANCE_M
      : { mean: Math.log(distanceM), deviation: KNOWN_DISTANCE_DEVIATION };
  return [
    computeZScore(-scene.groundY, CAMERA_HEIGHT_M),
    computeZScore(Math.log(scene.launch.position.z), LOG_CAMERA_DISTANCE_M),
    computeZScore(Math.log(scene.goalDistanceM), logGoalDistanceM),
    computeZScore(scene.launchAngleDeg, LAUNCH_ANGLE_DEG),
    pitchDeg === undefined ? 0 : (scene.pitchDeg - pitchDeg) / MEASURED_PITCH_DEVIATION_DEG,
  ];
}

/** Fits the camera and the flight together. `logFocalLength` is in frame heights. */
export function fitFlight(
  track: BallTrack,
  setup: KickSetup,
  logFocalLength: Gaussian,
  start?: SceneParameters,
): FlightFit {
  const observations = listObservations(track);
  const listImageResiduals = (scene: FlightScene, { launchLeadS }: SceneParameters): number[] =>
    listPathResiduals(scene, observations.path, launchLeadS).concat(
      listCornerResiduals(scene, observations.corners, setup),
    );
  const priors = createPriors(track.scene, observations, setup, logFocalLength);
  const solution = solveLeastSquares(
    priors,
    (parameters) => {
      const scene = createFlightScene(parameters);
      return listImageResiduals(scene, parameters).concat(
        listSceneResiduals(scene, setup, track.scene.pitchDeg),
      );
    },
    start,
  );
  const residuals = listImageResiduals(createFlightScene(solution.values), solution.values);
  return {
    ...solution,
    rmsResidual: Math.sqrt(computeMean(residuals.map((residual) => residual ** 2))),
    pathErrors: observations.path.map((_, index) =>
      Math.hypot(residuals[2 * index], residuals[2 * index + 1]),
    ),
  };
}
