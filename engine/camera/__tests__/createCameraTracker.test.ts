import { drawField, FRAME_SIZE, getFieldLevel } from './drawField';
import { computeDistance } from '../../../utils/geometry';
import { createCameraTracker } from '../createCameraTracker';

async function estimateCamera(frames, measuredCamera) {
  const tracker = createCameraTracker(FRAME_SIZE, measuredCamera);
  for (const [tMs, frame] of frames) await tracker.observeFrame(frame, tMs);
  return tracker.getEstimate();
}

describe('roll', () => {
  test.each([-12, 0, 4.6])('of %d° is read from the posts and the horizon', async (rollDeg) => {
    const { roll } = await estimateCamera([[0, drawField({ rollDeg })]]);
    expect(Math.abs(roll.rollDeg - rollDeg)).toBeLessThan(0.2);
    expect(roll.rollErrorDeg).toBeLessThan(0.5);
  });

  test('ignores the edges of a letterbox', async () => {
    const getLevel = (_, y) => getFieldLevel(0, y);
    const frame = drawField({ rollDeg: 5, getLevel, letterboxPx: 120 });
    const { roll } = await estimateCamera([[0, frame]]);
    expect(roll.rollDeg).toBeCloseTo(5, 0);
  });

  test('is 0 with a large error in a picture without edges', async () => {
    const { roll } = await estimateCamera([[0, drawField({ getLevel: () => 90 })]]);
    expect(roll.rollDeg).toBeCloseTo(0);
    expect(roll.rollErrorDeg).toBeGreaterThan(3);
  });

  test('from the sensor replaces the estimate', async () => {
    const { roll } = await estimateCamera([[0, drawField({ rollDeg: 5 })]], { rollDeg: -1 });
    expect(roll.rollDeg).toBeCloseTo(-1);
  });
});

describe('motion', () => {
  test('accumulates from frame to frame, to within 2 px', async () => {
    const trueShifts = [0, 1, 2, 3].map((step) => ({ x: -37 * step, y: 83 * step }));
    const frames = trueShifts.map((shift, index) => [200 * index, drawField({ shift })]);
    const { shifts } = await estimateCamera(frames, { rollDeg: 0 });
    const errorsPx = trueShifts.map((shift, index) => computeDistance(shift, shifts[index]));
    expect(Math.max(...errorsPx)).toBeLessThan(2);
  });

  test('of a kicker in a patterned shirt is not camera motion', async () => {
    const drawKicker = (centerX) =>
      drawField({
        getLevel: (x, y) =>
          Math.abs(x - centerX) < 110 && Math.abs(y - 100) < 320
            ? 128 + 120 * Math.sin((x - centerX) / 23) * Math.sin(y / 29)
            : getFieldLevel(x, y),
      });
    const frames = [-60, 30].map((centerX, index) => [200 * index, drawKicker(centerX)]);
    const { shifts } = await estimateCamera(frames, { rollDeg: 0 });
    expect(computeDistance(shifts[0], shifts[1])).toBeLessThan(1);
  });

  test('of a shaking phone does not slide along the lines of an open field', async () => {
    const getLevel = (x, y) =>
      120 + 60 * Math.sin(y / 40) + 4 * Math.sin(x / 5 + 3 * Math.sin(y / 7 + x / 61));
    const shift = { x: 5, y: 12 };
    const frames = [
      [0, drawField({ getLevel, rollDeg: 5 })],
      [200, drawField({ getLevel, rollDeg: 5, shift })],
    ];
    const { shifts } = await estimateCamera(frames, { rollDeg: 5 });
    expect(computeDistance(shifts[1], shift)).toBeLessThan(2);
  });

  test('of a pan that is too fast for sparse frames is found in those between them', async () => {
    const frames = [0, 200, 50, 100, 150].map((tMs) => [
      tMs,
      drawField({ shift: { x: -1.5 * tMs, y: 0 } }),
    ]);
    const { shifts } = await estimateCamera(frames, { rollDeg: 0 });
    expect(computeDistance(shifts.at(-1), { x: -300, y: 0 })).toBeLessThan(2);
  });

  test.each([
    [0, 0],
    [60, 1],
  ])('between frames %i px apart, a frame is read %i times', async (x, readCount) => {
    const middleFrame = drawField();
    const frames = [
      [0, drawField()],
      [200, drawField({ shift: { x, y: 0 } })],
      [100, middleFrame],
    ];
    await estimateCamera(frames, { rollDeg: 0 });
    expect(middleFrame.readRegion).toHaveBeenCalledTimes(readCount);
  });
});
