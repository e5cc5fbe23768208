import type { Point } from '../../utils/geometry';
import type { DecodedFrame, PixelImage, PixelRect, Size } from '../FrameSource';

export interface Color {
  red: number;
  green: number;
  blue: number;
}

export interface ShiftedFrame extends Pick<DecodedFrame, 'readRegion'> {
  tMs: number;
  /** How far the background has moved since contact, in pixels. */
  shift: Point;
}

export interface AlignedImages extends Size {
  /** One for each frame. */
  pixelImages: PixelImage[];
  /** Their bytes, offset so that pixel `index` has its three colours from `4 * index` on. */
  colors: Uint8Array[];
  /** Of the first frame. */
  tMs: number;
  /** From a pixel of these images to the first frame. */
  convertToFrame(point: Point): Point;
}

export function computeBounds(points: Point[]): PixelRect {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

export function listCirclePoints(radius: number, count: number): Point[] {
  return Array.from({ length: count }, (_, index) => ({
    x: Math.round(radius * Math.cos((2 * Math.PI * index) / count)),
    y: Math.round(radius * Math.sin((2 * Math.PI * index) / count)),
  }));
}

export function readColor({ width, pixels, channelOrder }: PixelImage, { x, y }: Point): Color {
  const offset = 4 * (y * width + x);
  return {
    red: pixels[offset + channelOrder.indexOf('R')],
    green: pixels[offset + channelOrder.indexOf('G')],
    blue: pixels[offset + channelOrder.indexOf('B')],
  };
}

/** The sum of the three channels' absolute differences, at two byte offsets. */
export function computeColorDistance(
  colorsA: Uint8Array,
  offsetA: number,
  colorsB: Uint8Array,
  offsetB: number,
): number {
  // Hermes would make a call for each Math.abs.
  const first = colorsA[offsetA] - colorsB[offsetB];
  const second = colorsA[offsetA + 1] - colorsB[offsetB + 1];
  const third = colorsA[offsetA + 2] - colorsB[offsetB + 2];
  return (
    (first < 0 ? -first : first) + (second < 0 ? -second : second) + (third < 0 ? -third : third)
  );
}

/** The whole-pixel part of a span that stays from 0 to `limit` after each of `offsets`. */
function clipSpan(start: number, length: number, limit: number, offsets: number[]): number[] {
  const first = Math.max(Math.round(start), 0 - Math.min(...offsets));
  const end = Math.min(Math.round(start + length), limit - Math.max(...offsets));
  return [first, end - first];
}

/**
 * Reads the background that `bounds` shows in the first frame from each frame, `scale` times its
 * size. The images hold only what every frame shows; null when that is nothing.
 */
export async function readAlignedImages(
  frames: ShiftedFrame[],
  frameSize: Size,
  bounds: PixelRect,
  scale: number,
): Promise<AlignedImages | null> {
  const offsetsX = frames.map(({ shift }) => Math.round(shift.x - frames[0].shift.x));
  const offsetsY = frames.map(({ shift }) => Math.round(shift.y - frames[0].shift.y));
  const [x, width] = clipSpan(bounds.x, bounds.width, frameSize.width, offsetsX);
  const [y, height] = clipSpan(bounds.y, bounds.height, frameSize.height, offsetsY);
  const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
  if (!(size.width > 0 && size.height > 0)) return null;

  const images = await Promise.all(
    frames.map((frame, index) =>
      frame.readRegion({ x: x + offsetsX[index], y: y + offsetsY[index], width, height }, size),
    ),
  );
  const { channelOrder } = images[0];
  return {
    ...size,
    colors: images.map(({ pixels }) => pixels.subarray(channelOrder.startsWith('A') ? 1 : 0)),
    pixelImages: images,
    tMs: frames[0].tMs,
    convertToFrame: (point) => ({
      x: x + ((point.x + 0.5) * width) / size.width,
      y: y + ((point.y + 0.5) * height) / size.height,
    }),
  };
}
