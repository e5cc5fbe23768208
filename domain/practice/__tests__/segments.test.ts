import { shouldEndSegment } from '../segments';

const range = { startMs: 5_000, endMs: 10_000 };
const LIKELY = [{ range, isLikely: true }];
const UNLIKELY = [{ range, isLikely: false }];

test.each([
  ['after the flight of a kick', 10_000, 'person_in_view', LIKELY],
  ['after an unlikely kick once nobody is in view', 10_000, 'idle', UNLIKELY],
  ['6 s after an unlikely kick that no other followed', 16_000, 'person_in_view', UNLIKELY],
  ['after 20 s with nobody in view', 20_000, 'idle', []],
  ['after 200 s whatever happens', 200_000, 'kicking', []],
])('a segment ends %s', (_, durationMs, activity, kicks) => {
  expect(shouldEndSegment(durationMs, activity, kicks)).toBe(true);
});

test.each([
  ['during the next kick', 10_000, 'kicking', LIKELY],
  ['just after what may be the steps back', 12_000, 'person_in_view', UNLIKELY],
  ['while the kicker takes a minute to set up', 70_000, 'person_in_view', []],
])('a segment goes on %s', (_, durationMs, activity, kicks) => {
  expect(shouldEndSegment(durationMs, activity, kicks)).toBe(false);
});
