import { readAlignedImages } from '../alignedImages';
import { findBlobs } from './findBlobs';
import { BACKGROUND_MS, EARLIER_BACKGROUND_MS, listFlightTimesMs } from '../flightFrames';
import type { FrameCache } from '../FrameCache';
import { predictPosition } from './pathFilter';
import {
  EMPTY_HYPOTHESIS,
  extendHypotheses,
  isExpired,
  listTrustedDetections,
  type BallCandidate,
  type PathHypothesis,
} from './pathHypotheses';
import { MAX_WIDE_SEARCH_MS, planSearch, SEARCH_MARGIN_M, type SearchArea } from './planSearch';
import type { SpotView } from '../SpotView';

const MAX_UNCONFIRMED_MS = 900;
const MAX_FRAME_COUNT = 12;
/** A ball that is being followed is next looked for after this share of its time of flight. */
const STEP_PER_FLIGHT_TIME = 0.3;
const MAX_STEP_MS = 350;

function isLost(best: PathHypothesis, flightMs: number): boolean {
  if (best.isConfirmed) return isExpired(best, flightMs);
  const hasPositiveOdds = best.logOdds > 0 && !isExpired(best, flightMs);
  return flightMs > (hasPositiveOdds ? MAX_UNCONFIRMED_MS : MAX_WIDE_SEARCH_MS);
}

function isDue({ isConfirmed, lastLocatedMs = 0 }: PathHypothesis, flightMs: number): boolean {
  const stepMs = Math.min(STEP_PER_FLIGHT_TIME * lastLocatedMs, MAX_STEP_MS);
  return !isConfirmed || flightMs >= lastLocatedMs + stepMs;
}

/** Whether the ball's position at `flightMs` lies above the frame at `offsetMs` from contact. */
function isAboveFrame(
  view: SpotView,
  best: PathHypothesis,
  flightMs: number,
  offsetMs: number,
): boolean {
  const prediction = predictPosition(best.filter, flightMs);
  const top = { x: prediction.x, y: prediction.y + SEARCH_MARGIN_M / prediction.depthRatio };
  return best.isConfirmed && view.convertToPixel(top, view.contactMs + offsetMs).y < 0;
}

/** What the first frame has and the others lack. `offsetsMs` count from contact. */
async function findBallCandidates(
  view: SpotView,
  frameCache: FrameCache,
  offsetsMs: number[],
  { bounds, scale }: SearchArea,
): Promise<BallCandidate[]> {
  const frames = await frameCache.getFrames(offsetsMs.map((offsetMs) => view.contactMs + offsetMs));
  const images = await readAlignedImages(frames, view.frameSize, bounds, scale);
  if (!images) return [];
  return findBlobs(images, view.createKickerMask(images.tMs)).map((blob) => ({
    ...blob,
    ...view.convertFromPixel(blob, images.tMs),
    flightMs: offsetsMs[0],
  }));
}

/**
 * Where the ball shows after contact, in time order. Empty when it is not found. The search leaves
 * `reservedCount` frames of the budget.
 */
export async function findPath(
  view: SpotView,
  frameCache: FrameCache,
  reservedCount = 0,
): Promise<BallCandidate[]> {
  const timesMs = listFlightTimesMs(frameCache.timestampsMs, view.contactMs);
  let hypotheses = [EMPTY_HYPOTHESIS];
  let previousMs = BACKGROUND_MS;
  let frameCount = 0;
  for (const tMs of timesMs) {
    const flightMs = tMs - view.contactMs;
    const [best] = hypotheses;
    if (isLost(best, flightMs) || frameCount === MAX_FRAME_COUNT) break;
    if (!isDue(best, flightMs) && tMs !== timesMs[timesMs.length - 1]) continue;
    if (isAboveFrame(view, best, flightMs, flightMs)) {
      hypotheses = [{ ...best, lastLocatedMs: flightMs }];
      continue;
    }
    // A camera that tilts up after the ball shows sky that it did not show before the kick.
    const isNewSky = isAboveFrame(view, best, flightMs, BACKGROUND_MS);
    const offsetsMs = [
      flightMs,
      ...(isNewSky ? [previousMs] : [EARLIER_BACKGROUND_MS, BACKGROUND_MS]),
    ];
    const searchTimesMs = offsetsMs.map((offsetMs) => view.contactMs + offsetMs);
    if (!frameCache.isWithinBudget(searchTimesMs, reservedCount)) break;
    const area = planSearch(view, hypotheses, flightMs);
    const candidates = await findBallCandidates(view, frameCache, offsetsMs, area);
    hypotheses = extendHypotheses(hypotheses, candidates, flightMs);
    previousMs = flightMs;
    frameCount += 1;
  }
  return listTrustedDetections(hypotheses[0]);
}
