// Films a simulated field goal. Its physics and camera share no code with the engine's: drag pulses
// as the ball tumbles, and the wind has a direction and grows with height.
import fc from 'fast-check';

import { CROSSBAR_HEIGHT_M, POST_WIDTHS_M } from '../../domain/flight/goalPosts';
import { METERS_PER_YARD } from '../../engine/ball/fit/measureFlight';
import type { BallTrack } from '../../schemas/flight';
import type { OutcomeResult } from '../../schemas/terms';
import { DEGREES_PER_RADIAN, type Point } from '../../utils/geometry';
import { interpolate } from '../../utils/statistics';

type Vector = [x: number, y: number, z: number];

export interface Conditions {
  dragPerM: number;
  liftPerM: number;
  /** A further lift that is linear in air speed. */
  liftPerS: number;
  /** At a height of 10 m. */
  tailwindMps: number;
  crosswindMps: number;
  /** The focal length in frame heights, over that of an upright phone's main lens. */
  zoom: number;
  aspectRatio: number;
  padding?: Point;
  /** Over an adult's. It scales the kick's speed and distance too. */
  kickerSize: number;
  trackedMs: number;
  postWidthM: number;
}

export interface SimulatedKick {
  track: BallTrack;
  camera: { verticalFovDeg: number; pitchDeg: number };
  truth: {
    directionDeg: number;
    launchAngleDeg: number;
    speedMps: number;
    distanceYd: number;
    goodFromYd: number;
    result: OutcomeResult;
  };
}

const DEFAULT_CONDITIONS: Conditions = {
  dragPerM: 0.012,
  liftPerM: 0.005,
  liftPerS: 0,
  tailwindMps: 0,
  crosswindMps: 0,
  zoom: 1,
  aspectRatio: 9 / 16,
  kickerSize: 1,
  trackedMs: 3000,
  postWidthM: POST_WIDTHS_M.high_school,
};
/** An upright video that has lost its top and bottom. */
export const CROPPED_TO_3_BY_4 = { zoom: 4 / 3, aspectRatio: 3 / 4 };
/** A sideways video between the bars of an upright frame. */
export const LETTERBOXED = { zoom: 9 / 16, padding: { x: 0, y: 0.342 } };

const STEP_MS = 2;
const PATH_TIMES_MS = [100, 166, 234, 366, 600, 800, 1200, 1600, 2000, 2400, 2800];
const MAX_SAMPLE_COUNT = 64;
const SPOT: Vector = [0, 0.14, 0];
/** Uniform, in frame heights: a pixel of 1280. */
const MAX_IMAGE_ERROR = 0.0008;

function createUniformSampler(seed: number): (min: number, max: number) => number {
  const millionths = fc.sample(fc.noBias(fc.nat(1e6)), { seed, numRuns: MAX_SAMPLE_COUNT });
  return (min, max) => interpolate(min, max, (millionths.pop() ?? NaN) / 1e6);
}

function rotatePair(a: number, b: number, angleDeg: number): [number, number] {
  const angleRad = angleDeg / DEGREES_PER_RADIAN;
  const [sin, cos] = [Math.sin(angleRad), Math.cos(angleRad)];
  return [a * cos - b * sin, a * sin + b * cos];
}

/** One position for each `STEP_MS`, until the ball lands. */
function integrateFlight([vx, vy, vz]: Vector, conditions: Conditions): Vector[] {
  const stepS = STEP_MS / 1000;
  const positions = [SPOT];
  for (let [x, y, z] = SPOT; y > 0; positions.push([x, y, z])) {
    const windFactor = (y / 10) ** (1 / 7);
    const airX = vx - windFactor * conditions.crosswindMps;
    const airZ = vz - windFactor * conditions.tailwindMps;
    const airSpeed = Math.hypot(airX, vy, airZ);
    const drag =
      airSpeed * conditions.dragPerM * (1 + 0.5 * Math.sin(60 * positions.length * stepS));
    const lift = airSpeed * conditions.liftPerM + conditions.liftPerS;
    vx -= stepS * drag * airX;
    vz -= stepS * (drag * airZ + lift * vy);
    vy -= stepS * (drag * vy - lift * airZ + 9.81);
    [x, y, z] = [x + stepS * vx, y + stepS * vy, z + stepS * vz];
  }
  return positions;
}

