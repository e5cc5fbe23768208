// Random differences between the fitted kicks and real footage, so that no network relies on them.
import {
  createBody,
  VIEW_JOINTS,
  type BodyFrame,
  type KickView,
} from '../../../engine/estimators/kickView';
import { interpolatePoint } from '../../../engine/pose/interpolation';
import { createRecord } from '../../../utils/createRecord';
import { DEGREES_PER_RADIAN, type Point } from '../../../utils/geometry';
import { interpolate } from '../../../utils/statistics';
import { findBracket } from '../../../utils/timeSeries';
import type { Random } from '../createRandom';
import { PIXELS_PER_METER } from '../dataset/Dataset';

const CM = PIXELS_PER_METER / 100;

// Standard deviations.

/** The pose model places a person's joints by their build and clothes. `x` is outward. */
const JOINT_OFFSETS_PX = {
  shoulder: { x: 1 * CM, y: 1.5 * CM },
  hip: { x: 1 * CM, y: 2.5 * CM },
  knee: { x: 0.3 * CM, y: 1.5 * CM },
  ankle: { x: 0.2 * CM, y: 0.8 * CM },
  foot_index: { x: 0.2 * CM, y: 0.8 * CM },
};
const LANDMARK_NOISE_PX = 1 * CM;
const BALL_ERROR_PX = 1.8 * CM;
const WRONG_BALL_ERROR_PX = 12 * CM;
const PEAK_LOG_NOISE = { kick: 0.12, joint: 0.08 };

const WRONG_BALL_PROBABILITY = 0.06;
const UNSEEN_BALL_PROBABILITY = 0.25;
const LOW_FRAME_RATE = { probability: 0.1, minIntervalMs: 50 };
const LOST_FRAME_PROBABILITY = 0.03;
const SHORT_CLIP_PROBABILITY = 0.15;

/** Image coordinates in and out. */
export function perturbPoints(
  { frames, ballBase }: KickView,
  rollDeg: number,
  random: Random,
): KickView {
  const { drawNormal, drawBoolean } = random;
  const [sin, cos] = [Math.sin, Math.cos].map((compute) => compute(rollDeg / DEGREES_PER_RADIAN));
  const perturbPoint = (x: number, y: number, noisePx: number): Point => ({
    x: cos * x - sin * y + drawNormal(noisePx),
    y: sin * x + cos * y + drawNormal(noisePx),
  });
  const offsets = createRecord(VIEW_JOINTS, (joint) => ({
    x: drawNormal(JOINT_OFFSETS_PX[joint].x),
    y: drawNormal(JOINT_OFFSETS_PX[joint].y),
  }));
  const peakLogFactor = drawNormal(PEAK_LOG_NOISE.kick);
  const peakFactors = createBody(() => Math.exp(peakLogFactor + drawNormal(PEAK_LOG_NOISE.joint)));
  const ballErrorPx = drawBoolean(WRONG_BALL_PROBABILITY) ? WRONG_BALL_ERROR_PX : BALL_ERROR_PX;
  return {
    frames: frames.map((frame) => ({
      tMs: frame.tMs,
      ...createBody((side, joint) => {
        const point = frame[side][joint];
        const offsetX = side === 'kicking' ? offsets[joint].x : -offsets[joint].x;
        const { x, y } = perturbPoint(
          point.x + offsetX,
          point.y + offsets[joint].y,
          LANDMARK_NOISE_PX,
        );
        return { x, y, heatmapPeak: point.heatmapPeak * peakFactors[side][joint] };
      }),
    })),
    ballBase:
      ballBase && !drawBoolean(UNSEEN_BALL_PROBABILITY)
        ? perturbPoint(ballBase.x, ballBase.y, ballErrorPx)
        : null,
  };
}

/** Loses a few frames, sometimes trims the clip tightly, and thins it to `minIntervalMs`. */
export function dropFrames<Frame extends { tMs: number }>(
  frames: Frame[],
  minIntervalMs: number,
  { drawBoolean, drawUniform }: Random,
): Frame[] {
  const endMs = drawBoolean(SHORT_CLIP_PROBABILITY) ? drawUniform(200, 500) : Infinity;
  let nextMs = drawBoolean(SHORT_CLIP_PROBABILITY) ? drawUniform(-600, -250) : -Infinity;
  return frames.filter(({ tMs }) => {
    if (tMs < nextMs || tMs > endMs || drawBoolean(LOST_FRAME_PROBABILITY)) return false;
    nextMs = tMs + minIntervalMs;
    return true;
  });
}

/** For `dropFrames`: 0, except for the few clips with a low frame rate. */
export function drawMinIntervalMs({ drawBoolean }: Random): number {
  return drawBoolean(LOW_FRAME_RATE.probability) ? LOW_FRAME_RATE.minIntervalMs : 0;
}

/** Each frame keeps its time, and shows the body as it is at `getSourceMs` of that time. */
export function resampleFrames(
  frames: BodyFrame[],
  getSourceMs: (tMs: number) => number,
): BodyFrame[] {
  const timesMs = frames.map(({ tMs }) => tMs);
  return timesMs.map((tMs) => {
    const { fromIndex, toIndex, fraction } = findBracket(timesMs, getSourceMs(tMs));
    const body = createBody((side, joint) => {
      const [from, to] = [frames[fromIndex][side][joint], frames[toIndex][side][joint]];
      const heatmapPeak = interpolate(from.heatmapPeak, to.heatmapPeak, fraction);
      return { ...interpolatePoint(from, to, fraction), heatmapPeak };
    });
    return { tMs, ...body };
  });
}
