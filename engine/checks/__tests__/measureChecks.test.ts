import fc from 'fast-check';

import { createPaintedSource, createTrueKick, GRASS, paintFootball } from './testScene';
import truth from '../../../dev/clips/right_foot_kick.truth.json';
import { kickMeasurementsSchema } from '../../../schemas/analysis';
import { getKickPose, mirrorPose, shiftPose } from '../../__tests__/scriptedClip';
import { createSide } from '../../pose/Pose';
import { measureChecks } from '../measureChecks';

const TRUE_PLANT_WIDTH_PERCENT = 44;
const TRUE_FIRST_STEP_TO_CONTACT_MS = 512;
const TRUE_CAMERA_ANGLE_DEG = 16;

function measureKick(kick = createTrueKick(), getColor = paintFootball) {
  return measureChecks(kick, createPaintedSource(getColor).frameSource);
}

/** How much a check changes when some joints of the sample kick move by `offset` pixels. */
async function measureEffect(checkKey, jointsBySide, [offsetX, offsetY], startMs, endMs) {
  const kick = createTrueKick((tMs) => {
    const pose = getKickPose(tMs);
    const moved = shiftPose(pose, offsetX, offsetY);
    const fromContactMs = tMs - truth.eventsMs.contact;
    if (fromContactMs < startMs || fromContactMs > endMs) return pose;
    const moveSide = (side) =>
      createSide((joint) => (jointsBySide[side]?.includes(joint) ? moved : pose)[side][joint]);
    return { ...pose, left: moveSide('left'), right: moveSide('right') };
  });
  return (await measureKick(kick)).measured[checkKey] - (await measureKick()).measured[checkKey];
}

test('a ball further from the camera means a plant further behind it', async () => {
  const getColor = (x, y, isBefore) => paintFootball(x, y + 10, isBefore);
  const { measured } = await measureKick(createTrueKick(), getColor);

  expect(measured.plant_depth).toBeLessThan((await measureKick()).measured.plant_depth - 8);
});

test('a trunk that sinks into contact means more plant-knee flexion', async () => {
  const trunk = { left: ['shoulder', 'hip'], right: ['shoulder', 'hip'] };

  expect(await measureEffect('plant_knee_flex', trunk, [0, 12], -80, 80)).toBeGreaterThan(8);
});

test('a plant knee that turns further toward the target means more hip rotation', async () => {
  expect(
    await measureEffect('hip_rotation', { left: ['knee'] }, [12, 0], -200, -40),
  ).toBeGreaterThan(3);
});

test('shoulders further to the plant side mean more lean', async () => {
  const shoulders = { left: ['shoulder'], right: ['shoulder'] };

  expect(await measureEffect('contact_trunk_lean', shoulders, [-15, 0], -200, 200)).toBeGreaterThan(
    4,
  );
});

test.each([
  ['backswing_height', -260, -60],
  ['follow_through_height', 130, 330],
])(
  'a kicking ankle a tenth of a leg higher adds about 10 to %s',
  async (checkKey, startMs, endMs) => {
    const effect = await measureEffect(checkKey, { right: ['ankle'] }, [0, -20], startMs, endMs);

    expect(Math.abs(effect - 10)).toBeLessThan(4);
  },
);

test('exact joints give the true readouts', async () => {
  const { plantWidthPercent, firstStepToContactMs } = (await measureKick()).readouts;

  expect(Math.abs(plantWidthPercent - TRUE_PLANT_WIDTH_PERCENT)).toBeLessThan(5);
  expect(Math.abs(firstStepToContactMs - TRUE_FIRST_STEP_TO_CONTACT_MS)).toBeLessThan(60);
});

test('exact joints give the camera’s angle from the line of the kick', async () => {
  const { cameraAngleDeg } = (await measureKick()).readouts;

  expect(Math.abs(cameraAngleDeg - TRUE_CAMERA_ANGLE_DEG)).toBeLessThan(8);
});

test('a mirrored kick with the other foot gives the same numbers', async () => {
  const kick = createTrueKick((tMs) => mirrorPose(getKickPose(tMs)), 'left');
  const getColor = (x, y, isBefore) => paintFootball(truth.width - x, y, isBefore);

  expect(await measureKick(kick, getColor)).toEqual(await measureKick());
});

test('a kick elsewhere in the frame gives the same numbers', async () => {
  const kick = createTrueKick((tMs) => shiftPose(getKickPose(tMs), -150, 200));
  const getColor = (x, y, isBefore) => paintFootball(x + 150, y - 200, isBefore);

  expect(await measureKick(kick, getColor)).toEqual(await measureKick());
});

test('a kick with no visible ball has no plant width', async () => {
  expect((await measureKick(createTrueKick(), () => GRASS)).readouts.plantWidthPercent).toBeNull();
});

test('any subset of the frames, at any heatmap peak, gives values that can be stored', async () => {
  const kick = createTrueKick();
  const subsets = fc.subarray(kick.frames, { minLength: 1 });
  const property = fc.asyncProperty(subsets, fc.constantFrom(0, 1), async (subset, heatmapPeak) => {
    const setPeaks = (side) => createSide((joint) => ({ ...side[joint], heatmapPeak }));
    const frames = subset.map((frame) => ({
      ...frame,
      plant: setPeaks(frame.plant),
      kicking: setPeaks(frame.kicking),
    }));
    const measurements = { ...kick, ...(await measureKick({ ...kick, frames })) };
    expect(kickMeasurementsSchema.safeParse(measurements).error).toBeUndefined();
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});
