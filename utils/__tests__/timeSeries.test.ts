import fc from 'fast-check';

import { findNearestIndex, listTimesMs } from '../timeSeries';

test('findNearestIndex finds the nearest time, however the times are spaced', () => {
  const timesArbitrary = fc.uniqueArray(fc.nat(1000), { minLength: 1 });
  const property = fc.property(
    timesArbitrary,
    fc.integer({ min: -99, max: 1099 }),
    (times, tMs) => {
      const timesMs = [...times].sort((a, b) => a - b);
      const distancesMs = timesMs.map((timeMs) => Math.abs(timeMs - tMs));
      expect(distancesMs[findNearestIndex(timesMs, tMs)]).toBe(Math.min(...distancesMs));
    },
  );
  fc.assert(property, { seed: 1 });
});

test('listTimesMs includes an end that rounding error puts just short of a step', () => {
  expect(listTimesMs(0, 0.3, 0.1)).toHaveLength(4);
});