function classifyCrossing(crossing: Vector | undefined, postWidthM: number): OutcomeResult {
  if (!crossing) return 'short';
  const [x, y] = crossing;
  if (Math.abs(x) > postWidthM / 2) return x > 0 ? 'wide_right' : 'wide_left';
  return y > CROSSBAR_HEIGHT_M ? 'good' : 'short';
}

export function simulateKick(seed: number, overrides: Partial<Conditions> = {}): SimulatedKick {
  const sample = createUniformSampler(seed);
  const conditions = { ...DEFAULT_CONDITIONS, ...overrides };
  const [directionDeg, launchAngleDeg, speedMps] = [
    sample(-9, 9),
    sample(26, 44),
    conditions.kickerSize * sample(20, 29),
  ];
  const [forwardMps, upwardMps] = rotatePair(speedMps, 0, launchAngleDeg);
  const [vz, vx] = rotatePair(forwardMps, 0, directionDeg);
  const positions = integrateFlight([vx, upwardMps, vz], conditions);
  const distanceYd = Math.round(conditions.kickerSize ** 2 * sample(20, 45));
  const distanceM = distanceYd * METERS_PER_YARD;

  const eye = { x: sample(-1, 1), y: sample(0.15, 1.6), z: -sample(4, 7) };
  const [yawDeg, pitchDeg, rollDeg] = [sample(-8, 8), sample(-4, 8), sample(-7, 7)];
  const focalLength = conditions.zoom * sample(0.71, 0.9);
  const sampleError = (): number => sample(-MAX_IMAGE_ERROR, MAX_IMAGE_ERROR);
  function projectPoint([x, y, z]: Vector): Point {
    const [levelRight, levelForward] = rotatePair(x - eye.x, z - eye.z, yawDeg);
    const [levelUp, depth] = rotatePair(y - eye.y, levelForward, pitchDeg);
    const [right, up] = rotatePair(levelRight, levelUp, rollDeg);
    return {
      x: 0.5 + ((focalLength * right) / depth + sampleError()) / conditions.aspectRatio,
      y: 0.5 - (focalLength * up) / depth + sampleError(),
    };
  }

  const endMs = Math.min(conditions.trackedMs, (positions.length - 1) * STEP_MS);
  const path = PATH_TIMES_MS.filter((tMs) => tMs <= endMs).map((tMs) => ({
    tMs,
    ...projectPoint(positions[tMs / STEP_MS]),
  }));
  const projectCorner = (side: number): Point =>
    projectPoint([(side * conditions.postWidthM) / 2, CROSSBAR_HEIGHT_M, distanceM]);
  const [lastX, , lastZ] = positions.findLast(([, y]) => y > CROSSBAR_HEIGHT_M) ?? SPOT;
  const crossing = positions.find(([, , z]) => z >= distanceM);
  return {
    track: {
      path: [{ tMs: sample(-30, 30), ...projectPoint([sample(-0.1, 0.1), 0.14, 0]) }, ...path],
      cameraShifts: [{ tMs: 0, x: 0, y: 0 }],
      uprights: { left: projectCorner(-1), right: projectCorner(1) },
      scene: {
        aspectRatio: conditions.aspectRatio,
        padding: conditions.padding,
        spotScaleM: (sample(0.88, 1.12) * -eye.z) / focalLength / conditions.kickerSize,
        rollDeg: rollDeg + sample(-1, 1),
        rollErrorDeg: 0.5,
      },
    },
    camera: { pitchDeg, verticalFovDeg: 2 * Math.atan(0.5 / focalLength) * DEGREES_PER_RADIAN },
    truth: {
      directionDeg,
      launchAngleDeg,
      speedMps,
      distanceYd,
      goodFromYd: Math.hypot(lastX, lastZ) / METERS_PER_YARD,
      result: classifyCrossing(crossing, conditions.postWidthM),
    },
  };
}
