import fc from 'fast-check';

import { restoreTimeZone, setTimeZone, TIME_ZONES } from '../../../dev/testing/timeZone';
import { toLocalDate } from '../../../utils/localDate';
import { computeStreak } from '../streak';

const toKicks = (dates) => dates.map((localDate) => ({ localDate }));

afterEach(restoreTimeZone);

test.each([
  ['no kicks', [], 0],
  ['today only', ['2027-03-01'], 1],
  ['a run that ends yesterday', ['2027-02-28', '2027-02-27'], 2],
  ['a run that ended two days ago', ['2027-02-27', '2027-02-26'], 0],
  ['a gap', ['2027-03-01', '2027-02-28', '2027-02-26'], 2],
  ['a day after today', ['2027-03-02', '2027-03-01'], 1],
])('computes the streak for %s', (_, dates, expectedStreak) => {
  expect(computeStreak(toKicks(dates), '2027-03-01')).toBe(expectedStreak);
});

test('a kick at any hour of each of N local days gives a streak of N in every time zone', () => {
  // Each run starts on 1 March or 1 September, so that long ones cross a daylight saving change.
  const property = fc.property(
    fc.constantFrom(...TIME_ZONES),
    fc.constantFrom(2, 8),
    fc.array(fc.constantFrom(0, 1, 2, 12, 23), { minLength: 1, maxLength: 80, size: 'max' }),
    (timeZone, month, hours) => {
      setTimeZone(timeZone);
      const getDate = (dayIndex, hour) =>
        toLocalDate(new Date(2027, month, 1 + dayIndex, hour, 30));
      const kicks = toKicks(hours.map((hour, dayIndex) => getDate(dayIndex, hour)).reverse());

      expect(computeStreak(kicks, getDate(hours.length - 1, 23))).toBe(hours.length);
      expect(computeStreak(kicks, getDate(hours.length, 23))).toBe(hours.length);
      expect(computeStreak(kicks, getDate(hours.length + 1, 0))).toBe(0);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
