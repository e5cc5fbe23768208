import type { ShiftedFrame } from './alignedImages';
import type { Point } from '../../utils/geometry';
import { roundTo } from '../../utils/statistics';
import type { Size } from '../FrameSource';

const IMAGE_SIDE_PX = 160;
/** In 8-bit levels. Compression varies a bar of one colour by less. */
const MAX_BAR_DIFFERENCE = 4;

/** Padding is centred. A uniform band at one edge only is part of the picture, such as the sky. */
function measureBar(isPictureByLine: boolean[]): number {
  const { length } = isPictureByLine;
  const lineCount = Math.min(
    isPictureByLine.indexOf(true),
    length - 1 - isPictureByLine.lastIndexOf(true),
  );
  // The reduction blurs about one line of a bar into the picture.
  return lineCount > 0 ? roundTo((lineCount + 1) / length, 3) : 0;
}

/** The fractions of the frame's width and height that each of two opposite bars covers. */
export async function measurePadding(frame: ShiftedFrame, frameSize: Size): Promise<Point> {
  const size = { width: IMAGE_SIDE_PX, height: IMAGE_SIDE_PX };
  const { pixels, channelOrder } = await frame.readRegion({ x: 0, y: 0, ...frameSize }, size);
  let offset = channelOrder.indexOf('G');
  const minLevel = pixels[offset] - MAX_BAR_DIFFERENCE;
  const maxLevel = pixels[offset] + MAX_BAR_DIFFERENCE;
  const isPictureByColumn = new Array<boolean>(IMAGE_SIDE_PX).fill(false);
  const isPictureByRow = new Array<boolean>(IMAGE_SIDE_PX).fill(false);
  for (let y = 0; y < IMAGE_SIDE_PX; y++) {
    for (let x = 0; x < IMAGE_SIDE_PX; x++, offset += 4) {
      if (pixels[offset] >= minLevel && pixels[offset] <= maxLevel) continue;
      isPictureByColumn[x] = true;
      isPictureByRow[y] = true;
    }
  }
  return { x: measureBar(isPictureByColumn), y: measureBar(isPictureByRow) };
}
