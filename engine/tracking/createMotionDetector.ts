import type { Point } from '../../utils/geometry';
import { readGrayFrame, type GrayImage } from '../camera/GrayImage';
import type { DecodedFrame, Size } from '../FrameSource';
import type { Region } from '../pose/Region';

/** Which parts of a frame differ from the frame before it. */
export interface FrameMotion {
  hasPersonMoved(bodyRegion: Region): boolean;
  /** Whether a person's worth of `searchRegion` has changed, outside every one of `bodyRegions`. */
  hasNewcomer(searchRegion: Region, bodyRegions: Region[]): boolean;
}

/** For a frame that is not compared with another. */
export const UNKNOWN_MOTION: FrameMotion = { hasPersonMoved: () => true, hasNewcomer: () => true };

/** The smallest person that is tracked covers about 10 by 3 of these pixels. */
const IMAGE_HEIGHT_PX = 96;
/** In 8-bit levels. The reduction has averaged out the sensor's noise. */
const MIN_DIFFERENCE = 8;
const MIN_MOVED_PIXEL_COUNT = 3;
const MIN_NEWCOMER_PIXEL_COUNT = 14;

/** In pixels of the frame. */
function listChangedPoints(previous: GrayImage, current: GrayImage, scale: number): Point[] {
  const { width, values } = current;
  const previousValues = previous.values;
  const points: Point[] = [];
  for (let index = 0; index < values.length; index++) {
    const difference = values[index] - previousValues[index];
    if (difference < MIN_DIFFERENCE && difference > -MIN_DIFFERENCE) continue;
    const [column, row] = [index % width, Math.floor(index / width)];
    points.push({ x: (column + 0.5) * scale, y: (row + 0.5) * scale });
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
      hasNewcomer: (searchRegion, bodyRegions) =>
        hasPoints(
          points,
          MIN_NEWCOMER_PIXEL_COUNT,
          (point) =>
            isInside(point, searchRegion) && !bodyRegions.some((body) => isInside(point, body)),
        ),
    };
  };
}
