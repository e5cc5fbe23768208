import type { ClipFrame } from './ClipReader';
import { MIN_PRESENCE, type PoseSample } from './Track';
import { computeDistance } from '../math/geometry';
import type { LandmarkModelName } from '../pose/createPoseEstimator';
import type { Region } from '../pose/Region';

/** The landmark model loses accuracy once its region is this far off, as a fraction of its side. */
const MAX_CENTER_ERROR = 0.12;
const MAX_SIDE_LOG_RATIO = 0.3;
const MAX_ATTEMPT_COUNT = 3;

function isRegionFitting(region: Region, fittedRegion: Region): boolean {
  return (
    computeDistance(region.center, fittedRegion.center) < MAX_CENTER_ERROR * fittedRegion.sidePx &&
    Math.abs(Math.log(region.sidePx / fittedRegion.sidePx)) < MAX_SIDE_LOG_RATIO
  );
}

/** Infers the person in `expectedRegion`, again in a corrected region if that one was far off. */
export async function followPerson(
  frame: ClipFrame,
  expectedRegion: Region,
  modelName: LandmarkModelName,
): Promise<PoseSample | null> {
  let region = expectedRegion;
  for (let attemptCount = 1; ; attemptCount++) {
    const estimate = await frame.estimatePose(region, modelName);
    if (estimate.presence < MIN_PRESENCE) return null;
    if (attemptCount === MAX_ATTEMPT_COUNT || isRegionFitting(region, estimate.region)) {
      return { ...estimate, frameIndex: frame.frameIndex, tMs: frame.tMs };
    }
    region = { ...region, ...estimate.region };
  }
}
