import { describeDifference } from '../checkDifference';

test('a difference beyond the measurement error has a direction', () => {
  expect(describeDifference('follow_through_height', 60, 130)).toEqual({
    amount: '−70%',
    direction: 'lower',
  });
});

test('a difference within the measurement error has none', () => {
  expect(describeDifference('plant_knee_flex', 31, 29)).toEqual({ amount: '+2°', direction: null });
});
