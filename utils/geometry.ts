import { clamp } from './clamp';

/** Image coordinates: x to the right, y down. */
export interface Point {
  x: number;
  y: number;
}

export const DEGREES_PER_RADIAN = 180 / Math.PI;

export function computeDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function computeMidpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

/** The angle at `b` between the vectors to `a` and to `c`, from 0 to 180. */
export function computeAngleDeg(a: Point, b: Point, c: Point): number {
  const cross = (a.x - b.x) * (c.y - b.y) - (a.y - b.y) * (c.x - b.x);
  const dot = (a.x - b.x) * (c.x - b.x) + (a.y - b.y) * (c.y - b.y);
  return Math.abs(Math.atan2(cross, dot)) * DEGREES_PER_RADIAN;
}

/** From `point` to the nearest point of the segment. */
export function computeSegmentDistance(point: Point, from: Point, to: Point): number {
  const stepX = to.x - from.x;
  const stepY = to.y - from.y;
  const projection = (point.x - from.x) * stepX + (point.y - from.y) * stepY;
  const fraction = clamp(projection / (stepX * stepX + stepY * stepY || 1), 0, 1);
  return Math.hypot(from.x + fraction * stepX - point.x, from.y + fraction * stepY - point.y);
}
