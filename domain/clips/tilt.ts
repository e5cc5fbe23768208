import type { MeasuredCamera } from '../../schemas/camera';
import type { CameraFacing } from '../../schemas/preferences';
import { DEGREES_PER_RADIAN } from '../../utils/geometry';
import { computeMedian, findMaxBy, roundTo } from '../../utils/statistics';

/** Points at the ground, in any unit. `x` is to the screen's right, `y` to its top, `z` out of it. */
export interface Gravity {
  x: number;
  y: number;
  z: number;
}

const ROTATIONS_DEG = [0, 90, 180, 270] as const;
export type RotationDeg = (typeof ROTATIONS_DEG)[number];

/** `rollDeg` and `pitchDeg` have the signs of `MeasuredCamera`, for the back camera. */
export interface Tilt {
  /** The nearest quarter turn from portrait, clockwise. */
  rotationDeg: RotationDeg;
  /** From that quarter turn. */
  rollDeg: number;
  pitchDeg: number;
}

const MIN_READING_COUNT = 10;
const MAX_STEADY_OFFSET_DEG = 2;
/** Tolerates the outliers from the taps that start and stop a recording. */
const MIN_STEADY_FRACTION = 0.8;

export function computeTilt({ x, y, z }: Gravity): Tilt {
  const angleDeg = Math.atan2(x, -y) * DEGREES_PER_RADIAN;
  const turnCount = Math.round(angleDeg / 90);
  return {
    rotationDeg: ROTATIONS_DEG[(turnCount + 4) % 4],
    rollDeg: angleDeg - 90 * turnCount,
    pitchDeg: Math.atan2(z, Math.hypot(x, y)) * DEGREES_PER_RADIAN,
  };
}

/** The front lens looks the opposite way, which reverses its roll and pitch. */
export function convertToLensTilt(tilt: Tilt, facing: CameraFacing): Tilt {
  return facing === 'back' ? tilt : { ...tilt, rollDeg: -tilt.rollDeg, pitchDeg: -tilt.pitchDeg };
}

/** How the phone was held in most of `tilts`; 0 without any. */
export function findMainRotation(tilts: readonly Tilt[]): RotationDeg {
  return findMaxBy(
    ROTATIONS_DEG,
    (rotationDeg) => tilts.filter((tilt) => tilt.rotationDeg === rotationDeg).length,
  );
}

/** The median roll and pitch, or neither when the phone moved. */
export function measureCamera(tilts: readonly Tilt[]): MeasuredCamera {
  if (tilts.length < MIN_READING_COUNT) return {};
  const rollDeg = computeMedian(tilts.map((tilt) => tilt.rollDeg));
  const pitchDeg = computeMedian(tilts.map((tilt) => tilt.pitchDeg));
  const steadyTilts = tilts.filter(
    (tilt) => Math.hypot(tilt.rollDeg - rollDeg, tilt.pitchDeg - pitchDeg) <= MAX_STEADY_OFFSET_DEG,
  );
  return steadyTilts.length > MIN_STEADY_FRACTION * tilts.length
    ? { rollDeg: roundTo(rollDeg, 1), pitchDeg: roundTo(pitchDeg, 1) }
    : {};
}
