import { clamp } from '../../domain/clamp';
import type { PixelImage, PixelRect, Size } from '../FrameSource';
import { computeMedian } from '../math/statistics';

/** For each pixel, from 0 to 1, how surely it shows something other than the ground. */
export interface ForegroundMap extends Size {
  values: number[];
}

type Color = [red: number, green: number, blue: number];

/** Ground in shadow or in sun keeps its hue, and its brightness stays between these factors. */
const MIN_GROUND_BRIGHTNESS = 0.45;
const MAX_GROUND_BRIGHTNESS = 1.2;
/** Colour distances, as fractions of the ground's brightness. */
const MAX_GROUND_CONTRAST = 0.1;
const MIN_FOREGROUND_CONTRAST = 0.25;
/** In 8-bit levels. It keeps the noise of dark ground from counting as contrast. */
const NOISE_LEVEL = 20;

function readRow({ pixels, width, channelOrder }: PixelImage, row: number): Color[] {
  const [red, green, blue] = ['R', 'G', 'B'].map((channel) => channelOrder.indexOf(channel));
  return Array.from({ length: width }, (_, column) => {
    const offset = 4 * (row * width + column);
    return [pixels[offset + red], pixels[offset + green], pixels[offset + blue]];
  });
}

/** Each row has its own ground colour, because yard lines and the horizon run along rows. */
function classifyRow(colors: Color[]): number[] {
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
    const excess = distance / (groundLevel + NOISE_LEVEL) - MAX_GROUND_CONTRAST;
    return clamp(excess / (MIN_FOREGROUND_CONTRAST - MAX_GROUND_CONTRAST), 0, 1);
  });
}

/** Most of each row of `image` must be ground. */
export function createForegroundMap(image: PixelImage): ForegroundMap {
  const { width, height } = image;
  const rows = Array.from({ length: height }, (_, row) => classifyRow(readRow(image, row)));
  return { width, height, values: rows.flat() };
}

/** `rect` lies inside the map. */
export function computeCoverage(map: ForegroundMap, { x, y, width, height }: PixelRect): number {
  let sum = 0;
  for (let row = y; row < y + height; row++) {
    for (let column = x; column < x + width; column++) sum += map.values[row * map.width + column];
  }
  return sum / (width * height);
}
