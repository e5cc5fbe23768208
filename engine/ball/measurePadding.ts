import type { ShiftedFrame } from './alignedImages';
import type { Point } from '../../utils/geometry';
import { roundTo } from '../../utils/statistics';
import { readGrayFrame } from '../camera/GrayImage';
import type { Size } from '../FrameSource';

const LONGER_SIDE_PX = 160;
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
  const { width, height, values } = await readGrayFrame(
    { ...frame, release() {} },
    frameSize,
    LONGER_SIDE_PX,
  );
  const [minLevel, maxLevel] = [values[0] - MAX_BAR_DIFFERENCE, values[0] + MAX_BAR_DIFFERENCE];
  const isPictureByColumn = new Array<boolean>(width).fill(false);
  const isPictureByRow = new Array<boolean>(height).fill(false);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      if (values[index] >= minLevel && values[index] <= maxLevel) continue;
      isPictureByColumn[x] = true;
      isPictureByRow[y] = true;
    }
  }
  return { x: measureBar(isPictureByColumn), y: measureBar(isPictureByRow) };
}
