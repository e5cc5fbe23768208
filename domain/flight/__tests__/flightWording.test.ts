import { describeDirection, describeRange, formatSpeed } from '../flightWording';

test.each([
  [-2.1, '2°\u00A0left'],
  [0.4, 'Straight'],
  [6.6, '7°\u00A0right'],
])('a direction of %d° reads "%s"', (directionDeg, expected) => {
  expect(describeDirection(directionDeg)).toBe(expected);
});

test('speed is in miles an hour', () => {
  expect(formatSpeed(23.5)).toBe('53\u00A0mph');
});

test.each([
  ['good', 'Good from about 42\u00A0yd'],
  ['wide_left', 'Had the leg from about 42\u00A0yd'],
  [null, 'Had the leg from about 42\u00A0yd'],
])('the range of a kick whose result is %s reads "%s"', (result, expected) => {
  expect(describeRange(41.8, result)).toBe(expected);
});
