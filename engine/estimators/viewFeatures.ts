// The input of the fitted networks. Run `npm run fit` after any change to it.
import {
  computeCenter,
  createBody,
  getPointWeight,
  type Body,
  type BodyFrame,
  type KickView,
} from './kickView';
import { BACKSWING, estimateSwingPeak, FOLLOW_THROUGH } from './swingPeaks';
import { computeDistance, type Point } from '../../utils/geometry';
import { selectBetween } from '../../utils/timeSeries';

/** From contact; closest together where the leg is fastest. */
const SAMPLE_TIMES_MS = [
  -500, -330, -230, -170, -130, -95, -60, -30, 0, 35, 75, 120, 175, 240, 320, 420,
];
export const FEATURE_START_MS = -850;
export const FEATURE_END_MS = 570;
/** The window of a sample widens with its distance from contact, as the frames thin out. */
const CONTACT_SPREAD_MS = 14;
const SPREAD_PER_MS = 0.1;

const SWING_PHASES_MS = [
  [-260, -30],
  [50, 420],
];
const SWING_JOINTS = ['knee', 'ankle', 'foot_index'] as const;
/** A joint's height is lowered by half of its heatmap peak's shortfall from this. */
const RELIABLE_HEATMAP_PEAK = 0.45;
/** In leg lengths. */
const MIN_JOINT_HEIGHT = -0.3;
const TYPICAL_BALL_BASE = { x: 0.4, y: -0.1 };
const ORIGIN = { x: 0, y: 0 };

/** Later, one kicker skips and another walks on, and the checks must not depend on which. */
const PLANT_END_MS = 200;

/** The features start with this many values that describe the whole kick. */
export const SUMMARY_FEATURE_COUNT = 8;

/** A heavy-tailed window, so that a joint seen in a nearby frame outweighs a guessed one. */
function sampleBody(frames: BodyFrame[], sampleMs: number): Body {
  const spreadMs = CONTACT_SPREAD_MS + SPREAD_PER_MS * Math.abs(sampleMs);
  const timeWeights = frames.map(({ tMs }) => (1 + ((tMs - sampleMs) / spreadMs) ** 2 / 6) ** -4);
  const timeWeightSum = timeWeights.reduce((sum, weight) => sum + weight, 0);
  return createBody((side, joint) => {
    const sums = { x: 0, y: 0, weight: 0, heatmapPeak: 0 };
    for (let index = 0; index < frames.length; index++) {
      const point = frames[index][side][joint];
      const weight = timeWeights[index] * getPointWeight(point);
      sums.x += weight * point.x;
      sums.y += weight * point.y;
      sums.weight += weight;
      sums.heatmapPeak += timeWeights[index] * point.heatmapPeak;
    }
    const heatmapPeak = sums.heatmapPeak / timeWeightSum;
    return { x: sums.x / sums.weight, y: sums.y / sums.weight, heatmapPeak };
  });
}

function listBodyFeatures(body: Body, includesPlantLeg: boolean): number[] {
  const { plant, kicking } = body;
  const [shoulders, hips] = [computeCenter(body, 'shoulder'), computeCenter(body, 'hip')];
  const features = [computeDistance(hips, shoulders)];
  const addVector = (from: Point, to: Point): number => features.push(to.x - from.x, to.y - from.y);
  addVector(ORIGIN, hips);
  addVector(hips, shoulders);
  addVector(plant.shoulder, kicking.shoulder);
  addVector(plant.hip, kicking.hip);
  const legs = includesPlantLeg ? [plant, kicking] : [kicking];
  for (const { hip, knee, ankle, foot_index: toe } of legs) {
    addVector(ORIGIN, ankle);
    addVector(hip, knee);
    addVector(knee, ankle);
    addVector(ankle, toe);
    // A segment that points along the camera's axis is short in the image.
    features.push(computeDistance(hip, knee), computeDistance(knee, ankle));
    features.push(computeDistance(hip, ankle), knee.heatmapPeak, ankle.heatmapPeak);
  }
  return features;
}

function listPeakHeights(frames: BodyFrame[]): number[] {
  return SWING_PHASES_MS.flatMap(([startMs, endMs]) =>
    SWING_JOINTS.map((joint) => {
      const heights = selectBetween(frames, startMs, endMs).map(
        ({ kicking: { [joint]: point } }) =>
          point.y - Math.max(0, RELIABLE_HEATMAP_PEAK - point.heatmapPeak) / 2,
      );
      return Math.max(MIN_JOINT_HEIGHT, ...heights);
    }),
  );
}

function computeViewFeatures(
  { frames: allFrames, ballBase }: KickView,
  plantLegEndMs: number,
): number[] {
  const nearFrames = selectBetween(allFrames, FEATURE_START_MS, FEATURE_END_MS);
  const frames = nearFrames.length > 0 ? nearFrames : allFrames;
  const backswing = estimateSwingPeak(frames, BACKSWING);
  const followThrough = estimateSwingPeak(frames, FOLLOW_THROUGH);
  const { x: ballX, y: ballY } = ballBase ?? TYPICAL_BALL_BASE;
  const swingFrameCount = selectBetween(frames, -150, 150).length;
  return [
    backswing.height,
    backswing.spread,
    followThrough.height,
    followThrough.spread,
    ballX,
    ballY,
    ballBase ? 1 : 0,
    swingFrameCount,
  ].concat(
    listPeakHeights(frames),
    ...SAMPLE_TIMES_MS.map((tMs) => listBodyFeatures(sampleBody(frames, tMs), tMs < plantLegEndMs)),
  );
}

export function computeEventFeatures(view: KickView): number[] {
  return computeViewFeatures(view, Infinity);
}

export function computeFormFeatures(view: KickView): number[] {
  return computeViewFeatures(view, PLANT_END_MS);
}
