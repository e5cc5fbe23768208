import type { Blob } from './findBlobs';
import {
  addDetection,
  INITIAL_PATH_FILTER,
  isPlausibleFlight,
  predictPosition,
  type PathFilter,
  type PathPrediction,
} from './pathFilter';
import { clamp } from '../../../utils/clamp';
import { computeDistance } from '../../../utils/geometry';

/** A blob, in the coordinates of a `SpotView`. */
export interface BallCandidate extends Blob {
  /** Since contact. */
  flightMs: number;
}

/** One choice of a candidate, or of none, in each frame so far. */
export interface PathHypothesis {
  detections: BallCandidate[];
  filter: PathFilter;
  /** Of a ball on this path, against clutter. */
  logOdds: number;
  /** The time of flight at which the ball was last detected, or was outside the frame. */
  lastLocatedMs?: number;
  /** Once true it stays so, also when a net then stops the ball. */
  isConfirmed: boolean;
}

interface Choice {
  parent: PathHypothesis;
  candidate?: BallCandidate;
  logOdds: number;
}

export const EMPTY_HYPOTHESIS: PathHypothesis = {
  detections: [],
  filter: INITIAL_PATH_FILTER,
  logOdds: 0,
  isConfirmed: false,
};

const MAX_HYPOTHESIS_COUNT = 20;
const MISS_LOG_ODDS = -0.7;
const MAX_SQUARED_Z_SCORE = 16;
/** False blobs in a square metre. They thin out with height, and with the square of isolation. */
const CLUTTER_DENSITY = 7;
const MAX_GAP_PER_TRACKED_TIME = 1.1;
const MAX_GAP_MS = { min: 220, max: 850 };
const MIN_SPOT_DISTANCE_M = 0.2;
const MIN_STEP_M = 0.02;
const MIN_ISOLATION = 1.3;
const MAX_COUNTED_ISOLATION = 10;
const MIN_CLEAR_ISOLATION = 4;
const MIN_LAST_ISOLATION_SHARE = 0.6;
const MIN_CLEAR_COUNT = 3;
const MIN_CONFIRMED_LOG_ODDS = 9;
/** A distant player is a blob too, but stays at one height. */
const MIN_HEIGHT_RANGE_M = 0.02;
const MIN_HEIGHT_RANGE_PER_HEIGHT = 0.06;

function isClear({ isolation }: BallCandidate): boolean {
  return isolation >= MIN_CLEAR_ISOLATION;
}

function isConvincing(detections: BallCandidate[], logOdds: number): boolean {
  const heights = detections.filter(isClear).map(({ y }) => y);
  return (
    logOdds >= MIN_CONFIRMED_LOG_ODDS &&
    heights.length >= MIN_CLEAR_COUNT &&
    Math.max(...heights) >=
      (1 + MIN_HEIGHT_RANGE_PER_HEIGHT) * Math.min(...heights) + MIN_HEIGHT_RANGE_M
  );
}

/** Empty unless confirmed. An unclear blob can guide the search, but it may not be the ball. */
export function listTrustedDetections(hypothesis: PathHypothesis): BallCandidate[] {
  if (!hypothesis.isConfirmed) return [];
  const detections = hypothesis.detections.filter(isClear);
  const [previous, last] = detections.slice(-2).map(({ isolation }) => isolation);
  // No later detection supports the last one, and it weighs most in the result.
  const isLastDoubtful =
    last < MIN_LAST_ISOLATION_SHARE * Math.min(previous, MAX_COUNTED_ISOLATION);
  return isLastDoubtful && detections.length > MIN_CLEAR_COUNT
    ? detections.slice(0, -1)
    : detections;
}

/** After a longer gap, a ball that a net stopped and dropped would fit the path too. */
export function isExpired({ lastLocatedMs }: PathHypothesis, flightMs: number): boolean {
  if (lastLocatedMs === undefined) return false;
  return (
    flightMs - lastLocatedMs >
    clamp(MAX_GAP_PER_TRACKED_TIME * lastLocatedMs, MAX_GAP_MS.min, MAX_GAP_MS.max)
  );
}

/** Other blobs are the gap that the ball left, its shadow, a divot or a spare ball. */
function isAirborne({ x, y }: BallCandidate): boolean {
  return y > 0 && Math.hypot(x, y) > MIN_SPOT_DISTANCE_M;
}

/** What the kicker hid in both backgrounds is a blob too, but it stays where it is. */
function isStationary(
  { detections, isConfirmed }: PathHypothesis,
  candidate: BallCandidate,
): boolean {
  return (
    !isConfirmed &&
    detections.some((detection) => computeDistance(detection, candidate) < MIN_STEP_M)
  );
}

function computeLogOdds(candidate: BallCandidate, prediction: PathPrediction): number {
  const { depthRatio, deviationM } = prediction;
  const zScoreX = ((candidate.x - prediction.x) * depthRatio) / deviationM.x;
  const zScoreY = ((candidate.y - prediction.y) * depthRatio) / deviationM.y;
  const squareSum = zScoreX * zScoreX + zScoreY * zScoreY;
  if (squareSum > MAX_SQUARED_Z_SCORE || candidate.isolation < MIN_ISOLATION) return -Infinity;
  const clutterDensity =
    CLUTTER_DENSITY /
    (Math.min(candidate.isolation, MAX_COUNTED_ISOLATION) ** 2 * (1 + candidate.y));
  return -squareSum / 2 - Math.log(2 * Math.PI * deviationM.x * deviationM.y * clutterDensity);
}

function applyChoice(
  { parent, candidate, logOdds }: Choice,
  flightMs: number,
): PathHypothesis | null {
  if (!candidate) return { ...parent, logOdds };
  const filter = addDetection(parent.filter, candidate, flightMs);
  if (!isPlausibleFlight(filter)) {
    // The ball is there, but something has stopped it: the path ends.
    return parent.isConfirmed ? { ...parent, logOdds, lastLocatedMs: -Infinity } : null;
  }
  const detections = [...parent.detections, candidate];
  const isConfirmed = parent.isConfirmed || isConvincing(detections, logOdds);
  return { detections, filter, logOdds, lastLocatedMs: flightMs, isConfirmed };
}

/** A step of a beam search. The likeliest hypothesis comes first. */
export function extendHypotheses(
  hypotheses: PathHypothesis[],
  candidates: BallCandidate[],
  flightMs: number,
): PathHypothesis[] {
  const airborneCandidates = candidates.filter(isAirborne);
  const choices: Choice[] = [];
  for (const parent of hypotheses) {
    choices.push({ parent, logOdds: parent.logOdds + MISS_LOG_ODDS });
    if (isExpired(parent, flightMs)) continue;
    const prediction = predictPosition(parent.filter, flightMs);
    for (const candidate of airborneCandidates) {
      const logOdds = parent.logOdds + computeLogOdds(candidate, prediction);
      if (logOdds > -Infinity && !isStationary(parent, candidate)) {
        choices.push({ parent, candidate, logOdds });
      }
    }
  }
  return choices
    .sort((a, b) => b.logOdds - a.logOdds)
    .filter(
      // The empty hypothesis always survives: the kicker can hide the ball for several frames.
      ({ parent, candidate }, rank) =>
        rank < MAX_HYPOTHESIS_COUNT || (!candidate && parent.detections.length === 0),
    )
    .flatMap((choice) => applyChoice(choice, flightMs) ?? []);
}
