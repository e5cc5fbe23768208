import fc from 'fast-check';

import { CHECK_KEYS } from '../../../schemas/terms';
import { summarizeOutcomes } from '../outcomeSummary';
import { findSeparatingCheck } from '../separatingCheck';

// Small tolerances, so that only the test of chance can keep the function silent.
const mockAccuracy = {};
jest.mock('../../scoring/typicalErrors', () => ({
  get TYPICAL_ERRORS() {
    return mockAccuracy;
  },
}));
beforeEach(() => {
  for (const key of CHECK_KEYS) mockAccuracy[key] = 2;
});

function summarizeKicks(kicks) {
  return summarizeOutcomes(
    kicks.map(({ isMake, values }) => ({
      outcome: isMake ? 'good' : 'short',
      measurements: {
        measured: Object.fromEntries(CHECK_KEYS.map((key, index) => [key, values[index]])),
      },
    })),
  );
}

/** Each group alternates around 20 in every check; the misses' plant depth is shifted. */
function createGroups({ groupSize = 10, spread = 3, missShift = 15 } = {}) {
  return summarizeKicks(
    Array.from({ length: 2 * groupSize }, (_, index) => {
      const isMake = index < groupSize;
      const values = CHECK_KEYS.map(() => 20 + (index % 2 ? spread : -spread));
      if (!isMake) values[0] += missShift;
      return { isMake, values };
    }),
  );
}

test('names the check whose means differ, with both means', () => {
  expect(findSeparatingCheck(createGroups())).toEqual({
    checkKey: 'plant_depth',
    makeMean: 20,
    missMean: 35,
  });
});

test.each([
  ['fewer than eight kicks in a group', { groupSize: 7 }],
  ['a difference within chance', { spread: 20 }],
  ['a steady difference within measurement error', { spread: 0.1, missShift: 1.9 }],
])('names no check for %s', (_, parameters) => {
  expect(findSeparatingCheck(createGroups(parameters))).toBeNull();
});

describe.each([
  ['uniform', (fraction) => 100 * fraction],
  ['logistic', (fraction) => 20 * Math.log(fraction / (1 - fraction))],
  ['exponential', (fraction) => -30 * Math.log(fraction)],
])('with %s measurements', (_, toValue) => {
  const TRIAL_COUNT = 1000;

  test.each([
    [8, 8],
    [30, 10],
    [50, 50],
    [100, 8],
  ])('speaks in at most 5%% of shuffles of %i makes and %i misses', (makeCount, missCount) => {
    const kickCount = makeCount + missCount;
    const value = fc.noBias(fc.integer({ min: 1, max: 9999 })).map((step) => toValue(step / 1e4));
    const rows = fc.sample(fc.tuple(...CHECK_KEYS.map(() => value)), {
      seed: 1,
      numRuns: kickCount,
    });
    const shuffledRows = fc.noBias(fc.shuffledSubarray(rows, { minLength: kickCount }));

    const findings = fc
      .sample(shuffledRows, { seed: 1, numRuns: TRIAL_COUNT })
      .map((order) => order.map((values, index) => ({ values, isMake: index < makeCount })))
      .filter((kicks) => findSeparatingCheck(summarizeKicks(kicks)));
    expect(findings.length / TRIAL_COUNT).toBeLessThanOrEqual(0.05);
  });
});
