import type { Uprights } from '../../schemas/flight';
import { computeDistance, type Point } from '../../utils/geometry';
import { findMaxBy } from '../../utils/statistics';

/** Points are in fractions of the frame. */
export interface UprightTaps {
  zoomCenter: Point | null;
  /** At most two ends of the crossbar, in either order. */
  corners: Point[];
}

export const NO_TAPS: UprightTaps = { zoomCenter: null, corners: [] };

/** As a fraction of the frame's width. Posts 70 yd away span about three times this. */
const MIN_CROSSBAR_WIDTH = 0.02;

/** The first tap zooms, the next two place the corners, and any later one moves the nearer corner. */
export function addTap({ zoomCenter, corners }: UprightTaps, point: Point): UprightTaps {
  if (!zoomCenter) return { zoomCenter: point, corners };
  if (corners.length === 0) return { zoomCenter, corners: [point] };
  const farCorner = findMaxBy(corners, (corner) => computeDistance(corner, point));
  const isSameCorner = Math.abs(farCorner.x - point.x) < MIN_CROSSBAR_WIDTH;
  return { zoomCenter, corners: isSameCorner ? [point] : [farCorner, point] };
}

export function toUprights({ corners }: UprightTaps): Uprights | null {
  const [left, right] = [...corners].sort((first, second) => first.x - second.x);
  return corners.length === 2 ? { left, right } : null;
}
