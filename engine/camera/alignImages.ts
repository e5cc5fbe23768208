import { halveImage, interpolateLevel, type GrayImage } from './GrayImage';
import type { Point } from '../../utils/geometry';

interface PyramidLevel extends GrayImage {
  /** The strongest edge of each grid cell, so that a kicker covers only a few of them. */
  edgePoints: Point[];
}

/** From the smallest level to the image itself; each is twice the size of the one before. */
export type ImagePyramid = PyramidLevel[];

const MAX_SMALLEST_SIDE_PX = 48;
const CELLS_PER_LONGER_SIDE = 20;
/** Along each side of a cell. */
const MAX_PROBE_COUNT = 4;
/** In 8-bit levels. */
const MIN_GRADIENT = 3;
/** In 8-bit levels. A greater difference means that something moved there, by any distance. */
const MAX_DIFFERENCE = 16;
/** The greatest shift, as a fraction of the longer side. */
const MAX_SHIFT = 0.15;
const MIN_EDGE_POINT_COUNT = 12;
const REFINEMENT_COUNT = 3;
/** In squared 8-bit levels. */
const NOISE_VARIANCE = 4;
/** The weight of a tenth of an edge point. */
const DAMPING = 0.1;

function findEdgePoints({ width, height, values }: GrayImage): Point[] {
  const cellSide = Math.ceil(Math.max(width, height) / CELLS_PER_LONGER_SIDE);
  const step = Math.ceil(cellSide / MAX_PROBE_COUNT);
  const points: Point[] = [];
  for (let top = 1; top < height - 1; top += cellSide) {
    const bottom = Math.min(top + cellSide, height - 1);
    for (let left = 1; left < width - 1; left += cellSide) {
      const right = Math.min(left + cellSide, width - 1);
      // Cells alternate in axis: a field's strongest edges are horizontal, and show no pan.
      const stride = ((top + left - 2) / cellSide) % 2 === 0 ? 1 : width;
      let maxSquare = MIN_GRADIENT * MIN_GRADIENT - 1;
      let bestIndex = -1;
      for (let y = top; y < bottom; y += step) {
        for (let index = y * width + left; index < y * width + right; index += step) {
          const gradient = values[index + stride] - values[index - stride];
          if (gradient * gradient <= maxSquare) continue;
          maxSquare = gradient * gradient;
          bestIndex = index;
        }
      }
      if (bestIndex >= 0) points.push({ x: bestIndex % width, y: Math.floor(bestIndex / width) });
    }
  }
  return points;
}

export function createPyramid(image: GrayImage): ImagePyramid {
  const isSmallest = Math.max(image.width, image.height) <= MAX_SMALLEST_SIDE_PX;
  const smallerLevels = isSmallest ? [] : createPyramid(halveImage(image));
  return [...smallerLevels, { ...image, edgePoints: findEdgePoints(image) }];
}

/** The mean truncated difference at the edge points that stay inside the image. */
function computeCost(
  { width, height, values, edgePoints }: PyramidLevel,
  targetValues: Uint8Array,
  shiftX: number,
  shiftY: number,
): number {
  const indexShift = shiftY * width + shiftX;
  let sum = MAX_DIFFERENCE;
  let count = 1;
  for (let pointIndex = 0; pointIndex < edgePoints.length; pointIndex++) {
    const { x, y } = edgePoints[pointIndex];
    if (x + shiftX < 0 || x + shiftX >= width || y + shiftY < 0 || y + shiftY >= height) continue;
    const index = y * width + x;
    const difference = values[index] - targetValues[index + indexShift];
    const magnitude = difference < 0 ? -difference : difference;
    sum += magnitude < MAX_DIFFERENCE ? magnitude : MAX_DIFFERENCE;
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

/**
 * The background at `point` in `reference` is at `point + shift` in `target`, an image of the same
 * size. The shift is 0 when `reference` has no texture.
 */
export function alignImages(reference: ImagePyramid, target: ImagePyramid): Point {
  const radius = Math.round(MAX_SHIFT * Math.max(reference[0].width, reference[0].height));
  let shift = searchShift(reference[0], target[0], { x: 0, y: 0 }, radius);
  for (let level = 1; level < reference.length; level++) {
    const center = { x: Math.round(2 * shift.x), y: Math.round(2 * shift.y) };
    shift = searchShift(reference[level], target[level], center, 1);
    for (let count = 0; count < REFINEMENT_COUNT; count++) {
      shift = refineShift(reference[level], target[level], shift);
    }
  }
  return shift;
}
