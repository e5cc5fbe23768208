// Thin white or yellow lines that stand out from what lies on both sides of them.
import type { Point } from '../../../utils/geometry';
import { findNearestIndex } from '../../../utils/timeSeries';
import type { PixelImage } from '../../FrameSource';
import type { Color } from '../alignedImages';

type Orientation = 'horizontal' | 'vertical';

/** A straight ridge, from its left or upper end. */
export interface Ridge {
  start: Point;
  end: Point;
}

/** A growing ridge: the sums of a least-squares line, `across` as a function of `along`. */
interface Chain {
  firstAlong: number;
  lastAlong: number;
  count: number;
  sumAlong: number;
  sumAcross: number;
  sumSquares: number;
  sumProducts: number;
}

/** A pixel's lesser contrast with its two flanks, in 8-bit levels. 0 for any other colour. */
type RidgeMeter = (x: number, y: number) => number;

export const MIN_RIDGE_CONTRAST = 14;
const MIN_WHITE_RED = 165;
const MIN_YELLOW_RED = 110;
/** Red less blue. */
const MIN_YELLOWNESS = 30;
const MAX_GAP_PX = 15;
const FLANK_PX = 3;
const SCAN_STEP_PX = 5;
const MAX_CHAIN_ERROR_PX = 1.3;
const MIN_POINT_COUNT = 4;
/** In squared pixels. It holds a short chain to the expected slope. */
const SLOPE_PRIOR_WEIGHT = 200;

export function createRidgeMeter(
  image: PixelImage,
  orientation: Orientation,
  flankPx = FLANK_PX,
): RidgeMeter {
  const { width, height, pixels, channelOrder } = image;
  const [redIndex, blueIndex] = [channelOrder.indexOf('R'), channelOrder.indexOf('B')];
  const flank = 4 * flankPx * (orientation === 'vertical' ? 1 : width);
  return (x, y) => {
    const offset = 4 * (y * width + x);
    // White and yellow both have more red than sky, trees and grass have.
    const red = pixels[offset + redIndex];
    if (red < MIN_YELLOW_RED) return 0;
    if (x < flankPx || y < flankPx || x >= width - flankPx || y >= height - flankPx) return 0;
    const blue = pixels[offset + blueIndex];
    let before = red - pixels[offset + redIndex - flank];
    let after = red - pixels[offset + redIndex + flank];
    if (red - blue >= MIN_YELLOWNESS) {
      before += pixels[offset + blueIndex - flank] - blue;
      after += pixels[offset + blueIndex + flank] - blue;
    } else if (red < MIN_WHITE_RED) {
      return 0;
    }
    return before < after ? before : after;
  };
}

export function isYellow({ red, green, blue }: Color): boolean {
  return Math.min(red, green) - blue >= MIN_YELLOWNESS;
}

/** The centre of each run of ridge pixels on one scan line. */
function listRidgeCenters(
  measure: RidgeMeter,
  isVertical: boolean,
  along: number,
  length: number,
): number[] {
  const centers: number[] = [];
  let weightSum = 0;
  let momentSum = 0;
  for (let across = 0; across < length; across++) {
    const contrast = isVertical ? measure(across, along) : measure(along, across);
    if (contrast >= MIN_RIDGE_CONTRAST) {
      weightSum += contrast * contrast;
      momentSum += contrast * contrast * across;
    } else if (weightSum > 0) {
      centers.push(momentSum / weightSum);
      weightSum = momentSum = 0;
    }
  }
  return centers;
}

function predictAcross(chain: Chain, along: number, expectedSlope: number): number {
  const { count, sumAlong, sumAcross } = chain;
  const slope =
    (chain.sumProducts - (sumAlong * sumAcross) / count + SLOPE_PRIOR_WEIGHT * expectedSlope) /
    (chain.sumSquares - (sumAlong * sumAlong) / count + SLOPE_PRIOR_WEIGHT);
  return sumAcross / count + slope * (along - sumAlong / count);
}

function extendChain(chain: Chain | undefined, along: number, across: number): Chain {
  return {
    firstAlong: chain?.firstAlong ?? along,
    lastAlong: along,
    count: (chain?.count ?? 0) + 1,
    sumAlong: (chain?.sumAlong ?? 0) + along,
    sumAcross: (chain?.sumAcross ?? 0) + across,
    sumSquares: (chain?.sumSquares ?? 0) + along * along,
    sumProducts: (chain?.sumProducts ?? 0) + along * across,
  };
}

/** `tiltRad` is how far level lines are turned counterclockwise in the image. */
export function findRidges(image: PixelImage, orientation: Orientation, tiltRad: number): Ridge[] {
  const isVertical = orientation === 'vertical';
  const [alongLength, acrossLength] = isVertical
    ? [image.height, image.width]
    : [image.width, image.height];
  const slope = Math.tan(isVertical ? tiltRad : -tiltRad);
  const measure = createRidgeMeter(image, orientation);
  const closedChains: Chain[] = [];
  let openChains: Chain[] = [];
  for (let along = FLANK_PX; along < alongLength; along += SCAN_STEP_PX) {
    const centers = listRidgeCenters(measure, isVertical, along, acrossLength);
    const isTaken = centers.map(() => false);
    const nextChains: Chain[] = [];
    for (const chain of openChains) {
      const expected = predictAcross(chain, along, slope);
      const index = findNearestIndex(centers, expected);
      if (!isTaken[index] && Math.abs(centers[index] - expected) <= MAX_CHAIN_ERROR_PX) {
        isTaken[index] = true;
        nextChains.push(extendChain(chain, along, centers[index]));
      } else {
        const isOpen = chain.count > 1 && along - chain.lastAlong < MAX_GAP_PX;
        (isOpen ? nextChains : closedChains).push(chain);
      }
    }
    const newCenters = centers.filter((_, index) => !isTaken[index]);
    openChains = nextChains.concat(
      newCenters.map((across) => extendChain(undefined, along, across)),
    );
  }
  return closedChains
    .concat(openChains)
    .filter(({ count }) => count >= MIN_POINT_COUNT)
    .map((chain) => {
      const [start, end] = [chain.firstAlong, chain.lastAlong].map((along) => {
        const across = predictAcross(chain, along, slope);
        return isVertical ? { x: across, y: along } : { x: along, y: across };
      });
      return { start, end };
    });
}
