import type { Point } from '../../../utils/geometry';
import { computeGaussianWeight } from '../../../utils/statistics';
import {
  computeBounds,
  computeColorDistance,
  listCirclePoints,
  readAlignedImages,
  readColor,
  type Color,
  type AlignedImages,
  type ShiftedFrame,
} from '../alignedImages';
import type { SpotView } from '../SpotView';

/** How a patch looks in one frame before the kick. The numbers are colour distances. */
export interface PatchAppearance {
  color: Color;
  /** To the frame after the kick. */
  change: number;
  /** With most of its surroundings: a holder's hand or a tee can touch a ball. */
  contrast: number;
  /** With all of them. */
  closedContrast: number;
}

/** A ball-sized patch near the spot, at a pixel of the images. */
export interface SpotPatch extends Point {
  /** In the coordinates of the `SpotView`. */
  position: Point;
  /** From 0 to 1, falling with its distance from where the feet suggest that the ball rests. */
  weight: number;
  /** One for each frame before the kick. */
  appearances: PatchAppearance[];
}

export const SPOT_PIXELS_PER_METER = 50;
const SEARCH_CORNERS = [-0.56, 0.56].flatMap((x) => [-0.42, 0.46].map((y) => ({ x, y })));
const RING_RADIUS_PX = 9;
const RING_POINTS = listCirclePoints(RING_RADIUS_PX, 12);
const CORE_POINTS = listCirclePoints(2.4, RING_POINTS.length);
const IGNORED_POINT_COUNT = 3;
const POSITION_DEVIATION_M = 0.22;
const STEP_PX = 2;
const MIN_CHANGE = 10;

export async function readSpotImages(
  view: SpotView,
  frames: ShiftedFrame[],
): Promise<AlignedImages | null> {
  const corners = SEARCH_CORNERS.map((corner) => view.convertToPixel(corner, frames[0].tMs));
  const scale = SPOT_PIXELS_PER_METER / view.pixelsPerMeter;
  return readAlignedImages(frames, view.frameSize, computeBounds(corners), scale);
}

function sortAscending(values: number[]): number[] {
  return values.sort((a, b) => a - b);
}

/**
 * The last of `images` is from after the kick. A patch differs from that one in at least
 * `minChangedCount` of the others.
 */
export function listSpotPatches(
  view: SpotView,
  images: AlignedImages,
  minChangedCount: number,
): SpotPatch[] {
  const { width, height, colors, pixelImages } = images;
  const beforeImages = colors.slice(0, -1);
  const after = colors[colors.length - 1];
  const getOffset = ({ x, y }: Point): number => 4 * (y * width + x);
  const [coreSteps, ringSteps] = [CORE_POINTS.map(getOffset), RING_POINTS.map(getOffset)];

  function measurePatch(pixel: Point): SpotPatch {
    const offset = getOffset(pixel);
    const coreOffsets = coreSteps.map((step) => offset + step);
    const appearances = beforeImages.map((before, frameIndex) => {
      const changes = sortAscending(
        coreOffsets.map((coreOffset) =>
          computeColorDistance(before, coreOffset, after, coreOffset),
        ),
      );
      const contrasts = sortAscending(
        coreOffsets.map((coreOffset, index) =>
          computeColorDistance(before, coreOffset, before, offset + ringSteps[index]),
        ),
      );
      return {
        color: readColor(pixelImages[frameIndex], pixel),
        change: changes[IGNORED_POINT_COUNT],
        contrast: contrasts[IGNORED_POINT_COUNT],
        closedContrast: contrasts[0],
      };
    });
    const position = view.convertFromPixel(images.convertToFrame(pixel), images.tMs);
    const weight = computeGaussianWeight(Math.hypot(position.x, position.y), POSITION_DEVIATION_M);
    return { ...pixel, position, weight, appearances };
  }

  const patches: SpotPatch[] = [];
  for (let y = RING_RADIUS_PX; y < height - RING_RADIUS_PX; y += STEP_PX) {
    for (let x = RING_RADIUS_PX; x < width - RING_RADIUS_PX; x += STEP_PX) {
      const offset = getOffset({ x, y });
      const changed = beforeImages.filter(
        (before) => computeColorDistance(before, offset, after, offset) >= MIN_CHANGE,
      );
      if (changed.length >= minChangedCount) patches.push(measurePatch({ x, y }));
    }
  }
  return patches;
}
