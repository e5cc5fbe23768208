import { createSide, type BodySide, type Landmark } from './Pose';
import type { Point } from '../../utils/geometry';
import { interpolate } from '../../utils/statistics';

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: interpolate(from.x, to.x, fraction), y: interpolate(from.y, to.y, fraction) };
}

export function interpolateLandmark(from: Landmark, to: Landmark, fraction: number): Landmark {
  return {
    x: interpolate(from.x, to.x, fraction),
    y: interpolate(from.y, to.y, fraction),
    visibility: interpolate(from.visibility, to.visibility, fraction),
    heatmapPeak: interpolate(from.heatmapPeak, to.heatmapPeak, fraction),
  };
}

export function interpolateSide(from: BodySide, to: BodySide, fraction: number): BodySide {
  return createSide((joint) => interpolateLandmark(from[joint], to[joint], fraction));
}
