import type { TimeRange } from '../../domain/clips/clipLimits';
import type { CheckKey, EvidenceGap } from '../../schemas/terms';
import { selectBetween } from '../../utils/timeSeries';
import type { Body, BodyFrame, ViewPoint } from '../estimators/kickView';
import { MIN_SEEN_HEATMAP_PEAK } from '../pose/Pose';

/** What a check must see. Times are from contact. */
interface Requirement extends TimeRange {
  /** The longest part of the window that may lack a frame. */
  maxGapMs: number;
  /** The longest part in which the pose model may only guess one of the joints. */
  maxUnseenMs: number;
  /** Under it a joint is a guess. The default is `MIN_SEEN_HEATMAP_PEAK`. */
  minHeatmapPeak?: number;
  listJoints(body: Body): ViewPoint[];
}

interface KickConditions {
  isBallMissing: boolean;
  isNovel: boolean;
}

const CONTACT_WINDOW = { startMs: -90, endMs: 70, maxGapMs: 105, maxUnseenMs: 150 };

const REQUIREMENTS: Record<CheckKey, Requirement> = {
  plant_depth: { ...CONTACT_WINDOW, listJoints: ({ plant }) => [plant.ankle] },
  plant_knee_flex: {
    ...CONTACT_WINDOW,
    listJoints: ({ plant }) => [plant.hip, plant.knee, plant.ankle],
  },
  hip_rotation: {
    ...CONTACT_WINDOW,
    startMs: -170,
    maxUnseenMs: 200,
    listJoints: ({ plant, kicking }) => [plant.hip, kicking.hip, plant.knee, kicking.knee],
  },
  backswing_height: {
    startMs: -200,
    endMs: -30,
    maxGapMs: 105,
    maxUnseenMs: 150,
    listJoints: ({ kicking }) => [kicking.ankle],
  },
  contact_trunk_lean: {
    ...CONTACT_WINDOW,
    listJoints: ({ plant, kicking }) => [plant.shoulder, kicking.shoulder, plant.hip, kicking.hip],
  },
  follow_through_height: {
    startMs: 70,
    endMs: 400,
    maxGapMs: 160,
    maxUnseenMs: 290,
    // When the body hides the foot, a hand beside the hip gives a weak peak.
    minHeatmapPeak: 0.5,
    listJoints: ({ kicking }) => [kicking.ankle],
  },
};

// Heights are of the kicking ankle in the image, in leg lengths.
const MAX_CONTACT_HEIGHT = 0.48;
const CONTACT_RADIUS_MS = 55;
/** At normal speed the foot gains little height after the early part of the follow-through. */
const LATE_RISE = { earlyEndMs: 190, startMs: 290, endMs: 520, minHeight: 0.3 };

function listAnkleHeights(frames: BodyFrame[], startMs: number, endMs: number): number[] {
  return selectBetween(frames, startMs, endMs).map(({ kicking }) => kicking.ankle.y);
}

/** True when a clip changes to slow motion at contact: the peak then comes after the frames in use. */
function isFootStillRising(frames: BodyFrame[]): boolean {
  const earlyHeight = Math.max(...listAnkleHeights(frames, 0, LATE_RISE.earlyEndMs));
  return listAnkleHeights(frames, LATE_RISE.startMs, LATE_RISE.endMs).some(
    (height) => height > earlyHeight + LATE_RISE.minHeight,
  );
}

/** No ball is this high, so the contact time is wrong. */
function isFootHighAtContact(frames: BodyFrame[]): boolean {
  return listAnkleHeights(frames, -CONTACT_RADIUS_MS, CONTACT_RADIUS_MS).every(
    (height) => height > MAX_CONTACT_HEIGHT,
  );
}

function measureLongestGapMs(frames: BodyFrame[], { startMs, endMs }: TimeRange): number {
  const timesMs = [startMs, ...selectBetween(frames, startMs, endMs).map(({ tMs }) => tMs), endMs];
  return Math.max(...timesMs.slice(1).map((tMs, index) => tMs - timesMs[index]));
}

/** Why `frames`, in a kick view, cannot support a verdict on the check; null when they can. */
export function findEvidenceGap(
  checkKey: CheckKey,
  frames: BodyFrame[],
  { isBallMissing, isNovel }: KickConditions,
): EvidenceGap | null {
  if (checkKey === 'plant_depth' && isBallMissing) return 'ball_missing';

  const requirement = REQUIREMENTS[checkKey];
  // Every check is timed from contact, so every check needs the frames around it.
  const windows = [CONTACT_WINDOW, requirement];
  if (windows.some((window) => measureLongestGapMs(frames, window) > window.maxGapMs))
    return 'frames_missing';
  const { minHeatmapPeak = MIN_SEEN_HEATMAP_PEAK } = requirement;
  const seenFrames = frames.filter((frame) =>
    requirement.listJoints(frame).every(({ heatmapPeak }) => heatmapPeak >= minHeatmapPeak),
  );
  if (measureLongestGapMs(seenFrames, requirement) > requirement.maxUnseenMs)
    return 'joints_missing';
  if (checkKey === 'follow_through_height' && isFootStillRising(frames)) return 'frames_missing';
  return isNovel || isFootHighAtContact(frames) ? 'unlike_fitted_kicks' : null;
}
