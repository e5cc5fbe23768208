import type { ClipFrame } from './ClipReader';
import type { FrameMotion } from './createMotionDetector';
import { getLastSample, type PoseSample, type Track } from './Track';
import { isCrossingFrame, isCrouching, predictRegion } from './trackMotion';
import type { Region } from '../pose/Region';

/** A person who crouches, or walks across the frame, needs longer than this to kick. */
const MAX_POSE_AGE_MS = 1100;
/**
 * Of the change in the picture. A walk toward or away from the camera measures about 0.35, and the
 * narrowest kicks reach 0.46.
 */
const MAX_WALK_ASPECT_RATIO = 0.42;

function moveRegion(region: Region, x: number): Region {
  return { ...region, center: { x, y: region.center.y } };
}

/** The `x` of a person who only walks; otherwise null. */
function locateWalker(track: Track, tMs: number, motion: FrameMotion): number | null {
  const { region } = getLastSample(track);
  if (isCrossingFrame(track)) {
    // The change is centred midway between where the person was and where they are.
    const halfStepPx = (predictRegion(track, tMs).center.x - region.center.x) / 2;
    const change = motion.measureChange(moveRegion(region, region.center.x + halfStepPx));
    return change && change.meanX + halfStepPx;
  }
  const change = motion.measureChange(region);
  return change && change.aspectRatio < MAX_WALK_ASPECT_RATIO ? change.meanX : null;
}

/** The last pose of `track` as a sample of `frame`, or null when the frame must be inferred. */
export function repeatSample(
  track: Track,
  { frameIndex, tMs }: ClipFrame,
  motion: FrameMotion,
): PoseSample | null {
  const sample = { ...getLastSample(track), frameIndex, tMs };
  const { pose, region } = sample;
  if (!motion.hasPersonMoved(region)) return sample.isOutdated ? null : sample;
  if (track.some((other) => other.pose === pose && tMs - other.tMs > MAX_POSE_AGE_MS)) return null;
  if (track.length > 1 && isCrouching(track.slice(-2))) return sample;
  const x = locateWalker(track, tMs, motion);
  if (x === null) return null;
  return { ...sample, region: moveRegion(region, x), isOutdated: true };
}
