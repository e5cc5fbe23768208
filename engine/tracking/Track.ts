import type { PoseEstimate } from '../pose/tensorsToPose';

export interface PoseSample extends PoseEstimate {
  frameIndex: number;
  tMs: number;
}

/** One person's inferred frames, in time order. */
export type Track = PoseSample[];

export const MIN_PRESENCE = 0.5;
