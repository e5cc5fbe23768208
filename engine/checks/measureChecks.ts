import { findEvidenceGap } from './findEvidenceGap';
import { measureFirstStepToContactMs } from './firstStep';
import { CHECK_LIMITS } from '../../domain/scoring/checkLimits';
import type { CheckEvidence, KickMeasurements } from '../../schemas/analysis';
import { CHECK_KEYS, type CheckKey } from '../../schemas/terms';
import { clamp } from '../../utils/clamp';
import { createRecord } from '../../utils/createRecord';
import { roundTo } from '../../utils/statistics';
import type { BallAnalysis } from '../ball/followBall';
import type { LevelKick } from '../camera/levelKick';
import { estimateForm } from '../estimators/estimateForm';
import FORM_MODEL from '../estimators/fitted/formModel.json';
import { createKickView } from '../estimators/kickView';
import { computeFormFeatures } from '../estimators/viewFeatures';

/** Stored with each kick. Raise it in a release that changes the measured values. */
const ENGINE_VERSION = 2;

type Checks = Required<
  Pick<KickMeasurements, 'engineVersion' | 'measured' | 'evidence' | 'readouts'>
>;

export function measureChecks(
  { frames, foot, eventsMs, rollErrorDeg }: Omit<LevelKick, 'frameSize'>,
  ball: Pick<BallAnalysis, 'base' | 'isMissing'>,
): Checks {
  const view = createKickView(frames, { foot, contactMs: eventsMs.contact }, ball.base);
  const estimates = estimateForm(FORM_MODEL, computeFormFeatures(view));
  const conditions = {
    isBallMissing: ball.isMissing,
    isNovel: estimates.novelty > FORM_MODEL.maxNovelty,
  };

  function getValue(checkKey: CheckKey): number {
    const { min, max } = CHECK_LIMITS[checkKey];
    return roundTo(clamp(estimates[checkKey].value, min, max), 1);
  }

  function getEvidence(checkKey: CheckKey): CheckEvidence {
    const cameraError = checkKey === 'contact_trunk_lean' ? rollErrorDeg : 0;
    return {
      expectedError: roundTo(Math.hypot(estimates[checkKey].error, cameraError), 1),
      gap: findEvidenceGap(checkKey, view.frames, conditions),
    };
  }

  return {
    engineVersion: ENGINE_VERSION,
    measured: createRecord(CHECK_KEYS, getValue),
    evidence: createRecord(CHECK_KEYS, getEvidence),
    readouts: {
      plantWidthPercent: ball.base && roundTo(estimates.plant_width.value, 1),
      firstStepToContactMs: measureFirstStepToContactMs(view.frames),
      cameraAngleDeg: Math.round(Math.abs(estimates.camera_azimuth.value)),
    },
  };
}
