import { findRestAdvice } from '../restAdvice';

const TODAY = '2027-01-07';
const createDay = (date, kickCount, attemptCount = 0) => ({
  date,
  kicks: Array(kickCount),
  attempts: Array(attemptCount),
});
const adviseYouth = (...days) => findRestAdvice(days, 'youth', TODAY);

test('a youth is told to stop at 25 kicks in a day, charted ones included', () => {
  expect(adviseYouth(createDay(TODAY, 24))).toBeNull();
  expect(adviseYouth(createDay(TODAY, 20, 5))).toMatch(/^That’s 25 kicks today/);
});

test('a youth is told to stop at 75 kicks in seven days', () => {
  expect(adviseYouth(createDay(TODAY, 5), createDay('2026-12-31', 70))).toBeNull();
  expect(adviseYouth(createDay(TODAY, 5), createDay('2027-01-01', 70))).toMatch(
    /75 kicks in seven days/,
  );
});
