import { suggestSpot } from '../spots';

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
