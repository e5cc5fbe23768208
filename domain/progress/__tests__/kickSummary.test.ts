import { computeTotals, EMPTY_KICK_SUMMARY } from '../kickSummary';

test('there is no average or best without a done kick', () => {
  expect(computeTotals(EMPTY_KICK_SUMMARY)).toEqual({
    kickCount: 0,
    averageScore: null,
    bestScore: null,
  });
});
