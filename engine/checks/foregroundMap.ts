import { clamp } from '../../utils/clamp';
import { computeMedian } from '../../utils/statistics';
import type { PixelImage, PixelRect, Size } from '../FrameSource';

/** For each pixel, from 0 to 1, how surely it shows something other than the ground. */
export interface ForegroundMap extends Size {
  values: number[];
}

type Color = [red: number, green: number, blue: number];

/** Ground in shadow or in sun keeps its hue, and its brightness stays between these factors. */
const MIN_GROUND_BRIGHTNESS = 0.45;
const MAX_GROUND_BRIGHTNESS = 1.2;
/** In 8-bit levels. It keeps the noise of dark ground from counting as contrast. */
const NOISE_LEVEL = 20;

/** The ball fills about a tenth of the searched area, so this quantile is its contrast. */
const BALL_QUANTILE = 0.95;
const MIN_BALL_CONTRAST = 0.15;
/** A white shoe beside a brown ball must not set the scale. */
const MAX_BALL_CONTRAST = 0.6;
/** Fractions of the ball's contrast, which is lower at night and in HDR video. */
const MAX_GROUND_FRACTION = 0.23;
const MIN_FOREGROUND_FRACTION = 0.52;

function readRow({ pixels, width, channelOrder }: PixelImage, row: number): Color[] {
  const [red, green, blue] = ['R', 'G', 'B'].map((channel) => channelOrder.indexOf(channel));
  return Array.from({ length: width }, (_, column) => {
    const offset = 4 * (row * width + column);
    return [pixels[offset + red], pixels[offset + green], pixels[offset + blue]];
  });
}

/** Each row has its own ground colour, because yard lines and the horizon run along rows. */
function measureContrasts(colors: Color[]): number[] {
  const [red, green, blue] = [0, 1, 2].map((channel) =>
    computeMedian(colors.map((color) => color[channel])),
  );
  const groundLevel = Math.max(1, Math.hypot(red, green, blue));
  return colors.map((color) => {
    const projection = (color[0] * red + color[1] * green + color[2] * blue) / groundLevel ** 2;
    const brightness = clamp(projection, MIN_GROUND_BRIGHTNESS, MAX_GROUND_BRIGHTNESS);
    const distance = Math.hypot(
      color[0] - brightness * red,
      color[1] - brightness * green,
      color[2] - brightness * blue,
    );
    return distance / (groundLevel + NOISE_LEVEL);
  });
}

function listContrasts(image: PixelImage): number[] {
  return Array.from({ length: image.height }, (_, row) =>
    measureContrasts(readRow(image, row)),
  ).flat();
}

/** One map for each image, on the scale of `withBall`. Most of each row must be ground. */
export function createForegroundMaps(
  withBall: PixelImage,
  withoutBall: PixelImage,
): ForegroundMap[] {
  const contrastLists = [withBall, withoutBall].map(listContrasts);
  const sorted = [...contrastLists[0]].sort((a, b) => a - b);
  const quantile = sorted[Math.floor(BALL_QUANTILE * sorted.length)];
  const ballContrast = clamp(quantile, MIN_BALL_CONTRAST, MAX_BALL_CONTRAST);
  const rampWidth = MIN_FOREGROUND_FRACTION - MAX_GROUND_FRACTION;
  return contrastLists.map((contrasts) => ({
    width: withBall.width,
    height: withBall.height,
    values: contrasts.map((contrast) =>
      clamp((contrast / ballContrast - MAX_GROUND_FRACTION) / rampWidth, 0, 1),
    ),
  }));
}

/** `rect` lies inside the map. */
export function computeCoverage(map: ForegroundMap, { x, y, width, height }: PixelRect): number {
  let sum = 0;
  for (let row = y; row < y + height; row++) {
    for (let column = x; column < x + width; column++) sum += map.values[row * map.width + column];
  }
  return sum / (width * height);
}
