// The enumerations that the engine, the app and the functions share. This module imports nothing,
// so that the engine can use it without zod.

export const FEET = ['left', 'right'] as const;
export type Foot = (typeof FEET)[number];
export const OTHER_FOOT: Record<Foot, Foot> = { left: 'right', right: 'left' };

export const LEVELS = ['youth', 'high_school', 'college', 'adult'] as const;
export type Level = (typeof LEVELS)[number];

export const KICK_STYLES = ['soccer', 'straight_on'] as const;
export type KickStyle = (typeof KICK_STYLES)[number];

export const MAIN_ISSUES = ['accuracy', 'distance', 'consistency', 'contact'] as const;
export type MainIssue = (typeof MAIN_ISSUES)[number];

/** In the order in which they occur. */
export const PHASES = [
  'setup',
  'approach',
  'drive_step',
  'backswing',
  'contact',
  'follow_through',
] as const;
export type Phase = (typeof PHASES)[number];

/** In the order in which they occur. */
export const EVENT_KEYS = ['drive_step', 'backswing', 'contact'] as const;
export type EventKey = (typeof EVENT_KEYS)[number];

export const CHECK_KEYS = [
  'plant_depth',
  'plant_knee_flex',
  'hip_rotation',
  'backswing_height',
  'contact_trunk_lean',
  'follow_through_height',
] as const;
export type CheckKey = (typeof CHECK_KEYS)[number];

/** Why a clip cannot support a verdict on a check. */
export const EVIDENCE_GAPS = [
  'joints_missing',
  'frames_missing',
  'ball_missing',
  'unlike_fitted_kicks',
] as const;
export type EvidenceGap = (typeof EVIDENCE_GAPS)[number];

export const VERDICTS = ['low', 'within', 'high', 'unclear'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const OUTCOME_RESULTS = ['good', 'short', 'wide_left', 'wide_right'] as const;
export type OutcomeResult = (typeof OUTCOME_RESULTS)[number];

export const POST_WIDTHS = ['high_school', 'college'] as const;
export type PostWidth = (typeof POST_WIDTHS)[number];

export const ANGLE_KEYS = ['plant_knee', 'kicking_hip', 'kicking_knee', 'trunk_lean'] as const;
export type AngleKey = (typeof ANGLE_KEYS)[number];

/** The BlazePose landmarks that a stored pose keeps. */
export const JOINT_NAMES = [
  'nose',
  'left_shoulder',
  'right_shoulder',
  'left_elbow',
  'right_elbow',
  'left_wrist',
  'right_wrist',
  'left_hip',
  'right_hip',
  'left_knee',
  'right_knee',
  'left_ankle',
  'right_ankle',
  'left_heel',
  'right_heel',
  'left_foot_index',
  'right_foot_index',
] as const;
export type JointName = (typeof JOINT_NAMES)[number];
