// The scene's origin is the lens, with `y` up and `z` level. Image points are in frame heights from
// the centre of the frame at contact, with `y` up.
import type { Aerodynamics, BallState, Vector3 } from './ballistics';
import { CROSSBAR_HEIGHT_M } from '../../../domain/flight/goalPosts';
import { DEGREES_PER_RADIAN, type Point } from '../../../utils/geometry';

/**
 * Stretching the scene along `z` and the focal length alike hardly changes the image. With these
 * parameters that moves `logFocalLength` alone, which keeps the fit nearly linear.
 */
export type SceneParameters = {
  logFocalLength: number;
  horizonY: number;
  rollDeg: number;
  spotX: number;
  spotY: number;
  /** A scale is the metres that one frame height spans at that depth. */
  logSpotScale: number;
  goalX: number;
  logGoalScale: number;
  velocityX: number;
  velocityY: number;
  /** Forward speed over the spot's depth. */
  depthRatePerS: number;
  /** How long the ball had flown at the estimated time of contact. */
  launchLeadS: number;
  logDragPerM: number;
  liftPerM: number;
  tailwindMps: number;
  sideAccelerationMps2: number;
};

export interface FlightScene {
  focalLength: number;
  pitchDeg: number;
  launch: BallState;
  launchAngleDeg: number;
  air: Aerodynamics;
  groundY: number;
  /** The middle of the crossbar. */
  goalCenter: Vector3;
  goalDistanceM: number;
  /** Of the line from the spot to the goal; right of the camera's axis is positive. */
  goalBearingRad: number;
  projectPoint(point: Vector3): Point;
}

export const RESTING_BALL_HEIGHT_M = 0.14;

export function createFlightScene(parameters: SceneParameters): FlightScene {
  const focalLength = Math.exp(parameters.logFocalLength);
  const pitchRad = -Math.atan(parameters.horizonY / focalLength);
  const rollRad = parameters.rollDeg / DEGREES_PER_RADIAN;
  const pitchSin = Math.sin(pitchRad);
  const pitchCos = Math.cos(pitchRad);
  const rollSin = Math.sin(rollRad);
  const rollCos = Math.cos(rollRad);

  function projectPoint({ x, y, z }: Vector3): Point {
    const up = y * pitchCos - z * pitchSin;
    const scale = focalLength / (y * pitchSin + z * pitchCos);
    return { x: scale * (x * rollCos - up * rollSin), y: scale * (x * rollSin + up * rollCos) };
  }

  const spotScaleM = Math.exp(parameters.logSpotScale);
  const spotUp = parameters.spotY * rollCos - parameters.spotX * rollSin;
  const position = {
    x: spotScaleM * (parameters.spotX * rollCos + parameters.spotY * rollSin),
    y: spotScaleM * (spotUp * pitchCos + focalLength * pitchSin),
    z: spotScaleM * (focalLength * pitchCos - spotUp * pitchSin),
  };
  const velocity = {
    x: parameters.velocityX,
    y: parameters.velocityY,
    z: parameters.depthRatePerS * position.z,
  };
  const groundY = position.y - RESTING_BALL_HEIGHT_M;
  const goalScaleM = Math.exp(parameters.logGoalScale);
  const goalCenter = {
    x: goalScaleM * parameters.goalX,
    y: groundY + CROSSBAR_HEIGHT_M,
    z: goalScaleM * focalLength,
  };
  const { logDragPerM, liftPerM, tailwindMps, sideAccelerationMps2 } = parameters;
  return {
    focalLength,
    pitchDeg: pitchRad * DEGREES_PER_RADIAN,
    launch: { position, velocity },
    launchAngleDeg: Math.atan2(velocity.y, Math.hypot(velocity.x, velocity.z)) * DEGREES_PER_RADIAN,
    air: { dragPerM: Math.exp(logDragPerM), liftPerM, tailwindMps, sideAccelerationMps2 },
    groundY,
    goalCenter,
    goalDistanceM: Math.hypot(goalCenter.x - position.x, goalCenter.z - position.z),
    goalBearingRad: Math.atan2(goalCenter.x - position.x, goalCenter.z - position.z),
    projectPoint,
  };
}
