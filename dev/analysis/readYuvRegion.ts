import type { DecodedFrame, PixelImage, PixelRect, Size } from '../../engine/FrameSource';
import { clamp } from '../../utils/clamp';

/** For each output sample, `tapCount` source indices and weights that sum to 1. */
interface Filter {
  /** Even, so that the loops can take two taps at a time. */
  tapCount: number;
  /** Every source index is a multiple of this. */
  stride: number;
  indices: Int32Array;
  weights: Float64Array;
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
  const tapCount = 2 * Math.ceil(radius);
  const indices = new Int32Array(outputCount * tapCount);
  const weights = new Float64Array(outputCount * tapCount);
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

/** Overwrites `line`, between the first and last of `columns`, with output row `y`. */
function blendRows(
  plane: Uint8Array,
  rows: Filter,
  columns: Filter,
  y: number,
  line: Float64Array,
): void {
  const { tapCount, indices, weights } = rows;
  const { stride } = columns;
  const firstX = columns.indices[0];
  const lastX = columns.indices[columns.indices.length - 1];
  line.fill(0, firstX, lastX + 1);
  for (let tap = y * tapCount; tap < (y + 1) * tapCount; tap += 2) {
    const upperStart = indices[tap] * line.length;
    const lowerStart = indices[tap + 1] * line.length;
    const upperWeight = weights[tap];
    const lowerWeight = weights[tap + 1];
    for (let x = firstX; x <= lastX; x += stride) {
      line[x] += upperWeight * plane[upperStart + x] + lowerWeight * plane[lowerStart + x];
    }
  }
}

function blendColumns(
  line: Float64Array,
  { tapCount, indices, weights }: Filter,
  row: Float64Array,
): void {
  for (let x = 0, tap = 0; x < row.length; x++) {
    let sum = 0;
    for (const end = tap + tapCount; tap < end; tap += 2) {
      sum += weights[tap] * line[indices[tap]] + weights[tap + 1] * line[indices[tap + 1]];
    }
    row[x] = sum;
  }
}

/** Returns a function that computes one output row. Each call overwrites the previous row. */
function createRowReader(
  plane: Uint8Array,
  size: Size,
  rect: PixelRect,
  output: Size,
): (y: number) => Float64Array {
  const columns = createFilter(rect.x, rect.width, size.width, output.width);
  const rows = createFilter(rect.y, rect.height, size.height, output.height);
  const line = new Float64Array(size.width);
  const row = new Float64Array(output.width);
  return (y) => {
    blendRows(plane, rows, columns, y, line);
    blendColumns(line, columns, row);
    return row;
  };
}

/** From limited-range BT.709, with chroma at half the width, to RGBA. */
function convertRow(
  lumas: Float64Array,
  blues: Float64Array,
  reds: Float64Array,
  pixels: Uint8ClampedArray,
): void {
  for (let x = 0; x < lumas.length; x++) {
    // The array clamps an integer much faster than it rounds a fraction.
    const luma = 1.164 * (lumas[x] - 16) + 0.5;
    const blue = blues[x >> 1] - 128;
    const red = reds[x >> 1] - 128;
    pixels[4 * x] = (luma + 1.793 * red) | 0;
    pixels[4 * x + 1] = (luma - 0.213 * blue - 0.533 * red) | 0;
    pixels[4 * x + 2] = (luma + 2.112 * blue) | 0;
    pixels[4 * x + 3] = 255;
  }
}

/** Crops and resizes a planar YUV 4:2:0 frame. */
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
  const readLumas = createRowReader(frame, frameSize, region, outputSize);
  // The output's chroma is subsampled too, as in the JPEG that a region passes through on a phone.
  const [readBlues, readReds] = [blueOffset, redOffset].map((offset) =>
    createRowReader(frame.subarray(offset), chromaSize, chromaRegion, getChromaSize(outputSize)),
  );

  const pixels = new Uint8ClampedArray(4 * outputSize.width * outputSize.height);
  for (let evenRow = 0; evenRow < outputSize.height; evenRow += 2) {
    const [blues, reds] = [readBlues(evenRow / 2), readReds(evenRow / 2)];
    for (let row = evenRow; row < Math.min(evenRow + 2, outputSize.height); row++) {
      convertRow(readLumas(row), blues, reds, pixels.subarray(4 * outputSize.width * row));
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
