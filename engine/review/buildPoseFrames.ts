import { fillHiddenJoints } from './fillHiddenJoints';
import { computeJointAngles, getConfidence } from './jointAngles';
import type { Joint, PoseFrame } from '../../schemas/analysis';
import type { Phase } from '../../schemas/terms';
import { roundTo } from '../../utils/statistics';
import { findBracket } from '../../utils/timeSeries';
import type { Size } from '../FrameSource';
import type { TrackedKick } from '../kick/TrackedKick';
import { interpolateLandmark, interpolateSide } from '../pose/interpolation';
import { SIDE_JOINTS, type Landmark, type Pose } from '../pose/Pose';

/** Farther than this from every inferred frame, the kicker was not found. */
const MAX_INTERPOLATION_MS = 210;

function convertPoseToJoints(
  pose: Omit<Pose, 'candidates'>,
  frameSize: Size,
  isFound: boolean,
): PoseFrame['joints'] {
  const convertLandmark = (landmark: Landmark): Joint => ({
    x: roundTo(landmark.x / frameSize.width, 4),
    y: roundTo(landmark.y / frameSize.height, 4),
    confidence: isFound ? getConfidence(landmark) : 0,
  });
  const joints = { nose: convertLandmark(pose.nose) } as PoseFrame['joints'];
  for (const joint of SIDE_JOINTS) {
    joints[`left_${joint}`] = convertLandmark(pose.left[joint]);
    joints[`right_${joint}`] = convertLandmark(pose.right[joint]);
  }
  return joints;
}

/** One pose for each video frame, interpolated between the frames that the model inferred. */
export function buildPoseFrames(
  kick: TrackedKick,
  timestampsMs: readonly number[],
  phases: Phase[],
  cameraRollDeg: number,
): PoseFrame[] {
  const inferredFrames = fillHiddenJoints(kick.frames);
  const inferredTimesMs = inferredFrames.map((frame) => frame.tMs);

  return timestampsMs.map((tMs, frameIndex) => {
    const { fromIndex, toIndex, fraction } = findBracket(inferredTimesMs, tMs);
    const from = inferredFrames[fromIndex];
    const to = inferredFrames[toIndex];
    const nose = interpolateLandmark(from.nose, to.nose, fraction);
    const plant = interpolateSide(from.plant, to.plant, fraction);
    const kicking = interpolateSide(from.kicking, to.kicking, fraction);
    const [left, right] = kick.foot === 'left' ? [kicking, plant] : [plant, kicking];
    const isFound =
      Math.min(Math.abs(tMs - from.tMs), Math.abs(tMs - to.tMs)) <= MAX_INTERPOLATION_MS;
    return {
      tMs: Math.round(tMs),
      phase: phases[frameIndex],
      joints: convertPoseToJoints({ nose, left, right }, kick.frameSize, isFound),
      angles: isFound ? computeJointAngles({ plant, kicking }, cameraRollDeg) : {},
      isInterpolated: frameIndex !== from.frameIndex && frameIndex !== to.frameIndex,
    };
  });
}
