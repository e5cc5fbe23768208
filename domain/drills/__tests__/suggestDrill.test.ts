import { createMeasured, TEST_EVIDENCE } from '../../../dev/testing/createTestAnalysis';
import { getBand } from '../../scoring/bands';
import { suggestDrill } from '../suggestDrill';

const CATEGORY = { level: 'high_school', style: 'soccer' };

/** Each check is on target, or outside its band by its signed entry in `excesses`. */
function createKick(excesses = {}, evidence = {}) {
  const measured = createMeasured(100);
  for (const [checkKey, excess] of Object.entries(excesses)) {
    const { min, max } = getBand(checkKey, CATEGORY);
    measured[checkKey] = (excess < 0 ? min : max) + excess;
  }
  return { measured, evidence: { ...TEST_EVIDENCE, ...evidence } };
}

test('there is no suggestion without kicks', () => {
  expect(suggestDrill([], CATEGORY)).toBeNull();
});

test('there is no suggestion when every check is within its band', () => {
  expect(suggestDrill([createKick()], CATEGORY)).toBeNull();
});

test('a repeated fault outranks one larger fault', () => {
  const kicks = [
    createKick({ backswing_height: -9, plant_depth: -16 }),
    createKick({ backswing_height: -9 }),
  ];
  expect(suggestDrill(kicks, CATEGORY)).toEqual({
    checkKey: 'backswing_height',
    drillId: 'heel_to_pocket',
  });
});

test('the drill corrects the side of the band that lost more points', () => {
  const evidence = { plant_knee_flex: { expectedError: 0.5, gap: null } };
  const kicks = [-1, -1, 12].map((excess) => createKick({ plant_knee_flex: excess }, evidence));
  expect(suggestDrill(kicks, CATEGORY).drillId).toBe('firm_plant_leg');
});

test('a check with an evidence gap is skipped even when it is the weakest', () => {
  const evidence = { hip_rotation: { expectedError: 4, gap: 'joints_missing' } };
  const kick = createKick({ hip_rotation: 30, plant_depth: 9 }, evidence);
  expect(suggestDrill([kick], CATEGORY).checkKey).toBe('plant_depth');
});

test('after a change of style, kicks are judged against the new style’s bands', () => {
  expect(suggestDrill([createKick()], { ...CATEGORY, style: 'straight_on' })).not.toBeNull();
});
