import fc from 'fast-check';

import { CHECK_LIMITS } from '../../../domain/scoring/checkLimits';
import { kickMeasurementsSchema } from '../../../schemas/analysis';
import { CHECK_KEYS } from '../../../schemas/terms';
import { listTimesMs } from '../../../utils/timeSeries';
import {
  FRAME_SIZE,
  getKickPose,
  mirrorPose,
  shiftPose,
  TRUE_EVENTS_MS,
} from '../../__tests__/scriptedClip';
import { createSide } from '../../pose/Pose';
import { measureChecks } from '../measureChecks';

/** Where the sample clip's ball touches the ground just before contact, in pixels. */
const BALL_BASE = { x: 397, y: 812 };
const TRUE_PLANT_WIDTH_PERCENT = 44;
const TRUE_FIRST_STEP_TO_CONTACT_MS = 512;
const TRUE_CAMERA_ANGLE_DEG = 16;

/** The exact joints of the sample clip, at 30 fps. */
function createTrueKick(getPose = getKickPose, foot = 'right') {
  const frames = listTimesMs(0, 1800, 1000 / 30).map((tMs, frameIndex) => {
    const { nose, left, right } = getPose(tMs);
    const [plant, kicking] = foot === 'right' ? [left, right] : [right, left];
    return { frameIndex, tMs, nose, plant, kicking };
  });
  return { foot, eventsMs: TRUE_EVENTS_MS, frames, rollErrorDeg: 0.4 };
}

function measureKick(kick = createTrueKick(), base = BALL_BASE) {
  return measureChecks(kick, { base, isMissing: false });
}

/** `getChange(landmark, side, joint, fromContactMs)` gives the fields to replace, if any. */
function changeLandmarks(getChange) {
  const kick = createTrueKick();
  const frames = kick.frames.map((frame) => {
    const changeSide = (side) =>
      createSide((joint) => ({
        ...frame[side][joint],
        ...getChange(frame[side][joint], side, joint, frame.tMs - TRUE_EVENTS_MS.contact),
      }));
    return { ...frame, plant: changeSide('plant'), kicking: changeSide('kicking') };
  });
  return { ...kick, frames };
}

function removeFrames(startMs, endMs) {
  const kick = createTrueKick();
  const isKept = ({ tMs }) =>
    tMs < TRUE_EVENTS_MS.contact + startMs || tMs > TRUE_EVENTS_MS.contact + endMs;
  return { ...kick, frames: kick.frames.filter(isKept) };
}

function measureEffect(checkKey, kick, base = BALL_BASE) {
  return measureKick(kick, base).measured[checkKey] - measureKick().measured[checkKey];
}

function listGaps({ evidence }) {
  return Object.fromEntries(
    Object.entries(evidence).flatMap(([checkKey, { gap }]) => (gap ? [[checkKey, gap]] : [])),
  );
}

