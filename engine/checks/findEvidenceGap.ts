import type { CheckKey, EvidenceGap } from '../../schemas/terms';
import { computeMedian } from '../../utils/statistics';
import { selectBetween } from '../../utils/timeSeries';
import type { Body, BodyFrame, ViewPoint } from '../estimators/kickView';

/** What a check must see. Times are from contact. */
interface Requirement {
  startMs: number;
  endMs: number;
  /** The longest part of the window that may lack a frame. */
  maxGapMs: number;
  /** The longest part in which the pose model may only guess one of the joints. */
  maxUnseenMs: number;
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
    listJoints: ({ kicking }) => [kicking.ankle],
  },
};

/** A joint with a lower heatmap peak was only guessed. */
const MIN_SEEN_HEATMAP_PEAK = 0.3;

/** At normal speed the follow-through has peaked by the first time. */
const LATE_RISE = { startMs: 310, endMs: 650, minHeight: 0.05 };

/** True when a clip changes to slow motion at contact: the peak then comes after the frames in use. */
function isFootStillRising(frames: BodyFrame[]): boolean {
  const listHeights = (startMs: number, endMs: number): number[] =>
    selectBetween(frames, startMs, endMs).map(({ kicking }) => kicking.ankle.y);
  const lateHeights = listHeights(LATE_RISE.startMs, LATE_RISE.endMs);
  return (
    computeMedian(lateHeights) >
    Math.max(...listHeights(0, LATE_RISE.startMs)) + LATE_RISE.minHeight
  );
}

function measureLongestGapMs(frames: BodyFrame[], { startMs, endMs }: Requirement): number {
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
  if (checkKey === 'follow_through_height' && isFootStillRising(frames)) return 'frames_missing';

  const requirement = REQUIREMENTS[checkKey];
  if (measureLongestGapMs(frames, requirement) > requirement.maxGapMs) return 'frames_missing';
  const seenFrames = frames.filter((frame) =>
    requirement.listJoints(frame).every(({ heatmapPeak }) => heatmapPeak >= MIN_SEEN_HEATMAP_PEAK),
  );
  if (measureLongestGapMs(seenFrames, requirement) > requirement.maxUnseenMs)
    return 'joints_missing';
  return isNovel ? 'unlike_fitted_kicks' : null;
}
