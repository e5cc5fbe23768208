import { createEmptyDay } from '../../kicks/kickDays';
import { listSeasonKicks } from '../seasonKicks';

const TODAY = '2027-01-07';

test('an attempt precedes a kick that was filmed earlier on its day', () => {
  const kick = { createdAt: `${TODAY}T09:00:00Z` };
  const attempt = { createdAt: `${TODAY}T17:00:00Z` };
  const day = { ...createEmptyDay(TODAY), kicks: [kick], attempts: [attempt] };

  expect(listSeasonKicks([day], TODAY)).toEqual([attempt, kick]);
});

test('a day that a wrong clock dated a year ahead is left out', () => {
  const day = { ...createEmptyDay('2028-01-07'), kicks: [{ createdAt: '2028-01-07T09:00:00Z' }] };

  expect(listSeasonKicks([day], TODAY)).toEqual([]);
});
