import { computeDistance, type Point } from '../../utils/geometry';

/** The square of a frame that a model sees. It can extend past the frame's edges. */
export interface Region {
  center: Point;
  sidePx: number;
  /** Clockwise turn of the square in the frame. */
  rotationRad: number;
  /** True when the model sees the square flipped left to right. */
  isMirrored?: boolean;
}

/** BlazePose was trained on squares of this many body radii. */
const SIDE_PER_BODY_RADIUS = 2.5;

/** `bodyTop` is the point above the head on the circle that encloses the body. */
export function createBodyRegion(hipCenter: Point, bodyTop: Point): Region {
  return {
    center: hipCenter,
    sidePx: SIDE_PER_BODY_RADIUS * computeDistance(hipCenter, bodyTop),
    rotationRad: Math.atan2(bodyTop.x - hipCenter.x, hipCenter.y - bodyTop.y),
  };
}

/** Turns a direction in the model's input into a direction in the frame. */
export function orientVector(region: Region, x: number, y: number): Point {
  const unmirroredX = region.isMirrored ? -x : x;
  const cos = Math.cos(region.rotationRad);
  const sin = Math.sin(region.rotationRad);
  return { x: unmirroredX * cos - y * sin, y: unmirroredX * sin + y * cos };
}

/** `u` and `v` are fractions of the model's input, from its top-left corner. */
export function projectToFrame(region: Region, u: number, v: number): Point {
  const offset = orientVector(region, (u - 0.5) * region.sidePx, (v - 0.5) * region.sidePx);
  return { x: region.center.x + offset.x, y: region.center.y + offset.y };
}
