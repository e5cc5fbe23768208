import { computeJointAngles } from './jointAngles';
import { listPhases } from './phases';
import type { Joint, PoseFrame } from '../../schemas/analysis';
import type { Size } from '../FrameSource';
import type { TrackedKick } from '../kick/TrackedKick';
import { roundTo } from '../math/statistics';
import { findBracket } from '../math/timeSeries';
import { interpolateLandmark, interpolateSide } from '../pose/interpolation';
import { SIDE_JOINTS, type Landmark, type Pose } from '../pose/Pose';

function convertPoseToJoints(pose: Pose, frameSize: Size): PoseFrame['joints'] {
  const convertLandmark = ({ x, y, visibility }: Landmark): Joint => ({
    x: roundTo(x / frameSize.width, 4),
    y: roundTo(y / frameSize.height, 4),
    confidence: roundTo(visibility, 2),
  });
  const joints = { nose: convertLandmark(pose.nose) } as PoseFrame['joints'];
  for (const joint of SIDE_JOINTS) {
    joints[`left_${joint}`] = convertLandmark(pose.left[joint]);
    joints[`right_${joint}`] = convertLandmark(pose.right[joint]);
  }
  return joints;
}

/** One pose for each video frame, interpolated between the frames that the model inferred. */
export function buildPoseFrames(kick: TrackedKick, timestampsMs: readonly number[]): PoseFrame[] {
  const phases = listPhases(kick, timestampsMs);
  const inferredTimesMs = kick.frames.map((frame) => frame.tMs);

  return timestampsMs.map((tMs, frameIndex) => {
    const { fromIndex, toIndex, fraction } = findBracket(inferredTimesMs, tMs);
    const from = kick.frames[fromIndex];
    const to = kick.frames[toIndex];
    const nose = interpolateLandmark(from.nose, to.nose, fraction);
    const plant = interpolateSide(from.plant, to.plant, fraction);
    const kicking = interpolateSide(from.kicking, to.kicking, fraction);
    const [left, right] = kick.foot === 'left' ? [kicking, plant] : [plant, kicking];
    return {
      tMs: Math.round(tMs),
      phase: phases[frameIndex],
      joints: convertPoseToJoints({ nose, left, right }, kick.frameSize),
      angles: computeJointAngles({ plant, kicking }),
      isInterpolated: frameIndex !== from.frameIndex && frameIndex !== to.frameIndex,
    };
  });
}
