// From behind, the body hides the kicking foot at the top of the follow-through, and the foot is
// hard to tell from the thigh at the top of the backswing. The pose model then draws it too low.
// The rise and the fall are visible, and they imply the peak between them.
// Heights are image heights, in leg lengths. Times are away from contact, in either direction.
import { getPointWeight, type BodyFrame } from './kickView';
import { computeLocalMean } from './smoothing';
import { computeGaussianWeight, computeSigmoid, computeWeightedMean } from '../../utils/statistics';
import { listTimesMs, selectBetween } from '../../utils/timeSeries';

interface SwingPhase {
  timeDirection: 1 | -1;
  durationMs: number;
  riseDurationsMs: number[];
  fallToRiseRatio: number;
  heightPrior: { mean: number; spread: number };
  /** A higher swing can take longer. */
  risePrior: { baseMs: number; msPerHeight: number };
}

interface Observation {
  tMs: number;
  height: number;
  heightError: number;
  /** The probability that the pose model saw the ankle and did not guess it. */
  reliability: number;
}

export const BACKSWING: SwingPhase = {
  timeDirection: -1,
  durationMs: 340,
  riseDurationsMs: listTimesMs(70, 190, 30),
  fallToRiseRatio: 1.4,
  heightPrior: { mean: 0.65, spread: 0.28 },
  risePrior: { baseMs: 120, msPerHeight: 0 },
};
export const FOLLOW_THROUGH: SwingPhase = {
  timeDirection: 1,
  durationMs: 500,
  riseDurationsMs: listTimesMs(100, 300, 40),
  fallToRiseRatio: 1.2,
  heightPrior: { mean: 0.9, spread: 0.4 },
  risePrior: { baseMs: 140, msPerHeight: 50 },
};

const FIRST_OBSERVATION_MS = 15;
const CONTACT_WINDOW = { centerMs: -5, spreadMs: 15 };
const START_TIMES_MS = [-12, 12];
const PEAK_HEIGHTS = Array.from({ length: 20 }, (_, index) => 0.1 + 0.1 * index);
const GROUND_HEIGHT = 0.1;
const RISE_SPREAD_MS = 35;

const HEIGHT_ERROR = { atContact: 0.045, perMs: 0.00007 };
const RELIABLE_HEATMAP_PEAK = { midpoint: 0.36, spread: 0.12 };
const MAX_RELIABILITY = 0.85;
/** The probability density of a guess that is well above, and well below, the true height. */
const GUESS_DENSITY = { above: 0.25, below: 1.15, spread: 0.075 };
const NORMAL_DENSITY_SCALE = Math.sqrt(2 * Math.PI);

function listAnkleObservations(frames: BodyFrame[], phase: SwingPhase): Observation[] {
  const { midpoint, spread } = RELIABLE_HEATMAP_PEAK;
  const observations = frames.map(({ tMs, kicking: { ankle } }) => ({
    tMs: phase.timeDirection * tMs,
    height: ankle.y,
    heightError: HEIGHT_ERROR.atContact + HEIGHT_ERROR.perMs * Math.abs(tMs),
    reliability: MAX_RELIABILITY * computeSigmoid((ankle.heatmapPeak - midpoint) / spread),
  }));
  return selectBetween(observations, FIRST_OBSERVATION_MS, phase.durationMs);
}

function computeDensity(
  { height, heightError, reliability }: Observation,
  trueHeight: number,
): number {
  const shortfall = trueHeight - height;
  const seenDensity =
    computeGaussianWeight(shortfall, heightError) / (heightError * NORMAL_DENSITY_SCALE);
  const { above, below, spread } = GUESS_DENSITY;
  const guessDensity = above + (below - above) * computeSigmoid(shortfall / spread);
  return reliability * seenDensity + (1 - reliability) * guessDensity;
}

/** For each of `PEAK_HEIGHTS`, of a raised cosine up to that peak and a slower one down. */
function listLikelihoods(
  observations: Observation[],
  arc: { startHeight: number; peakMs: number; riseMs: number; fallMs: number },
): number[] {
  const likelihoods = PEAK_HEIGHTS.map(() => 1);
  for (const observation of observations) {
    const isRising = observation.tMs < arc.peakMs;
    const distance = Math.abs(observation.tMs - arc.peakMs) / (isRising ? arc.riseMs : arc.fallMs);
    const fraction = (1 + Math.cos(Math.PI * Math.min(1, distance))) / 2;
    const baseHeight = (1 - fraction) * (isRising ? arc.startHeight : GROUND_HEIGHT);
    for (let index = 0; index < likelihoods.length; index++)
      likelihoods[index] *= computeDensity(
        observation,
        baseHeight + fraction * PEAK_HEIGHTS[index],
      );
  }
  return likelihoods;
}

/** The posterior mean: unlike the best fit, it does not jump when two arcs fit equally well. */
export function estimateSwingPeak(
  frames: BodyFrame[],
  phase: SwingPhase,
): { height: number; spread: number } {
  const { heightPrior, risePrior } = phase;
  const heights = frames.map(({ tMs, kicking: { ankle } }) => ({
    tMs,
    value: ankle.y,
    weight: getPointWeight(ankle),
  }));
  const startHeight = computeLocalMean(heights, CONTACT_WINDOW);
  const observations = listAnkleObservations(frames, phase);

  const posteriors = PEAK_HEIGHTS.map(() => 0);
  for (const riseMs of phase.riseDurationsMs) {
    const priors = PEAK_HEIGHTS.map(
      (peakHeight) =>
        computeGaussianWeight(peakHeight - heightPrior.mean, heightPrior.spread) *
        computeGaussianWeight(
          riseMs - risePrior.baseMs - risePrior.msPerHeight * peakHeight,
          RISE_SPREAD_MS,
        ),
    );
    for (const startMs of START_TIMES_MS) {
      const arc = {
        startHeight,
        peakMs: startMs + riseMs,
        riseMs,
        fallMs: riseMs * phase.fallToRiseRatio,
      };
      listLikelihoods(observations, arc).forEach((likelihood, index) => {
        posteriors[index] += priors[index] * likelihood;
      });
    }
  }
  const height = computeWeightedMean(PEAK_HEIGHTS, posteriors);
  const distances = PEAK_HEIGHTS.map((peakHeight) => Math.abs(peakHeight - height));
  return { height, spread: computeWeightedMean(distances, posteriors) };
}
