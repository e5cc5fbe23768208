import { computeTotals, EMPTY_KICK_SUMMARY, replaceDay } from '../kickSummary';

test('there is no average or best without a done kick', () => {
  expect(computeTotals(EMPTY_KICK_SUMMARY)).toEqual({
    kickCount: 0,
    averageScore: null,
    bestScore: null,
  });
});

test('twenty years of 60 kicks a day stay under a third of Android’s 2 MB entry limit', () => {
  const entries = Array(60).fill({ overallScore: 100, videoByteCount: 25_000_000 });
  const { days } = replaceDay(EMPTY_KICK_SUMMARY, '2027-01-07', entries);

  expect(20 * 365 * JSON.stringify(days).length).toBeLessThan(2_000_000 / 3);
});
