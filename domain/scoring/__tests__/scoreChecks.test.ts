import fc from 'fast-check';

import { CHECK_KEYS, type CheckKey } from '../../../schemas/terms';
import { getBand } from '../bands';
import { CHECK_ACCURACY } from '../checkAccuracy';
import { computeOverallScore, scoreChecks } from '../scoreChecks';

const CATEGORY = { level: 'high_school', style: 'soccer' } as const;
const ON_TARGET = Object.fromEntries(CHECK_KEYS.map((key) => [key, getBand(key, CATEGORY).min]));

function scoreValue(checkKey: CheckKey, value: number) {
  return scoreChecks({ ...ON_TARGET, [checkKey]: value }, CATEGORY)[CHECK_KEYS.indexOf(checkKey)];
}

describe.each(CHECK_KEYS)('%s', (checkKey) => {
  const { min, max } = getBand(checkKey, CATEGORY);
  const { tolerance } = CHECK_ACCURACY[checkKey];

  test('loses no points within the tolerance of its band', () => {
    expect(scoreValue(checkKey, min - tolerance)).toMatchObject({
      score: 100,
      deviation: 'within',
    });
    expect(scoreValue(checkKey, max + tolerance)).toMatchObject({
      score: 100,
      deviation: 'within',
    });
  });

  test('loses a point just beyond the tolerance, and names the side', () => {
    const distance = tolerance + 0.05;

    expect(scoreValue(checkKey, min - distance)).toMatchObject({ score: 99, deviation: 'low' });
    expect(scoreValue(checkKey, max + distance)).toMatchObject({ score: 99, deviation: 'high' });
  });

  test('never gains points further from its band', () => {
    const distance = fc.double({ min: 0, max: 200, noNaN: true });
    fc.assert(
      fc.property(distance, distance, (first, extra) => {
        const nearScore = scoreValue(checkKey, min - first).score;
        expect(scoreValue(checkKey, min - first - extra).score).toBeLessThanOrEqual(nearScore);
      }),
      { seed: 1 },
    );
  });

  test('scores 0 far from its band', () => {
    expect(scoreValue(checkKey, min - 300).score).toBe(0);
  });
});

test('the same values score lower against the bands of the other style', () => {
  const checks = scoreChecks(ON_TARGET, { ...CATEGORY, style: 'straight_on' });

  expect(computeOverallScore(checks)).toBeLessThan(100);
});

test('the overall score is the rounded mean of the check scores', () => {
  const checks = [100, 90, 80, 70, 60, 53].map((score) => ({ score }));

  expect(computeOverallScore(checks)).toBe(76);
});