describe('values', () => {
  test('a ball further from the camera means a plant further behind it', () => {
    const base = { ...BALL_BASE, y: BALL_BASE.y - 10 };
    expect(measureEffect('plant_depth', createTrueKick(), base)).toBeLessThan(-4);
  });

  test('hips that sink into contact mean more plant-knee flexion', () => {
    const kick = changeLandmarks(
      ({ y }, _, joint, tMs) =>
        ['shoulder', 'hip'].includes(joint) && Math.abs(tMs) < 130 && { y: y + 20 },
    );
    expect(measureEffect('plant_knee_flex', kick)).toBeGreaterThan(8);
  });

  test('shoulders further to the plant side mean more lean', () => {
    const kick = changeLandmarks(
      ({ x }, _, joint, tMs) => joint === 'shoulder' && Math.abs(tMs) < 200 && { x: x - 15 },
    );
    expect(measureEffect('contact_trunk_lean', kick)).toBeGreaterThan(4);
  });

  test.each([
    ['backswing_height', -260, -60],
    ['follow_through_height', 130, 330],
  ])('a kicking foot a tenth of a leg higher adds about 10 to %s', (checkKey, startMs, endMs) => {
    const kick = changeLandmarks(
      ({ y }, side, joint, tMs) =>
        side === 'kicking' &&
        ['ankle', 'foot_index'].includes(joint) &&
        tMs >= startMs &&
        tMs <= endMs && { y: y - 20 },
    );
    expect(Math.abs(measureEffect(checkKey, kick) - 10)).toBeLessThan(4);
  });

  test('a mirrored kick with the other foot gives the same numbers', () => {
    const kick = createTrueKick((tMs) => mirrorPose(getKickPose(tMs)), 'left');
    expect(measureKick(kick, { ...BALL_BASE, x: FRAME_SIZE.width - BALL_BASE.x })).toEqual(
      measureKick(),
    );
  });

  test('a kick elsewhere in the frame gives the same numbers', () => {
    const kick = createTrueKick((tMs) => shiftPose(getKickPose(tMs), -150, 200));
    expect(measureKick(kick, { x: BALL_BASE.x - 150, y: BALL_BASE.y + 200 })).toEqual(
      measureKick(),
    );
  });

  test('any subset of the frames, at any heatmap peak, gives values that the server accepts', () => {
    const indices = fc.subarray([...createTrueKick().frames.keys()], { minLength: 1 });
    const property = fc.property(indices, fc.constantFrom(0, 1), (frameIndices, heatmapPeak) => {
      const kick = changeLandmarks(() => ({ heatmapPeak }));
      const checks = measureKick({
        ...kick,
        frames: frameIndices.map((index) => kick.frames[index]),
      });
      expect(kickMeasurementsSchema.safeParse({ ...kick, ...checks }).error).toBeUndefined();
      for (const checkKey of CHECK_KEYS) {
        expect(checks.measured[checkKey]).toBeGreaterThanOrEqual(CHECK_LIMITS[checkKey].min);
        expect(checks.measured[checkKey]).toBeLessThanOrEqual(CHECK_LIMITS[checkKey].max);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 20 });
  });
});

describe('readouts', () => {
  test.each([
    ['plantWidthPercent', TRUE_PLANT_WIDTH_PERCENT, 5],
    ['firstStepToContactMs', TRUE_FIRST_STEP_TO_CONTACT_MS, 60],
    ['cameraAngleDeg', TRUE_CAMERA_ANGLE_DEG, 8],
  ])('exact joints give the true %s', (readoutKey, expected, maxError) => {
    expect(Math.abs(measureKick().readouts[readoutKey] - expected)).toBeLessThan(maxError);
  });

  test('a kick with no visible ball has no plant width', () => {
    expect(measureKick(createTrueKick(), null).readouts.plantWidthPercent).toBeNull();
  });
});

describe('evidence', () => {
  test('a complete kick has no gap', () => {
    expect(listGaps(measureKick())).toEqual({});
  });

  test('an uncertain roll adds to the error of the lean', () => {
    const { evidence } = measureKick({ ...createTrueKick(), rollErrorDeg: 6 });
    expect(evidence.contact_trunk_lean.expectedError).toBeGreaterThan(6);
  });

  test('a swing with no ball has no evidence for the plant depth', () => {
    const checks = measureChecks(createTrueKick(), { base: null, isMissing: true });
    expect(listGaps(checks)).toEqual({ plant_depth: 'ball_missing' });
  });

  test('frames dropped at contact leave no evidence for any check', () => {
    const gaps = listGaps(measureKick(removeFrames(-60, 60)));
    expect(Object.values(gaps)).toEqual(CHECK_KEYS.map(() => 'frames_missing'));
  });

  test('a clip that ends 200 ms after contact has no evidence for the follow-through', () => {
    expect(listGaps(measureKick(removeFrames(200, Infinity)))).toEqual({
      follow_through_height: 'frames_missing',
    });
  });

  test('slow motion from contact leaves no evidence for the follow-through', () => {
    const kick = createTrueKick((tMs) =>
      getKickPose(tMs - 0.75 * Math.max(0, tMs - TRUE_EVENTS_MS.contact)),
    );
    expect(listGaps(measureKick(kick))).toEqual({ follow_through_height: 'frames_missing' });
  });

  test('a kicking ankle that is never seen leaves no evidence for the two heights', () => {
    const kick = changeLandmarks(
      (_, side, joint) => side === 'kicking' && joint === 'ankle' && { heatmapPeak: 0.2 },
    );
    expect(listGaps(measureKick(kick))).toEqual({
      backswing_height: 'joints_missing',
      follow_through_height: 'joints_missing',
    });
  });

  test('weak peaks of a hidden kicking ankle are no evidence for the follow-through', () => {
    const kick = changeLandmarks(
      (_, side, joint) => side === 'kicking' && joint === 'ankle' && { heatmapPeak: 0.45 },
    );
    expect(listGaps(measureKick(kick))).toEqual({ follow_through_height: 'joints_missing' });
  });

  test('a contact time that falls in the follow-through is unlike the fitted kicks', () => {
    const eventsMs = { ...TRUE_EVENTS_MS, contact: TRUE_EVENTS_MS.contact + 150 };
    const { evidence } = measureKick({ ...createTrueKick(), eventsMs });
    expect(evidence.plant_depth.gap).toBe('unlike_fitted_kicks');
  });

  test('a body stretched to three times its width is unlike the fitted kicks', () => {
    const { evidence } = measureKick(
      changeLandmarks(({ x }) => ({ x: 3 * x })),
      null,
    );
    expect(evidence.contact_trunk_lean.gap).toBe('unlike_fitted_kicks');
  });
});
