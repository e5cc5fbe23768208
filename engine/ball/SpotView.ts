import { createKickerMask } from './kickerMask';
import { computeDistance, computeMidpoint, type Point } from '../../utils/geometry';
import { computeMedian } from '../../utils/statistics';
import { selectNearest } from '../../utils/timeSeries';
import type { Camera } from '../camera/Camera';
import { levelKick } from '../camera/levelKick';
import type { Size } from '../FrameSource';
import type { TrackedFrame, TrackedKick } from '../kick/TrackedKick';

/**
 * The level, steady picture in metres at the kicker's distance, with `y` up. Its origin is where
 * the feet suggest that the middle of the ball rests.
 */
export interface SpotView {
  contactMs: number;
  pixelsPerMeter: number;
  frameSize: Size;
  camera: Camera;
  convertToSteady(point: Point): Point;
  convertToPixel(point: Point, tMs: number): Point;
  convertFromPixel(pixel: Point, tMs: number): Point;
  /** Tests whether a pixel of the frame at `tMs` shows the kicker. */
  createKickerMask(tMs: number): (pixel: Point) => boolean;
}

/** As the pose model draws them around contact. The thigh is left out: it is foreshortened. */
const TRUNK_AND_SHANK_M = 0.83;
const BALL_BESIDE_ANKLE_M = 0.33;
const KICKER_RADIUS_M = 0.16;
const SIZE_FRAME_COUNT = 9;
const PLANTED_FRAME_COUNT = 3;

function measureTrunkAndShank({ plant, kicking }: TrackedFrame): number {
  const hips = computeMidpoint(plant.hip, kicking.hip);
  const shoulders = computeMidpoint(plant.shoulder, kicking.shoulder);
  return computeDistance(hips, shoulders) + computeDistance(plant.knee, plant.ankle);
}

export function createSpotView(kick: TrackedKick, camera: Camera): SpotView {
  const contactMs = kick.eventsMs.contact;
  const { frames } = levelKick(kick, camera);
  const lengthsPx = selectNearest(frames, contactMs, SIZE_FRAME_COUNT).map(measureTrunkAndShank);
  const pixelsPerMeter = computeMedian(lengthsPx) / TRUNK_AND_SHANK_M;
  const plantedFrames = selectNearest(frames, contactMs, PLANTED_FRAME_COUNT);
  const locateAnkle = (axis: keyof Point): number =>
    computeMedian(plantedFrames.map(({ plant }) => plant.ankle[axis]));
  const offsetPx = (kick.foot === 'right' ? 1 : -1) * BALL_BESIDE_ANKLE_M * pixelsPerMeter;
  const origin = { x: locateAnkle('x') + offsetPx, y: locateAnkle('y') };
  const convertToSteady = ({ x, y }: Point): Point => ({
    x: origin.x + x * pixelsPerMeter,
    y: origin.y - y * pixelsPerMeter,
  });
  return {
    contactMs,
    pixelsPerMeter,
    frameSize: kick.frameSize,
    camera,
    convertToSteady,
    convertToPixel: (point, tMs) => camera.convertToVideo(convertToSteady(point), tMs),
    convertFromPixel(pixel, tMs) {
      const { x, y } = camera.convertToSteady(pixel, tMs);
      return { x: (x - origin.x) / pixelsPerMeter, y: (origin.y - y) / pixelsPerMeter };
    },
    createKickerMask: (tMs) => createKickerMask(kick, tMs, KICKER_RADIUS_M * pixelsPerMeter),
  };
}
