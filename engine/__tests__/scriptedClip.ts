// A clip whose people follow a script, with an estimator that reads their poses from it. The kick
// is the exact joints of a sample clip.
import { readFileSync } from 'node:fs';

import { countFrames } from '../../dev/analysis/countFrames';
import truth from '../../dev/clips/right_foot_kick.truth.json';
import { computeDistance, computeMidpoint } from '../../utils/geometry';
import { computeGaussianWeight } from '../../utils/statistics';
import { findNearestIndex, listTimesMs } from '../../utils/timeSeries';
import { createSide, LEG_JOINTS } from '../pose/Pose';

export const TRUE_EVENTS_MS = truth.eventsMs;
const SKY_HEIGHT_PX = 160;
export const FRAME_SIZE = { width: truth.width, height: truth.height };

/** One row of pixel coordinates for each frame. */
const [COLUMN_NAMES, ...JOINT_ROWS] = readFileSync(
  require.resolve('./rightFootKickJoints.csv'),
  'utf8',
)
  .trim()
  .split(/\s+/)
  .map((line) => line.split(','));
const TRUE_TIMES_MS = JOINT_ROWS.map((_, index) => (index * 1000) / truth.fps);

export function createLandmark(x, y, fields = {}) {
  return { x, y, visibility: 1, heatmapPeak: 0.8, ...fields };
}

/** Still before the sample's first frame and after its last. */
export function getKickPose(tMs, { isArmWide = false } = {}) {
  // The recorded joints have no arms. As in the clip, both swing out before contact, and the left
  // one crosses the body after it.
  const reachPx =
    (isArmWide ? 110 : 75) * computeGaussianWeight(tMs - TRUE_EVENTS_MS.drive_step, 130);
  const crossingPx = 45 * computeGaussianWeight(tMs - TRUE_EVENTS_MS.contact - 280, 170);
  const row = JOINT_ROWS[findNearestIndex(TRUE_TIMES_MS, tMs)];
  const readCell = (columnName) => Number(row[COLUMN_NAMES.indexOf(columnName)]);
  const readLandmark = (name, offsetX = 0, offsetY = 0) =>
    createLandmark(readCell(`${name}_x`) + offsetX, readCell(`${name}_y`) + offsetY);
  const readSide = (side, outwardsPx, wristDropPx = 100) =>
    createSide((joint) => {
      if (joint === 'elbow') return readLandmark(`${side}_shoulder`, outwardsPx, 50);
      if (joint === 'wrist') return readLandmark(`${side}_shoulder`, outwardsPx, wristDropPx);
      return readLandmark(`${side}_${joint === 'heel' ? 'ankle' : joint}`);
    });
  const nose = readLandmark('left_shoulder', 35, -40);
  return {
    nose,
    left: readSide('left', -15 - reachPx + crossingPx, 100 - 0.85 * reachPx - 0.7 * crossingPx),
    right: readSide('right', 15 + 0.5 * reachPx),
  };
}

function mapPose(pose, mapLandmark) {
  const mapSide = (side) => createSide((joint) => mapLandmark(side[joint]));
  return { nose: mapLandmark(pose.nose), left: mapSide(pose.left), right: mapSide(pose.right) };
}

export function shiftPose(pose, offsetX, offsetY) {
  return mapPose(pose, (point) => ({ ...point, x: point.x + offsetX, y: point.y + offsetY }));
}

export function mirrorPose(pose) {
  return mapPose({ ...pose, left: pose.right, right: pose.left }, (point) => ({
    ...point,
    x: truth.width - point.x,
  }));
}

export function swapLegs({ nose, left, right }) {
  const joinSide = (trunk, leg) =>
    createSide((joint) => (LEG_JOINTS.includes(joint) ? leg : trunk)[joint]);
  return { nose, left: joinSide(left, right), right: joinSide(right, left) };
}

/** The heatmaps peak at the landmarks, and at `pose.faintAnkle` if there is one. */
export function addCandidates(pose) {
  const { left, right, faintAnkle } = pose;
  const ankle = [left.ankle, right.ankle, ...(faintAnkle ? [faintAnkle] : [])];
  return { ...pose, candidates: { knee: [left.knee, right.knee], ankle } };
}

function getRegion({ left, right }) {
  const center = computeMidpoint(left.hip, right.hip);
  const trunkLengthPx = computeDistance(center, computeMidpoint(left.shoulder, right.shoulder));
  return { center, sidePx: 5.5 * trunkLengthPx, rotationRad: 0 };
}

export function createScriptedClip({
  listPoses = (tMs) => [getKickPose(tMs)],
  durationMs = 1800,
  frameRate = 60,
  skyLevel = 200,
} = {}) {
  const timestampsMs = listTimesMs(0, durationMs - 1, 1000 / frameRate);
  const { frameSource, counts } = countFrames({
    frameSize: FRAME_SIZE,
    timestampsMs,
    decodeFrame: async (frameIndex) => ({
      poses: listPoses(timestampsMs[frameIndex]),
      async readRegion(region, size) {
        // The ground is black, so the ball is neither seen nor plainly missing.
        const skyRowCount = Math.floor(
          (size.height * Math.max(0, SKY_HEIGHT_PX - region.y)) / region.height,
        );
        const pixels = new Uint8Array(4 * size.width * size.height).fill(
          skyLevel,
          0,
          4 * size.width * skyRowCount,
        );
        return { ...size, pixels, channelOrder: 'RGBA' };
      },
      release() {},
    }),
    close() {},
  });
  const poseEstimator = ({ poses }) => ({
    detectPeople: async () => poses.map((pose) => ({ region: getRegion(pose), score: 0.9 })),
    async estimatePose({ center, sidePx }) {
      const pose = poses.find(
        (other) => computeDistance(getRegion(other).center, center) < sidePx / 4,
      );
      return pose
        ? { pose: addCandidates(pose), presence: 1, region: getRegion(pose) }
        : { presence: 0 };
    },
  });
  return { frameSource, poseEstimator, counts };
}
