import { describeBand, describeValue } from '../checkWording';

test.each([
  ['plant_depth', -12.4, 'Behind the ball by 12% of your leg'],
  ['plant_depth', 1, 'Level with the ball'],
  ['follow_through_height', 96, 'Hip high (96% of your leg)'],
  ['contact_trunk_lean', -4, '4° toward the ball'],
  ['contact_trunk_lean', -0.2, 'Upright'],
])('describeValue(%s, %d) is "%s"', (checkKey, value, expected) => {
  expect(describeValue(checkKey, value)).toBe(expected);
});

test.each([
  ['plant_depth', { min: -12, max: 5 }, '12% behind to 5% ahead'],
  ['plant_knee_flex', { min: 25, max: 45 }, '25–45°'],
])('describeBand(%s, %j) is "%s"', (checkKey, band, expected) => {
  expect(describeBand(checkKey, band)).toBe(expected);
});

test.each([
  ['plant_depth', -14, 'Behind the ball by 5\u00A0in'],
  ['follow_through_height', 100, 'Hip high (35\u00A0in)'],
  ['plant_knee_flex', 40, '40°'],
])('for a six-foot kicker, describeValue(%s, %d) is "%s"', (checkKey, value, expected) => {
  expect(describeValue(checkKey, value, 72)).toBe(expected);
});

test('with a height, a band is in inches', () => {
  expect(describeBand('backswing_height', { min: 60, max: 100 }, 72)).toBe('21–35\u00A0in');
});
