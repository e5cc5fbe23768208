import fc from 'fast-check';

import { FRAME_SIZE } from './drawField';
import { computeDistance } from '../../../utils/geometry';
import { createCamera } from '../createCamera';

const SHIFTS = [
  { tMs: 0, x: 10, y: 0 },
  { tMs: 1000, x: 50, y: 200 },
];

function createTestCamera(rollDeg, shifts) {
  return createCamera({ frameSize: FRAME_SIZE, roll: { rollDeg, rollErrorDeg: 0.4 }, shifts }, 500);
}

test('a horizon that rises to the right, from a clockwise phone, becomes level', () => {
  const camera = createTestCamera(45, []);
  expect(camera.convertToSteady({ x: 460, y: 540 }, 0).y).toBeCloseTo(640);
});

test('a point of the background keeps its position at contact', () => {
  const camera = createTestCamera(0, SHIFTS);
  expect(camera.convertToSteady({ x: 310, y: 450 }, 750)).toEqual({ x: 300, y: 400 });
});

test('convertToVideo inverts convertToSteady', () => {
  const coordinate = fc.integer({ min: 0, max: 1280 });
  const point = fc.record({ x: coordinate, y: coordinate });
  fc.assert(
    fc.property(fc.integer({ min: -20, max: 20 }), point, fc.nat(1500), (rollDeg, input, tMs) => {
      const camera = createTestCamera(rollDeg, SHIFTS);
      const output = camera.convertToVideo(camera.convertToSteady(input, tMs), tMs);
      expect(computeDistance(input, output)).toBeCloseTo(0);
    }),
    { seed: 1 },
  );
});
