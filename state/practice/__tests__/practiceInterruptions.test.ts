import { LIVE_KICK, SPOT, startPractice } from './testPractice';
import { ClipRefusedError } from '../../../domain/clips/clipRefusal';
import { waitUntilIdle } from '../../__tests__/support/testApp';

/** The ball is still in the air, so detection has not reported the kick. */
async function startPracticeInFlight() {
  const app = await startPractice();
  app.engine.liveKicks.push(LIVE_KICK);
  await app.liveCamera.advanceTime(LIVE_KICK.contactMs + 1_000);
  return app;
}

test.each(['background', 'camera_in_use', 'heat', 'camera_failed'])(
  'a pause for %s keeps the kick of the unfinished segment',
  async (reason) => {
    const app = await startPracticeInFlight();
    app.pausePractice(reason);
    await waitUntilIdle();
    expect(app.getPauseReason()).toBe(reason);
    expect(app.listDoneKicks()).toHaveLength(1);
  },
);

test('the end of the practice keeps the kick of the unfinished segment', async () => {
  const app = await startPracticeInFlight();
  const practiceId = await app.endPractice();
  await waitUntilIdle();
  expect(app.listDoneKicks()).toMatchObject([{ practiceId }]);
});

test('turning the phone starts a new segment', async () => {
  const { liveCamera } = await startPracticeInFlight();
  liveCamera.frameSize = { width: 1280, height: 720 };
  await liveCamera.advanceTime(1_000);
  expect(liveCamera).toMatchObject({ recordingCount: 2, unreleasedFrameCount: 0 });
});

test('the same practice goes on when the camera returns', async () => {
  const app = await startPracticeInFlight();
  app.pausePractice('heat');
  app.connectCamera(app.liveCamera);
  await waitUntilIdle();
  await app.strikeKick();
  const practiceId = await app.endPractice();
  expect(app.listDoneKicks()).toMatchObject([{ practiceId }, { practiceId }]);
});

test('the kicker hears that the phone has cooled', async () => {
  const app = await startPractice();
  app.pausePractice('heat');
  app.connectCamera(app.liveCamera);
  expect(app.speaker.spokenTexts.at(-1)).toBe('Practice resumed.');
});

test('the failure that an interruption causes does not replace its reason', async () => {
  const app = await startPractice();
  app.pausePractice('heat');
  app.pausePractice('camera_failed');
  expect(app.speaker.spokenTexts).toEqual(['Practice paused. The phone is too hot.']);
});

test('a practice pauses while there is still room to save its last kick', async () => {
  const app = await startPractice();
  jest.spyOn(app.fileStore, 'getFreeByteCount').mockResolvedValue(400_000_000);
  await app.strikeKick();
  expect(app.getPauseReason()).toBe('storage_full');
  expect(app.listDoneKicks()).toHaveLength(1);
});

test('a segment that a full disk leaves uncut is saved at the next launch', async () => {
  const app = await startPracticeInFlight();
  app.fileStore.isFull = true;
  await app.liveCamera.advanceTime(3_000);
  expect(app.getPauseReason()).toBe('storage_full');
  app.fileStore.isFull = false;
  expect((await app.restart()).listRecordings()).toHaveLength(1);
});

test('a segment in which detection fails is kept as a recording', async () => {
  const app = await startPracticeInFlight();
  app.engine.liveError = new Error('The inference failed.');
  await app.liveCamera.advanceTime(200);
  expect(app.getPauseReason()).toBe('camera_failed');
  expect(app.listRecordings()).toHaveLength(1);
});

describe('after a crash', () => {
  test('the end of the unfinished segment is a recording of the practice, on its own date', async () => {
    const app = await startPracticeInFlight();
    app.video.clipInfo.durationMs = 150_000;
    app.clock.setNow(new Date('2027-01-09T08:00'));
    const [recording] = (await app.restart()).listRecordings();
    expect(recording).toMatchObject({
      practiceId: expect.any(String),
      spot: SPOT,
      localDate: '2027-01-07',
    });
    expect([...app.fileStore.files.values()]).toEqual(['segment 1 from 130000 to 150000 ms']);
  });

  test('a segment whose record is damaged is still saved', async () => {
    const app = await startPracticeInFlight();
    const [segmentId] = await app.fileStore.listDirectory('segments');
    await app.fileStore.writeText(`segments/${segmentId}/filming.json`, '');
    expect((await app.restart()).listRecordings()).toHaveLength(1);
  });

  test('a segment that cannot be read is removed', async () => {
    const app = await startPracticeInFlight();
    app.video.error = new ClipRefusedError('damaged_file');
    await app.restart();
    expect(app.listTemporaryPaths()).toEqual([]);
  });
});
