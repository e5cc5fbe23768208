import type { Uprights } from '../../schemas/flight';
import type { Point } from '../../utils/geometry';
import { findNearestIndex } from '../../utils/timeSeries';
import { alignImages } from '../camera/alignImages';
import { readGrayFrame, type GrayImage } from '../camera/GrayImage';
import { createPyramid } from '../camera/ImagePyramid';
import type { FrameSource } from '../FrameSource';

const BACKGROUND_SIDE_PX = 320;
/** A nudge, as a fraction of the longer side. Beyond it, a turn is no longer a plain shift. */
const MAX_SHIFT = 0.03;
/** In 8-bit levels, across two pixels. */
const MIN_EDGE_GRADIENT = 12;
const MIN_EDGE_COUNT = 200;
/** People and balls account for the edges that do not match. */
const MIN_MATCHED_FRACTION = 0.55;

/** The frame nearest to `tMs`, as `transferUprights` compares it. */
export async function readBackground(frameSource: FrameSource, tMs: number): Promise<GrayImage> {
  const frame = await frameSource.decodeFrame(findNearestIndex(frameSource.timestampsMs, tMs));
  return readGrayFrame(frame, frameSource.frameSize, BACKGROUND_SIDE_PX).finally(() =>
    frame.release(),
  );
}

/** Counts only vertical edges: a field's horizontal ones look the same from anywhere. */
function computeMatchedFraction(source: GrayImage, target: GrayImage, shift: Point): number {
  const { width, height } = source;
  const margin = Math.ceil(MAX_SHIFT * BACKGROUND_SIDE_PX) + 1;
  const indexShift = Math.round(shift.y) * width + Math.round(shift.x);
  const getGradient = ({ values }: GrayImage, index: number): number =>
    values[index + 1] - values[index - 1];
  let [edgeCount, matchedCount] = [0, 0];
  for (let y = margin; y < height - margin; y += 2) {
    for (let index = y * width + margin; index < (y + 1) * width - margin; index++) {
      const gradient = getGradient(source, index);
      if (Math.abs(gradient) < MIN_EDGE_GRADIENT) continue;
      edgeCount += 1;
      const ratio = getGradient(target, index + indexShift) / gradient;
      if (ratio > 0.5 && ratio < 2) matchedCount += 1;
    }
  }
  return matchedCount / Math.max(edgeCount, MIN_EDGE_COUNT);
}

/** Where the `uprights` of `source` are in `target`. Null unless the phone stayed where it was. */
export function transferUprights(
  uprights: Uprights,
  source: GrayImage,
  target: GrayImage,
): Uprights | null {
  const { width, height } = source;
  if (width !== target.width || height !== target.height) return null;
  const shift = alignImages(createPyramid(source), createPyramid(target));
  if (Math.hypot(shift.x, shift.y) > MAX_SHIFT * BACKGROUND_SIDE_PX) return null;
  if (computeMatchedFraction(source, target, shift) < MIN_MATCHED_FRACTION) return null;

  const shiftPoint = ({ x, y }: Point): Point => ({
    x: x + shift.x / width,
    y: y + shift.y / height,
  });
  return { left: shiftPoint(uprights.left), right: shiftPoint(uprights.right) };
}
