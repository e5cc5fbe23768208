import type { Size } from '../FrameSource';
import type { Region } from '../pose/Region';

/** The detector misses a person under about a third of its input's height. */
const TILE_SIDE_PER_FRAME_HEIGHT = 0.6;
/** As a fraction of a tile's side. */
const MAX_TILE_STEP = 0.75;

function listTileCenters(lengthPx: number, sidePx: number): number[] {
  const stepCount = Math.ceil((lengthPx - sidePx) / (MAX_TILE_STEP * sidePx));
  if (stepCount <= 0) return [lengthPx / 2];
  const stepPx = (lengthPx - sidePx) / stepCount;
  return Array.from({ length: stepCount + 1 }, (_, index) => sidePx / 2 + index * stepPx);
}

/** What the detector searches in turn: rows of overlapping tiles, the first with the whole frame. */
export function listSearchRegions({ width, height }: Size): Region[][] {
  const middle = { x: width / 2, y: height / 2 };
  const wholeFrame = { center: middle, sidePx: Math.max(width, height), rotationRad: 0 };
  const sidePx = TILE_SIDE_PER_FRAME_HEIGHT * height;
  const [middleRow, ...outerRows] = [middle.y, height - sidePx / 2, sidePx / 2].map((y) =>
    listTileCenters(width, sidePx).map((x) => ({ center: { x, y }, sidePx, rotationRad: 0 })),
  );
  return [[wholeFrame, ...middleRow], ...outerRows];
}
