import type { TrackedFrame } from '../kick/TrackedKick';
import { interpolatePoint } from '../pose/interpolation';
import { createSide, type Landmark, type SideJoint } from '../pose/Pose';

/** Under this heatmap peak, a joint's position is the model's guess and jumps between frames. */
export const MIN_SEEN_PEAK = 0.3;
/** The farthest frame, each way, that can stand in for a hidden joint. */
const MAX_REACH_MS = 210;

function fillJoint(
  frames: TrackedFrame[],
  index: number,
  side: 'plant' | 'kicking',
  joint: SideJoint,
): Landmark {
  const { tMs } = frames[index];
  const landmark = frames[index][side][joint];
  if (landmark.heatmapPeak >= MIN_SEEN_PEAK) return landmark;
  const seenFrames = frames.filter(
    (frame) =>
      Math.abs(frame.tMs - tMs) <= MAX_REACH_MS && frame[side][joint].heatmapPeak >= MIN_SEEN_PEAK,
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
