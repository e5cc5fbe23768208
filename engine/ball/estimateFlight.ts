import { callResult } from './fit/callResult';
import { fitWithLikeliestLens } from './fit/fitWithLikeliestLens';
import { mapValues, type Gaussian } from './fit/leastSquares';
import { measureFlight, METERS_PER_YARD, type FlightQuantities } from './fit/measureFlight';
import { POST_WIDTHS_M } from '../../domain/flight/goalPosts';
import type { BallTrack, Flight, Uprights } from '../../schemas/flight';
import { roundTo } from '../../utils/statistics';
import type { FlightOptions } from '../KickEngine';

interface RefitOptions extends FlightOptions {
  /** Tapped by the user. */
  uprights?: Uprights;
}

/** A quantity with a greater standard deviation is withheld. */
const MAX_DEVIATIONS: Record<keyof FlightQuantities, (value: number) => number> = {
  directionDeg: () => 1.5,
  launchAngleDeg: () => 3,
  speedMps: (value) => 0.11 * value,
  distanceYd: (value) => 0.1 * value,
  goodFromYd: (value) => 0.135 * value,
  crossingX: () => 0.8,
  crossingY: (value) => Math.max(2, 0.4 * value),
};
/** A ball that is lost sooner may have hit a net or a lineman. */
const MIN_CALLED_FLIGHT_MS = 600;
/** What a goal 70 yd away spans at the spot, for a lens 3 m behind it. */
const MIN_WIDTH_AT_SPOT_M = 0.25;
const MAX_RMS_RESIDUAL = 4;
const ADULT_HEIGHT_IN = 70;

/** The kicker's size sets the scene's scale, and with it whether the ball reached the posts. */
function estimateLogSize({ level, heightIn }: FlightOptions): Gaussian {
  if (heightIn) return { mean: Math.log(heightIn / ADULT_HEIGHT_IN), deviation: 0.05 };
  return level === 'youth'
    ? { mean: Math.log(0.87), deviation: 0.12 }
    : { mean: 0, deviation: 0.07 };
}

/** Null also for two taps that are too close together to be a goal. */
function selectUprights(track: BallTrack, options: RefitOptions): Uprights | null {
  const uprights = options.uprights ?? track.uprights;
  if (!uprights) return null;
  const { aspectRatio, spotScaleM } = track.scene;
  const widthAtSpotM = Math.abs(uprights.right.x - uprights.left.x) * aspectRatio * spotScaleM;
  return widthAtSpotM >= MIN_WIDTH_AT_SPOT_M ? uprights : null;
}

/** Decodes no video, so it can run again whenever the user changes one of the options. */
export function estimateFlight(track: BallTrack, options: RefitOptions = {}): Flight {
  const { postWidthM = POST_WIDTHS_M.high_school, distanceYd } = options;
  const uprights = selectUprights(track, options);
  const distanceM = distanceYd === undefined ? undefined : distanceYd * METERS_PER_YARD;
  const setup = {
    postWidthM,
    distanceM,
    isTapped: options.uprights !== undefined,
    logKickerSize: estimateLogSize(options),
  };
  const fit = fitWithLikeliestLens({ ...track, uprights }, setup);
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
    deviation <= MAX_DEVIATIONS[key](mean) ? roundTo(mean, 1) : null,
  );
  const trackedMs = track.path[track.path.length - 1].tMs - track.path[0].tMs;
  const isCallable = values.directionDeg !== null && trackedMs >= MIN_CALLED_FLIGHT_MS;
  return {
    ...values,
    distanceYd: distanceYd ?? values.distanceYd,
    crossingM: x !== null && y !== null && y > 0 ? { x, y } : null,
    result: isCallable ? callResult(estimates, postWidthM) : null,
  };
}
