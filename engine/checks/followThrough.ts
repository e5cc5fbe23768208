import { computeLocalMean } from './smoothing';
import { listPositions, type ViewFrame } from './ViewFrame';
import { computeDistance } from '../../utils/geometry';
import {
  computeGaussianWeight,
  computeSigmoid,
  computeWeightedMean,
  interpolate,
} from '../../utils/statistics';
import { listTimesMs, selectBetween } from '../../utils/timeSeries';

// From behind, the body hides the kicking leg at the top of the follow-through, and the pose model
// then draws it too low. The rise and the fall are visible, and they imply the peak between them.
// Heights are image heights, in leg lengths.

interface Observation {
  tMs: number;
  height: number;
  heightError: number;
  /** The probability that the pose model saw the ankle and did not guess it. */
  reliability: number;
}

/** A raised cosine up to the peak, and a slower one down. */
interface Arc {
  startMs: number;
  startHeight: number;
  peakMs: number;
  peakHeight: number;
}

const WINDOW_START_MS = 15;
const WINDOW_END_MS = 500;
const CONTACT_WINDOW = { centerMs: -5, spreadMs: 15 };

const START_TIMES_MS = listTimesMs(-24, 24, 12);
const RISE_DURATIONS_MS = listTimesMs(80, 320, 20);
const PEAK_HEIGHTS = Array.from({ length: 40 }, (_, index) => 0.1 + 0.05 * index);
const FALL_TO_RISE_RATIO = 1.2;
const LANDING_HEIGHT = 0.1;

const PEAK_HEIGHT_PRIOR = { mean: 0.9, spread: 0.4 };
/** A higher swing takes longer. */
const RISE_DURATION_PRIOR = { baseMs: 140, msPerHeight: 50, spreadMs: 28 };

const HEIGHT_ERROR_AT_CONTACT = 0.045;
const HEIGHT_ERROR_AT_END = 0.08;
const RELIABLE_HEATMAP_PEAK = { midpoint: 0.36, spread: 0.12 };
const MAX_RELIABILITY = 0.85;
/** The pose model often draws a hidden leg, with confidence, on top of the one that it sees. */
const DISTINCT_ANKLE_DISTANCE = 0.2;
/** The probability density of a guess that is well above, and well below, the true height. */
const GUESS_DENSITY = { above: 0.25, below: 1.15, spread: 0.075 };
const NORMAL_DENSITY_SCALE = Math.sqrt(2 * Math.PI);

function toObservation({ tMs, kickingAnkle, plantAnkle }: ViewFrame): Observation {
  const { midpoint, spread } = RELIABLE_HEATMAP_PEAK;
  const confidence = computeSigmoid((Math.sqrt(kickingAnkle.weight) - midpoint) / spread);
  const separation = computeDistance(kickingAnkle, plantAnkle) / DISTINCT_ANKLE_DISTANCE;
  return {
    tMs,
    height: kickingAnkle.y,
    heightError: interpolate(HEIGHT_ERROR_AT_CONTACT, HEIGHT_ERROR_AT_END, tMs / WINDOW_END_MS),
    reliability: MAX_RELIABILITY * confidence * Math.min(1, separation) ** 2,
  };
}

function computeArcHeight({ startMs, startHeight, peakMs, peakHeight }: Arc, tMs: number): number {
  const isRising = tMs < peakMs;
  const durationMs = (peakMs - startMs) * (isRising ? 1 : FALL_TO_RISE_RATIO);
  const phaseRad = Math.PI * Math.min(1, Math.abs(tMs - peakMs) / durationMs);
  return interpolate(
    isRising ? startHeight : LANDING_HEIGHT,
    peakHeight,
    (1 + Math.cos(phaseRad)) / 2,
  );
}

function computeLikelihood(arc: Arc, observations: Observation[]): number {
  return observations.reduce((likelihood, { tMs, height, heightError, reliability }) => {
    const shortfall = computeArcHeight(arc, tMs) - height;
    const seenDensity =
      computeGaussianWeight(shortfall, heightError) / (heightError * NORMAL_DENSITY_SCALE);
    const { above, below, spread } = GUESS_DENSITY;
    const guessDensity = interpolate(above, below, computeSigmoid(shortfall / spread));
    return likelihood * interpolate(guessDensity, seenDensity, reliability);
  }, 1);
}

/** Not normalised. It sums over the timings that an arc of this height can have. */
function computePosterior(
  peakHeight: number,
  startHeight: number,
  observations: Observation[],
): number {
  const { baseMs, msPerHeight, spreadMs } = RISE_DURATION_PRIOR;
  let probability = 0;
  for (const riseMs of RISE_DURATIONS_MS) {
    const prior = computeGaussianWeight(riseMs - baseMs - msPerHeight * peakHeight, spreadMs);
    for (const startMs of START_TIMES_MS) {
      const arc = { startMs, startHeight, peakMs: startMs + riseMs, peakHeight };
      probability += prior * computeLikelihood(arc, observations);
    }
  }
  return (
    probability *
    computeGaussianWeight(peakHeight - PEAK_HEIGHT_PRIOR.mean, PEAK_HEIGHT_PRIOR.spread)
  );
}

/** The posterior mean: unlike the best fit, it does not jump when two arcs fit equally well. */
export function estimateFollowThroughPeak(frames: ViewFrame[]): number {
  const startHeight = computeLocalMean(listPositions(frames, 'kickingAnkle', 'y'), CONTACT_WINDOW);
  const observations = selectBetween(frames, WINDOW_START_MS, WINDOW_END_MS).map(toObservation);
  const posteriors = PEAK_HEIGHTS.map((height) =>
    computePosterior(height, startHeight, observations),
  );
  return computeWeightedMean(PEAK_HEIGHTS, posteriors);
}
