import { restoreTimeZone, setTimeZone } from '../../dev/testing/timeZone';
import { toLocalDate } from '../localDate';

afterEach(restoreTimeZone);

test.each([
  ['Pacific/Kiritimati', '2027-01-02'],
  ['Pacific/Pago_Pago', '2026-12-31'],
])('in %s, 10:30 UTC on 1 January has the local date %s', (timeZone, expectedDate) => {
  setTimeZone(timeZone);
  expect(toLocalDate(new Date('2027-01-01T10:30:00Z'))).toBe(expectedDate);
});
