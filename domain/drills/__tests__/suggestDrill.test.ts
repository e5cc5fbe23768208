import { suggestDrill } from '../suggestDrill';

const MEASURED_BY_SIDE = { low: 0, within: 30, high: 60 };

function createResult(checkKey, score, side, isRoughEstimate = false) {
  return {
    checkKey,
    score,
    measured: MEASURED_BY_SIDE[side],
    band: { min: 20, max: 40 },
    isRoughEstimate,
  };
}

test('there is no suggestion without kicks', () => {
  expect(suggestDrill([], 'soccer')).toBeNull();
});

test('there is no suggestion when every check scores 100', () => {
  expect(suggestDrill([createResult('plant_depth', 100, 'within')], 'soccer')).toBeNull();
});

test('the lowest mean score wins over the lowest single score', () => {
  const results = [
    createResult('plant_depth', 40, 'low'),
    createResult('plant_depth', 100, 'within'),
    createResult('backswing_height', 60, 'low'),
    createResult('backswing_height', 60, 'low'),
  ];
  expect(suggestDrill(results, 'soccer')).toEqual({
    checkKey: 'backswing_height',
    drillId: 'heel_to_pocket',
  });
});

test('the drill corrects the side of the band that lost more points', () => {
  const results = [
    createResult('plant_knee_flex', 95, 'low'),
    createResult('plant_knee_flex', 95, 'low'),
    createResult('plant_knee_flex', 50, 'high'),
  ];
  expect(suggestDrill(results, 'soccer').drillId).toBe('firm_plant_leg');
});

test('a rough estimate is skipped even when it is the weakest check', () => {
  const results = [
    createResult('hip_rotation', 0, 'low', true),
    createResult('plant_depth', 90, 'high'),
  ];
  expect(suggestDrill(results, 'soccer').checkKey).toBe('plant_depth');
});

test('there is no suggestion when only a rough estimate lost points', () => {
  expect(suggestDrill([createResult('hip_rotation', 0, 'low', true)], 'soccer')).toBeNull();
});
