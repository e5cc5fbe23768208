import { measureFirstStepToContactMs } from './firstStep';
import type { KickScene } from './kickScene';
import type { KickMeasurements } from '../../schemas/analysis';
import { roundTo } from '../math/statistics';

export function measureReadouts(scene: KickScene): KickMeasurements['readouts'] {
  return {
    plantWidthPercent: scene.isBallVisible ? roundTo(100 * scene.plantPosition.width, 1) : null,
    firstStepToContactMs: measureFirstStepToContactMs(scene.frames),
  };
}
