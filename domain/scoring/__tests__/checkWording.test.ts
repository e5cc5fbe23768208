import { describeBand, describeValue } from '../checkWording';

test.each([
  ['plant_depth', -12.4, 'Behind the ball by 12% of your leg'],
  ['plant_depth', 3, 'Level with the ball'],
  ['follow_through_height', 96, 'Hip high (96% of your leg)'],
  ['contact_trunk_lean', -4, '4° to the kicking side'],
  ['contact_trunk_lean', -0.2, '0°'],
])('describeValue(%s, %d) is "%s"', (checkKey, value, expected) => {
  expect(describeValue(checkKey, value)).toBe(expected);
});

test.each([
  ['plant_depth', { min: -12, max: 5 }, '12% behind to 5% ahead'],
  ['plant_knee_flex', { min: 25, max: 45 }, '25–45°'],
])('describeBand(%s, %j) is "%s"', (checkKey, band, expected) => {
  expect(describeBand(checkKey, band)).toBe(expected);
});
