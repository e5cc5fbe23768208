import type { LabelledKick } from './LabelledKick';
import { drawMinIntervalMs, dropFrames, perturbPoints } from './perturbKick';
import { FORM_KEYS, type FormKey } from '../../../engine/estimators/estimateForm';
import { createKickView } from '../../../engine/estimators/kickView';
import { computeFormFeatures } from '../../../engine/estimators/viewFeatures';
import { clamp } from '../../../utils/clamp';
import { DEGREES_PER_RADIAN } from '../../../utils/geometry';
import type { Random } from '../createRandom';
import type { Example } from '../fitNetwork';

export type FormExample = Example & Pick<LabelledKick, 'truth' | 'sourceTakes'>;

// Standard deviations of what the earlier stages leave over, and of the kicker's tempo.
const ROLL_ERROR_DEG = 0.5;
const CONTACT_ERROR_MS = 12;
const LOG_TEMPO_DEVIATION = { kick: 0.06, phase: 0.1 };
const PHASES_MS = [
  [-Infinity, -130],
  [-130, 0],
  [0, 130],
  [130, 260],
  [260, Infinity],
];

/** A phone's slow-motion mode can slow only the approach. */
const SLOW_MOTION_PROBABILITY = 0.04;

function listTargets({ truth, eyeM: [x, y, z] }: LabelledKick): number[] {
  const values: Record<FormKey, number> = {
    ...truth.values,
    camera_azimuth: Math.atan2(x, z) * DEGREES_PER_RADIAN,
    camera_elevation: Math.atan2(y, Math.hypot(x, z)) * DEGREES_PER_RADIAN,
  };
  return FORM_KEYS.map((formKey) => values[formKey]);
}

export function createFormExample(kick: LabelledKick): FormExample {
  const { truth, sourceTakes, frames, ballBase } = kick;
  const view = createKickView(frames, { foot: 'right', contactMs: 0 }, ballBase);
  return {
    truth,
    sourceTakes,
    features: computeFormFeatures(view),
    targets: listTargets(kick),
  };
}

/** Gives each phase its own tempo, so that no network learns the timing of the renderer's edits. */
function drawTimeWarp({ drawBoolean, drawNormal, drawUniform }: Random): (tMs: number) => number {
  const logTempo = drawNormal(LOG_TEMPO_DEVIATION.kick);
  const phaseScales = PHASES_MS.map(() =>
    Math.exp(logTempo + drawNormal(LOG_TEMPO_DEVIATION.phase)),
  );
  const slowedUntilMs = drawBoolean(SLOW_MOTION_PROBABILITY) ? drawUniform(-250, -80) : -Infinity;
  const extraTimeScale = drawUniform(2, 5);
  return (tMs) =>
    PHASES_MS.reduce(
      (sumMs, [startMs, endMs], index) =>
        sumMs + phaseScales[index] * (clamp(tMs, startMs, endMs) - clamp(0, startMs, endMs)),
      extraTimeScale * Math.min(0, tMs - slowedUntilMs),
    );
}

export function perturbFormExample(kick: LabelledKick, random: Random): FormExample {
  const { drawNormal } = random;
  const warpTime = drawTimeWarp(random);
  const { frames, ballBase } = perturbPoints(kick, drawNormal(ROLL_ERROR_DEG), random);
  const warpedFrames = frames.map((frame) => ({ ...frame, tMs: warpTime(frame.tMs) }));
  const minIntervalMs = drawMinIntervalMs(random);
  const view = createKickView(
    dropFrames(warpedFrames, minIntervalMs, random),
    { foot: 'right', contactMs: drawNormal(CONTACT_ERROR_MS) },
    ballBase,
  );
  const targets = listTargets(kick);
  return {
    truth: kick.truth,
    sourceTakes: kick.sourceTakes,
    features: computeFormFeatures(view),
    targets,
  };
}
