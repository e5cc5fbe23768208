import { TEST_ANSWERS } from './testAnswers';
import { getBand } from '../../domain/scoring/bands';
import type { KickAnalysis, PoseFrame } from '../../schemas/analysis';
import { ANGLE_KEYS, CHECK_KEYS, JOINT_NAMES } from '../../schemas/terms';
import { createRecord } from '../../utils/createRecord';

// Synthetic requests for the server's tests and benchmark.

/** Every value has full precision, which makes the longest JSON. */
function createFrame(tMs: number, isInterpolated: boolean): PoseFrame {
  const getFraction = (seed: number): number => Math.abs(Math.sin(tMs + seed + 1));
  return {
    tMs,
    phase: 'follow_through',
    joints: createRecord(JOINT_NAMES, (_, index) => ({
      x: getFraction(index),
      y: getFraction(index + 0.3),
      confidence: getFraction(index + 0.6),
    })),
    angles: createRecord(ANGLE_KEYS, (_, index) => 180 * getFraction(index)),
    isInterpolated,
  };
}

/** Every check is at the centre of its band for `TEST_ANSWERS`. */
export function createSampleAnalysis({
  durationMs = 1_000,
  frameCount = 10,
  trackedFrameCount = Infinity,
} = {}): KickAnalysis {
  return {
    foot: 'right',
    eventsMs: { drive_step: 500, backswing: 570, contact: 640 },
    measured: createRecord(CHECK_KEYS, (checkKey) => {
      const { min, max } = getBand(checkKey, TEST_ANSWERS);
      return (min + max) / 2;
    }),
    readouts: { plantWidthPercent: 35, firstStepToContactMs: null, cameraAngleDeg: 5 },
    frameSize: { width: 720, height: 1280 },
    frames: Array.from({ length: frameCount }, (_, index) =>
      createFrame(Math.round((index * durationMs) / frameCount), index >= trackedFrameCount),
    ),
  };
}
