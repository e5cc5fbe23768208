import type { BallTrack, TimedPoint } from '../../schemas/flight';
import type { Point } from '../../utils/geometry';
import { findBracket, interpolateAt } from '../../utils/timeSeries';

// Every point is in fractions of the upright frame.

function interpolatePath(points: TimedPoint[], tMs: number): Point {
  const listValues = (key: keyof TimedPoint): number[] => points.map((point) => point[key]);
  const bracket = findBracket(listValues('tMs'), tMs);
  return { x: interpolateAt(listValues('x'), bracket), y: interpolateAt(listValues('y'), bracket) };
}

/** Where a distant point of the frame at contact, such as an upright, shows at `tMs`. */
export function convertFromContactFrame(track: BallTrack, point: Point, tMs: number): Point {
  const shift = interpolatePath(track.cameraShifts, tMs);
  return { x: point.x + shift.x, y: point.y + shift.y };
}

/** Where a distant point of the frame at `tMs`, such as a tap on an upright, shows at contact. */
export function convertToContactFrame(track: BallTrack, point: Point, tMs: number): Point {
  const shift = interpolatePath(track.cameraShifts, tMs);
  return { x: point.x - shift.x, y: point.y - shift.y };
}

/**
 * The line to draw over the frame at `tMs`, from the spot to the ball. It stays on the background
 * as the camera moves, and is empty before contact.
 */
export function listTracerPoints(track: BallTrack, tMs: number): Point[] {
  if (tMs <= track.path[0].tMs) return [];
  const stabilizedPath = track.path.map((point) => ({
    tMs: point.tMs,
    ...convertToContactFrame(track, point, point.tMs),
  }));
  return [
    ...stabilizedPath.filter((point) => point.tMs < tMs),
    interpolatePath(stabilizedPath, tMs),
  ].map((point) => convertFromContactFrame(track, point, tMs));
}
