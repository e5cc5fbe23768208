import { computeCoverage, createForegroundMaps, type ForegroundMap } from './foregroundMap';
import { ANKLE_HEIGHT, type KickView } from './kickView';
import { computeLocalMean } from './smoothing';
import { listPositions, type ViewFrame } from './ViewFrame';
import { clamp } from '../../utils/clamp';
import { computeDistance, type Point } from '../../utils/geometry';
import { computeGaussianWeight, computeWeightedMean, findMaxBy } from '../../utils/statistics';
import type { FrameSource, PixelImage, PixelRect, Size } from '../FrameSource';

/** Where the ball, or its tee, meets the ground. */
export interface BallSighting extends Point {
  /** From 0, when the position means nothing, to 1. */
  confidence: number;
}

interface Candidate extends Point {
  score: number;
}

/** From contact: the plant foot is down, and the kicking foot has not reached the ball. */
const BEFORE_MS = -70;
/** The ball and the kicking foot have left, and a hand-held camera has hardly moved. */
const AFTER_MS = 170;

/** Opposite corners of the searched area, in view coordinates. */
const SEARCH_CORNERS = [
  { x: 0.14, y: 0.24 },
  { x: 1, y: -0.38 },
];
const CELLS_PER_LEG_LENGTH = 50;

const CONTACT_WINDOW = { centerMs: 0, spreadMs: 20 };
/** In leg lengths: the ball is on the ground, about this far outside the kicking ankle at contact. */
const EXPECTED_OFFSET = 0.12;
const EXPECTED_POSITION_ERROR = 0.2;

// Sizes in cells. A football is 10 wide and 16 high, a soccer ball 13 across.
const BASE_SIZE = { width: 4, height: 3 };
const BODY_SIZE = { width: 8, height: 7 };
const BODY_TOP = 9;
const PEAK_RADIUS = 4;

/** Candidates that score this fraction of the best one are averaged, to resolve less than a cell. */
const PEAK_FRACTION = 0.75;
const MIN_SCORE = 0.1;
const CONFIDENT_SCORE = 0.4;
const NO_SIGHTING: BallSighting = { x: 0, y: 0, confidence: 0 };

function getSearchRect(view: KickView, { width, height }: Size): PixelRect {
  const corners = SEARCH_CORNERS.map(view.toPixel);
  const [x1, x2] = corners.map(({ x }) => clamp(Math.round(x), 0, width));
  const [top, bottom] = corners.map(({ y }) => clamp(Math.round(y), 0, height));
  return { x: Math.min(x1, x2), y: top, width: Math.abs(x2 - x1), height: bottom - top };
}

function getMapSize(view: KickView, rect: PixelRect): Size {
  const from = view.fromPixel(rect);
  const to = view.fromPixel({ x: rect.x + rect.width, y: rect.y + rect.height });
  return {
    width: Math.round(Math.abs(to.x - from.x) * CELLS_PER_LEG_LENGTH),
    height: Math.round(Math.abs(to.y - from.y) * CELLS_PER_LEG_LENGTH),
  };
}

/** High at the lower edge of an object of any colour or shape that is gone after the kick. */
function scoreBase(before: ForegroundMap, after: ForegroundMap, x: number, y: number): number {
  const below = { x: x - BASE_SIZE.width / 2, y, ...BASE_SIZE };
  const above = { ...below, y: y - BASE_SIZE.height };
  const edgeStrength = computeCoverage(before, above) - computeCoverage(before, below);
  if (edgeStrength <= 0) return 0;
  const body = { x: x - BODY_SIZE.width / 2, y: y - BODY_TOP, ...BODY_SIZE };
  return edgeStrength * (computeCoverage(before, body) - computeCoverage(after, body));
}

/** How plausible a position is. The swinging foot and a holder's hand leave the area too. */
function createPrior(frames: ViewFrame[]): (position: Point) => number {
  const ankleX = computeLocalMean(listPositions(frames, 'kickingAnkle', 'x'), CONTACT_WINDOW);
  const expectedPosition = { x: ankleX + EXPECTED_OFFSET, y: -ANKLE_HEIGHT };
  return (position) =>
    computeGaussianWeight(computeDistance(position, expectedPosition), EXPECTED_POSITION_ERROR);
}

function listCandidates(
  before: ForegroundMap,
  after: ForegroundMap,
  getPrior: (cell: Point) => number,
): Candidate[] {
  const candidates: Candidate[] = [];
  for (let y = BODY_TOP; y <= before.height - BASE_SIZE.height; y++) {
    for (let x = BODY_SIZE.width / 2; x <= before.width - BODY_SIZE.width / 2; x++) {
      const score = scoreBase(before, after, x, y);
      if (score > MIN_SCORE) candidates.push({ x, y, score: score * getPrior({ x, y }) });
    }
  }
  return candidates;
}

function locatePeak(candidates: Candidate[]): Candidate {
  const best = findMaxBy(candidates, ({ score }) => score);
  const neighbours = candidates.filter((other) => computeDistance(other, best) < PEAK_RADIUS);
  const weights = neighbours.map(({ score }) => Math.max(0, score - PEAK_FRACTION * best.score));
  const computeCentroid = (axis: keyof Point): number =>
    computeWeightedMean(
      neighbours.map((neighbour) => neighbour[axis]),
      weights,
    );
  return { x: computeCentroid('x'), y: computeCentroid('y'), score: best.score };
}

/** Decodes two frames, one at a time. The result is in view coordinates. */
export async function findBall(view: KickView, frameSource: FrameSource): Promise<BallSighting> {
  const rect = getSearchRect(view, frameSource.frameSize);
  const mapSize = getMapSize(view, rect);
  if (mapSize.width === 0 || mapSize.height === 0) return NO_SIGHTING;

  async function readImage(offsetMs: number): Promise<PixelImage> {
    const { frameIndex } = findMaxBy(view.frames, ({ tMs }) => -Math.abs(tMs - offsetMs));
    const frame = await frameSource.decodeFrame(frameIndex);
    return frame.readRegion(rect, mapSize).finally(() => frame.release());
  }

  const fromCell = ({ x, y }: Point): Point =>
    view.fromPixel({
      x: rect.x + (x * rect.width) / mapSize.width,
      y: rect.y + (y * rect.height) / mapSize.height,
    });
  const getPrior = createPrior(view.frames);
  const [before, after] = createForegroundMaps(
    await readImage(BEFORE_MS),
    await readImage(AFTER_MS),
  );
  const candidates = listCandidates(before, after, (cell) => getPrior(fromCell(cell)));
  if (candidates.length === 0) return NO_SIGHTING;
  const peak = locatePeak(candidates);
  const confidence = clamp((peak.score - MIN_SCORE) / (CONFIDENT_SCORE - MIN_SCORE), 0, 1);
  return { ...fromCell(peak), confidence };
}
