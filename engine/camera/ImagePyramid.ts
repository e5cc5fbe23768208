import { halveImage, type GrayImage } from './GrayImage';
import type { Point } from '../../utils/geometry';

interface EdgePoint extends Point {
  /** In 8-bit levels. A greater difference means that the edge is a pixel off, or any distance. */
  mismatch: number;
}

export interface PyramidLevel extends GrayImage {
  /** The strongest edge of each grid cell, so that a kicker covers only a few of them. */
  edgePoints: EdgePoint[];
}

/** From the smallest level to the image itself; each is twice the size of the one before. */
export type ImagePyramid = PyramidLevel[];

const MAX_SMALLEST_SIDE_PX = 48;
const CELLS_PER_LONGER_SIDE = 20;
/** Along each side of a cell. */
const MAX_PROBE_COUNT = 4;
/** In 8-bit levels. */
const MIN_GRADIENT = 3;
/** In 8-bit levels: compression and a change of exposure. */
const BASE_MISMATCH = 8;

function createEdgePoint({ width, values }: GrayImage, index: number): EdgePoint {
  const gradientX = (values[index + 1] - values[index - 1]) / 2;
  const gradientY = (values[index + width] - values[index - width]) / 2;
  const mismatch = BASE_MISMATCH + Math.hypot(gradientX, gradientY);
  return { x: index % width, y: Math.floor(index / width), mismatch };
}

function findEdgePoints(image: GrayImage): EdgePoint[] {
  const { width, height, values } = image;
  const cellSide = Math.ceil(Math.max(width, height) / CELLS_PER_LONGER_SIDE);
  const step = Math.ceil(cellSide / MAX_PROBE_COUNT);
  const points: EdgePoint[] = [];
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
      if (bestIndex >= 0) points.push(createEdgePoint(image, bestIndex));
    }
  }
  return points;
}

export function createPyramid(image: GrayImage): ImagePyramid {
  const isSmallest = Math.max(image.width, image.height) <= MAX_SMALLEST_SIDE_PX;
  const smallerLevels = isSmallest ? [] : createPyramid(halveImage(image));
  return [...smallerLevels, { ...image, edgePoints: findEdgePoints(image) }];
}
