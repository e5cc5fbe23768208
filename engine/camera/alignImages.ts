import { interpolateLevel } from './GrayImage';
import type { ImagePyramid, PyramidLevel } from './ImagePyramid';
import type { Point } from '../../utils/geometry';
import { findMaxBy } from '../../utils/statistics';

const NO_SHIFT = { x: 0, y: 0 };
/** The greatest shift, as a fraction of the longer side. */
const MAX_SHIFT = 0.15;
const MIN_EDGE_POINT_COUNT = 12;
const REFINEMENT_COUNT = 3;
/** In squared 8-bit levels. */
const NOISE_VARIANCE = 4;
/** The weight of a tenth of an edge point. */
const DAMPING = 0.1;

/** From 0 to 1: how much the edge points that stay inside the image mismatch, on average. */
function computeCost(
  { width, height, values, edgePoints }: PyramidLevel,
  targetValues: Uint8Array,
  shiftX: number,
  shiftY: number,
): number {
  const indexShift = shiftY * width + shiftX;
  let sum = 1;
  let count = 1;
  for (let pointIndex = 0; pointIndex < edgePoints.length; pointIndex++) {
    const { x, y, mismatch } = edgePoints[pointIndex];
    if (x + shiftX < 0 || x + shiftX >= width || y + shiftY < 0 || y + shiftY >= height) continue;
    const index = y * width + x;
    const difference = values[index] - targetValues[index + indexShift];
    const magnitude = difference < 0 ? -difference : difference;
    sum += magnitude < mismatch ? magnitude / mismatch : 1;
    count += 1;
  }
  return sum / count;
}

function searchShift(
  reference: PyramidLevel,
  target: PyramidLevel,
  center: Point,
  radius: number,
): Point {
  if (reference.edgePoints.length < MIN_EDGE_POINT_COUNT) return center;
  let bestShift = center;
  let minCost = computeCost(reference, target.values, center.x, center.y);
  for (let y = center.y - radius; y <= center.y + radius; y++) {
    for (let x = center.x - radius; x <= center.x + radius; x++) {
      const cost = computeCost(reference, target.values, x, y);
      if (cost >= minCost) continue;
      minCost = cost;
      bestShift = { x, y };
    }
  }
  return bestShift;
}

/** One Lucas–Kanade step. Unlike a search along each axis, it is exact for slanted edges. */
function refineShift(reference: PyramidLevel, target: PyramidLevel, shift: Point): Point {
  const { width, height, values, edgePoints } = reference;
  // The normal equations; their initial diagonal keeps `shift` along an axis without texture.
  let [sumXX, sumXY, sumYY, errorX, errorY] = [DAMPING, 0, DAMPING, 0, 0];
  for (const { x, y } of edgePoints) {
    const targetX = x + shift.x;
    const targetY = y + shift.y;
    if (targetX < 0 || targetX >= width - 1 || targetY < 0 || targetY >= height - 1) continue;
    const index = y * width + x;
    const difference = values[index] - interpolateLevel(target, targetX, targetY);
    const gradientX = (values[index + 1] - values[index - 1]) / 2;
    const gradientY = (values[index + width] - values[index - width]) / 2;
    const squareGradient = gradientX * gradientX + gradientY * gradientY + NOISE_VARIANCE;
    // Every edge counts alike, whatever its contrast, and not at all once it is a pixel off.
    const weight =
      Math.max(0, 1 - (difference * difference) / squareGradient) ** 2 / squareGradient;
    sumXX += weight * gradientX * gradientX;
    sumXY += weight * gradientX * gradientY;
    sumYY += weight * gradientY * gradientY;
    errorX += weight * gradientX * difference;
    errorY += weight * gradientY * difference;
  }
  const determinant = sumXX * sumYY - sumXY * sumXY;
  return {
    x: shift.x + (sumYY * errorX - sumXY * errorY) / determinant,
    y: shift.y + (sumXX * errorY - sumXY * errorX) / determinant,
  };
}

/** The best shift within about a pixel of `center`. */
function alignLevel(reference: PyramidLevel, target: PyramidLevel, center: Point): Point {
  let shift = searchShift(reference, target, center, 1);
  for (let count = 0; count < REFINEMENT_COUNT; count++) {
    shift = refineShift(reference, target, shift);
  }
  return shift;
}

/** As `computeCost`, for a shift between pixels. It is too slow for a search. */
function computeExactCost(reference: PyramidLevel, target: PyramidLevel, shift: Point): number {
  const { width, height, values, edgePoints } = reference;
  let [sum, count] = [1, 1];
  for (const { x, y, mismatch } of edgePoints) {
    const targetX = x + shift.x;
    const targetY = y + shift.y;
    if (targetX < 0 || targetX >= width - 1 || targetY < 0 || targetY >= height - 1) continue;
    const difference = values[y * width + x] - interpolateLevel(target, targetX, targetY);
    sum += Math.min(1, Math.abs(difference) / mismatch);
    count += 1;
  }
  return sum / count;
}

/**
 * The background at `point` in `reference` is at `point + shift` in `target`, an image of the same
 * size. The shift is 0 when `reference` has no texture.
 */
export function alignImages(reference: ImagePyramid, target: ImagePyramid): Point {
  const radius = Math.round(MAX_SHIFT * Math.max(reference[0].width, reference[0].height));
  let searchedShift = searchShift(reference[0], target[0], NO_SHIFT, radius);
  for (let level = 1; level < reference.length; level++) {
    const center = { x: Math.round(2 * searchedShift.x), y: Math.round(2 * searchedShift.y) };
    searchedShift = alignLevel(reference[level], target[level], center);
  }

  // The smallest level of an open field shows only the horizon and yard lines, along which the
  // search can slide by any distance. The grass in the two largest levels decides against it.
  const last = reference.length - 1;
  const nearShift = alignLevel(reference[last], target[last], NO_SHIFT);
  return findMaxBy(
    [nearShift, searchedShift],
    ({ x, y }) =>
      -computeExactCost(reference[last], target[last], { x, y }) -
      computeExactCost(reference[last - 1], target[last - 1], { x: x / 2, y: y / 2 }),
  );
}
