import { computeMidpoint } from '../../utils/geometry';
import type { FrameMotion } from '../tracking/createMotionDetector';
import { getLegLengthPx, type Track } from '../tracking/Track';
import { isCrouching, isMoving } from '../tracking/trackMotion';

/** Whether a person is upright with both feet still. `motion` spans the last two samples. */
export function isStanding(track: Track, motion: FrameMotion): boolean {
  const [previous, sample] = track.slice(-2);
  if (!sample || isCrouching([sample])) return false;
  if (sample.pose !== previous.pose && !previous.isOutdated) return !isMoving(track);
  // A walker's pose is repeated too, so only the picture shows whether the feet have moved.
  const { y } = computeMidpoint(sample.pose.left.ankle, sample.pose.right.ankle);
  const center = { x: sample.region.center.x, y };
  return !motion.hasPersonMoved({ center, sidePx: getLegLengthPx(sample), rotationRad: 0 });
}
