import { createLandmark } from '../../__tests__/scriptedClip';
import { computeJointAngles } from '../jointAngles';

function createBody(kickingAnkleFields) {
  return {
    plant: {
      shoulder: createLandmark(-100, -100),
      hip: createLandmark(0, 0),
      knee: createLandmark(0, 100),
      ankle: createLandmark(0, 200),
    },
    kicking: {
      shoulder: createLandmark(-60, -100),
      hip: createLandmark(40, 0),
      knee: createLandmark(40, 100),
      ankle: createLandmark(140, 100, kickingAnkleFields),
    },
  };
}

test('a straight joint is 180 degrees, and a lean to the left is negative', () => {
  const expected = { plant_knee: 180, kicking_hip: 135, kicking_knee: 90, trunk_lean: -45 };
  expect(computeJointAngles(createBody(), 0)).toEqual(expected);
});

test('trunk lean leaves out the roll of the camera', () => {
  expect(computeJointAngles(createBody(), 5).trunk_lean).toBe(-40);
});

test.each([{ visibility: 0.49 }, { heatmapPeak: 0.2 }])(
  'a joint with %o removes only its own angle',
  (fields) => {
    const angleKeys = Object.keys(computeJointAngles(createBody(fields), 0));
    expect(angleKeys).toEqual(['plant_knee', 'kicking_hip', 'trunk_lean']);
  },
);
