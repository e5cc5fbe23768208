import { applyFlight, applyFoot, getCredibleFlight, getPostWidth } from '../kickFlight';

const FLIGHT = {
  directionDeg: 1,
  launchAngleDeg: 35,
  speedMps: 24,
  distanceYd: 31.6,
  goodFromYd: 40,
  crossingM: { x: 1, y: 7 },
  result: 'good',
};
const USER_SPOT = { distanceYd: 45, hash: 'left' };
const KICK = { answers: { level: 'high_school' }, spot: null, outcome: null, outcomeSource: null };

test.each([
  [{ level: 'high_school' }, 'high_school'],
  [{ level: 'college' }, 'college'],
  [{ level: 'college', postWidth: 'high_school' }, 'high_school'],
])('the post width for %j is %s', (answers, expected) => {
  expect(getPostWidth(answers)).toBe(expected);
});

test('a flight fills in the outcome and the distance, marked as detected', () => {
  expect(applyFlight(KICK, FLIGHT)).toMatchObject({
    outcome: 'good',
    outcomeSource: 'detected',
    spot: { distanceYd: 32 },
    spotSource: 'detected',
  });
});

test.each(['wide_left', null])('the user’s outcome of %s stands', (outcome) => {
  expect(applyFlight({ ...KICK, outcome, outcomeSource: 'user' }, FLIGHT).outcome).toBe(outcome);
});

test('the user’s distance stands', () => {
  expect(applyFlight({ ...KICK, spot: USER_SPOT }, FLIGHT).spot).toEqual(USER_SPOT);
});

test('an estimated distance replaces a suggested one', () => {
  const kick = { ...KICK, spot: USER_SPOT, spotSource: 'suggested' };
  expect(applyFlight(kick, FLIGHT).spot.distanceYd).toBe(32);
});

test('a corrected outcome withdraws the crossing and the direction, and keeps the speed', () => {
  const kick = { ...KICK, outcome: 'wide_left', measurements: { flight: FLIGHT } };
  expect(getCredibleFlight(kick)).toMatchObject({
    crossingM: null,
    directionDeg: null,
    speedMps: 24,
  });
});

test('a make is never said to be good from less than its own distance', () => {
  const kick = { ...KICK, outcome: 'good', spot: USER_SPOT, measurements: { flight: FLIGHT } };
  expect(getCredibleFlight(kick).goodFromYd).toBeNull();
});

describe('in a video that the foot shows to be mirrored', () => {
  const flight = { ...FLIGHT, directionDeg: 9, crossingM: { x: 5, y: 7 }, result: 'wide_right' };
  const kick = applyFoot({ ...KICK, measurements: { foot: 'left', flight } }, 'right');

  test('a detected miss changes side', () => {
    expect(kick.outcome).toBe('wide_left');
  });

  test('the direction and the crossing change side', () => {
    expect(getCredibleFlight(kick)).toMatchObject({ directionDeg: -9, crossingM: { x: -5, y: 7 } });
  });
});
