import { gradeKick } from '../gradeKick';

test.each([
  [85, ['low'], 'good'],
  [84, [], 'fair'],
  [54, ['low', 'high'], 'poor'],
  [92, ['low', 'high'], 'fair'],
  [95, ['unclear', 'unclear', 'unclear', 'unclear'], 'unclear'],
])('a score of %d with %j and the rest on target is %s', (overallScore, verdicts, expected) => {
  const checks = Array.from({ length: 6 }, (_, index) => ({
    verdict: verdicts[index] ?? 'within',
  }));
  expect(gradeKick({ overallScore, checks })).toBe(expected);
});
