import type { TrackedFrame } from '../kick/TrackedKick';
import { interpolatePoint } from '../pose/interpolation';
import { createSide, MIN_SEEN_HEATMAP_PEAK, type Landmark, type SideJoint } from '../pose/Pose';

/** The farthest frame, each way, that can stand in for a hidden joint. */
const MAX_NEIGHBOR_OFFSET_MS = 210;

function fillJoint(
  frames: TrackedFrame[],
  index: number,
  side: 'plant' | 'kicking',
  joint: SideJoint,
): Landmark {
  const { tMs } = frames[index];
  const landmark = frames[index][side][joint];
  if (landmark.heatmapPeak >= MIN_SEEN_HEATMAP_PEAK) return landmark;
  const seenFrames = frames.filter(
    (frame) =>
      Math.abs(frame.tMs - tMs) <= MAX_NEIGHBOR_OFFSET_MS &&
      frame[side][joint].heatmapPeak >= MIN_SEEN_HEATMAP_PEAK,
  );
  const before = seenFrames.filter((frame) => frame.tMs < tMs).pop();
  const after = seenFrames.find((frame) => frame.tMs > tMs);
  if (!before || !after) return landmark;
  const fraction = (tMs - before.tMs) / (after.tMs - before.tMs);
  return { ...landmark, ...interpolatePoint(before[side][joint], after[side][joint], fraction) };
}

/** Moves each briefly hidden joint onto the line between where it was last and next seen. */
export function fillHiddenJoints(frames: TrackedFrame[]): TrackedFrame[] {
  return frames.map((frame, index) => ({
    ...frame,
    plant: createSide((joint) => fillJoint(frames, index, 'plant', joint)),
    kicking: createSide((joint) => fillJoint(frames, index, 'kicking', joint)),
  }));
}
