import fc from 'fast-check';

import {
  createScriptedClip,
  FRAME_SIZE,
  getKickPose,
  mirrorPose,
  shiftPose,
  swapLegs,
  TRUE_EVENTS_MS,
} from './scriptedClip';
import { kickAnalysisSchema } from '../../schemas/analysis';
import { PHASES } from '../../schemas/terms';
import { analyzeClip } from '../analyzeClip';
import { listSparseFrames } from '../kick/framePlan';

function analyzeScript(script, options) {
  const { poseEstimator, frameSource } = createScriptedClip(script);
  return analyzeClip(poseEstimator, frameSource, options);
}

function getErrorMs({ eventsMs }, eventKey, delayMs = 0) {
  return Math.abs(eventsMs[eventKey] - delayMs - TRUE_EVENTS_MS[eventKey]);
}

const BYSTANDER = shiftPose(getKickPose(0), 330, 0);

describe('events', () => {
  test.each([24, 30, 60, 240])('are within 34 ms of the truth at %i fps', async (frameRate) => {
    const analysis = await analyzeScript({ frameRate });
    for (const eventKey of Object.keys(TRUE_EVENTS_MS)) {
      expect(getErrorMs(analysis, eventKey)).toBeLessThan(34);
    }
  });

  test('are found wherever the kick is in a 10 s trim', async () => {
    const property = fc.asyncProperty(fc.integer({ min: -600, max: 8400 }), async (delayMs) => {
      const listPoses = (tMs) => [getKickPose(tMs - delayMs)];
      const analysis = await analyzeScript({ listPoses, durationMs: 10_000 });
      expect(getErrorMs(analysis, 'contact', delayMs)).toBeLessThan(34);
    });
    await fc.assert(property, { seed: 1, numRuns: 8 });
  });

  test('do not change when the model swaps the legs on every other inferred frame', async () => {
    const listPoses = (tMs) => [
      Math.round(tMs * 0.03) % 2 ? swapLegs(getKickPose(tMs)) : getKickPose(tMs),
    ];
    expect((await analyzeScript({ listPoses })).eventsMs).toEqual((await analyzeScript()).eventsMs);
  });

  test('are those of the kicker when a bystander is detected first', async () => {
    const analysis = await analyzeScript({ listPoses: (tMs) => [BYSTANDER, getKickPose(tMs)] });
    expect(getErrorMs(analysis, 'contact')).toBeLessThan(34);
  });

  test('are those of the last kick when a practice swing comes first', async () => {
    const listPoses = (tMs) => [getKickPose(tMs % 3000, { isArmWide: true })];
    const analysis = await analyzeScript({ listPoses, durationMs: 4400 });
    expect(getErrorMs(analysis, 'contact', 3000)).toBeLessThan(34);
  });

  test('are found for a kicker who enters after a bystander', async () => {
    const listPoses = (tMs) => (tMs < 500 ? [BYSTANDER] : [BYSTANDER, getKickPose(tMs - 500)]);
    const analysis = await analyzeScript({ listPoses, durationMs: 2800 });
    expect(getErrorMs(analysis, 'contact', 500)).toBeLessThan(34);
  });
});

describe('foot', () => {
  test('a mirrored clip gives the other foot and the same events', async () => {
    const mirrored = await analyzeScript({ listPoses: (tMs) => [mirrorPose(getKickPose(tMs))] });
    expect(mirrored).toMatchObject({ foot: 'left', eventsMs: (await analyzeScript()).eventsMs });
  });

  test('a mirrored clip with the opposite measured roll gives the same checks', async () => {
    const listPoses = (tMs) => [mirrorPose(getKickPose(tMs))];
    const { measured } = await analyzeScript({ listPoses }, { camera: { rollDeg: -5 } });
    expect(measured).toEqual((await analyzeScript({}, { camera: { rollDeg: 5 } })).measured);
  });

  test('a clip that plainly shows the right foot overrules an expected left foot', async () => {
    expect((await analyzeScript({}, { expectedFoot: 'left' })).foot).toBe('right');
  });
});

