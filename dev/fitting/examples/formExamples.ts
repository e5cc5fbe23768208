import type { LabelledKick } from './LabelledKick';
import { dropFrames, perturbPoints } from './perturbKick';
import { FORM_KEYS, type FormKey } from '../../../engine/estimators/estimateForm';
import { createKickView } from '../../../engine/estimators/kickView';
import { computeViewFeatures } from '../../../engine/estimators/viewFeatures';
import { DEGREES_PER_RADIAN } from '../../../utils/geometry';
import type { Random } from '../createRandom';
import type { Example } from '../fitNetwork';

export type FormExample = Example & Pick<LabelledKick, 'truth' | 'sourceTakes'>;

// Standard deviations of what the earlier stages leave over, and of the kicker's tempo.
const ROLL_ERROR_DEG = 0.5;
const CONTACT_ERROR_MS = 12;
const LOG_TEMPO_DEVIATION = 0.07;

const LOW_FRAME_RATE = { probability: 0.1, minIntervalMs: 50 };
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
    features: computeViewFeatures(view),
    targets: listTargets(kick),
  };
}

export function perturbFormExample(kick: LabelledKick, random: Random): FormExample {
  const { drawBoolean, drawNormal, drawUniform } = random;
  const tempo = Math.exp(drawNormal(LOG_TEMPO_DEVIATION));
  const slowedUntilMs = drawBoolean(SLOW_MOTION_PROBABILITY) ? drawUniform(-250, -80) : -Infinity;
  const extraTimeScale = drawUniform(2, 5);
  const warpTime = (tMs: number): number =>
    tempo * tMs + extraTimeScale * Math.min(0, tMs - slowedUntilMs);

  const { frames, ballBase } = perturbPoints(kick, drawNormal(ROLL_ERROR_DEG), random);
  const warpedFrames = frames.map((frame) => ({ ...frame, tMs: warpTime(frame.tMs) }));
  const minIntervalMs = drawBoolean(LOW_FRAME_RATE.probability) ? LOW_FRAME_RATE.minIntervalMs : 0;
  const view = createKickView(
    dropFrames(warpedFrames, minIntervalMs, random),
    { foot: 'right', contactMs: drawNormal(CONTACT_ERROR_MS) },
    ballBase,
  );
  const targets = listTargets(kick);
  return {
    truth: kick.truth,
    sourceTakes: kick.sourceTakes,
    features: computeViewFeatures(view),
    targets,
  };
}
