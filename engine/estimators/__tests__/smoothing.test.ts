import { computeLocalMean } from '../smoothing';

const WINDOW = { centerMs: 0, spreadMs: 35 };

function createSamples(middleSample) {
  const neighbours = [-66, -33, 33, 66].map((tMs) => ({ tMs, value: 1, weight: 1 }));
  return [...neighbours, { tMs: 0, ...middleSample }];
}

test('a sample of low weight hardly moves the mean', () => {
  expect(computeLocalMean(createSamples({ value: 2, weight: 0.01 }), WINDOW)).toBeCloseTo(1, 1);
});

test('a sample beyond the outlier distance hardly moves the mean', () => {
  expect(computeLocalMean(createSamples({ value: 2, weight: 1 }), WINDOW, 0.05)).toBeCloseTo(1, 1);
});

test('a window far from every sample still has a value', () => {
  expect(computeLocalMean([{ tMs: 9000, value: 3, weight: 1 }], WINDOW)).toBeCloseTo(3);
});
