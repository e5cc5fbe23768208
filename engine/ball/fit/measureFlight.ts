import { advanceBall, type Vector3 } from './ballistics';
import { createFlightScene, type FlightScene, type SceneParameters } from './flightScene';
import { CROSSBAR_HEIGHT_M } from '../../../domain/flight/goalPosts';
import { DEGREES_PER_RADIAN } from '../../../utils/geometry';
import { findBracket, interpolateAt } from '../../../utils/timeSeries';

export type FlightQuantities = {
  directionDeg: number;
  launchAngleDeg: number;
  speedMps: number;
  distanceYd: number;
  /** NaN when the ball never rises above the crossbar. */
  goodFromYd: number;
  crossingX: number;
  /** Negative when the ball lands short of the posts. */
  crossingY: number;
};

export const METERS_PER_YARD = 0.9144;
const STEP_S = 0.15;
const MAX_STEP_COUNT = 40;

/**
 * From the ground under the spot, with `z` toward the posts. The ball falls on through the ground
 * until it reaches them, so that the crossing is a smooth function of the launch.
 */
function listPositions({ launch, air, groundY, ...scene }: FlightScene): Vector3[] {
  const sin = Math.sin(scene.goalBearingRad);
  const cos = Math.cos(scene.goalBearingRad);
  const positions: Vector3[] = [];
  for (let state = launch; positions.length < MAX_STEP_COUNT;) {
    const x = state.position.x - launch.position.x;
    const z = state.position.z - launch.position.z;
    const position = { x: x * cos - z * sin, y: state.position.y - groundY, z: x * sin + z * cos };
    positions.push(position);
    if (position.y < 0 && position.z > scene.goalDistanceM) break;
    state = advanceBall(state, air, STEP_S);
  }
  return positions;
}

/** `positions` must ascend along `axis`. A value outside them gives the nearer end. */
function findPosition(positions: Vector3[], axis: keyof Vector3, value: number): Vector3 {
  const listValues = (key: keyof Vector3): number[] => positions.map((position) => position[key]);
  const bracket = findBracket(listValues(axis), value);
  const getValue = (key: keyof Vector3): number => interpolateAt(listValues(key), bracket);
  return { x: getValue('x'), y: getValue('y'), z: getValue('z') };
}

function measureGoodFromM(positions: Vector3[]): number {
  const lastIndex = positions.map(({ y }) => y > CROSSBAR_HEIGHT_M).lastIndexOf(true);
  if (lastIndex < 0) return NaN;
  const { x, z } = findPosition(positions.slice(lastIndex).reverse(), 'y', CROSSBAR_HEIGHT_M);
  return Math.hypot(x, z);
}

export function measureFlight(parameters: SceneParameters): FlightQuantities {
  const scene = createFlightScene(parameters);
  const { x, y, z } = scene.launch.velocity;
  const positions = listPositions(scene);
  const crossing = findPosition(positions, 'z', scene.goalDistanceM);
  return {
    directionDeg: (Math.atan2(x, z) - scene.goalBearingRad) * DEGREES_PER_RADIAN,
    launchAngleDeg: scene.launchAngleDeg,
    speedMps: Math.hypot(x, y, z),
    distanceYd: scene.goalDistanceM / METERS_PER_YARD,
    goodFromYd: measureGoodFromM(positions) / METERS_PER_YARD,
    crossingX: crossing.x,
    crossingY: crossing.y,
  };
}
