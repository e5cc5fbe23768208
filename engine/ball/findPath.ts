import { readAlignedImages } from './alignedImages';
import { findBlobs } from './findBlobs';
import { BACKGROUND_MS, listFlightTimesMs } from './flightFrames';
import type { FrameCache } from './FrameCache';
import { predictPosition } from './pathFilter';
import {
  EMPTY_HYPOTHESIS,
  extendHypotheses,
  isExpired,
  listTrustedDetections,
  type BallCandidate,
  type PathHypothesis,
} from './pathHypotheses';
import { BALL_DIAMETER_M, MAX_WIDE_SEARCH_MS, planSearch, type SearchArea } from './planSearch';
import type { SpotView } from './SpotView';
import { computeDistance } from '../../utils/geometry';

const MAX_UNCONFIRMED_MS = 900;

function isLost(best: PathHypothesis, flightMs: number): boolean {
  if (best.isConfirmed) return isExpired(best, flightMs);
  const isPromising = best.logOdds > 0 && !isExpired(best, flightMs);
  return flightMs > (isPromising ? MAX_UNCONFIRMED_MS : MAX_WIDE_SEARCH_MS);
}

/** A high kick leaves by the top, and comes back. */
function hasLeftFrame(view: SpotView, best: PathHypothesis, flightMs: number): boolean {
  const prediction = predictPosition(best.filter, flightMs);
  return best.isConfirmed && view.convertToPixel(prediction, view.contactMs + flightMs).y < 0;
}

/** A frame in which the ball shows at about the same place cannot serve as its background. */
function hasMovedClear({ logOdds, filter }: PathHypothesis, fromMs: number, toMs: number): boolean {
  if (logOdds <= 0) return true;
  const to = predictPosition(filter, toMs);
  return computeDistance(predictPosition(filter, fromMs), to) * to.depthRatio > 2 * BALL_DIAMETER_M;
}

/** What the first frame has and the others lack. `offsetsMs` count from contact. */
async function findCandidates(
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

/** Where the ball shows after contact, in time order. Empty when it is not found. */
export async function findPath(view: SpotView, frameCache: FrameCache): Promise<BallCandidate[]> {
  let hypotheses = [EMPTY_HYPOTHESIS];
  let previousMs: number | undefined;
  for (const tMs of listFlightTimesMs(frameCache.timestampsMs, view.contactMs)) {
    const flightMs = tMs - view.contactMs;
    if (isLost(hypotheses[0], flightMs)) break;
    if (hasLeftFrame(view, hypotheses[0], flightMs)) {
      hypotheses = [{ ...hypotheses[0], lastLocatedMs: flightMs }];
      previousMs = undefined;
      continue;
    }
    const offsetsMs = [flightMs, BACKGROUND_MS];
    if (previousMs && hasMovedClear(hypotheses[0], previousMs, flightMs))
      offsetsMs.push(previousMs);
    const area = planSearch(view, hypotheses, flightMs);
    const candidates = await findCandidates(view, frameCache, offsetsMs, area);
    hypotheses = extendHypotheses(hypotheses, candidates, flightMs);
    previousMs = flightMs;
  }
  return listTrustedDetections(hypotheses[0]);
}
