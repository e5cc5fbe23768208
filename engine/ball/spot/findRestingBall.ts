import { clamp } from '../../../utils/clamp';
import { computeDistance, type Point } from '../../../utils/geometry';
import { computeMean, computeWeightedMean, findMaxBy } from '../../../utils/statistics';
import { computeColorDistance, listCirclePoints } from '../alignedImages';
import { BACKGROUND_MS, EARLIER_BACKGROUND_MS, listFlightTimesMs } from '../flightFrames';
import type { FrameCache } from '../FrameCache';
import { listSpotPatches, readSpotImages, type SpotPatch } from './spotPatches';
import type { SpotView } from '../SpotView';

interface RestingBall {
  /** Where the ball meets the ground or its tee, in the coordinates of the `SpotView`. */
  base: Point;
  /** True when a leg covers it in both frames. `base` can then be off by the ball's size. */
  isCovered: boolean;
}

/** Two of the aligned images: one with the ball on its spot, and one after it has left. */
interface SpotColors {
  width: number;
  before: Uint8Array;
  after: Uint8Array;
}

const MIN_SCORE = 35;
const MIN_BALL_CLOSED_CONTRAST = 30;
const MAX_RADIUS_PX = 10;
/** A pixel whose share of the ball's colour lies between these is on the ball's edge. */
const EDGE_SHARES = { min: 0.27, max: 0.6 };
/** From a patch's centre. Laces and panels give a ball several colours. */
const BALL_COLOR_POINTS = [{ x: 0, y: 0 }, ...listCirclePoints(2, 8)];
/** A football can have a white stripe above its tip. */
const STRIPE_COLOR = Uint8Array.of(200, 200, 200);
/** The colour distance between two frames of the same background. */
const COLOR_NOISE = 10;
const SAME_BALL_PX = 5;

function scorePatch({ weight, appearances: [first, second] }: SpotPatch): number {
  // The swinging leg can cover the ball, or touch it, in one of the two frames.
  return weight * Math.min(first.change, second.change, first.contrast + second.contrast);
}

/** A shadow can score as high as the ball, but it runs on to one side of the patch. */
function rankPatch(patch: SpotPatch): number {
  const closedContrasts = patch.appearances.map(({ closedContrast }) => closedContrast);
  return scorePatch(patch) * clamp(Math.max(...closedContrasts) / MIN_BALL_CLOSED_CONTRAST, 0.5, 1);
}

/** From 0 to 1: whether a pixel is nearer in colour to the ball than to what the kick uncovers. */
function measureCoverage(
  { width, before, after }: SpotColors,
  center: Point,
  pixel: Point,
): number {
  const getOffset = ({ x, y }: Point): number => 4 * (y * width + x);
  const offset = getOffset(pixel);
  const change = computeColorDistance(before, offset, after, offset);
  const ballDistances = BALL_COLOR_POINTS.map((point) =>
    computeColorDistance(before, offset, before, getOffset(center) + getOffset(point)),
  );
  const stripeDistance = computeColorDistance(before, offset, STRIPE_COLOR, 0);
  const ballShare = change / (change + Math.min(stripeDistance, ...ballDistances) + COLOR_NOISE);
  const { min, max } = EDGE_SHARES;
  return clamp((ballShare - min) / (max - min), 0, 1);
}

/** How far the ball reaches from `center`, in steps of `step`: the mean of three parallel lines. */
function measureReach(colors: SpotColors, center: Point, step: Point): number {
  let reach = 0.5;
  let coverage = 1;
  for (let count = 1; count < MAX_RADIUS_PX && coverage > 0; count++) {
    const coverages = [-1, 0, 1].map((shift) =>
      measureCoverage(colors, center, {
        x: center.x + count * step.x + shift * step.y,
        y: center.y + count * step.y + shift * step.x,
      }),
    );
    coverage = Math.min(coverage, computeMean(coverages));
    reach += coverage;
  }
  return reach;
}

function locateBase(colors: SpotColors, patch: SpotPatch): Point {
  const [leftPx, rightPx] = [-1, 1].map((x) => measureReach(colors, patch, { x, y: 0 }));
  const x = patch.x + (rightPx - leftPx) / 2;
  const center = { x: Math.round(x), y: patch.y };
  return { x, y: patch.y + measureReach(colors, center, { x: 0, y: 1 }) };
}

/** Null when the ball is unseen. */
export async function findRestingBall(
  view: SpotView,
  frameCache: FrameCache,
): Promise<RestingBall | null> {
  const { contactMs } = view;
  const [afterMs] = listFlightTimesMs(frameCache.timestampsMs, contactMs);
  if (afterMs === undefined) return null;
  const timesMs = [contactMs + EARLIER_BACKGROUND_MS, contactMs + BACKGROUND_MS, afterMs];
  const frames = await frameCache.getFrames(timesMs);
  const images = await readSpotImages(view, frames);
  if (!images) return null;
  const patches = listSpotPatches(view, images, 2).filter(
    (patch) => scorePatch(patch) >= MIN_SCORE,
  );
  if (patches.length === 0) return null;

  const bestPatch = findMaxBy(patches, rankPatch);
  // A leg over the ball would pass for its edge. The later frame has less zoom or parallax.
  const clearIndex = frames
    .slice(0, -1)
    .findLastIndex(
      ({ tMs }) => !view.createKickerMask(tMs)(view.convertToPixel(bestPatch.position, tMs)),
    );
  const isCovered = clearIndex < 0;
  const colors = {
    width: images.width,
    before: images.colors[isCovered ? 1 : clearIndex],
    after: images.colors[2],
  };

  // Several patches lie on one ball, and which scores best changes with the video's compression.
  const ballPatches = patches.filter((patch) => computeDistance(patch, bestPatch) < SAME_BALL_PX);
  const bases = ballPatches.map((patch) => locateBase(colors, patch));
  const weights = ballPatches.map((patch) => scorePatch(patch) ** 2);
  const [x, y] = (['x', 'y'] as const).map((axis) =>
    computeWeightedMean(
      bases.map((base) => base[axis]),
      weights,
    ),
  );
  return { base: view.convertFromPixel(images.convertToFrame({ x, y }), images.tMs), isCovered };
}
