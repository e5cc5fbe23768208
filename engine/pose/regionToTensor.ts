import { orientVector, projectToFrame, type Region } from './Region';
import { clamp } from '../../utils/clamp';
import type { DecodedFrame, PixelImage, PixelRect, Size } from '../FrameSource';

/** A model's square RGB input. It is allocated once and overwritten for each call. */
interface InputTensor {
  side: number;
  values: Float32Array<ArrayBuffer>;
  /** The tensor values for the levels 0 and 255 of a colour channel. */
  black: number;
  white: number;
}

/**
 * Image pixels for each tensor pixel along one axis. The frame source filters natively at this
 * density, so that the rotation in JavaScript needs only the nearest pixel.
 */
const OVERSAMPLING = 1.5;

export function createInputTensor(side: number, black: number, white: number): InputTensor {
  return { side, values: new Float32Array(side * side * 3), black, white };
}

function computeRegionBounds(region: Region, frameSize: Size): PixelRect {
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

/** The range of `n` for which `start + n * step` lies between 0 and `limit`. */
function findInsideRange(start: number, step: number, limit: number): { min: number; max: number } {
  const atZero = -start / step;
  const atLimit = (limit - start) / step;
  return { min: Math.min(atZero, atLimit), max: Math.max(atZero, atLimit) };
}

/** Hermes interprets the inner loop for every pixel, so it holds no call, branch or property. */
function sampleImage(
  { width, height, pixels, channelOrder }: PixelImage,
  bounds: PixelRect,
  region: Region,
  { side, values, black, white }: InputTensor,
): void {
  // Every phone is little-endian: the first byte in memory is a word's lowest.
  const words = new Int32Array(pixels.buffer, pixels.byteOffset, width * height);
  const alphaShift = channelOrder.startsWith('A') ? 8 : 0;
  const lowChannel = channelOrder.includes('RGB') ? 0 : 2;
  const highChannel = 2 - lowChannel;
  const lowScale = (white - black) / 0xff;
  const middleScale = (white - black) / 0xff00;
  const highScale = (white - black) / 0xff0000;
  const scaleX = width / bounds.width;
  const scaleY = height / bounds.height;
  const origin = projectToFrame(region, 0.5 / side, 0.5 / side);
  const rowStep = orientVector(region, 0, region.sidePx / side);
  const step = orientVector(region, region.sidePx / side, 0);
  const stepX = step.x * scaleX;
  const stepY = step.y * scaleY;

  values.fill(black);
  for (let row = 0; row < side; row++) {
    const startX = (origin.x + row * rowStep.x - bounds.x) * scaleX;
    const startY = (origin.y + row * rowStep.y - bounds.y) * scaleY;
    const insideX = findInsideRange(startX, stepX, width);
    const insideY = findInsideRange(startY, stepY, height);
    const firstColumn = Math.ceil(Math.max(0, insideX.min, insideY.min));
    const end = 3 * (row * side + Math.min(side, insideX.max, insideY.max));
    let x = startX + firstColumn * stepX;
    let y = startY + firstColumn * stepY;
    for (let offset = 3 * (row * side + firstColumn); offset < end; offset += 3) {
      const word = words[(y | 0) * width + (x | 0)] >> alphaShift;
      values[offset + lowChannel] = (word & 0xff) * lowScale + black;
      values[offset + 1] = (word & 0xff00) * middleScale + black;
      values[offset + highChannel] = (word & 0xff0000) * highScale + black;
      x += stepX;
      y += stepY;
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
  const bounds = computeRegionBounds(region, frameSize);
  const scale = ((region.rotationRad === 0 ? 1 : OVERSAMPLING) * tensor.side) / region.sidePx;
  const image = await frame.readRegion(bounds, {
    width: Math.ceil(bounds.width * scale),
    height: Math.ceil(bounds.height * scale),
  });
  sampleImage(image, bounds, region, tensor);
}
