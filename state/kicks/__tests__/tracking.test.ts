import { createGate, installApp, RANGES, TODAY, waitUntilIdle } from './support/testApp';
import { ClipRefusedError } from '../../../domain/clips/clipRefusal';
import { selectRemainingAnalyses } from '../selectors';

test('a tracked kick reaches done with its clip, pose frames and contact thumbnail', async () => {
  const app = await installApp();
  const { kickId } = await app.analyseKick();

  const kick = app.getKicks().kicksById[kickId];
  const { files } = app.services.fileStore;
  expect(kick).toMatchObject({ status: 'done', result: { overallScore: 80 } });
  expect(files.get(kick.videoPath)).toBe('video from 0 to 2000 ms');
  expect(files.get(kick.thumbnailPath)).toBe('720 px at 800 ms');
  expect(await app.getKicks().loadAnalysis(kickId)).toEqual(app.services.engine.analysis);
});

test('a refused clip keeps its recording, uploads nothing and costs no analysis', async () => {
  const app = await installApp();
  app.services.engine.error = new ClipRefusedError('body_not_visible');
  const { recording, ...outcome } = await app.analyseKick();

  expect(outcome).toEqual({ status: 'refused', code: 'body_not_visible' });
  expect([...app.services.fileStore.files.keys()]).toEqual([recording.videoPath]);
  expect(app.services.server.jobsById.size).toBe(0);
  expect(selectRemainingAnalyses(app.getKicks(), TODAY)).toBe(60);
});

test('Cancel keeps the recording and the ranges that are already tracked', async () => {
  const app = await installApp();
  const recording = await app.importRecording();
  const controller = new AbortController();
  const outcomes = await app.trackRanges(recording.id, RANGES, {
    signal: controller.signal,
    onProgress: (rangeIndex) => rangeIndex === 1 && controller.abort(),
  });
  await waitUntilIdle();

  expect(outcomes.map(({ status }) => status)).toEqual(['tracked', 'cancelled', 'cancelled']);
  expect(Object.keys(app.getKicks().kicksById)).toEqual([outcomes[0].kickId]);
  expect(app.getKicks().recordings).toEqual([recording]);
});

test('a recording survives a restart', async () => {
  const app = await installApp();
  app.services.video.clipInfo.durationMs = 3016.6666666666665;
  const recording = await app.importRecording();

  expect((await app.restart()).getKicks().recordings).toEqual([recording]);
});

test('the recording is removed only once its kick has consent', async () => {
  const app = await installApp({ hasConsent: false });
  await app.analyseKick();
  expect(app.getKicks().recordings).toHaveLength(1);

  await app.stores.profile.getState().setUploadConsent(true);
  await waitUntilIdle();
  expect(app.services.fileStore.listFiles('recordings')).toEqual([]);
});

test('confirming the same trim again reuses the kick', async () => {
  const app = await installApp({ hasConsent: false });
  const { kickId, recording } = await app.analyseKick();

  expect(await app.trackRanges(recording.id)).toEqual([{ status: 'tracked', kickId }]);
});

test.each([
  ['replaces an unsent kick when it holds its contact', 500, 1],
  ['keeps an unsent kick that it only overlaps', 1500, 2],
])('a new trim %s', async (_, startMs, expectedKickCount) => {
  const app = await installApp({ hasConsent: false });
  const { recording } = await app.analyseKick();
  await app.trackRanges(recording.id, [{ startMs, endMs: 3500 }]);

  expect(app.getKicks().unfinishedKicks).toHaveLength(expectedKickCount);
});

test('a clip that shows the other foot is not sent until the user chooses', async () => {
  const app = await installApp();
  app.services.engine.observedFoot = 'left';
  const { kickId } = await app.analyseKick();
  expect(app.getActivities()).toEqual(['needs_foot']);

  await app.getKicks().confirmFoot(kickId, 'right');
  await waitUntilIdle();
  expect(app.getKicks().recentDoneKicks[0].measurements.foot).toBe('right');
  expect((await app.getKicks().loadAnalysis(kickId)).foot).toBe('left');
});

test('Retry tracks a kick that failed before it had pose data', async () => {
  const app = await installApp();
  app.services.engine.error = new Error('Out of memory.');
  const { kickId } = await app.analyseKick();
  expect(app.getErrorCodes()).toEqual(['tracking_failed']);

  app.services.engine.error = null;
  await app.getKicks().retryKick(kickId);
  await waitUntilIdle();
  expect(app.getKicks().kicksById[kickId].status).toBe('done');
});

test('Retry rejects with the refusal when the clip is then refused', async () => {
  const app = await installApp();
  app.services.engine.error = new Error('Out of memory.');
  const { kickId } = await app.analyseKick();

  app.services.engine.error = new ClipRefusedError('no_kick');
  await expect(app.getKicks().retryKick(kickId)).rejects.toMatchObject({ code: 'no_kick' });
});

test('a full disk is named as the cause of a failure', async () => {
  const app = await installApp();
  app.services.fileStore.isFull = true;
  await app.analyseKick();

  expect(app.getErrorCodes()).toEqual(['storage_full']);
});

test('a decoder error after time in the background is a failure and not a refusal', async () => {
  const app = await installApp();
  const { engine, clock } = app.services;
  const gate = createGate();
  engine.gate = gate.promise;
  const analysis = app.analyseKick();
  await waitUntilIdle();

  clock.setNow(clock.getNow());
  engine.error = new ClipRefusedError('undecodable');
  gate.open();
  expect((await analysis).status).toBe('failed');
});

test('deleting a kick stops its tracking and leaves none of its files', async () => {
  const app = await installApp();
  app.services.engine.gate = createGate().promise;
  const analysis = app.analyseKick();
  await waitUntilIdle();

  await app.getKicks().deleteKick(app.getKicks().unfinishedKicks[0].kick.id);
  expect((await analysis).status).toBe('cancelled');
  expect(app.services.fileStore.listFiles('kicks')).toEqual([]);
});
