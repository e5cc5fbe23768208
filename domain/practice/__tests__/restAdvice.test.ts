import { findRestAdvice } from '../restAdvice';

const TODAY = '2027-01-07';
const createDay = (date, kickCount, attemptCount = 0) => ({
  date,
  kicks: Array(kickCount),
  attempts: Array(attemptCount),
});
const adviseYouth = (...days) => findRestAdvice(days, 'youth', TODAY);

test.each([
  ['youth', 25],
  ['high_school', 37],
  ['college', 37],
  ['adult', 27],
])('level %s is told to stop from %i kicks in a day', (level, kickCount) => {
  expect(findRestAdvice([createDay(TODAY, kickCount - 1)], level, TODAY)).toBeNull();
  expect(findRestAdvice([createDay(TODAY, kickCount)], level, TODAY)).toContain(
    `${kickCount} kicks today`,
  );
});

test('the daily count includes charted kicks', () => {
  expect(adviseYouth(createDay(TODAY, 20, 5))).toMatch(/^That’s 25 kicks today/);
});

test('a youth is told to stop at 75 kicks in seven days', () => {
  expect(adviseYouth(createDay(TODAY, 5), createDay('2026-12-31', 70))).toBeNull();
  expect(adviseYouth(createDay(TODAY, 5), createDay('2027-01-01', 70))).toMatch(
    /75 kicks in seven days/,
  );
});
