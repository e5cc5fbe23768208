import type { Point } from '../../utils/geometry';

/** In pixels of the upright frame. */
export interface Landmark extends Point {
  /** The probability that the joint is inside the frame and not hidden. */
  visibility: number;
  /** The heatmap's peak at this position, from 0 to 1: low when the position is a guess. */
  heatmapPeak: number;
}

/** Under this heatmap peak, a joint's position is the model's guess and jumps between frames. */
export const MIN_SEEN_HEATMAP_PEAK = 0.3;

const ARM_JOINTS = ['shoulder', 'elbow', 'wrist'] as const;
export const LEG_JOINTS = ['knee', 'ankle', 'heel', 'foot_index'] as const;
export const SIDE_JOINTS = [...ARM_JOINTS, 'hip', ...LEG_JOINTS] as const;
export type SideJoint = (typeof SIDE_JOINTS)[number];

export type BodySide = Record<SideJoint, Landmark>;

export const CANDIDATE_JOINTS = ['knee', 'ankle'] as const;
export type CandidateJoint = (typeof CANDIDATE_JOINTS)[number];
export const MAX_CANDIDATE_COUNTS: Record<CandidateJoint, number> = { knee: 3, ankle: 4 };

/** The highest peaks of a joint's heatmaps, whichever leg they belong to. */
export type JointCandidates = Record<CandidateJoint, Landmark[]>;

export interface Pose {
  nose: Landmark;
  left: BodySide;
  right: BodySide;
  candidates: JointCandidates;
}

export function mapCandidates(
  { knee, ankle }: JointCandidates,
  mapLandmark: (landmark: Landmark) => Landmark,
): JointCandidates {
  return { knee: knee.map(mapLandmark), ankle: ankle.map(mapLandmark) };
}

export function listTrunkAndLegJoints({ left, right }: Pose): Landmark[] {
  return [left, right].flatMap((side) => [side.shoulder, side.hip, side.knee, side.ankle]);
}

export function createSide(getLandmark: (joint: SideJoint) => Landmark): BodySide {
  return {
    shoulder: getLandmark('shoulder'),
    elbow: getLandmark('elbow'),
    wrist: getLandmark('wrist'),
    hip: getLandmark('hip'),
    knee: getLandmark('knee'),
    ankle: getLandmark('ankle'),
    heel: getLandmark('heel'),
    foot_index: getLandmark('foot_index'),
  };
}
