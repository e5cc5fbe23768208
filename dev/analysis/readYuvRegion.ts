import type { DecodedFrame, PixelImage, PixelRect, Size } from '../../engine/FrameSource';
import { clamp } from '../../utils/clamp';

/** For each output sample, `tapCount` source indices and weights that sum to 1. */
interface Filter {
  tapCount: number;
  /** Every source index is a multiple of this. */
  stride: number;
  indices: Int32Array;
  weights: Float32Array;
}

/** Along one axis. A stronger reduction skips source samples, down to this many for each output. */
const MIN_SAMPLES_PER_OUTPUT = 2.5;

function getChromaSize({ width, height }: Size): Size {
  return { width: Math.ceil(width / 2), height: Math.ceil(height / 2) };
}

export function getYuvByteCount(frameSize: Size): number {
  const chromaSize = getChromaSize(frameSize);
  return frameSize.width * frameSize.height + 2 * chromaSize.width * chromaSize.height;
}

/** A triangle filter: bilinear when it enlarges, and widened to average when it shrinks. */
function createFilter(start: number, length: number, limit: number, outputCount: number): Filter {
  const step = length / outputCount;
  const stride = Math.max(1, Math.floor(step / MIN_SAMPLES_PER_OUTPUT));
  const lastSample = Math.floor((limit - 1) / stride);
  const radius = Math.max(1, step / stride);
  const tapCount = Math.ceil(2 * radius);
  const indices = new Int32Array(outputCount * tapCount);
  const weights = new Float32Array(outputCount * tapCount);
  for (let output = 0; output < outputCount; output++) {
    const center = (start + (output + 0.5) * step - 0.5) / stride;
    const first = Math.floor(center - radius) + 1;
    const offset = output * tapCount;
    let weightSum = 0;
    for (let tap = 0; tap < tapCount; tap++) {
      indices[offset + tap] = stride * clamp(first + tap, 0, lastSample);
      weights[offset + tap] = Math.max(0, radius - Math.abs(first + tap - center));
      weightSum += weights[offset + tap];
    }
    for (let tap = 0; tap < tapCount; tap++) weights[offset + tap] /= weightSum;
  }
  return { tapCount, stride, indices, weights };
}

function resizePlane(plane: Uint8Array, size: Size, rect: PixelRect, output: Size): Float32Array {
  const columns = createFilter(rect.x, rect.width, size.width, output.width);
  const rows = createFilter(rect.y, rect.height, size.height, output.height);
  const { stride } = columns;
  const firstX = columns.indices[0];
  const lastX = columns.indices[columns.indices.length - 1];
  const line = new Float32Array(size.width);
  const result = new Float32Array(output.width * output.height);
  for (let y = 0; y < output.height; y++) {
    line.fill(0);
    for (let tap = y * rows.tapCount; tap < (y + 1) * rows.tapCount; tap++) {
      const rowStart = rows.indices[tap] * size.width;
      const weight = rows.weights[tap];
      for (let x = firstX; x <= lastX; x += stride) line[x] += weight * plane[rowStart + x];
    }
    for (let x = 0; x < output.width; x++) {
      let sum = 0;
      for (let tap = x * columns.tapCount; tap < (x + 1) * columns.tapCount; tap++) {
        sum += columns.weights[tap] * line[columns.indices[tap]];
      }
      result[y * output.width + x] = sum;
    }
  }
  return result;
}

/** Crops and resizes a planar YUV 4:2:0 frame (limited-range BT.709) to RGBA. */
function readYuvRegion(
  frame: Uint8Array,
  frameSize: Size,
  region: PixelRect,
  outputSize: Size,
): PixelImage {
  const chromaSize = getChromaSize(frameSize);
  const { x, y, width, height } = region;
  const chromaRegion = { x: x / 2, y: y / 2, width: width / 2, height: height / 2 };
  const blueOffset = frameSize.width * frameSize.height;
  const redOffset = blueOffset + chromaSize.width * chromaSize.height;
  const lumas = resizePlane(frame, frameSize, region, outputSize);
  // The output's chroma is subsampled too, as in the JPEG that a region passes through on a phone.
  const chromaOutput = getChromaSize(outputSize);
  const blues = resizePlane(frame.subarray(blueOffset), chromaSize, chromaRegion, chromaOutput);
  const reds = resizePlane(frame.subarray(redOffset), chromaSize, chromaRegion, chromaOutput);

  const pixels = new Uint8ClampedArray(lumas.length * 4);
  for (let row = 0, index = 0; row < outputSize.height; row++) {
    const chromaRowStart = (row >> 1) * chromaOutput.width;
    for (let column = 0; column < outputSize.width; column++, index++) {
      // The array clamps an integer much faster than it rounds a fraction.
      const luma = 1.164 * (lumas[index] - 16) + 0.5;
      const blue = blues[chromaRowStart + (column >> 1)] - 128;
      const red = reds[chromaRowStart + (column >> 1)] - 128;
      pixels[4 * index] = (luma + 1.793 * red) | 0;
      pixels[4 * index + 1] = (luma - 0.213 * blue - 0.533 * red) | 0;
      pixels[4 * index + 2] = (luma + 2.112 * blue) | 0;
      pixels[4 * index + 3] = 255;
    }
  }
  return { ...outputSize, pixels: new Uint8Array(pixels.buffer), channelOrder: 'RGBA' };
}

export function createYuvFrame(frame: Uint8Array, frameSize: Size): DecodedFrame {
  return {
    readRegion: async (region, outputSize) => readYuvRegion(frame, frameSize, region, outputSize),
    release() {},
  };
}
