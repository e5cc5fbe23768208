import type { Point } from '../../utils/geometry';
import { computeMean } from '../../utils/statistics';
import { readGrayFrame, type GrayImage } from '../camera/GrayImage';
import type { DecodedFrame, Size } from '../FrameSource';
import type { Region } from '../pose/Region';

interface ChangeShape {
  meanX: number;
  /** The standard deviation of the changed pixels' `x`, over that of their `y`. */
  aspectRatio: number;
}

/** Which parts of a frame differ from the frame before it. */
export interface FrameMotion {
  hasPersonMoved(bodyRegion: Region): boolean;
  /** Null when nothing has changed, or the frames were not compared. */
  measureChange(bodyRegion: Region): ChangeShape | null;
  /** Whether a person's worth of `searchRegion` has changed, outside every one of `bodyRegions`. */
  hasNewcomer(searchRegion: Region, bodyRegions: Region[]): boolean;
}

/** In pixels of the frame. */
interface ChangedPoint extends Point {
  difference: number;
}

/** For a frame that is not compared with another. */
export const UNKNOWN_MOTION: FrameMotion = {
  hasPersonMoved: () => true,
  measureChange: () => null,
  hasNewcomer: () => true,
};

/** The smallest person that is tracked covers about 10 by 3 of these pixels. */
const IMAGE_HEIGHT_PX = 96;
/** In 8-bit levels. The reduction has averaged out the sensor's noise. */
const MIN_DIFFERENCE = 8;
const MIN_MOVED_PIXEL_COUNT = 3;
const MIN_NEWCOMER_PIXEL_COUNT = 14;
/** In 8-bit levels. A reflection or a soft shadow beside a person differs by less. */
const MIN_NEWCOMER_DIFFERENCE = 16;

function listChangedPoints(previous: GrayImage, current: GrayImage, scale: number): ChangedPoint[] {
  const { width, values } = current;
  const previousValues = previous.values;
  const points: ChangedPoint[] = [];
  for (let index = 0; index < values.length; index++) {
    const difference = values[index] - previousValues[index];
    if (difference < MIN_DIFFERENCE && difference > -MIN_DIFFERENCE) continue;
    const [column, row] = [index % width, Math.floor(index / width)];
    points.push({
      x: (column + 0.5) * scale,
      y: (row + 0.5) * scale,
      difference: Math.abs(difference),
    });
  }
  return points;
}

function isInside({ x, y }: Point, { center, sidePx }: Region): boolean {
  return Math.abs(x - center.x) < sidePx / 2 && Math.abs(y - center.y) < sidePx / 2;
}

function hasPoints(points: Point[], minCount: number, isMatch: (point: Point) => boolean): boolean {
  let count = 0;
  return points.some((point) => isMatch(point) && ++count >= minCount);
}

function computeDeviation(values: number[]): number {
  const mean = computeMean(values);
  return Math.sqrt(computeMean(values.map((value) => (value - mean) ** 2)));
}

function measureShape(points: Point[]): ChangeShape | null {
  if (points.length < MIN_MOVED_PIXEL_COUNT) return null;
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return { meanX: computeMean(xs), aspectRatio: computeDeviation(xs) / computeDeviation(ys) };
}

/** Returns a function that compares each frame with the one of its previous call. */
export function createMotionDetector(
  frameSize: Size,
): (frame: DecodedFrame) => Promise<FrameMotion> {
  const scale = frameSize.height / IMAGE_HEIGHT_PX;
  const longerSidePx = Math.max(frameSize.width, frameSize.height) / scale;
  let latestImage: GrayImage | undefined;

  return async (frame) => {
    const previousImage = latestImage;
    latestImage = await readGrayFrame(frame, frameSize, longerSidePx);
    if (!previousImage) return UNKNOWN_MOTION;
    const points = listChangedPoints(previousImage, latestImage, scale);
    return {
      hasPersonMoved: (bodyRegion) =>
        hasPoints(points, MIN_MOVED_PIXEL_COUNT, (point) => isInside(point, bodyRegion)),
      measureChange: (bodyRegion) =>
        measureShape(points.filter((point) => isInside(point, bodyRegion))),
      hasNewcomer: (searchRegion, bodyRegions) =>
        hasPoints(
          points.filter(({ difference }) => difference >= MIN_NEWCOMER_DIFFERENCE),
          MIN_NEWCOMER_PIXEL_COUNT,
          (point) =>
            isInside(point, searchRegion) && !bodyRegions.some((body) => isInside(point, body)),
        ),
    };
  };
}
