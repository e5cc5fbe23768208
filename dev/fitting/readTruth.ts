import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { kickMeasurementsSchema } from '../../schemas/analysis';
import { FEET, OTHER_FOOT, type CheckKey } from '../../schemas/terms';
import { findMaxBy } from '../../utils/statistics';

export interface KickTruth {
  /** Clips of one motion take share their motion, so they are never split between fit and test. */
  take: string;
  checks: Record<CheckKey, number>;
  plantWidthPercent: number;
  firstStepMs: number;
  contactMs: number;
}

const { foot, eventsMs, measured } = kickMeasurementsSchema.shape;
const outcomeSchema = z.object({ outcome: z.string() });
const truthSchema = z.object({
  take: z.string(),
  foot,
  eventsMs,
  checks: measured,
  /** Joints in metres from the ball: x across the line of the kick, y up, z along the line. */
  frames: z.array(z.object({ tMs: z.number(), scene: z.record(z.string(), z.array(z.number())) })),
});

/** The first step begins when an ankle has moved this many leg lengths. */
const FIRST_STEP_DISTANCE = 0.1;

function computeSceneDistance(from: number[], to: number[]): number {
  return Math.hypot(...from.map((value, axis) => to[axis] - value));
}

/** Null for a clip that holds no kick. */
export async function readTruth(truthPath: string): Promise<KickTruth | null> {
  const json: unknown = JSON.parse(await readFile(truthPath, 'utf8'));
  if (outcomeSchema.parse(json).outcome !== 'ok') return null;
  const truth = truthSchema.parse(json);

  const plantFoot = OTHER_FOOT[truth.foot];
  const start = truth.frames[0].scene;
  const [hip, knee, ankle] = ['hip', 'knee', 'ankle'].map(
    (joint) => start[`${plantFoot}_${joint}`],
  );
  const legLengthM = computeSceneDistance(hip, knee) + computeSceneDistance(knee, ankle);
  const contactMs = truth.eventsMs.contact;
  const contactFrame = findMaxBy(truth.frames, ({ tMs }) => -Math.abs(tMs - contactMs));
  const firstStepFrame = truth.frames.find(({ scene }) =>
    FEET.map((side) => `${side}_ankle`).some(
      (joint) =>
        computeSceneDistance(start[joint], scene[joint]) > FIRST_STEP_DISTANCE * legLengthM,
    ),
  );
  return {
    take: truth.take,
    checks: truth.checks,
    plantWidthPercent: (100 * Math.abs(contactFrame.scene[`${plantFoot}_ankle`][0])) / legLengthM,
    firstStepMs: (firstStepFrame ?? contactFrame).tMs,
    contactMs,
  };
}
