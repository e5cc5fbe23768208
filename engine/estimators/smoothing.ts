import { computeGaussianWeight, computeWeightedMean } from '../../utils/statistics';

/** One frame's estimate of a quantity. */
interface Sample {
  /** From contact. */
  tMs: number;
  value: number;
  /** Greater than 0. */
  weight: number;
}

/** A bell-shaped window of time. `spreadMs` is its standard deviation. */
interface TimeWindow {
  centerMs: number;
  spreadMs: number;
}

const REWEIGHTING_COUNT = 4;
/** Keeps the weights of a window with no frame near it from rounding to 0. */
const MIN_WINDOW_WEIGHT = 1e-30;

function listWindowWeights(samples: Sample[], { centerMs, spreadMs }: TimeWindow): number[] {
  return samples.map(
    ({ tMs, weight }) =>
      weight * (computeGaussianWeight(tMs - centerMs, spreadMs) + MIN_WINDOW_WEIGHT),
  );
}

/**
 * The weighted mean in `window`. Unlike the value of one frame, it changes little when the frames
 * or the contact time do. A sample further than `outlierDistance` from the mean counts less.
 */
export function computeLocalMean(
  samples: Sample[],
  window: TimeWindow,
  outlierDistance = Infinity,
): number {
  const values = samples.map(({ value }) => value);
  const weights = listWindowWeights(samples, window);
  let mean = computeWeightedMean(values, weights);
  if (outlierDistance === Infinity) return mean;
  for (let iteration = 0; iteration < REWEIGHTING_COUNT; iteration++) {
    const robustWeights = values.map(
      (value, index) => weights[index] / (1 + ((value - mean) / outlierDistance) ** 2),
    );
    mean = computeWeightedMean(values, robustWeights);
  }
  return mean;
}
