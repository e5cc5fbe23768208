import { restoreTimeZone, setTimeZone, TIME_ZONES } from '../../dev/testing/timeZone';
import { formatDateTime } from '../formatTime';
import { createTimestamp } from '../localDate';

afterEach(restoreTimeZone);

test.each(TIME_ZONES)('a kick filmed in Tokyo keeps its date and time in %s', (timeZone) => {
  setTimeZone('Asia/Tokyo');
  // Daylight saving skips this hour in New York.
  const timestamp = createTimestamp(new Date('2027-03-14T02:30'));
  setTimeZone(timeZone);

  expect(formatDateTime(timestamp)).toBe('Mar 14, 2:30\u00a0AM');
});
