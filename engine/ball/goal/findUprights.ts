import { computeBounds, readAlignedImages, type ShiftedFrame } from '../alignedImages';
import { detectGoalPosts } from './detectGoalPosts';
import { CROSSBAR_HEIGHT_M, POST_WIDTHS_M } from '../../../domain/flight/goalPosts';
import type { Uprights } from '../../../schemas/flight';
import { computeDistance, computeMidpoint, type Point } from '../../../utils/geometry';
import { BACKGROUND_MS } from '../flightFrames';
import type { FrameCache } from '../FrameCache';
import type { SpotView } from '../SpotView';

// In the coordinates of a `SpotView`.
const SEARCH_CORNERS = [-0.1, 3].flatMap((y) => [-3, 3].map((x) => ({ x, y })));
const MAX_WIDTH = 3;
/** The ground under the posts shows above the spot's, and below the height of the lens. */
const MIN_GROUND_Y = -0.3;
const MAX_GROUND_Y = 2;

/** Of the frame's longer side: college posts from 70 yd, through a phone's main lens. */
const MIN_WIDTH_FRACTION = 0.063;
/** A post is then two or three pixels thick. */
const MAX_LONGER_SIDE_PX = 900;
/** Video has colour at half resolution, so a yellow post is never thinner than two pixels. */
const MAX_SCALE = 0.8;
/** From contact: the kicker still stands to the side. */
const STANCE_MS = -1000;

function isPlausible({ frameSize, pixelsPerMeter }: SpotView, { left, right }: Uprights): boolean {
  const minWidth =
    (MIN_WIDTH_FRACTION * Math.max(frameSize.width, frameSize.height)) / pixelsPerMeter;
  const width = computeDistance(left, right);
  const crossbarHeight = (width * CROSSBAR_HEIGHT_M) / POST_WIDTHS_M.high_school;
  const groundY = computeMidpoint(left, right).y - crossbarHeight;
  return width > minWidth && width < MAX_WIDTH && groundY > MIN_GROUND_Y && groundY < MAX_GROUND_Y;
}

async function searchFrame(view: SpotView, frame: ShiftedFrame): Promise<Uprights | null> {
  const { frameSize } = view;
  const corners = SEARCH_CORNERS.map((corner) => view.convertToPixel(corner, frame.tMs));
  const scale = Math.min(
    MAX_SCALE,
    MAX_LONGER_SIDE_PX / Math.max(frameSize.width, frameSize.height),
  );
  const images = await readAlignedImages([frame], frameSize, computeBounds(corners), scale);
  if (!images) return null;

  const isOnKicker = view.createKickerMask(frame.tMs);
  const convertPoint = (point: Point): Point =>
    view.convertFromPixel(images.convertToFrame(point), frame.tMs);
  const convertToView = ({ left, right }: Uprights): Uprights => ({
    left: convertPoint(left),
    right: convertPoint(right),
  });
  const uprights = detectGoalPosts({
    image: images.pixelImages[0],
    tiltRad: Math.atan2(corners[0].y - corners[1].y, corners[1].x - corners[0].x),
    isHidden: (point) => isOnKicker(images.convertToFrame(point)),
    isPlausible: (candidate) => isPlausible(view, convertToView(candidate)),
  });
  return uprights && convertToView(uprights);
}

/** In the coordinates of `view`. The kicker can hide the posts, so up to three frames are tried. */
export async function findUprights(
  view: SpotView,
  frameCache: FrameCache,
  lastFlightMs: number,
): Promise<Uprights | null> {
  for (const offsetMs of [BACKGROUND_MS, lastFlightMs, STANCE_MS]) {
    const timesMs = [view.contactMs + offsetMs];
    if (!frameCache.isWithinBudget(timesMs)) continue;
    const [frame] = await frameCache.getFrames(timesMs);
    const uprights = await searchFrame(view, frame);
    if (uprights) return uprights;
  }
  return null;
}
