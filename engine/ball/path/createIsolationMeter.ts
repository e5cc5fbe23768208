import type { Point } from '../../../utils/geometry';
import { computeMean, computeMedian } from '../../../utils/statistics';
import { computeColorDistance, listCirclePoints, type AlignedImages } from '../alignedImages';

export const RING_RADIUS_PX = 6;
/** What is left of the camera's motion, and of parallax, after the frames are aligned. */
export const MAX_MISALIGNMENT_PX = 3;
/** A colour distance. */
const NOISE_LEVEL = 5;

function listSquarePoints(radius: number, step: number): Point[] {
  const values = Array.from(
    { length: (2 * radius) / step + 1 },
    (_, index) => index * step - radius,
  );
  return values.flatMap((y) => values.map((x) => ({ x, y })));
}

const CORE_POINTS = listSquarePoints(1, 1);
const RING_POINTS = listCirclePoints(RING_RADIUS_PX, 12);
const PATCH_POINTS = listSquarePoints(RING_RADIUS_PX, 2);
const NEIGHBOR_POINTS = listCirclePoints(1, 4);
/** The likeliest first, so that the search can abandon most of the others early. */
const SHIFT_POINTS = listSquarePoints(MAX_MISALIGNMENT_PX, 1).sort(
  (a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y),
);

/**
 * Measures a patch of the first image: its contrast, with its surroundings and with the other
 * images, over the change around it. That is about 3 for a hand, and 20 for a ball in the sky.
 */
export function createIsolationMeter({ width, colors }: AlignedImages): (center: Point) => number {
  const [image, ...references] = colors;
  const getOffset = ({ x, y }: Point): number => 4 * (Math.round(y) * width + Math.round(x));
  const [core, ring, patch, neighbors, shifts] = [
    CORE_POINTS,
    RING_POINTS,
    PATCH_POINTS,
    NEIGHBOR_POINTS,
    SHIFT_POINTS,
  ].map((points) => points.map(getOffset));

  /** The offset in `reference` whose patch is most like the image's, in green. */
  function findMatch(reference: Uint8Array, offset: number): number {
    let bestOffset = offset;
    let minCost = Infinity;
    for (let shiftIndex = 0; shiftIndex < shifts.length; shiftIndex++) {
      const trialOffset = offset + shifts[shiftIndex];
      let cost = 0;
      for (let index = 0; index < patch.length && cost < minCost; index++) {
        const step = patch[index] + 1;
        const difference = image[offset + step] - reference[trialOffset + step];
        cost += difference < 0 ? -difference : difference;
      }
      if (cost >= minCost) continue;
      minCost = cost;
      bestOffset = trialOffset;
    }
    return bestOffset;
  }

  function computeCoreMean(bytes: Uint8Array, offset: number): number {
    let sum = 0;
    for (let index = 0; index < core.length; index++) sum += bytes[offset + core[index]];
    return sum / core.length;
  }

  /** The colour distance between two cores that a shift of half a pixel does not explain. */
  function measureCoreChange(offset: number, reference: Uint8Array, matchOffset: number): number {
    let change = 0;
    for (let channel = 0; channel < 3; channel++) {
      const expected = computeCoreMean(reference, matchOffset + channel);
      const difference = computeCoreMean(image, offset + channel) - expected;
      let tolerance = 0;
      for (let index = 0; index < neighbors.length; index++) {
        const slope =
          computeCoreMean(reference, matchOffset + channel + neighbors[index]) - expected;
        tolerance = Math.max(tolerance, (Math.sign(difference) * slope) / 2);
      }
      change += Math.max(0, Math.abs(difference) - tolerance);
    }
    return change;
  }

  return (center) => {
    const offset = getOffset(center);
    let contrast = computeMedian(
      ring.map((step) => computeColorDistance(image, offset, image, offset + step)),
    );
    let ringChanges = ring.map(() => Infinity);
    references.forEach((reference) => {
      const matchOffset = findMatch(reference, offset);
      contrast = Math.min(contrast, measureCoreChange(offset, reference, matchOffset));
      ringChanges = ring.map((step, index) =>
        Math.min(
          ringChanges[index],
          computeColorDistance(image, offset + step, reference, matchOffset + step),
        ),
      );
    });
    return contrast / (computeMean(ringChanges) + NOISE_LEVEL);
  };
}
