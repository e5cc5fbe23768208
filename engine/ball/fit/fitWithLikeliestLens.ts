import { fitFlight, type FlightFit, type KickSetup } from './fitFlight';
import type { Gaussian } from './leastSquares';
import type { BallTrack } from '../../../schemas/flight';
import { DEGREES_PER_RADIAN } from '../../../utils/geometry';

/** In lengths of the frame's longer side: a phone's main lens films 58° to 70° along it. */
const MAIN_LENS_FOCAL_LENGTH = 0.8;
/** Relative standard deviations of the focal length. */
const FOCAL_DEVIATIONS = { measured: 0.02, mainLens: 0.075, anyLens: 0.6 };
/** Twice the log of the prior odds that a video was filmed on the main lens, with no zoom. */
const MAIN_LENS_DEVIANCE_MARGIN = 2;
/** Some phones also film 4:3 or square, but those shapes are the commonest crops too. */
const CAMERA_SIDE_RATIO = 16 / 9;
/** Relative. Encoders round a side to 16 pixels, and `padding` is measured on a reduced frame. */
const MAX_SIDE_RATIO_ERROR = 0.05;

/** In standard deviations. A point further from the fit is not the ball, or only part of it. */
const MAX_PATH_ERROR = 3;

/** The width and height of the picture inside any padding, in frame heights. */
function listPictureSides({ aspectRatio, padding = { x: 0, y: 0 } }: BallTrack['scene']): number[] {
  return [aspectRatio * (1 - 2 * padding.x), 1 - 2 * padding.y];
}

/** A crop narrows the field of view as a zoom does, by a factor that the picture does not show. */
function isCropped(scene: BallTrack['scene']): boolean {
  const sides = listPictureSides(scene);
  const sideRatio = Math.max(...sides) / Math.min(...sides);
  return Math.abs(sideRatio / CAMERA_SIDE_RATIO - 1) > MAX_SIDE_RATIO_ERROR;
}

function createLensPrior(scene: BallTrack['scene'], deviation: number): Gaussian {
  const { verticalFovDeg } = scene;
  if (verticalFovDeg === undefined) {
    const longerSide = Math.max(...listPictureSides(scene));
    return { mean: Math.log(MAIN_LENS_FOCAL_LENGTH * longerSide), deviation };
  }
  const focalLength = 0.5 / Math.tan(verticalFovDeg / 2 / DEGREES_PER_RADIAN);
  return { mean: Math.log(focalLength), deviation: FOCAL_DEVIATIONS.measured };
}

function removeOutlier(track: BallTrack, { pathErrors }: FlightFit): BallTrack {
  const maxError = Math.max(...pathErrors);
  if (!(maxError > MAX_PATH_ERROR)) return track;
  return { ...track, path: track.path.filter((_, index) => pathErrors[index - 1] !== maxError) };
}

/**
 * Assumes a phone's main lens, unless the lens was measured, the picture was cropped, or that lens
 * makes the kick implausible.
 */
export function fitWithLikeliestLens(fullTrack: BallTrack, setup: KickSetup): FlightFit {
  const { scene, uprights } = fullTrack;
  const anyLens = createLensPrior(scene, FOCAL_DEVIATIONS.anyLens);
  const firstFit = fitFlight(fullTrack, setup, anyLens);
  const track = removeOutlier(fullTrack, firstFit);
  const anyLensFit =
    track === fullTrack ? firstFit : fitFlight(track, setup, anyLens, firstFit.values);
  // Without uprights there is no horizon, and too little else would expose a zoom.
  if (scene.verticalFovDeg !== undefined || !uprights || isCropped(scene)) return anyLensFit;

  const mainLens = createLensPrior(scene, FOCAL_DEVIATIONS.mainLens);
  const mainLensFit = fitFlight(track, setup, mainLens, anyLensFit.values);
  const isMainLens = mainLensFit.deviance < anyLensFit.deviance + MAIN_LENS_DEVIANCE_MARGIN;
  return isMainLens ? mainLensFit : anyLensFit;
}
