import { createKick, listBands } from './KickSimulator';
import { summarizePeriods } from '../seasonPeriods';

/** `specs` and the result are oldest first. */
function summarizeSpecs(specs, unit = 'practice') {
  return summarizePeriods(specs.map(createKick).reverse(), unit);
}

test('a week runs from Monday to Sunday', () => {
  const specs = [2, 6, 7, 22].map((dayIndex) => ({ dayIndex }));
  expect(summarizeSpecs(specs, 'week')).toMatchObject([
    { startDate: '2026-08-03', kickCount: 2 },
    { startDate: '2026-08-10', kickCount: 1 },
    { startDate: '2026-08-24', kickCount: 1 },
  ]);
});

test('two practices on one day stay apart, and the day’s other kicks form a third', () => {
  const specs = [{}, { practiceId: 'a' }, { practiceId: 'b' }, { practiceId: 'b' }, {}, {}];
  expect(summarizeSpecs(specs).map(({ kickCount }) => kickCount)).toEqual([1, 2, 3]);
});

test('the make rate leaves out kicks without an outcome', () => {
  const [summary] = summarizeSpecs([{ outcome: 'good' }, { outcome: 'short' }, { score: 80 }]);
  expect(summary.makeRate).toEqual({ makeCount: 1, attemptCount: 2, percent: 50 });
});

test('the expected make rate follows each period’s distances', () => {
  const summaries = summarizeSpecs([
    { dayIndex: 0, distanceYd: 20, outcome: 'good' },
    { dayIndex: 1, distanceYd: 45, outcome: 'good' },
    { dayIndex: 2, distanceYd: 46, outcome: 'short' },
  ]);
  expect(summaries.map(({ expectedPercent }) => expectedPercent)).toEqual([100, 50, 50]);
});

test('one make among several misses from far out does not set the range', () => {
  const [summary] = summarizeSpecs([
    { distanceYd: 35, outcome: 'good' },
    { distanceYd: 43, outcome: 'short' },
    { distanceYd: 45, outcome: 'short' },
    { distanceYd: 45, outcome: 'good' },
  ]);
  expect(summary.rangeYd).toBe(35);
});

test('a period without a make has no range', () => {
  expect(summarizeSpecs([{ outcome: 'short' }])[0].rangeYd).toBeNull();
});

test('the score and its spread cover only the period’s newest scale', () => {
  const specs = [{ score: 100, engineVersion: 1 }, { score: 60 }, { score: 70 }, { score: 80 }];
  expect(summarizeSpecs(specs)).toMatchObject([{ averageScore: 70, scoreSpread: 10 }]);
});

test('new targets are marked across a period without scores', () => {
  const checks = listBands({ level: 'college' });
  const summaries = summarizeSpecs([
    { dayIndex: 0, score: 80 },
    { dayIndex: 1, outcome: 'good' },
    { dayIndex: 2, score: 70, checks },
    { dayIndex: 3, score: 70, checks },
  ]);
  expect(summaries.map(({ isNewScale }) => isNewScale)).toEqual([false, false, true, false]);
});
