import { createBody } from '../../../engine/estimators/kickView';
import { PIXELS_PER_METER } from '../dataset/Dataset';
import { projectMotion } from '../examples/projectMotion';

const HIP_M = [0, 1, 0];

function projectAnkle(ankleM, eyeM) {
  const bodiesM = [createBody((_, joint) => (joint === 'ankle' ? ankleM : HIP_M))];
  return projectMotion({ timesMs: [0], bodiesM }, { eyeM, targetM: HIP_M }).bodies[0].plant.ankle;
}

test('from behind, a meter to the right of and below the hips is right and down in the image', () => {
  const expected = { x: expect.closeTo(PIXELS_PER_METER), y: expect.closeTo(PIXELS_PER_METER) };
  expect(projectAnkle([1, 0, 0], [0, 1, 5])).toEqual(expected);
});

test('from the kicking side, the target is to the right', () => {
  expect(projectAnkle([0, 1, -1], [5, 1, 0]).x).toBeCloseTo(PIXELS_PER_METER);
});
