// Positions are fractions of the model's input. The heatmap has one channel for each landmark.
import { interpolatePoint } from './interpolation';
import type { Point } from '../../utils/geometry';
import { computeSigmoid } from '../../utils/statistics';

export interface HeatmapPoint extends Point {
  heatmapPeak: number;
}

const HEATMAP_SIDE = 64;
const CHANNEL_COUNT = 39;
const REFINING_RADIUS = 4;
/** A lower peak moves the point only part of the way, so that no threshold makes it jump. */
const FULL_WEIGHT_PEAK = 0.4;
/** A probability of 0.03. A foot that is blurred or half hidden often shows no more. */
const MIN_PEAK_LOGIT = -3.5;

/** Of the cells within `radius` of `cell`. Its position is NaN when all of them are 0. */
function computeCentroid(
  getLogit: (offset: number) => number,
  cell: Point,
  radius: number,
): HeatmapPoint {
  const lastColumn = Math.min(HEATMAP_SIDE - 1, cell.x + radius);
  const lastRow = Math.min(HEATMAP_SIDE - 1, cell.y + radius);
  let [sumX, sumY, weightSum, heatmapPeak] = [0, 0, 0, 0];
  for (let y = Math.max(0, cell.y - radius); y <= lastRow; y++) {
    for (let x = Math.max(0, cell.x - radius); x <= lastColumn; x++) {
      const value = computeSigmoid(getLogit((y * HEATMAP_SIDE + x) * CHANNEL_COUNT));
      // Squared, so that the other leg's weaker response pulls less.
      const weight = value * value;
      sumX += weight * x;
      sumY += weight * y;
      weightSum += weight;
      if (value > heatmapPeak) heatmapPeak = value;
    }
  }
  return { x: sumX / weightSum / HEATMAP_SIDE, y: sumY / weightSum / HEATMAP_SIDE, heatmapPeak };
}

/** Moves `point` to the centroid of the heatmap around it. */
export function refineWithHeatmap(
  point: Point,
  heatmap: Float32Array,
  channel: number,
): HeatmapPoint {
  const cell = { x: Math.round(point.x * HEATMAP_SIDE), y: Math.round(point.y * HEATMAP_SIDE) };
  const centroid = computeCentroid((offset) => heatmap[offset + channel], cell, REFINING_RADIUS);
  const { heatmapPeak } = centroid;
  if (Number.isNaN(centroid.x)) return { ...point, heatmapPeak };
  const fraction = Math.min(1, heatmapPeak / FULL_WEIGHT_PEAK);
  return { ...interpolatePoint(point, centroid, fraction), heatmapPeak };
}

/** The local maxima of `leftChannel` and of the right side's channel after it, the highest first. */
export function findHeatmapPeaks(heatmap: Float32Array, leftChannel: number): HeatmapPoint[] {
  const getLogit = (offset: number): number =>
    Math.max(heatmap[offset + leftChannel], heatmap[offset + leftChannel + 1]);
  const peaks: HeatmapPoint[] = [];
  for (let y = 1; y < HEATMAP_SIDE - 1; y++) {
    for (let x = 1; x < HEATMAP_SIDE - 1; x++) {
      const offset = (y * HEATMAP_SIDE + x) * CHANNEL_COUNT;
      // Hermes has no JIT, so the test that nearly every cell fails makes no call.
      const index = offset + leftChannel;
      if (heatmap[index] < MIN_PEAK_LOGIT && heatmap[index + 1] < MIN_PEAK_LOGIT) continue;
      const logit = getLogit(offset);
      if (logit < getLogit(offset - CHANNEL_COUNT) || logit < getLogit(offset + CHANNEL_COUNT))
        continue;
      const centroid = computeCentroid(getLogit, { x, y }, 1);
      if (centroid.heatmapPeak === computeSigmoid(logit)) peaks.push(centroid);
    }
  }
  return peaks.sort((a, b) => b.heatmapPeak - a.heatmapPeak);
}
