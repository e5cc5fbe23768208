import { getBand } from '../../domain/scoring/bands';
import { createKickResult } from '../../domain/scoring/kickResult';
import { computeOverallScore, scoreChecks } from '../../domain/scoring/scoreChecks';
import { TYPICAL_ERRORS } from '../../domain/scoring/typicalErrors';
import type { KickAnalysis, PoseFrame } from '../../schemas/analysis';
import type { Answers } from '../../schemas/profile';
import type { KickResult } from '../../schemas/result';
import { CHECK_KEYS, JOINT_NAMES, PHASES } from '../../schemas/terms';
import { createRecord } from '../../utils/createRecord';

type Measured = KickAnalysis['measured'];
type ScoringAnswers = Pick<Answers, 'level' | 'style' | 'mainIssue'>;

const DEFAULT_ANSWERS: ScoringAnswers = {
  level: 'high_school',
  style: 'soccer',
  mainIssue: 'accuracy',
};
export const TEST_EVIDENCE: NonNullable<KickAnalysis['evidence']> = createRecord(
  CHECK_KEYS,
  (checkKey) => ({ expectedError: TYPICAL_ERRORS[checkKey], gap: null }),
);
const FRAME_INTERVAL_MS = 200;
const BISECTION_STEP_COUNT = 14;

/** Distance from the midline and from the top of the frame, for a standing figure. */
const JOINT_OFFSETS: Record<string, [number, number]> = {
  nose: [0, 0.25],
  shoulder: [0.08, 0.32],
  elbow: [0.13, 0.41],
  wrist: [0.16, 0.49],
  hip: [0.05, 0.5],
  knee: [0.06, 0.63],
  ankle: [0.06, 0.76],
  heel: [0.06, 0.78],
  foot_index: [0.08, 0.77],
};

/** The right lower leg rises from frame to frame. */
function createFrame(phaseIndex: number): PoseFrame {
  const joints = createRecord(JOINT_NAMES, (name) => {
    const [offsetX, y] = JOINT_OFFSETS[name.replace(/^(left|right)_/, '')];
    const isRight = name.startsWith('right');
    const lift = isRight && y > 0.7 ? 0.03 * phaseIndex : 0;
    return { x: 0.5 + (isRight ? offsetX : -offsetX), y: y - lift, confidence: 0.9 };
  });
  return {
    tMs: phaseIndex * FRAME_INTERVAL_MS,
    phase: PHASES[phaseIndex],
    joints,
    angles: {
      plant_knee: 170,
      kicking_hip: 165,
      kicking_knee: 175 - 15 * phaseIndex,
      trunk_lean: 8,
    },
    isInterpolated: false,
  };
}

/**
 * Measurements that score `overallScore` for a high-school, soccer-style kicker. `variant` chooses
 * which checks lose the points.
 */
export function createMeasured(overallScore: number, variant = 0): Measured {
  const offsetFromBands = (scale: number): Measured =>
    createRecord(CHECK_KEYS, (checkKey, index) => {
      const { min, max } = getBand(checkKey, DEFAULT_ANSWERS);
      const direction = Math.sin(2.3 * index + 1) + 0.3 * Math.sin(variant * (index + 1.7));
      return (min + max) / 2 + scale * direction * (max - min);
    });

  let [lowScale, highScale] = [0, 20];
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const scale = (lowScale + highScale) / 2;
    const score = computeOverallScore(
      scoreChecks({ measured: offsetFromBands(scale), evidence: TEST_EVIDENCE }, DEFAULT_ANSWERS),
    );
    if (score > overallScore) lowScale = scale;
    else highScale = scale;
  }
  return offsetFromBands(highScale);
}

/** A right-footed kick that scores 80, with one frame for each phase, 200 ms apart. */
export function createTestAnalysis(overrides: Partial<KickAnalysis> = {}): KickAnalysis {
  return {
    foot: 'right',
    eventsMs: { drive_step: 400, backswing: 600, contact: 800 },
    measured: overrides.measured ?? createMeasured(80),
    evidence: TEST_EVIDENCE,
    readouts: { plantWidthPercent: 35, firstStepToContactMs: 600, cameraAngleDeg: 5 },
    frameSize: { width: 720, height: 1280 },
    frames: PHASES.map((_, phaseIndex) => createFrame(phaseIndex)),
    ...overrides,
  };
}

/** What the server returns, without observations. */
export function createTestResult(
  measured: Measured,
  answers = DEFAULT_ANSWERS,
  evidence = TEST_EVIDENCE,
): KickResult {
  const checks = scoreChecks({ measured, evidence }, answers);
  return createKickResult(checks, answers);
}
