import { buildRecordingRow } from '../recordingViewModel';

const FOUND_KICK = { contactMs: 6_000, range: { startMs: 4_000, endMs: 9_000 } };

test.each([
  ['a trim that missed its only kick', 'no_kick', [FOUND_KICK], false],
  ['a trim without a kick, when the scan found none', 'no_kick', [], true],
  ['a refusal of its only kick', 'body_not_visible', [FOUND_KICK], true],
])('a recording after %s', (_, refusalCode, foundKicks, isFinished) => {
  expect(buildRecordingRow({ refusalCode, foundKicks }, [])).toMatchObject({ isFinished });
});
