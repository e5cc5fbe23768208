import { interpolatePoint } from './interpolation';
import type { Point } from '../../utils/geometry';
import { computeSigmoid } from '../../utils/statistics';

export interface HeatmapPoint extends Point {
  heatmapPeak: number;
}

const HEATMAP_SIDE = 64;
const CHANNEL_COUNT = 39;
const WINDOW_RADIUS = 4;
/** A lower peak moves the point only part of the way, so that no threshold makes it jump. */
const FULL_WEIGHT_PEAK = 0.4;

/** Moves `point`, in fractions of the model's input, to the centroid of the heatmap around it. */
export function refineWithHeatmap(
  point: Point,
  heatmap: Float32Array,
  channel: number,
): HeatmapPoint {
  const column = Math.round(point.x * HEATMAP_SIDE);
  const row = Math.round(point.y * HEATMAP_SIDE);
  const lastColumn = Math.min(HEATMAP_SIDE - 1, column + WINDOW_RADIUS);
  const lastRow = Math.min(HEATMAP_SIDE - 1, row + WINDOW_RADIUS);
  let [sumX, sumY, weightSum, heatmapPeak] = [0, 0, 0, 0];
  for (let y = Math.max(0, row - WINDOW_RADIUS); y <= lastRow; y++) {
    for (let x = Math.max(0, column - WINDOW_RADIUS); x <= lastColumn; x++) {
      const value = computeSigmoid(heatmap[(y * HEATMAP_SIDE + x) * CHANNEL_COUNT + channel]);
      // Squared, so that the other leg's weaker response pulls less.
      const weight = value * value;
      sumX += weight * x;
      sumY += weight * y;
      weightSum += weight;
      if (value > heatmapPeak) heatmapPeak = value;
    }
  }
  if (weightSum === 0) return { ...point, heatmapPeak };
  const centroid = { x: sumX / weightSum / HEATMAP_SIDE, y: sumY / weightSum / HEATMAP_SIDE };
  const fraction = Math.min(1, heatmapPeak / FULL_WEIGHT_PEAK);
  return { ...interpolatePoint(point, centroid, fraction), heatmapPeak };
}
