import type { Sample } from './smoothing';
import { computeDistance, type Point } from '../../utils/geometry';

export interface WeightedPoint extends Point {
  /** The square of the heatmap peak: near 0 when the pose model guessed the position. */
  weight: number;
}

export type BodyPart =
  | 'shoulders'
  | 'hips'
  | `${'plant' | 'kicking'}${'Shoulder' | 'Hip' | 'Knee' | 'Ankle'}`
  | 'kickingToe';

export interface ViewFrame extends Record<BodyPart, WeightedPoint> {
  frameIndex: number;
  /** From contact. */
  tMs: number;
}

export function listPositions(frames: ViewFrame[], part: BodyPart, axis: keyof Point): Sample[] {
  return frames.map(({ tMs, [part]: point }) => ({
    tMs,
    value: point[axis],
    weight: point.weight,
  }));
}

export function listSegmentValues(
  frames: ViewFrame[],
  fromPart: BodyPart,
  toPart: BodyPart,
  getValue: (from: Point, to: Point) => number,
): Sample[] {
  return frames.map(({ tMs, [fromPart]: from, [toPart]: to }) => ({
    tMs,
    value: getValue(from, to),
    weight: Math.min(from.weight, to.weight),
  }));
}

export function listLengths(frames: ViewFrame[], fromPart: BodyPart, toPart: BodyPart): Sample[] {
  return listSegmentValues(frames, fromPart, toPart, computeDistance);
}

export function listOffsets(
  frames: ViewFrame[],
  fromPart: BodyPart,
  toPart: BodyPart,
  axis: keyof Point,
): Sample[] {
  return listSegmentValues(frames, fromPart, toPart, (from, to) => to[axis] - from[axis]);
}
