import { createScriptedClip, getKickPose, TRUE_EVENTS_MS } from './scriptedClip';
import { CancelledError } from '../../utils/cancellation';
import { selectBetween } from '../../utils/timeSeries';
import { analyzeClip } from '../analyzeClip';
import { listSparseFrames } from '../kick/framePlan';

// The ball reads an uncounted clip: it has a frame budget of its own, which its own tests hold.
jest.mock('../ball/followBall', () => {
  const { followBall } = jest.requireActual('../ball/followBall');
  return {
    followBall(kick, camera, _, options) {
      const { frameSource } = jest.requireActual('./scriptedClip').createScriptedClip();
      return followBall(kick, camera, frameSource, options);
    },
  };
});

/** The approach, over and over: candidates that fail, and fast legs in every gap. */
function listBusyPoses(tMs) {
  return [getKickPose(tMs < 1700 ? tMs : 950 - Math.abs((tMs % 700) - 350))];
}

test.each([
  [3000, 24, 50],
  [3000, 240, 50],
  [10_000, 24, 100],
  [10_000, 240, 100],
])('a trim of %i ms at %i fps decodes at most %i frames', async (durationMs, frameRate, limit) => {
  const { poseEstimator, frameSource, counts } = createScriptedClip({
    listPoses: listBusyPoses,
    durationMs,
    frameRate,
  });
  await analyzeClip(poseEstimator, frameSource);
  expect(counts.decoded).toBeLessThanOrEqual(limit);
});

test('a straight-on kicker who stands still costs no frame beyond the sparse pass', async () => {
  const { poseEstimator, frameSource, counts } = createScriptedClip({
    listPoses: () => [getKickPose(1800)],
  });
  const analysis = analyzeClip(poseEstimator, frameSource, { style: 'straight_on' });
  await expect(analysis).rejects.toMatchObject({ code: 'no_kick' });
  expect(counts.decoded).toBe(listSparseFrames(frameSource.timestampsMs).length);
});

test('the flight of a proposed trim is inferred on every second sparse frame', async () => {
  const { poseEstimator, frameSource } = createScriptedClip({
    durationMs: TRUE_EVENTS_MS.contact + 3000,
  });
  const { frames } = await analyzeClip(poseEstimator, frameSource);
  const inferredFrames = frames.filter(({ isInterpolated }) => !isInterpolated);
  expect(selectBetween(inferredFrames, 2100, 3700)).toHaveLength(4);
});

test.each([2000, 10_000])('at most two frames are alive in a trim of %i ms', async (durationMs) => {
  const { poseEstimator, frameSource, counts } = createScriptedClip({ durationMs });
  await analyzeClip(poseEstimator, frameSource);
  expect(counts).toMatchObject({ maxAlive: 2, alive: 0 });
});

test('progress rises in small steps to 1', async () => {
  const { poseEstimator, frameSource } = createScriptedClip();
  const fractions = [0];
  await analyzeClip(poseEstimator, frameSource, {
    onProgress: (fraction) => fractions.push(fraction),
  });
  const steps = fractions.slice(1).map((fraction, index) => fraction - fractions[index]);
  expect(Math.min(...steps)).toBeGreaterThan(0);
  expect(Math.max(...steps)).toBeLessThan(0.25);
  expect(fractions.at(-1)).toBe(1);
});

test('a timer can cancel the analysis, even if decoding and inference never wait', async () => {
  const { poseEstimator, frameSource, counts } = createScriptedClip();
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);
  const analysis = analyzeClip(poseEstimator, frameSource, { signal: controller.signal });
  await expect(analysis).rejects.toThrow(CancelledError);
  expect(counts).toMatchObject({ decoded: 2, alive: 0 });
});

test('a failed inference releases the frame and the one decoded ahead', async () => {
  const { frameSource, counts } = createScriptedClip();
  const poseEstimator = () => ({ detectPeople: () => Promise.reject(new Error('No memory')) });
  await expect(analyzeClip(poseEstimator, frameSource)).rejects.toThrow('No memory');
  expect(counts).toMatchObject({ decoded: 2, alive: 0 });
});

test('a frame that fails while it is decoded ahead rejects the analysis', async () => {
  const { poseEstimator, frameSource } = createScriptedClip();
  const decodeFrame = (index) =>
    index > 30 ? Promise.reject(new Error('Damaged frame')) : frameSource.decodeFrame(index);
  await expect(analyzeClip(poseEstimator, { ...frameSource, decodeFrame })).rejects.toThrow(
    'Damaged frame',
  );
});
