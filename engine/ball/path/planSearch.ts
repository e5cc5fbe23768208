import { computeBounds } from '../alignedImages';
import { BLOB_DIAMETER_PX, BLOB_MARGIN_PX } from './findBlobs';
import { predictPosition, type PathPrediction } from './pathFilter';
import { EMPTY_HYPOTHESIS, type PathHypothesis } from './pathHypotheses';
import type { Point } from '../../../utils/geometry';
import type { PixelRect } from '../../FrameSource';
import type { SpotView } from '../SpotView';

export interface SearchArea {
  /** It can reach outside the frame. */
  bounds: PixelRect;
  /** The factor that gives the ball the size of a blob. */
  scale: number;
}

/** Between a football's two axes, and a soccer ball's. */
const BALL_DIAMETER_M = 0.2;
/** From contact. Later the ball is too small to find in the whole area that it can reach. */
export const MAX_WIDE_SEARCH_MS = 500;
/** In metres at the ball's distance. No blob is found this near the edge of an image. */
export const SEARCH_MARGIN_M =
  ((BLOB_MARGIN_PX + BLOB_DIAMETER_PX / 2) * BALL_DIAMETER_M) / BLOB_DIAMETER_PX;
const GATE_DEVIATION_COUNT = 2.5;
/** A hypothesis further behind the likeliest one does not widen the area. */
const MAX_LOG_ODDS_DEFICIT = 4;
const MAX_SCALE = 2;
const MAX_PIXEL_COUNT = 70_000;

function listGateCorners({ x, y, depthRatio, deviationM }: PathPrediction): Point[] {
  const reachX = (GATE_DEVIATION_COUNT * deviationM.x + SEARCH_MARGIN_M) / depthRatio;
  const reachY = (GATE_DEVIATION_COUNT * deviationM.y + SEARCH_MARGIN_M) / depthRatio;
  const bottomY = Math.max(y - reachY, -SEARCH_MARGIN_M / depthRatio);
  return [bottomY, y + reachY].flatMap((cornerY) => [
    { x: x - reachX, y: cornerY },
    { x: x + reachX, y: cornerY },
  ]);
}

export function planSearch(
  view: SpotView,
  hypotheses: PathHypothesis[],
  flightMs: number,
): SearchArea {
  const [best] = hypotheses;
  const contenders =
    !best.isConfirmed && flightMs <= MAX_WIDE_SEARCH_MS
      ? [EMPTY_HYPOTHESIS]
      : hypotheses.filter(({ logOdds }) => logOdds > best.logOdds - MAX_LOG_ODDS_DEFICIT);
  const predictions = contenders.map(({ filter }) => predictPosition(filter, flightMs));
  const tMs = view.contactMs + flightMs;
  const bounds = computeBounds(
    predictions.flatMap(listGateCorners).map((corner) => view.convertToPixel(corner, tMs)),
  );
  const diameterPx = (BALL_DIAMETER_M * view.pixelsPerMeter) / predictions[0].depthRatio;
  const maxScale = Math.min(MAX_SCALE, Math.sqrt(MAX_PIXEL_COUNT / (bounds.width * bounds.height)));
  return { bounds, scale: Math.min(BLOB_DIAMETER_PX / diameterPx, maxScale) };
}
