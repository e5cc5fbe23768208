import { computeTilt, findMainRotation, measureCamera } from '../tilt';

const repeatTilt = (count, tilt) =>
  Array(count).fill({ rotationDeg: 0, rollDeg: 0, pitchDeg: 0, ...tilt });

test.each([
  ['upright', { x: 0, y: -9.8, z: 0 }, [0, 0, 0]],
  ['with its right edge lowered', { x: 0.5, y: -0.866, z: 0 }, [0, 30, 0]],
  ['leaning back, lens to the sky', { x: 0, y: -0.866, z: 0.5 }, [0, 0, 30]],
  ['turned 60° clockwise', { x: 0.866, y: -0.5, z: 0 }, [90, -30, 0]],
  ['on its left edge', { x: -1, y: 0, z: 0 }, [270, 0, 0]],
  ['upside down', { x: 0, y: 1, z: 0 }, [180, 0, 0]],
])('computeTilt reads a phone %s', (_, gravity, expectedDeg) => {
  const { rotationDeg, rollDeg, pitchDeg } = computeTilt(gravity);
  expect([rotationDeg, rollDeg, pitchDeg]).toEqual(expectedDeg.map((deg) => expect.closeTo(deg)));
});

describe('measureCamera', () => {
  test('ignores the jolt of a tap', () => {
    const tilts = [
      ...repeatTilt(5, { rollDeg: 12 }),
      ...repeatTilt(45, { rollDeg: 3, pitchDeg: 8 }),
    ];
    expect(measureCamera(tilts)).toEqual({ rollDeg: 3, pitchDeg: 8 });
  });

  test('measures nothing when the phone was moved', () => {
    expect(measureCamera([...repeatTilt(20, { rollDeg: 9 }), ...repeatTilt(30)])).toEqual({});
  });

  test('measures nothing from a single reading', () => {
    expect(measureCamera(repeatTilt(1))).toEqual({});
  });
});

test('findMainRotation follows a phone that was propped sideways after the start', () => {
  expect(findMainRotation([...repeatTilt(10), ...repeatTilt(40, { rotationDeg: 270 })])).toBe(270);
});
