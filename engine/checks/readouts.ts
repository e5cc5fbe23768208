import { measureFirstStepToContactMs } from './firstStep';
import type { KickScene } from './kickScene';
import type { KickMeasurements } from '../../schemas/analysis';
import { DEGREES_PER_RADIAN } from '../../utils/geometry';
import { roundTo } from '../../utils/statistics';

export function measureReadouts(scene: KickScene): KickMeasurements['readouts'] {
  return {
    plantWidthPercent: scene.isBallVisible ? roundTo(100 * scene.plantPosition.width, 1) : null,
    firstStepToContactMs: measureFirstStepToContactMs(scene.frames),
    cameraAngleDeg: Math.round(Math.abs(scene.camera.azimuthRad) * DEGREES_PER_RADIAN),
  };
}
