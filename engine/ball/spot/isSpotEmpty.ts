import { computeDistance, type Point } from '../../../utils/geometry';
import { computeMedian } from '../../../utils/statistics';
import type { PixelImage } from '../../FrameSource';
import { readColor, type Color } from '../alignedImages';
import { MIN_FLIGHT_MS } from '../flightFrames';
import type { FrameCache } from '../FrameCache';
import {
  listSpotPatches,
  readSpotImages,
  SPOT_PIXELS_PER_METER,
  type PatchAppearance,
  type SpotPatch,
} from './spotPatches';
import type { SpotView } from '../SpotView';

interface Ground {
  brightness: number;
  redness: number;
}

/** From contact. A ball is on the spot in all three frames, and a leg or its shadow is not. */
const BEFORE_TIMES_MS = [-130, -265, -400];
const AFTER_MS = 400;
export const SPOT_FRAME_COUNT = BEFORE_TIMES_MS.length + 1;
/** The kicker must uncover each of these in at least one frame. */
const LIKELY_SPOTS = [-0.08, 0, 0.08].map((x) => ({ x, y: 0 }));
const MIN_VISIBLE_SIDE_M = 0.7;
/** The shift is the background's. In a wider pan, parallax can move the spot out of the images. */
const MAX_CAMERA_SHIFT_M = 0.6;
const GROUND_SAMPLE_STEP_PX = 5;
/** The sum of a pixel's three channels. */
const MIN_BRIGHTNESS = 75;
/** A colour distance. The faintest ball in daylight or under floodlights has about 50. */
const MIN_BALL_CONTRAST = 28;
const MIN_BALL_CONTRAST_PER_BRIGHTNESS = 0.15;
/** A ball is usually redder or lighter than the ground, and a shadow is neither. */
const MIN_BRIGHTNESS_OVER_GROUND = 1.25;
const MIN_REDNESS_OVER_GROUND = 0.04;

function getBrightness({ red, green, blue }: Color): number {
  return red + green + blue;
}

function getRedness(color: Color): number {
  return (color.red - color.green) / (getBrightness(color) + 1);
}

function measureGround(image: PixelImage): Ground {
  const colors: Color[] = [];
  for (let y = 0; y < image.height; y += GROUND_SAMPLE_STEP_PX) {
    for (let x = 0; x < image.width; x += GROUND_SAMPLE_STEP_PX)
      colors.push(readColor(image, { x, y }));
  }
  return {
    brightness: computeMedian(colors.map(getBrightness)),
    redness: computeMedian(colors.map(getRedness)),
  };
}

/** How plainly a patch is a ball, from the frames in which the kicker does not cover it. */
function scoreAppearances(appearances: PatchAppearance[], ground: Ground): number {
  if (appearances.length === 0) return 0;
  const ballColored = appearances.filter(
    ({ color }) =>
      getRedness(color) > ground.redness + MIN_REDNESS_OVER_GROUND ||
      getBrightness(color) > ground.brightness * MIN_BRIGHTNESS_OVER_GROUND,
  );
  // It takes all three frames to tell a dark ball of the ground's hue from a passing shadow.
  const mayBeShadow =
    appearances.length < BEFORE_TIMES_MS.length && ballColored.length < appearances.length;
  const contrasts = appearances.map(({ change, contrast }) => Math.min(change, contrast));
  return Math.max(
    mayBeShadow ? 0 : Math.min(...contrasts),
    // For a camera that walks or zooms, the ball is elsewhere in each frame.
    ...ballColored.map(({ change, closedContrast }) => Math.min(change, closedContrast)),
  );
}

/** True only when the spot is in plain view, and nothing ball-sized left it with the swing. */
export async function isSpotEmpty(view: SpotView, frameCache: FrameCache): Promise<boolean> {
  const { contactMs } = view;
  const timesMs = [...BEFORE_TIMES_MS, AFTER_MS].map((offsetMs) => contactMs + offsetMs);
  if (!frameCache.isWithinBudget(timesMs)) return false;
  const frames = await frameCache.getFrames(timesMs);
  const masks = frames.slice(0, -1).map(({ tMs }) => view.createKickerMask(tMs));
  const listClearFrames = (point: Point): number[] =>
    [...masks.keys()].filter(
      (index) => !masks[index](view.convertToPixel(point, frames[index].tMs)),
    );
  const [earliest, after] = frames.slice(-2);
  if (after.tMs < contactMs + MIN_FLIGHT_MS) return false;
  if (computeDistance(earliest.shift, after.shift) > MAX_CAMERA_SHIFT_M * view.pixelsPerMeter)
    return false;
  if (LIKELY_SPOTS.some((point) => listClearFrames(point).length === 0)) return false;

  const images = await readSpotImages(view, frames);
  const minSidePx = MIN_VISIBLE_SIDE_M * SPOT_PIXELS_PER_METER;
  if (!images || Math.min(images.width, images.height) < minSidePx) return false;
  const ground = measureGround(images.pixelImages[0]);
  if (ground.brightness < MIN_BRIGHTNESS) return false;

  const scorePatch = ({ position, weight, appearances }: SpotPatch): number =>
    weight *
    scoreAppearances(
      listClearFrames(position).map((index) => appearances[index]),
      ground,
    );
  const minScore = Math.min(
    MIN_BALL_CONTRAST,
    MIN_BALL_CONTRAST_PER_BRIGHTNESS * ground.brightness,
  );
  return listSpotPatches(view, images, 1).every((patch) => scorePatch(patch) < minScore);
}
