import fc from 'fast-check';

import { findNearestIndex, listTimesMs, selectBetween } from '../../../utils/timeSeries';
import {
  createScriptedClip,
  FRAME_SIZE,
  getKickPose,
  shiftPose,
  TRUE_EVENTS_MS,
} from '../../__tests__/scriptedClip';
import { createSide } from '../../pose/Pose';
import { createLiveDetector } from '../createLiveDetector';

const PERIOD_MS = 8130;
const STANCE_MS = 3000;
const CONTACT_MS = STANCE_MS + TRUE_EVENTS_MS.contact;

function listPracticePoses(tMs) {
  return [getKickPose((tMs % PERIOD_MS) - STANCE_MS)];
}

/** A white dot for each joint, so that the picture changes when a pose does. */
function drawPoses(poses, { width, height }) {
  const pixels = new Uint8Array(4 * width * height);
  const scale = height / FRAME_SIZE.height;
  for (const { x, y } of poses.flatMap(({ left, right }) => [left, right].flatMap(Object.values))) {
    const index = Math.round(y * scale) * width + Math.round(x * scale);
    pixels.fill(255, 4 * index, 4 * (index + 2));
  }
  return { width, height, pixels, channelOrder: 'RGBA' };
}

async function playFrames(timesMs, listPoses = listPracticePoses, style = 'soccer') {
  const clip = createScriptedClip({ listPoses, durationMs: timesMs.at(-1) + 1 });
  const modelCallTimesMs = [];
  let currentMs;
  const countCalls = (method) => (region) => {
    modelCallTimesMs.push(currentMs);
    return method(region);
  };
  const estimator = (frame) => {
    const { detectPeople, estimatePose } = clip.poseEstimator(frame);
    return { detectPeople: countCalls(detectPeople), estimatePose: countCalls(estimatePose) };
  };
  const detector = createLiveDetector({ lite: estimator, full: estimator }, FRAME_SIZE, style);

  const updates = [];
  for (currentMs of timesMs) {
    const frame = await clip.frameSource.decodeFrame(
      findNearestIndex(clip.frameSource.timestampsMs, currentMs),
    );
    const readRegion = async (_, size) => drawPoses(frame.poses, size);
    updates.push({
      tMs: currentMs,
      ...(await detector.processFrame({ ...frame, readRegion }, currentMs)),
    });
  }
  const kicks = [...updates.flatMap((update) => update.kicks), ...(await detector.finish())];
  return { kicks, updates, modelCallTimesMs, counts: clip.counts };
}

test('each kick is reported once, at any frame rate from 3 to 5 a second', async () => {
  const intervals = fc.array(fc.integer({ min: 190, max: 340 }), {
    minLength: 125,
    maxLength: 125,
  });
  const property = fc.asyncProperty(intervals, async (intervalsMs) => {
    let tMs = 0;
    const timesMs = intervalsMs.map((intervalMs) => (tMs += intervalMs));
    const { kicks } = await playFrames(timesMs.filter((timeMs) => timeMs < 3 * PERIOD_MS));
    const errorsMs = kicks.map(({ contactMs }, index) =>
      Math.abs(contactMs - index * PERIOD_MS - CONTACT_MS),
    );
    expect(errorsMs).toHaveLength(3);
    expect(Math.max(...errorsMs)).toBeLessThan(250);
  });
  await fc.assert(property, { seed: 1, numRuns: 10, endOnFailure: true });
});

describe('a kick between two rests', () => {
  let result;
  beforeAll(async () => {
    result = await playFrames(listTimesMs(0, 8000, 200));
  });

  test('is reported within half a second of the end of its flight', () => {
    const { tMs, kicks } = result.updates.find((update) => update.kicks.length > 0);
    expect(kicks[0].range.endMs - kicks[0].contactMs).toBe(3000);
    expect(tMs - kicks[0].range.endMs).toBeLessThan(500);
  });

  test('counts as kicking from the plant until it is reported', () => {
    const kickingTimesMs = result.updates
      .filter(({ activity }) => activity === 'kicking')
      .map(({ tMs }) => tMs);
    expect(kickingTimesMs).toEqual(expect.arrayContaining(listTimesMs(4000, 6400, 200)));
    expect(Math.min(...kickingTimesMs)).toBeGreaterThan(STANCE_MS);
    expect(result.updates.at(-1).activity).toBe('person_in_view');
  });

  test('costs no model call while the kicker stands still', () => {
    const isResting = (tMs) => (tMs > 0 && tMs < STANCE_MS) || tMs > 5600;
    expect(result.modelCallTimesMs.filter(isResting)).toEqual([]);
  });

  test('counts as standing until the first step', () => {
    const listStates = (startMs, endMs) =>
      selectBetween(result.updates, startMs, endMs).map(({ isStanding }) => isStanding);
    expect(new Set(listStates(400, STANCE_MS))).toEqual(new Set([true]));
    expect(new Set(listStates(STANCE_MS + 600, CONTACT_MS))).toEqual(new Set([false]));
  });

  test('holds two frames at most, and releases all', () => {
    expect(result.counts).toMatchObject({ maxAlive: 2, alive: 0 });
  });
});

