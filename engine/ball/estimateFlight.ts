import { fitFlight, type FlightFit, type Goal } from './fitFlight';
import { mapValues, type Gaussian } from './leastSquares';
import { measureFlight, METERS_PER_YARD, type FlightQuantities } from './measureFlight';
import { CROSSBAR_HEIGHT_M, POST_WIDTHS_M } from '../../domain/flight/goalPosts';
import type { BallTrack, Flight } from '../../schemas/flight';
import { OUTCOME_RESULTS, type OutcomeResult } from '../../schemas/terms';
import { DEGREES_PER_RADIAN } from '../../utils/geometry';
import { computeSigmoid, roundTo } from '../../utils/statistics';
import type { FlightOptions } from '../KickEngine';

type Estimates = Record<keyof FlightQuantities, Gaussian>;

/** A quantity with a greater standard deviation is withheld. */
const MAX_DEVIATIONS: FlightQuantities = {
  directionDeg: 1.5,
  launchAngleDeg: 3,
  speedMps: 2.5,
  distanceYd: 4.5,
  goodFromYd: 6,
  crossingX: 0.8,
  crossingY: 1.5,
};
const MIN_RESULT_PROBABILITY = 0.93;
/** A ball that passes this near the posts can hit them. */
const BALL_RADIUS_M = 0.12;
const MAX_RMS_RESIDUAL = 3;
/** With this slope the sigmoid is within 0.01 of the normal distribution function. */
const PROBIT_SLOPE = 1.702;

/** In lengths of the frame's longer side: a phone's main lens films 58° to 70° along it. */
const MAIN_LENS_FOCAL_LENGTH = 0.8;
/** Relative standard deviations of the focal length. */
const FOCAL_DEVIATIONS = { measured: 0.02, mainLens: 0.075, anyLens: 0.6 };
/** Twice the log of the prior odds that a video was filmed on the main lens, with no zoom. */
const MAIN_LENS_DEVIANCE_MARGIN = 2;

function fitWithLikeliestLens(track: BallTrack, goal: Goal): FlightFit {
  const { verticalFovDeg, aspectRatio } = track.scene;
  const fitWithLens = (focalLength: number, deviation: number): FlightFit =>
    fitFlight(track, goal, { mean: Math.log(focalLength), deviation });
  if (verticalFovDeg !== undefined) {
    const focalLength = 0.5 / Math.tan(verticalFovDeg / 2 / DEGREES_PER_RADIAN);
    return fitWithLens(focalLength, FOCAL_DEVIATIONS.measured);
  }
  const focalLength = MAIN_LENS_FOCAL_LENGTH * Math.max(1, aspectRatio);
  const mainLensFit = fitWithLens(focalLength, FOCAL_DEVIATIONS.mainLens);
  const anyLensFit = fitWithLens(focalLength, FOCAL_DEVIATIONS.anyLens);
  const isMainLens = mainLensFit.deviance < anyLensFit.deviance + MAIN_LENS_DEVIANCE_MARGIN;
  return isMainLens ? mainLensFit : anyLensFit;
}

function computeProbabilityAbove({ mean, deviation }: Gaussian, limitM: number): number {
  return computeSigmoid((PROBIT_SLOPE * (mean - limitM)) / Math.hypot(deviation, BALL_RADIUS_M));
}

function callResult({ crossingX, crossingY }: Estimates, postWidthM: number): OutcomeResult | null {
  const reachProbability = computeProbabilityAbove(crossingY, 0);
  const leftProbability = 1 - computeProbabilityAbove(crossingX, -postWidthM / 2);
  const rightProbability = computeProbabilityAbove(crossingX, postWidthM / 2);
  const wideProbability = leftProbability + rightProbability;
  const good = (1 - wideProbability) * computeProbabilityAbove(crossingY, CROSSBAR_HEIGHT_M);
  const probabilities: Record<OutcomeResult, number> = {
    good,
    short: 1 - good - reachProbability * wideProbability,
    wide_left: reachProbability * leftProbability,
    wide_right: reachProbability * rightProbability,
  };
  return OUTCOME_RESULTS.find((result) => probabilities[result] >= MIN_RESULT_PROBABILITY) ?? null;
}

/** Decodes no video, so it can run again whenever the user changes one of the options. */
export function estimateFlight(track: BallTrack, options: FlightOptions = {}): Flight {
  const { postWidthM = POST_WIDTHS_M.high_school, uprights = track.uprights, distanceYd } = options;
  const distanceM = distanceYd === undefined ? undefined : distanceYd * METERS_PER_YARD;
  const fit = fitWithLikeliestLens({ ...track, uprights }, { postWidthM, distanceM });
  const errorFactor = fit.rmsResidual <= MAX_RMS_RESIDUAL ? Math.max(1, fit.rmsResidual) : Infinity;
  const estimates = mapValues(fit.propagateErrors(measureFlight), ({ mean, deviation }) => ({
    mean,
    deviation: deviation * errorFactor,
  }));
  const {
    crossingX: x,
    crossingY: y,
    ...values
  } = mapValues(estimates, ({ mean, deviation }, key) =>
    deviation <= MAX_DEVIATIONS[key] ? roundTo(mean, 1) : null,
  );
  return {
    ...values,
    distanceYd: distanceYd ?? values.distanceYd,
    crossingM: x !== null && y !== null && y > 0 ? { x, y } : null,
    result: uprights && callResult(estimates, postWidthM),
  };
}
