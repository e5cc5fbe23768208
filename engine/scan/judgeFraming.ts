import type { Framing } from '../../domain/clips/framing';
import type { Size } from '../FrameSource';
import { listTrunkAndLegJoints } from '../pose/Pose';
import { getLegLengthPx, type PoseSample } from '../tracking/Track';

/** As fractions of the frame's height. Kickers who measure well stand a fifth to a half of it. */
const MIN_LEG_LENGTH = 0.07;
const MAX_LEG_LENGTH = 0.4;
// In leg lengths: how far the body extends past its joints.
const HEAD_MARGIN = 0.2;
const FOOT_MARGIN = 0.1;

export function judgeFraming(sample: PoseSample, { width, height }: Size): Framing {
  const legLengthPx = getLegLengthPx(sample);
  const joints = listTrunkAndLegJoints(sample.pose);
  if (legLengthPx > MAX_LEG_LENGTH * height) return 'too_close';
  if (joints.some(({ x }) => x < 0)) return 'off_left';
  if (joints.some(({ x }) => x > width)) return 'off_right';
  if (joints.some(({ y }) => y + FOOT_MARGIN * legLengthPx > height)) return 'feet_cut_off';
  if (sample.pose.nose.y < HEAD_MARGIN * legLengthPx) return 'head_cut_off';
  return legLengthPx < MIN_LEG_LENGTH * height ? 'too_far' : 'whole_body';
}
