import { mayHoldOtherKicks } from '../trimViewModel';

const range = { startMs: 1_000, endMs: 4_000 };

test.each([
  ['a finished scan found only the selected kick', 'finished', [3_000], 60_000, false],
  ['the scan found another kick', 'finished', [3_000, 20_000], 60_000, true],
  ['most of a long recording is unscanned', 'scanning', [3_000], 60_000, true],
  ['the unscanned rest is too short for a kick', 'scanning', [], 6_000, false],
])('mayHoldOtherKicks when %s', (_title, status, contactTimesMs, durationMs, expected) => {
  const kicks = contactTimesMs.map((contactMs) => ({ contactMs }));
  expect(mayHoldOtherKicks({ status, kicks }, [range], durationMs)).toBe(expected);
});
