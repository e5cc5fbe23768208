import { canContinue } from '../trackMotion';

function createSample(tMs, x, y, sidePx, rotationRad = 0) {
  return { tMs, region: { center: { x, y }, sidePx, rotationRad } };
}

// The regions of a real field goal, at contact and in the follow-through.
const KICKER_TRACK = [createSample(1400, 235, 445, 335), createSample(1600, 234, 437, 286, 0.1)];

test.each([
  ['the kicker, after a missed frame', true, createSample(2000, 218, 425, 271, 0.1)],
  ['the kneeling holder', false, createSample(1800, 400, 501, 333, -0.9)],
  ['the kneeling holder, after a missed frame', false, createSample(2000, 399, 497, 321, -0.9)],
  ['a teammate who stands a step away', false, createSample(1800, 380, 437, 286)],
])('for %s, canContinue is %s', (_, expected, sample) => {
  expect(canContinue(KICKER_TRACK, sample)).toBe(expected);
});

test('a sprint across the frame continues', () => {
  const samples = [0, 1, 2].map((step) => createSample(200 * step, 170 * step, 400, 300));
  expect(canContinue(samples.slice(0, 1), samples[1])).toBe(true);
  expect(canContinue(samples.slice(0, 2), samples[2])).toBe(true);
});
