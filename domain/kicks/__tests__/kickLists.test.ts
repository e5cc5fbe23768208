import { listRecentKicks } from '../kickLists';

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
