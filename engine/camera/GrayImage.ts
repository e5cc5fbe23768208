import type { DecodedFrame, PixelImage, Size } from '../FrameSource';

export interface GrayImage extends Size {
  /** One 8-bit level for each pixel, row by row from the top. */
  values: Uint8Array;
}

/** Green counts twice, so the result does not depend on the order of red and blue. */
function convertToGray({ width, height, pixels, channelOrder }: PixelImage): GrayImage {
  const pixelCount = width * height;
  const values = new Uint8Array(pixelCount);
  let offset = channelOrder.indexOf('G');
  for (let index = 0; index < pixelCount; index++, offset += 4) {
    values[index] = (pixels[offset - 1] + 2 * pixels[offset] + pixels[offset + 1]) >> 2;
  }
  return { width, height, values };
}

/** The whole frame, scaled so that its longer side is `longerSidePx`. */
export async function readGrayFrame(
  frame: DecodedFrame,
  { width, height }: Size,
  longerSidePx: number,
): Promise<GrayImage> {
  const scale = longerSidePx / Math.max(width, height);
  const outputSize = { width: Math.round(width * scale), height: Math.round(height * scale) };
  return convertToGray(await frame.readRegion({ x: 0, y: 0, width, height }, outputSize));
}

export function halveImage(image: GrayImage): GrayImage {
  const [width, height] = [image.width >> 1, image.height >> 1];
  const { values: source, width: stride } = image;
  const values = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    let offset = 2 * y * stride;
    for (let index = y * width; index < (y + 1) * width; index++, offset += 2) {
      const upperSum = source[offset] + source[offset + 1];
      values[index] = (upperSum + source[offset + stride] + source[offset + stride + 1] + 2) >> 2;
    }
  }
  return { width, height, values };
}

/** Bilinear. `x` and `y` are below the last column and row. */
export function interpolateLevel({ width, values }: GrayImage, x: number, y: number): number {
  const index = Math.floor(y) * width + Math.floor(x);
  const upper = values[index] + (values[index + 1] - values[index]) * (x % 1);
  const lower =
    values[index + width] + (values[index + width + 1] - values[index + width]) * (x % 1);
  return upper + (lower - upper) * (y % 1);
}
