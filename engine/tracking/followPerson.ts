import type { ClipFrame } from './ClipReader';
import type { PoseSample } from './Track';
import { computeDistance } from '../../utils/geometry';
import { computeMean } from '../../utils/statistics';
import { listTrunkAndLegJoints, type Pose } from '../pose/Pose';
import type { Region } from '../pose/Region';

/** The landmark model loses accuracy once its region is this far off, as a fraction of its side. */
const MAX_CENTER_ERROR = 0.12;
const MAX_SIDE_LOG_RATIO = 0.25;
const MAX_ATTEMPT_COUNT = 3;
const MIN_PRESENCE = 0.3;
const MIN_QUALITY = 0.3;

function isRegionFitting(region: Region, fittedRegion: Region): boolean {
  return (
    computeDistance(region.center, fittedRegion.center) < MAX_CENTER_ERROR * fittedRegion.sidePx &&
    Math.abs(Math.log(region.sidePx / fittedRegion.sidePx)) < MAX_SIDE_LOG_RATIO
  );
}

function computeQuality(pose: Pose): number {
  return computeMean(listTrunkAndLegJoints(pose).map((joint) => joint.heatmapPeak));
}

/** Infers the person in `expectedRegion`, again in a corrected region if that one was far off. */
export async function followPerson(
  frame: ClipFrame,
  expectedRegion: Region,
): Promise<PoseSample | null> {
  const { frameIndex, tMs } = frame;
  const isMirrored = expectedRegion.isMirrored ?? false;
  let inputRegion = expectedRegion;
  for (let attemptCount = 1; ; attemptCount++) {
    const { pose, presence, region } = await frame.estimatePose(inputRegion);
    if (presence < MIN_PRESENCE) return null;
    if (attemptCount === MAX_ATTEMPT_COUNT || isRegionFitting(inputRegion, region)) {
      const quality = computeQuality(pose);
      return quality < MIN_QUALITY ? null : { frameIndex, tMs, pose, region, quality, isMirrored };
    }
    inputRegion = { ...region, isMirrored };
  }
}
