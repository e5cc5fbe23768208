import { clamp } from '../../../utils/clamp';
import type { Point } from '../../../utils/geometry';
import { findMaxBy } from '../../../utils/statistics';
import { computeColorDistance, type AlignedImages } from '../alignedImages';
import { BACKGROUND_MS, EARLIER_BACKGROUND_MS, listFlightTimesMs } from '../flightFrames';
import type { FrameCache } from '../FrameCache';
import { listSpotPatches, readSpotImages, type SpotPatch } from './spotPatches';
import type { SpotView } from '../SpotView';

const MIN_SCORE = 35;
const MAX_RADIUS_PX = 10;
/** A pixel whose share of the ball's colour lies between these is on the ball's edge. */
const EDGE_SHARES = { min: 0.3, max: 0.63 };

function scorePatch({ weight, appearances: [first, second] }: SpotPatch): number {
  // The swinging leg can cover the ball, or touch it, in one of the two frames.
  return weight * Math.min(first.change, second.change, first.contrast + second.contrast);
}

/** How far the ball reaches from `center`, in steps of `step`. */
function measureReach({ width, colors }: AlignedImages, center: Point, step: Point): number {
  const [earlier, before, after] = colors;
  const centerOffset = 4 * (Math.round(center.y) * width + Math.round(center.x));
  let reach = 0.5;
  let coverage = 1;
  for (let count = 1; count < MAX_RADIUS_PX; count++) {
    const offset = centerOffset + 4 * count * (step.y * width + step.x);
    // A pixel is ball when it is nearer in colour to the centre than to what the kick uncovers.
    const ballShares = [before, earlier].map((image) => {
      const change = computeColorDistance(image, offset, after, offset);
      return change / (change + computeColorDistance(image, offset, image, centerOffset) + 1);
    });
    coverage = Math.min(
      coverage,
      clamp(
        (Math.min(...ballShares) - EDGE_SHARES.min) / (EDGE_SHARES.max - EDGE_SHARES.min),
        0,
        1,
      ),
    );
    reach += coverage;
  }
  return reach;
}

/** Where the ball meets the ground or its tee, in the coordinates of `view`. Null when unseen. */
export async function findRestingBall(
  view: SpotView,
  frameCache: FrameCache,
): Promise<Point | null> {
  const { contactMs } = view;
  const [afterMs] = listFlightTimesMs(frameCache.timestampsMs, contactMs);
  if (afterMs === undefined) return null;
  const timesMs = [contactMs + EARLIER_BACKGROUND_MS, contactMs + BACKGROUND_MS, afterMs];
  const images = await readSpotImages(view, await frameCache.getFrames(timesMs));
  if (!images) return null;
  const patches = listSpotPatches(view, images, 2).filter(
    (patch) => scorePatch(patch) >= MIN_SCORE,
  );
  if (patches.length === 0) return null;

  const patch = findMaxBy(patches, scorePatch);
  const [leftPx, rightPx] = [-1, 1].map((x) => measureReach(images, patch, { x, y: 0 }));
  const center = { x: patch.x + (rightPx - leftPx) / 2, y: patch.y };
  const base = { x: center.x, y: center.y + measureReach(images, center, { x: 0, y: 1 }) };
  return view.convertFromPixel(images.convertToFrame(base), images.tMs);
}