describe('frames', () => {
  test('the analysis satisfies the stored schema', async () => {
    expect(kickAnalysisSchema.safeParse(await analyzeScript()).error).toBeUndefined();
  });

  test('every video frame has a pose, and most are marked as interpolated', async () => {
    const { frames } = await analyzeScript({ frameRate: 240, durationMs: 2000 });
    const inferredCount = frames.filter((frame) => !frame.isInterpolated).length;
    expect(frames).toHaveLength(480);
    expect(inferredCount).toBeGreaterThan(20);
    expect(inferredCount).toBeLessThan(50);
  });

  test.each([24, 240])('the six phases follow in order at %i fps', async (frameRate) => {
    const phases = (await analyzeScript({ frameRate })).frames.map((frame) => frame.phase);
    expect(phases.filter((phase, index) => phase !== phases[index - 1])).toEqual(PHASES);
  });

  test('the kicking ankle stays within 2% of the frame height of the truth', async () => {
    for (const { tMs, joints } of (await analyzeScript()).frames) {
      const expectedY = getKickPose(tMs).right.ankle.y / FRAME_SIZE.height;
      expect(Math.abs(joints.right_ankle.y - expectedY)).toBeLessThan(0.02);
    }
  });

  test('a frame before the kicker enters has no confidence and no angles', async () => {
    const listPoses = (tMs) => (tMs < 350 ? [] : [getKickPose(tMs)]);
    const [{ joints, angles }] = (await analyzeScript({ listPoses })).frames;
    expect(Object.values(joints).every((joint) => joint.confidence === 0)).toBe(true);
    expect(angles).toEqual({});
  });
});

describe('a clip that has every timestamp twice', () => {
  function createRepeatedClip(frameRate) {
    const { poseEstimator, frameSource } = createScriptedClip({ frameRate });
    const timestampsMs = frameSource.timestampsMs.flatMap((tMs) => [tMs, tMs]);
    const decodeFrame = (index) => frameSource.decodeFrame(Math.floor(index / 2));
    return { poseEstimator, frameSource: { ...frameSource, timestampsMs, decodeFrame } };
  }

  test('gives an analysis that satisfies the stored schema', async () => {
    const { poseEstimator, frameSource } = createRepeatedClip(30);
    const analysis = await analyzeClip(poseEstimator, frameSource);
    expect(kickAnalysisSchema.safeParse(analysis).error).toBeUndefined();
  });

  test('is sampled once at each time, even at 4 fps', () => {
    const { timestampsMs } = createRepeatedClip(4).frameSource;
    const timesMs = listSparseFrames(timestampsMs).map((index) => timestampsMs[index]);
    expect(timesMs).toEqual([...new Set(timestampsMs)]);
  });
});

test.each([
  ['no one is in frame', 'body_not_visible', () => []],
  [
    'the feet are below the frame',
    'body_not_visible',
    (tMs) => [shiftPose(getKickPose(tMs), 0, 560)],
  ],
  [
    'only a bystander is whole',
    'body_not_visible',
    (tMs) => [BYSTANDER, shiftPose(getKickPose(tMs), 0, 560)],
  ],
  [
    'the kicker is in 60% of the frames',
    'body_not_visible',
    (tMs) => (tMs < 4200 ? [getKickPose(tMs)] : []),
  ],
  ['the person stands still', 'no_kick', () => [getKickPose(0)]],
  ['the kicker stops before the plant', 'no_kick', (tMs) => [getKickPose(Math.min(tMs, 750))]],
  ['the clip ends at contact', 'no_kick', (tMs) => [getKickPose(tMs - 5950)]],
  ['the kick plays at half speed', 'slow_motion', (tMs) => [getKickPose(tMs / 2)]],
  ['the kick plays at quarter speed', 'slow_motion', (tMs) => [getKickPose(tMs / 4)]],
])('when %s, the clip is refused with %s', async (_, code, listPoses) => {
  await expect(analyzeScript({ listPoses, durationMs: 7000 })).rejects.toMatchObject({ code });
});

test('a dark clip in which no one is found is refused as too dark', async () => {
  const analysis = analyzeScript({ listPoses: () => [], skyLevel: 30 });
  await expect(analysis).rejects.toMatchObject({ code: 'too_dark' });
});
