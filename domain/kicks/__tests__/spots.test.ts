import { findAdjacentDistances, suggestSpot } from '../spots';

describe('the suggested spot', () => {
  const oldKick = { spot: { distanceYd: 45, hash: 'left' }, outcome: null };
  const lastKick = { spot: { distanceYd: 25, hash: 'right' }, outcome: 'good' };
  const newKick = { spot: null, outcome: null };
  const kicks = [newKick, lastKick, oldKick];

  test('of a kick whose result was cleared is its own', () => {
    expect(suggestSpot(kicks, oldKick)).toEqual(oldKick.spot);
  });

  test('of a new kick is that of the kick before it, whatever an older one has', () => {
    expect(suggestSpot(kicks, newKick)).toEqual(lastKick.spot);
  });
});

test.each([
  ['on a yard line', 35, [], 30, 40],
  ['between yard lines', 37, [], 35, 40],
  ['near other kicks', 35, [33, 37, 38], 33, 37],
  ['at the shortest', 10, [], null, 15],
  ['at the longest', 70, [], 65, null],
])('the distances adjacent to one %s', (_, distanceYd, otherDistancesYd, shorterYd, longerYd) => {
  const kicks = otherDistancesYd.map((otherYd) => ({ spot: { distanceYd: otherYd } }));
  expect(findAdjacentDistances(distanceYd, kicks)).toEqual({ shorterYd, longerYd });
});
