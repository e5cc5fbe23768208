import type { Camera, CameraEstimate, FrameShift } from './Camera';
import { DEGREES_PER_RADIAN, type Point } from '../../utils/geometry';
import { findBracket } from '../../utils/timeSeries';
import { interpolatePoint } from '../pose/interpolation';

function interpolateShift(shifts: FrameShift[], timesMs: number[], tMs: number): Point {
  if (shifts.length === 0) return { x: 0, y: 0 };
  const { fromIndex, toIndex, fraction } = findBracket(timesMs, tMs);
  return interpolatePoint(shifts[fromIndex], shifts[toIndex], fraction);
}

/** Clockwise in the image. */
function rotatePoint({ x, y }: Point, center: Point, angleRad: number): Point {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  return {
    x: center.x + (x - center.x) * cos - (y - center.y) * sin,
    y: center.y + (x - center.x) * sin + (y - center.y) * cos,
  };
}

export function createCamera(
  { frameSize, roll, shifts }: CameraEstimate,
  contactMs: number,
): Camera {
  const center = { x: frameSize.width / 2, y: frameSize.height / 2 };
  const rollRad = roll.rollDeg / DEGREES_PER_RADIAN;
  const timesMs = shifts.map(({ tMs }) => tMs);
  const origin = interpolateShift(shifts, timesMs, contactMs);

  function getShift(tMs: number): Point {
    const { x, y } = interpolateShift(shifts, timesMs, tMs);
    return { x: x - origin.x, y: y - origin.y };
  }

  return {
    ...roll,
    getShift,
    convertToSteady({ x, y }, tMs) {
      const shift = getShift(tMs);
      return rotatePoint({ x: x - shift.x, y: y - shift.y }, center, rollRad);
    },
    convertToVideo(steadyPoint, tMs) {
      const shift = getShift(tMs);
      const { x, y } = rotatePoint(steadyPoint, center, -rollRad);
      return { x: x + shift.x, y: y + shift.y };
    },
  };
}
