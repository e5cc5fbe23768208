import fc from 'fast-check';

import { CHECK_KEYS, EVIDENCE_GAPS } from '../../../schemas/terms';
import { getBand } from '../bands';
import { computeOverallScore, scoreChecks } from '../scoreChecks';
import { TYPICAL_ERRORS } from '../typicalErrors';

const CATEGORY = { level: 'high_school', style: 'soccer' };

const mapChecks = (getValue) => Object.fromEntries(CHECK_KEYS.map((key) => [key, getValue(key)]));
const BANDS = mapChecks((key) => getBand(key, CATEGORY));
const MIDDLES = mapChecks((key) => (BANDS[key].min + BANDS[key].max) / 2);
const EVIDENCE = mapChecks((key) => ({ expectedError: TYPICAL_ERRORS[key], gap: null }));

function scoreKick(values, evidence = {}) {
  return scoreChecks(
    { measured: { ...MIDDLES, ...values }, evidence: { ...EVIDENCE, ...evidence } },
    CATEGORY,
  );
}

function scoreValue(checkKey, value, evidence = {}) {
  const checks = scoreKick(
    { [checkKey]: value },
    { [checkKey]: { ...EVIDENCE[checkKey], ...evidence } },
  );
  return checks[CHECK_KEYS.indexOf(checkKey)];
}

describe.each(CHECK_KEYS)('%s', (checkKey) => {
  const { min, max } = BANDS[checkKey];
  const error = TYPICAL_ERRORS[checkKey];

  test('scores 100 in the middle of its band, 85 at the edges and 0 far outside', () => {
    const scores = [min - 300, min, MIDDLES[checkKey], max].map(
      (value) => scoreValue(checkKey, value).score,
    );
    expect(scores).toEqual([0, 85, 100, 85]);
  });

  test('has a verdict only where it is clear of both edges', () => {
    const values = [min - 2 * error, min - 0.1, min + 0.1, MIDDLES[checkKey], max, max + 2 * error];
    const verdicts = values.map((value) => scoreValue(checkKey, value).verdict);
    expect(verdicts).toEqual(['low', 'unclear', 'unclear', 'within', 'unclear', 'high']);
  });

  test('never gains points further from the middle of its band', () => {
    const distance = fc.double({ min: 0, max: 100, noNaN: true });
    const getScore = (offset) => scoreValue(checkKey, MIDDLES[checkKey] - offset).score;
    fc.assert(
      fc.property(distance, distance, (near, extra) => getScore(near + extra) <= getScore(near)),
      { seed: 1 },
    );
  });
});

test('a larger error withdraws a verdict and leaves the score', () => {
  const value = BANDS.plant_knee_flex.max + 8;
  const { score } = scoreValue('plant_knee_flex', value);

  expect(scoreValue('plant_knee_flex', value, { expectedError: 30 })).toMatchObject({
    score,
    verdict: 'unclear',
    unclearReason: 'near_edge',
  });
});

test.each(EVIDENCE_GAPS)('a check with %s is scored and has no verdict', (gap) => {
  expect(scoreValue('plant_depth', MIDDLES.plant_depth, { gap })).toMatchObject({
    score: 100,
    verdict: 'unclear',
    unclearReason: gap,
  });
});

test.each([-11, -2, 0])('a trunk lean of %d°, as trained kickers have, is on target', (leanDeg) => {
  expect(scoreValue('contact_trunk_lean', leanDeg).verdict).toBe('within');
});

describe('without evidence', () => {
  const value = BANDS.plant_depth.max + 5;
  const [check] = scoreChecks({ measured: { ...MIDDLES, plant_depth: value } }, CATEGORY);

  test('a miss within the error of engine version 1 is unclear', () => {
    expect(check).toMatchObject({ expectedError: 13, verdict: 'unclear' });
  });

  test('a miss costs fewer points', () => {
    expect(check.score).toBeGreaterThan(scoreValue('plant_depth', value).score);
  });
});

test('the overall score is the rounded mean of the check scores', () => {
  const checks = [100, 90, 80, 70, 60, 53].map((score) => ({ score }));

  expect(computeOverallScore(checks)).toBe(76);
});
