import { getVerdict } from '../verdicts';

const STORED_CHECK = { band: { min: 20, max: 40 }, tolerance: 5, isRoughEstimate: false };

test('a stored verdict is returned as it is', () => {
  expect(getVerdict({ ...STORED_CHECK, measured: 44, verdict: 'high' })).toBe('high');
});

test.each([
  [14, 'low'],
  [16, 'unclear'],
  [21, 'within'],
  [45, 'unclear'],
  [46, 'high'],
])('a check stored without a verdict and measured at %d is %s', (measured, expected) => {
  expect(getVerdict({ ...STORED_CHECK, measured })).toBe(expected);
});

test('a rough estimate stored without a verdict is unclear', () => {
  expect(getVerdict({ ...STORED_CHECK, measured: 0, isRoughEstimate: true })).toBe('unclear');
});
