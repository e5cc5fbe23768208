import type { GrayImage } from './GrayImage';
import { DEGREES_PER_RADIAN } from '../../utils/geometry';

export type Axis = 'vertical' | 'horizontal';

/** Lengths and positions are fractions of the image's longer side. */
export interface StraightEdge {
  /** The roll at which this edge would be exactly vertical, or exactly horizontal. */
  rollDeg: number;
  length: number;
  /** Of the edge's middle from the image's: rightward if it is vertical, downward if horizontal. */
  offset: number;
}

/** An edge's sub-pixel position on each of some consecutive scan lines. */
interface Chain {
  positions: number[];
  isRising: boolean;
}

const SCAN_LINE_INTERVAL_PX = 3;
/** In 8-bit levels, over two pixels. */
const MIN_GRADIENT = 6;
/** A letterbox is darker than this, and its edges say nothing about the scene. */
const MAX_BORDER_LEVEL = 3;
const BORDER_MARGIN_PX = 3;
/** Between scan lines: a slant of 25°. */
const MAX_STEP_PX = 1.4;
const MIN_POSITION_COUNT = 6;
const MAX_RESIDUAL_PX = 0.2;

/** Calls `visitEdge` for each peak of the gradient along one scan line, in ascending position. */
function scanLine(
  values: Uint8Array,
  firstOffset: number,
  stride: number,
  pixelCount: number,
  visitEdge: (position: number, isRising: boolean) => void,
): void {
  let start = 0;
  let end = pixelCount - 1;
  while (start < end && values[firstOffset + start * stride] <= MAX_BORDER_LEVEL) start++;
  while (start < end && values[firstOffset + end * stride] <= MAX_BORDER_LEVEL) end--;
  start += BORDER_MARGIN_PX;
  end -= BORDER_MARGIN_PX;

  let offset = firstOffset + start * stride;
  let previous = values[offset] - values[offset - 2 * stride];
  let current = values[offset + stride] - values[offset - stride];
  for (let position = start; position <= end; position++, offset += stride) {
    const next = values[offset + 2 * stride] - values[offset];
    const isPeak =
      current >= MIN_GRADIENT
        ? current > previous && current >= next
        : current <= -MIN_GRADIENT && current < previous && current <= next;
    if (isPeak) {
      visitEdge(position + (next - previous) / (2 * (2 * current - previous - next)), current > 0);
    }
    previous = current;
    current = next;
  }
}

function traceChains({ width, height, values }: GrayImage, isVertical: boolean): Chain[] {
  const [lineCount, lineStride] = isVertical ? [height, width] : [width, 1];
  const [pixelCount, stride] = isVertical ? [width, 1] : [height, width];
  const longChains: Chain[] = [];
  let openChains: Chain[] = [];
  for (let line = 0; line < lineCount; line += SCAN_LINE_INTERVAL_PX) {
    const extendedChains: Chain[] = [];
    const ends = openChains.map(({ positions }) => positions[positions.length - 1]);
    let index = 0;
    scanLine(values, line * lineStride, stride, pixelCount, (position, isRising) => {
      while (ends[index] < position - MAX_STEP_PX) index++;
      // The two sides of a thin post lie within one step of each other.
      const nearest = openChains[index]?.isRising === isRising ? index : index + 1;
      const isContinued =
        ends[nearest] <= position + MAX_STEP_PX && openChains[nearest].isRising === isRising;
      const chain = isContinued ? openChains[nearest] : { positions: [], isRising };
      if (isContinued) index = nearest + 1;
      if (chain.positions.push(position) === MIN_POSITION_COUNT) longChains.push(chain);
      extendedChains.push(chain);
    });
    openChains = extendedChains;
  }
  return longChains;
}

interface LineFit {
  /** Change of position for each scan line. */
  slope: number;
  meanPosition: number;
  positionCount: number;
}

/** Fits a line by least squares, or one to each straight part if `positions` bend. */
function fitLines(positions: number[]): LineFit[] {
  const count = positions.length;
  if (count < MIN_POSITION_COUNT) return [];
  const middle = (count - 1) / 2;
  const chordSlope = (positions[count - 1] - positions[0]) / (count - 1);
  let [sum, squareSum, productSum, bendIndex, bendDistance] = [0, 0, 0, 0, 0];
  for (let index = 0; index < count; index++) {
    const position = positions[index];
    sum += position;
    squareSum += position * position;
    productSum += position * (index - middle);
    const distance = Math.abs(position - positions[0] - index * chordSlope);
    if (distance > bendDistance) {
      bendIndex = index;
      bendDistance = distance;
    }
  }
  const slope = (12 * productSum) / (count * (count * count - 1));
  const residualVariance = (squareSum - (sum * sum) / count - slope * productSum) / count;
  if (residualVariance <= MAX_RESIDUAL_PX ** 2) {
    return [{ slope, meanPosition: sum / count, positionCount: count }];
  }
  return [...fitLines(positions.slice(0, bendIndex)), ...fitLines(positions.slice(bendIndex + 1))];
}

/** The straight edges that lie within about 25° of one of the image's axes. */
export function findStraightEdges(image: GrayImage, axis: Axis): StraightEdge[] {
  const isVertical = axis === 'vertical';
  const longerSidePx = Math.max(image.width, image.height);
  const centerPx = (isVertical ? image.width : image.height) / 2;
  return traceChains(image, isVertical)
    .flatMap(({ positions }) => fitLines(positions))
    .map(({ slope, meanPosition, positionCount }) => ({
      rollDeg:
        (isVertical ? 1 : -1) * Math.atan(slope / SCAN_LINE_INTERVAL_PX) * DEGREES_PER_RADIAN,
      length: (positionCount * SCAN_LINE_INTERVAL_PX) / longerSidePx,
      offset: (meanPosition - centerPx) / longerSidePx,
    }));
}
