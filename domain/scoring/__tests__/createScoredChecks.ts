import { CHECK_KEYS } from '../../../schemas/terms';

/** Six checks that are on target, apart from the fields in `overrides[checkKey]`. */
export function createScoredChecks(overrides = {}) {
  return CHECK_KEYS.map((checkKey) => ({
    checkKey,
    score: 100,
    measured: 30,
    band: { min: 20, max: 40 },
    expectedError: 5,
    verdict: 'within',
    unclearReason: null,
    ...overrides[checkKey],
  }));
}
