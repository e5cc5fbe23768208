import { addTap, NO_TAPS, toUprights } from '../uprightTaps';

const createPoint = (x) => ({ x, y: 0.4 });
const tapAt = (...xs) => toUprights([0.5, ...xs].map(createPoint).reduce(addTap, NO_TAPS));

test('the corners can be tapped in either order', () => {
  expect(tapAt(0.6, 0.4)).toEqual({ left: createPoint(0.4), right: createPoint(0.6) });
});

test('a further tap moves the nearer corner', () => {
  expect(tapAt(0.4, 0.6, 0.42)).toEqual({ left: createPoint(0.42), right: createPoint(0.6) });
});

test('two taps on one corner are not a crossbar', () => {
  expect(tapAt(0.4, 0.405)).toBeNull();
});
