import CHECK_MODELS from './calibration.json';
import { measureFeatures } from './checkFeatures';
import { applyCheckModel } from './checkModel';
import { createKickScene } from './kickScene';
import { measureReadouts } from './readouts';
import type { KickMeasurements } from '../../schemas/analysis';
import { CHECK_KEYS } from '../../schemas/terms';
import { roundTo } from '../../utils/statistics';
import type { FrameSource } from '../FrameSource';
import type { TrackedKick } from '../kick/TrackedKick';

/** Decodes two of the tracked frames again, to find the ball. */
export async function measureChecks(
  kick: TrackedKick,
  frameSource: FrameSource,
): Promise<Pick<KickMeasurements, 'measured' | 'readouts'>> {
  const scene = await createKickScene(kick, frameSource);
  const features = measureFeatures(scene);
  const entries = CHECK_KEYS.map((checkKey) => [
    checkKey,
    roundTo(applyCheckModel(checkKey, CHECK_MODELS[checkKey], features[checkKey]), 1),
  ]);
  return { measured: Object.fromEntries(entries), readouts: measureReadouts(scene) };
}
