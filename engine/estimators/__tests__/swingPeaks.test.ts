import { listTimesMs } from '../../../utils/timeSeries';
import { createViewFrames } from '../../__tests__/createViewFrames';
import { BACKSWING, estimateSwingPeak, FOLLOW_THROUGH } from '../swingPeaks';

const TIMES_MS = listTimesMs(-330, 500, 33);

function estimateSwing({
  peakHeight,
  peakMs = 210,
  hiddenAbove = Infinity,
  guess = [],
  phase = FOLLOW_THROUGH,
}) {
  const frames = createViewFrames(TIMES_MS, (tMs) => {
    const height = peakHeight * Math.sin((Math.PI / 2) * Math.min(2, Math.abs(tMs) / peakMs)) ** 2;
    return { kickingAnkle: height > hiddenAbove ? guess : [0.3, height] };
  });
  return estimateSwingPeak(frames, phase).height;
}

test.each([
  [0.3, 110],
  [1, 210],
  [1.8, 280],
])('returns a visible peak of %f leg lengths at %i ms', (peakHeight, peakMs) => {
  expect(Math.abs(estimateSwing({ peakHeight, peakMs }) - peakHeight)).toBeLessThan(0.06);
});

test.each([
  ['guesses low, without confidence', [0.2, 0.4, 0.1]],
  ['draws it on the plant leg, with confidence', [0.01, 0.02, 0.77]],
])('infers a hidden peak when the pose model %s', (_, guess) => {
  const height = estimateSwing({ peakHeight: 1.4, hiddenAbove: 1, guess });

  expect(Math.abs(height - 1.4)).toBeLessThan(0.15);
});

test('infers a hidden peak of the backswing', () => {
  const swing = { peakHeight: 0.9, peakMs: 120, hiddenAbove: 0.75, guess: [0.2, 0.3, 0.1] };

  expect(Math.abs(estimateSwing({ ...swing, phase: BACKSWING }) - 0.9)).toBeLessThan(0.15);
});
