import { crossValidate, fitCheckModel } from '../fitCheckModel';

const FEATURE_ROWS = [
  { a: 0, b: 1 },
  { a: 1, b: 0 },
  { a: 2, b: 3 },
  { a: 3, b: 1 },
];

function listExamples(take, intercept) {
  return FEATURE_ROWS.map((features) => ({
    take,
    features,
    expected: intercept + features.a - features.b,
  }));
}

test('recovers the coefficients of a linear relation', () => {
  expect(fitCheckModel('plant_depth', listExamples('first', 5))).toEqual({
    intercept: expect.closeTo(5, 1),
    coefficients: { a: expect.closeTo(1, 1), b: expect.closeTo(-1, 1) },
  });
});

test('fits only the intercept of a height', () => {
  const examples = [
    { features: { peakHeight: 0.5 }, expected: 58 },
    { features: { peakHeight: 0.7 }, expected: 68 },
  ];

  expect(fitCheckModel('backswing_height', examples)).toEqual({
    intercept: 3,
    coefficients: { peakHeight: 100 },
  });
});

test('cross-validation predicts each take from the other takes only', () => {
  const examples = [...listExamples('first', 0), ...listExamples('second', 10)];
  const errors = crossValidate('plant_depth', examples).map((value, index) =>
    Math.round(value - examples[index].expected),
  );

  expect(errors).toEqual([10, 10, 10, 10, -10, -10, -10, -10]);
});
