import { selectBetween } from '../../utils/timeSeries';
import type { Size } from '../FrameSource';
import { listTrunkAndLegJoints } from '../pose/Pose';
import { getLegLengthPx, type PoseSample, type Track } from '../tracking/Track';

export const MIN_FULL_BODY_FRACTION = 0.7;

/** In leg lengths: the model's error, so that a joint at the frame's edge counts as inside. */
const EDGE_TOLERANCE = 0.05;
/** Each way from contact: from the plant into the follow-through. */
const SWING_RADIUS_MS = 170;

/** A joint that the body hides still counts: only the frame's edges crop a body. */
export function isFullBody(sample: PoseSample, { width, height }: Size): boolean {
  const marginPx = EDGE_TOLERANCE * getLegLengthPx(sample);
  return [sample.pose.nose, ...listTrunkAndLegJoints(sample.pose)].every(
    ({ x, y }) => x >= -marginPx && x <= width + marginPx && y >= -marginPx && y <= height,
  );
}

/** Someone else in full view must not stand in for a kicker whom the frame crops. */
export function isSwingVisible(track: Track, contactMs: number, frameSize: Size): boolean {
  const samples = selectBetween(track, contactMs - SWING_RADIUS_MS, contactMs + SWING_RADIUS_MS);
  const fullBodyCount = samples.filter((sample) => isFullBody(sample, frameSize)).length;
  return fullBodyCount / samples.length >= MIN_FULL_BODY_FRACTION;
}
