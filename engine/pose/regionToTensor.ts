import { orientVector, projectToFrame, type Region } from './Region';
import { clamp } from '../../domain/clamp';
import type { DecodedFrame, PixelImage, PixelRect, Size } from '../FrameSource';
import { interpolate } from '../math/statistics';

/** A model's square RGB input. It is allocated once and overwritten for each call. */
export interface InputTensor {
  side: number;
  values: Float32Array<ArrayBuffer>;
  /** The tensor value for each of the 256 levels of a colour channel. */
  levels: Float32Array;
}

/**
 * Image pixels for each tensor pixel along one axis. The frame source filters natively at this
 * density, so that the rotation in JavaScript needs only the nearest pixel.
 */
const OVERSAMPLING = 1.5;

export function createInputTensor(side: number, black: number, white: number): InputTensor {
  const levels = new Float32Array(256).map((_, level) => interpolate(black, white, level / 255));
  return { side, values: new Float32Array(side * side * 3), levels };
}

function computeBounds(region: Region, frameSize: Size): PixelRect {
  const { center, sidePx, rotationRad } = region;
  const radius = (sidePx / 2) * (Math.abs(Math.cos(rotationRad)) + Math.abs(Math.sin(rotationRad)));
  const x = clamp(Math.floor(center.x - radius), 0, frameSize.width - 1);
  const y = clamp(Math.floor(center.y - radius), 0, frameSize.height - 1);
  return {
    x,
    y,
    width: clamp(Math.ceil(center.x + radius), x + 1, frameSize.width) - x,
    height: clamp(Math.ceil(center.y + radius), y + 1, frameSize.height) - y,
  };
}

/** The engine's hottest loop. Hermes interprets it, so it makes no calls and reads no property. */
function sampleImage(
  image: PixelImage,
  bounds: PixelRect,
  region: Region,
  { side, values, levels }: InputTensor,
): void {
  const { width, height, pixels, channelOrder } = image;
  // Every phone is little-endian: the first byte in memory is a word's lowest.
  const words = new Int32Array(pixels.buffer, pixels.byteOffset, width * height);
  const redShift = 8 * channelOrder.indexOf('R');
  const greenShift = 8 * channelOrder.indexOf('G');
  const blueShift = 8 * channelOrder.indexOf('B');
  const scaleX = width / bounds.width;
  const scaleY = height / bounds.height;
  const step = orientVector(region, region.sidePx / side, 0);
  const stepX = step.x * scaleX;
  const stepY = step.y * scaleY;

  values.fill(levels[0]);
  for (let row = 0; row < side; row++) {
    const start = projectToFrame(region, 0.5 / side, (row + 0.5) / side);
    let x = (start.x - bounds.x) * scaleX;
    let y = (start.y - bounds.y) * scaleY;
    const end = (row + 1) * side * 3;
    for (let offset = row * side * 3; offset < end; offset += 3, x += stepX, y += stepY) {
      if (x < 0 || y < 0 || x >= width || y >= height) continue;
      const word = words[((y | 0) * width + x) | 0];
      values[offset] = levels[(word >> redShift) & 255];
      values[offset + 1] = levels[(word >> greenShift) & 255];
      values[offset + 2] = levels[(word >> blueShift) & 255];
    }
  }
}

/** Overwrites `tensor` with `region`. What lies outside the frame is black. */
export async function convertRegionToTensor(
  frame: DecodedFrame,
  frameSize: Size,
  region: Region,
  tensor: InputTensor,
): Promise<void> {
  const bounds = computeBounds(region, frameSize);
  const scale = ((region.rotationRad === 0 ? 1 : OVERSAMPLING) * tensor.side) / region.sidePx;
  const image = await frame.readRegion(bounds, {
    width: Math.ceil(bounds.width * scale),
    height: Math.ceil(bounds.height * scale),
  });
  sampleImage(image, bounds, region, tensor);
}
