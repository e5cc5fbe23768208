import { listTimesMs } from '../../../utils/timeSeries';
import { createViewFrames } from '../../__tests__/createViewFrames';
import { measureFirstStepToContactMs } from '../firstStep';

const TIMES_MS = listTimesMs(-5000, 0, 200);

/** The kicker, `distance` leg lengths along a path across the image. */
function getWalkingJoints(distance) {
  return {
    shoulders: [distance, 1.5],
    hips: [distance, 1],
    plantAnkle: [distance, 0],
    kickingAnkle: [distance + 0.2, 0.3 * Math.sin(4 * distance)],
  };
}

const approachFrom = (startMs) => (tMs) => getWalkingJoints(Math.max(0, tMs - startMs) / 500);

function measureApproach(getParts) {
  return measureFirstStepToContactMs(createViewFrames(TIMES_MS, getParts));
}

test('times the approach of a kicker who starts still', () => {
  expect(Math.abs(measureApproach(approachFrom(-1200)) - 1200)).toBeLessThan(80);
});

test('gives no time when the clip starts during the approach', () => {
  expect(measureApproach(approachFrom(-5000))).toBeNull();
});

test('does not count the steps back from the ball', () => {
  const getBackwardWalkJoints = (tMs) => getWalkingJoints(Math.min(2, (-3000 - tMs) / 500));
  const getParts = (tMs) => (tMs < -3000 ? getBackwardWalkJoints(tMs) : approachFrom(-1200)(tMs));

  expect(measureApproach(getParts)).toBe(measureApproach(approachFrom(-1200)));
});

test('does not take swapped legs for a step', () => {
  const swapped = { plantAnkle: [0.2, 0], kickingAnkle: [0, 0] };
  const getParts = (tMs) => (tMs === -4800 ? swapped : approachFrom(-1200)(tMs));

  expect(measureApproach(getParts)).toBe(measureApproach(approachFrom(-1200)));
});
