import { createSampleAnalysis } from '../../../dev/testing/sampleKick';
import { TEST_ANSWERS } from '../../../dev/testing/testAnswers';
import { getBand } from '../../scoring/bands';
import { createKickFeedback, describeUnmeasuredKick } from '../feedback';

const BAND = getBand('plant_depth', TEST_ANSWERS);
const GOOD_FLIGHT = { result: 'good', directionDeg: -2.2 };

function createKick(plantDepth, flight = GOOD_FLIGHT) {
  const analysis = createSampleAnalysis();
  return { ...analysis, measured: { ...analysis.measured, plant_depth: plantDepth }, flight };
}

const SHORT_PLANT = createKick(BAND.min - 20);
const GOOD_PLANT = createKick((BAND.min + BAND.max) / 2);
const getSpeech = (kicks, isLate) => createKickFeedback(kicks, TEST_ANSWERS, isLate).speech;

test('the first fault comes with its instruction', () => {
  expect(getSpeech([SHORT_PLANT])).toMatch(
    /behind the ball\. Your focus: Plant further forward\.$/,
  );
});

test('a later kick gives the result, the direction and the focus', () => {
  expect(getSpeech([SHORT_PLANT, SHORT_PLANT])).toBe(
    'Good. 2 degrees left. Plant was too far behind the ball.',
  );
});

test('an unclear focus is neither praised nor corrected', () => {
  expect(getSpeech([SHORT_PLANT, createKick(BAND.min)])).toBe('Good. 2 degrees left.');
});

test('a fix is announced', () => {
  const kicks = [SHORT_PLANT, SHORT_PLANT, GOOD_PLANT, GOOD_PLANT, GOOD_PLANT];
  expect(getSpeech(kicks)).toBe('Good. 2 degrees left. You’ve fixed your plant.');
});

test('a kick without a flight gets its number and no result', () => {
  expect(getSpeech([GOOD_PLANT, { ...GOOD_PLANT, flight: null }])).toBe('Kick 2.');
});

test('late feedback names its kick', () => {
  expect(getSpeech([GOOD_PLANT], true)).toBe('Kick 1. Good. 2 degrees left.');
});

test('an unmeasured kick names a cause only when moving the phone would help', () => {
  expect(describeUnmeasuredKick('body_not_visible')).toMatch(/^Whole body not visible/);
  expect(describeUnmeasuredKick('no_kick')).not.toMatch(/trim/);
});
