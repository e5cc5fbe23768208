import { computeColorDistance, type AlignedImages } from '../alignedImages';
import { createIsolationMeter, MAX_MISALIGNMENT_PX, RING_RADIUS_PX } from './createIsolationMeter';
import { computeDistance, type Point } from '../../../utils/geometry';

/** A ball-sized patch that differs from its surroundings, and from the background frames. */
export interface Blob extends Point {
  /** See `createIsolationMeter`. */
  isolation: number;
}

interface Seed extends Point {
  contrast: number;
}

/** The caller scales the images so that the ball has about this diameter. */
export const BLOB_DIAMETER_PX = 5;
const CENTROID_RADIUS_PX = 3;
export const BLOB_MARGIN_PX = RING_RADIUS_PX + MAX_MISALIGNMENT_PX + CENTROID_RADIUS_PX;
const SEED_STEP_PX = 2;
const MAX_PEAK_COUNT = 64;
const MAX_BLOB_COUNT = 12;
/** A colour distance. */
const MIN_CONTRAST = 24;

/** The second lowest of four contrasts: an edge or a limb resembles two of its neighbours. */
function measureLocalContrast(image: Uint8Array, offset: number, width: number): number {
  const stepX = 4 * RING_RADIUS_PX;
  const left = computeColorDistance(image, offset, image, offset - stepX);
  const right = computeColorDistance(image, offset, image, offset + stepX);
  const above = computeColorDistance(image, offset, image, offset - stepX * width);
  const below = computeColorDistance(image, offset, image, offset + stepX * width);
  return Math.min(
    Math.max(left, right),
    Math.max(above, below),
    Math.max(Math.min(left, right), Math.min(above, below)),
  );
}

function listSeeds({ width, height, colors }: AlignedImages): Seed[] {
  const image = colors[0];
  const seeds: Seed[] = [];
  for (let y = BLOB_MARGIN_PX; y < height - BLOB_MARGIN_PX; y += SEED_STEP_PX) {
    for (let x = BLOB_MARGIN_PX; x < width - BLOB_MARGIN_PX; x += SEED_STEP_PX) {
      const offset = 4 * (y * width + x);
      let contrast = Infinity;
      for (let index = 1; index < colors.length && contrast >= MIN_CONTRAST; index++) {
        const change = computeColorDistance(image, offset, colors[index], offset);
        if (change < contrast) contrast = change;
      }
      if (contrast < MIN_CONTRAST) continue;
      contrast = Math.min(contrast, measureLocalContrast(image, offset, width));
      if (contrast >= MIN_CONTRAST) seeds.push({ x, y, contrast });
    }
  }
  return seeds;
}

function selectPeaks(seeds: Seed[]): Seed[] {
  const peaks: Seed[] = [];
  for (const seed of seeds.sort((a, b) => b.contrast - a.contrast)) {
    if (peaks.every((peak) => computeDistance(peak, seed) > RING_RADIUS_PX)) peaks.push(seed);
    if (peaks.length === MAX_PEAK_COUNT) break;
  }
  return peaks;
}

function locateCentroid(
  { width, colors: [image, ...references] }: AlignedImages,
  seed: Point,
): Point {
  let [weightSum, sumX, sumY] = [0, 0, 0];
  for (let y = seed.y - CENTROID_RADIUS_PX; y <= seed.y + CENTROID_RADIUS_PX; y++) {
    for (let x = seed.x - CENTROID_RADIUS_PX; x <= seed.x + CENTROID_RADIUS_PX; x++) {
      const offset = 4 * (y * width + x);
      let change = Infinity;
      for (let index = 0; index < references.length; index++) {
        change = Math.min(change, computeColorDistance(image, offset, references[index], offset));
      }
      weightSum += change * change;
      sumX += change * change * x;
      sumY += change * change * y;
    }
  }
  return { x: sumX / weightSum, y: sumY / weightSum };
}

/** The blobs of the first image that none of the others has, in pixels of its frame. */
export function findBlobs(images: AlignedImages, isOnKicker: (pixel: Point) => boolean): Blob[] {
  const measureIsolation = createIsolationMeter(images);
  return selectPeaks(listSeeds(images))
    .filter((peak) => !isOnKicker(images.convertToFrame(peak)))
    .slice(0, MAX_BLOB_COUNT)
    .map((peak) => locateCentroid(images, peak))
    .map((center) => ({ ...images.convertToFrame(center), isolation: measureIsolation(center) }));
}
