import { findNearestFrame } from '../../components/viewer/frameLookup';
import type { Joint, KickAnalysis, PoseFrame } from '../../schemas/analysis';
import { JOINT_NAMES, OTHER_FOOT } from '../../schemas/terms';
import { createRecord } from '../../utils/createRecord';
import { computeDistance } from '../../utils/geometry';

type Joints = PoseFrame['joints'];

/** The plant ankle at contact, and the length of the plant side from it to the shoulder; pixels. */
interface BodyAnchor {
  x: number;
  y: number;
  length: number;
}

function findBodyAnchor({ frames, eventsMs, frameSize, foot }: KickAnalysis): BodyAnchor {
  const { joints } = findNearestFrame(frames, eventsMs.contact);
  const chain = (['ankle', 'knee', 'hip', 'shoulder'] as const).map((part) => {
    const { x, y } = joints[`${OTHER_FOOT[foot]}_${part}`];
    return { x: x * frameSize.width, y: y * frameSize.height };
  });
  const length = chain
    .slice(1)
    .reduce((sum, point, index) => sum + computeDistance(point, chain[index]), 0);
  return { ...chain[0], length };
}

/** The time in `reference` that is as far from its contact as `timeMs` is from that of `analysis`. */
export function toReferenceTimeMs(
  analysis: KickAnalysis,
  reference: KickAnalysis,
  timeMs: number,
): number {
  const getContactMs = ({ frames, eventsMs }: KickAnalysis): number =>
    findNearestFrame(frames, eventsMs.contact).tMs;
  return timeMs - getContactMs(analysis) + getContactMs(reference);
}

export function coversTime({ frames }: KickAnalysis, timeMs: number): boolean {
  return timeMs >= 0 && timeMs <= frames[frames.length - 1].tMs;
}

/**
 * The pose of `reference` at the same moment of the kick, in the frame of `analysis`: standing on
 * the same plant foot, scaled to the same body, and mirrored when it kicks with the other foot.
 * Null when `reference` was not filmed at that moment.
 */
export function alignReferencePose(
  analysis: KickAnalysis,
  reference: KickAnalysis,
  timeMs: number,
): Joints | null {
  const referenceTimeMs = toReferenceTimeMs(analysis, reference, timeMs);
  if (!coversTime(reference, referenceTimeMs)) return null;

  const [source, target] = [findBodyAnchor(reference), findBodyAnchor(analysis)];
  const scaleY = target.length / source.length;
  const scaleX = analysis.foot === reference.foot ? scaleY : -scaleY;
  const alignJoint = ({ x, y, confidence }: Joint): Joint => ({
    x: (target.x + (x * reference.frameSize.width - source.x) * scaleX) / analysis.frameSize.width,
    y:
      (target.y + (y * reference.frameSize.height - source.y) * scaleY) / analysis.frameSize.height,
    confidence,
  });
  const { joints } = findNearestFrame(reference.frames, referenceTimeMs);
  return createRecord(JOINT_NAMES, (name) => alignJoint(joints[name]));
}