describe('a walker', () => {
  const JOINT_YS = { shoulder: 540, elbow: 590, wrist: 640, hip: 640, knee: 730, ankle: 820 };
  const timesMs = listTimesMs(0, 6000, 200);

  /** Upright, with a stride that lifts each side in turn. */
  function createWalkingPose(tMs, x, trunkWidthPx, limbSpanPx = trunkWidthPx) {
    const createWalkingSide = (sign) =>
      createSide((joint) => ({
        x: x + (sign * (['shoulder', 'hip'].includes(joint) ? trunkWidthPx : limbSpanPx)) / 2,
        y: (JOINT_YS[joint] ?? 830) + sign * 0.07 * ((tMs % 800) - 300),
        visibility: 1,
        heatmapPeak: 1,
      }));
    const [left, right] = [-1, 1].map(createWalkingSide);
    return { nose: { ...left.shoulder, x, y: 500 }, left, right };
  }

  const listRecedingPoses = (tMs) => [createWalkingPose(tMs, 360, 70)];
  const listCrossingPoses = (tMs) => [createWalkingPose(tMs, 0.28 * tMs, 10, 120)];

  test.each(['soccer', 'straight_on'])('is inferred once a second at most (%s)', async (style) => {
    const { modelCallTimesMs } = await playFrames(timesMs, listRecedingPoses, style);
    expect(modelCallTimesMs.filter((tMs) => tMs > 0).length).toBeLessThanOrEqual(6);
  });

  test('is followed without the model once they have walked 2 m sideways', async () => {
    const { modelCallTimesMs } = await playFrames(listTimesMs(0, 2400, 200), listCrossingPoses);
    expect(modelCallTimesMs.filter((tMs) => tMs > 1600)).toEqual([]);
  });

  test('never counts as kicking in profile', async () => {
    const { updates } = await playFrames(listTimesMs(0, 2400, 200), listCrossingPoses);
    expect(updates.map(({ activity }) => activity)).not.toContain('kicking');
  });

  test('never counts as standing', async () => {
    const { updates } = await playFrames(timesMs, listRecedingPoses);
    expect(updates.filter(({ isStanding }) => isStanding)).toEqual([]);
  });

  test('is inferred where they stop', async () => {
    const listPoses = (tMs) => listRecedingPoses(Math.min(tMs, 400));
    const { modelCallTimesMs } = await playFrames(timesMs, listPoses);
    expect(modelCallTimesMs.filter((tMs) => tMs > 0)).toEqual([600]);
  });
});

test('finish reports a kick whose flight was cut short', async () => {
  const { kicks } = await playFrames(listTimesMs(0, 5000, 200));
  expect(kicks).toMatchObject([{ range: { endMs: 5000 } }]);
});

test('an empty field is idle, and is searched only once', async () => {
  const { updates, modelCallTimesMs } = await playFrames(listTimesMs(0, 5000, 200), () => []);
  expect(updates.at(-1)).toMatchObject({ activity: 'idle', framing: 'nobody' });
  expect(new Set(modelCallTimesMs)).toEqual(new Set([0]));
});

test('a kicker who stands still is found again after a gap in the frames', async () => {
  const { updates } = await playFrames([0, 200, 400, 2000], () => [getKickPose(0)]);
  expect(updates.at(-1).framing).toBe('whole_body');
});

test.each([
  ['off_left', ({ nose }) => [-nose.x, 0]],
  ['off_right', ({ nose }) => [FRAME_SIZE.width - nose.x, 0]],
  ['head_cut_off', ({ nose }) => [0, -nose.y]],
  ['feet_cut_off', ({ left }) => [0, FRAME_SIZE.height - left.knee.y]],
])('framing is %s for a kicker at that edge', async (framing, getOffset) => {
  const pose = getKickPose(0);
  const { updates } = await playFrames([0], () => [shiftPose(pose, ...getOffset(pose))]);
  expect(updates[0].framing).toBe(framing);
});
