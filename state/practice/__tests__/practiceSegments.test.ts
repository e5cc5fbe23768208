import { LIVE_KICK, startPractice } from './testPractice';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { FaultInjector } from '../../__tests__/support/FaultInjector';
import { createGate, launchApp, waitUntilIdle } from '../../__tests__/support/testApp';

/** Each cut waits for the returned gate. */
function delayCuts({ video }) {
  const gate = createGate();
  const copyClip = video.copyClip.bind(video);
  video.copyClip = (...args) => gate.promise.then(() => copyClip(...args));
  return gate;
}

/** The kick is in segment 1. A recording and the kick that was saved from it are one copy. */
function countKickCopies({ services, listKicks, listRecordings }) {
  const recordingIds = listRecordings()
    .filter(({ videoPath }) => services.fileStore.files.get(videoPath).startsWith('segment 1 '))
    .map(({ id }) => id);
  return new Set([...recordingIds, ...listKicks().map(({ recordingId }) => recordingId)]).size;
}

describe('a kicker who leaves the stance just before a swing is reported', () => {
  async function leaveStance() {
    const app = await startPractice();
    app.engine.liveKicks.push(LIVE_KICK);
    await app.liveCamera.advanceTime(LIVE_KICK.range.endMs);
    app.engine.liveState.isStanding = false;
    return app;
  }

  test('is filmed without a restart until the next kick has landed', async () => {
    const { engine, liveCamera } = await leaveStance();
    await liveCamera.advanceTime(1_200);
    engine.liveKicks.push({ ...LIVE_KICK, range: { startMs: 7_700, endMs: 12_800 } });
    await liveCamera.advanceTime(3_200);
    expect(liveCamera.recordingCount).toBe(1);
  });

  test('and walks on has the swing analysed 2 s later', async () => {
    const app = await leaveStance();
    await app.liveCamera.advanceTime(2_000);
    expect(app.listDoneKicks()).toHaveLength(1);
  });
});

test('a kick is filmed while the previous one is being cut', async () => {
  const app = await startPractice();
  const gate = delayCuts(app);
  await app.strikeKick();
  expect(app.liveCamera.recordingCount).toBe(2);
  await app.strikeKick();

  gate.open();
  await waitUntilIdle();
  expect(app.listDoneKicks()).toHaveLength(2);
});

test('the end of the practice waits for a cut', async () => {
  const app = await startPractice();
  const gate = delayCuts(app);
  await app.strikeKick();
  const practiceEnd = app.endPractice();
  await waitUntilIdle();

  gate.open();
  expect(await practiceEnd).not.toBeNull();
});

test('a cut that fails pauses the practice, and its kick is kept as a recording', async () => {
  const app = await startPractice();
  jest.spyOn(app.video, 'copyClip').mockRejectedValueOnce(new Error('The write failed.'));
  await app.strikeKick();

  expect(app.getPauseReason()).toBe('camera_failed');
  expect(countKickCopies(app)).toBe(1);
});

/** Runs `action` until it crashes at `stepIndex`, and resolves with whether it did. */
async function crashAtStep(injector, stepIndex, action) {
  injector.fault = { type: 'crash_during', stepIndex };
  await action();
  await waitUntilIdle();
  return injector.hasCrashed;
}

async function crashAfterKick(services, stepIndex) {
  const injector = new FaultInjector(services, () => {});
  await startPractice({}, injector.services);
  services.engine.liveKicks.push(LIVE_KICK);
  return crashAtStep(injector, stepIndex, () => services.liveCamera.advanceTime(10_000));
}

async function crashDuringRecovery(services, stepIndex) {
  await crashAfterKick(services, 0);
  const injector = new FaultInjector(services, () => {});
  return crashAtStep(injector, stepIndex, () => void launchApp(injector.services));
}

test.each([
  ['after a kick', crashAfterKick],
  ['of its recovery', crashDuringRecovery],
])('a crash at any step %s leaves exactly one copy of the kick', async (_, crashApp) => {
  const copyCounts = [];
  for (let stepIndex = 0; ; stepIndex += 1) {
    const services = createTestServices();
    if (!(await crashApp(services, stepIndex))) break;
    copyCounts.push(countKickCopies(await launchApp(services)));
  }
  expect(new Set(copyCounts)).toEqual(new Set([1]));
});
