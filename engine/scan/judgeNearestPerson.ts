import { judgeFraming } from './judgeFraming';
import type { LiveUpdate } from './LiveDetector';
import { computeMidpoint } from '../../utils/geometry';
import { findMaxBy } from '../../utils/statistics';
import type { Size } from '../FrameSource';
import type { FrameMotion } from '../tracking/createMotionDetector';
import { getLastSample, getLegLengthPx, type Track } from '../tracking/Track';
import { isCrouching, isMoving } from '../tracking/trackMotion';

type PersonState = Pick<LiveUpdate, 'framing' | 'isStanding'>;

export const NOBODY: PersonState = { framing: 'nobody', isStanding: false };

/** Whether a person is upright with both feet still. `motion` spans the last two samples. */
function isStanding(track: Track, motion: FrameMotion): boolean {
  const [previous, sample] = track.slice(-2);
  if (!sample || isCrouching([sample])) return false;
  if (sample.pose !== previous.pose && !previous.isOutdated) return !isMoving(track);
  // A walker's pose is repeated too, so only the picture shows whether the feet have moved.
  const { y } = computeMidpoint(sample.pose.left.ankle, sample.pose.right.ankle);
  const center = { x: sample.region.center.x, y };
  return !motion.hasPersonMoved({ center, sidePx: getLegLengthPx(sample), rotationRad: 0 });
}

/** From behind, the person nearest to the camera is the kicker. */
export function judgeNearestPerson(
  tracks: Track[],
  motion: FrameMotion,
  frameSize: Size,
): PersonState {
  if (tracks.length === 0) return NOBODY;
  const track = findMaxBy(tracks, (other) => getLegLengthPx(getLastSample(other)));
  return {
    framing: judgeFraming(getLastSample(track), frameSize),
    isStanding: isStanding(track, motion),
  };
}
