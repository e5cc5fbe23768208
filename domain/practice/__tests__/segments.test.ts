import { judgeKickerState, shouldEndSegment } from '../segments';

const range = { startMs: 5_000, endMs: 10_000 };
const LIKELY = [{ range, isLikely: true }];
const UNLIKELY = [{ range, isLikely: false }];

test.each([
  ['after the flight of a kick', 10_000, 'standing', LIKELY],
  ['after an unlikely kick once nobody is in view', 10_000, 'absent', UNLIKELY],
  ['6 s after an unlikely kick, while the kicker walks', 16_000, 'walking', UNLIKELY],
  ['10 s after an unlikely kick, while the kicker waits for it', 20_000, 'standing', UNLIKELY],
  ['after 60 s, once the kicker walks', 60_000, 'walking', []],
  ['after 20 s with nobody in view', 20_000, 'absent', []],
  ['after 200 s whatever happens', 200_000, 'kicking', []],
])('a segment ends %s', (_, durationMs, state, kicks) => {
  expect(shouldEndSegment(durationMs, state, kicks)).toBe(true);
});

test.each([
  ['during the next kick', 10_000, 'kicking', LIKELY],
  ['just after what may be the steps back', 12_000, 'walking', UNLIKELY],
  ['in the stance that follows the steps back', 17_000, 'standing', UNLIKELY],
  ['while the kicker takes a minute to set up', 70_000, 'standing', []],
])('a segment goes on %s', (_, durationMs, state, kicks) => {
  expect(shouldEndSegment(durationMs, state, kicks)).toBe(false);
});

test.each([
  ['person_in_view', true, 0, 'standing'],
  ['person_in_view', false, 1_200, 'kicking'],
  ['idle', false, 400, 'kicking'],
  ['kicking', true, 0, 'kicking'],
  ['person_in_view', false, 2_000, 'walking'],
  ['idle', false, 2_000, 'absent'],
])(
  '%s, with isStanding %s, %i ms after a standstill, is %s',
  (activity, isStanding, elapsedMs, expected) => {
    expect(judgeKickerState({ activity, isStanding }, elapsedMs)).toBe(expected);
  },
);
