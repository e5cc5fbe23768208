import type { Gaussian } from './leastSquares';
import type { FlightQuantities } from './measureFlight';
import { CROSSBAR_HEIGHT_M, POST_WIDTHS_M } from '../../../domain/flight/goalPosts';
import type { OutcomeResult } from '../../../schemas/terms';
import { computeSigmoid } from '../../../utils/statistics';

type Estimates = Record<keyof FlightQuantities, Gaussian>;

const MIN_RESULT_PROBABILITY = 0.85;
/** A ball that is surely off line has missed either way, so its length can be less certain. */
const MIN_REACH_PROBABILITY = 0.65;
/** A ball that passes this near the posts can hit them. */
const BALL_RADIUS_M = 0.12;
/** With this slope the sigmoid is within 0.01 of the normal distribution function. */
const PROBIT_SLOPE = 1.702;

function computeProbabilityAbove({ mean, deviation }: Gaussian, limitM: number): number {
  return computeSigmoid((PROBIT_SLOPE * (mean - limitM)) / Math.hypot(deviation, BALL_RADIUS_M));
}

/** Posts that are narrower than the setting look further away, and a good kick then looks short. */
function isShortOfNarrowPosts({ goodFromYd, distanceYd }: Estimates, postWidthM: number): boolean {
  const narrowDistanceYd = (distanceYd.mean * POST_WIDTHS_M.college) / postWidthM;
  return (
    Number.isNaN(goodFromYd.mean) || goodFromYd.mean + 2 * goodFromYd.deviation < narrowDistanceYd
  );
}

/** Null unless the fit is sure. A ball that lands before the posts is short, also when off line. */
export function callResult(estimates: Estimates, postWidthM: number): OutcomeResult | null {
  const { crossingX, crossingY } = estimates;
  const leftProbability = 1 - computeProbabilityAbove(crossingX, -postWidthM / 2);
  const rightProbability = computeProbabilityAbove(crossingX, postWidthM / 2);
  const wideProbability = leftProbability + rightProbability;
  const reachProbability = computeProbabilityAbove(crossingY, 0);
  const goodProbability =
    (1 - wideProbability) * computeProbabilityAbove(crossingY, CROSSBAR_HEIGHT_M);
  if (goodProbability >= MIN_RESULT_PROBABILITY) return 'good';
  if (reachProbability >= MIN_REACH_PROBABILITY) {
    if (leftProbability >= MIN_RESULT_PROBABILITY) return 'wide_left';
    return rightProbability >= MIN_RESULT_PROBABILITY ? 'wide_right' : null;
  }
  const isShort =
    1 - goodProbability - reachProbability * wideProbability >= MIN_RESULT_PROBABILITY;
  return isShort && isShortOfNarrowPosts(estimates, postWidthM) ? 'short' : null;
}
