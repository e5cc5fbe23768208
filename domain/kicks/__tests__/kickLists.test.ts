import { filterKickerDays, listRecentKicks, suggestSpot } from '../kickLists';

const createDoneKicks = (length, localDate) => Array(length).fill({ status: 'done', localDate });

describe('kicks that a wrong clock dated a year ahead', () => {
  const futureKicks = createDoneKicks(7, '2028-01-07');

  test('give way to the last seven real ones', () => {
    const realKicks = createDoneKicks(7, '2027-01-07');
    expect(listRecentKicks([...futureKicks, ...realKicks], '2027-01-07')).toEqual(realKicks);
  });

  test('still count while there are no others', () => {
    expect(listRecentKicks(futureKicks, '2027-01-07')).toEqual(futureKicks);
  });
});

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

test('a change to one day filters no other day again', () => {
  const kickers = [{ id: 'a' }, { id: 'b' }];
  const createDay = () => ({ kicks: [{ kickerId: 'a' }, { kickerId: 'b' }], attempts: [] });
  const oldDay = createDay();
  const filterOldDay = () => filterKickerDays([createDay(), oldDay], kickers, kickers[0])[1];

  expect(filterOldDay()).toBe(filterOldDay());
});
