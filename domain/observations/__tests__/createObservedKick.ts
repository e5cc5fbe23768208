import { CHECK_KEYS } from '../../../schemas/terms';

/** Every check is within its band unless `verdicts` says otherwise. */
export function createObservedKick({ verdicts = {}, ...fields } = {}) {
  return {
    foot: 'right',
    level: 'high_school',
    style: 'soccer',
    checks: CHECK_KEYS.map((checkKey) => ({ checkKey, verdict: verdicts[checkKey] ?? 'within' })),
    eventsMs: { drive_step: 1_500, backswing: 1_570, contact: 1_640 },
    firstStepMs: 400,
    lastFrameMs: 2_400,
    ...fields,
  };
}
