import { ClipRefusedError } from '../../../domain/clips/clipRefusal';
import { getKickPath, readPoseFile } from '../../../repositories/kickFiles';
import {
  createGate,
  installApp,
  RANGES,
  scriptKicks,
  waitUntilIdle,
} from '../../__tests__/support/testApp';

test('a tracked kick reaches done with its clip, pose frames and contact thumbnail', async () => {
  const app = await installApp();
  const { kickId } = await app.analyzeKick();

  const kick = app.getKick(kickId);
  const { files } = app.services.fileStore;
  expect(kick).toMatchObject({ status: 'done', scores: { overallScore: 80 } });
  expect(files.get(getKickPath(kickId, 'video'))).toBe('video from 0 to 2000 ms');
  expect(files.get(getKickPath(kickId, 'thumbnail'))).toBe('720 px at 800 ms');
  expect((await readPoseFile(app.services.fileStore, kickId)).frames).toHaveLength(6);
});

test('a refused clip keeps its recording, uploads nothing and costs no analysis', async () => {
  const app = await installApp();
  app.services.engine.error = new ClipRefusedError('body_not_visible');
  const { recording, ...result } = await app.analyzeKick();

  expect(result).toEqual({ status: 'refused', code: 'body_not_visible' });
  expect([...app.services.fileStore.files.keys()]).toEqual([recording.videoPath]);
  expect(app.services.server.jobsById.size).toBe(0);
  expect(app.countAnalysesLeft()).toBe(60);
});

test('Retry tracks a kick that failed before it had pose data', async () => {
  const app = await installApp();
  app.services.engine.error = new Error('Out of memory.');
  const { kickId } = await app.analyzeKick();
  expect(app.getErrorCodes()).toEqual(['tracking_failed']);

  app.services.engine.error = null;
  await app.retryKick(kickId);
  await waitUntilIdle();
  expect(app.getKick(kickId).status).toBe('done');
});

test('Retry names the refusal when the clip is then refused', async () => {
  const app = await installApp();
  app.services.engine.error = new Error('Out of memory.');
  const { kickId } = await app.analyzeKick();

  app.services.engine.error = new ClipRefusedError('no_kick');
  expect(await app.retryKick(kickId)).toMatchObject({ code: 'no_kick' });
});

test('a decoder error after time in the background is a failure and not a refusal', async () => {
  const app = await installApp();
  const { engine, clock } = app.services;
  const gate = createGate();
  engine.gate = gate.promise;
  const analysis = app.analyzeKick();
  await waitUntilIdle();

  clock.setNow(clock.getNow());
  engine.error = new ClipRefusedError('undecodable');
  gate.open();
  expect((await analysis).status).toBe('failed');
});

test('deleting a kick stops its tracking and leaves none of its files', async () => {
  const app = await installApp();
  app.services.engine.gate = createGate().promise;
  const analysis = app.analyzeKick();
  await waitUntilIdle();

  await app.deleteKick(app.listUnfinishedKicks()[0].id);
  expect((await analysis).status).toBe('cancelled');
  expect(app.services.fileStore.listFiles('kicks')).toEqual([]);
});

test('the engine reads the cut before it is compressed, and the compressed copy is stored', async () => {
  const app = await installApp();
  const { fileStore, video } = app.services;
  const trimClip = jest.spyOn(video, 'trimClip');
  const openFrameSource = jest.spyOn(video, 'openFrameSource');
  jest.spyOn(video, 'compressClip').mockResolvedValue(fileStore.createTemporaryFile('compressed'));
  const { kickId } = await app.analyzeKick();

  expect(openFrameSource).toHaveBeenCalledWith(await trimClip.mock.results[0].value);
  expect(fileStore.files.get(getKickPath(kickId, 'video'))).toBe('compressed');
});

test('Cancel keeps the recording and the ranges that are already tracked', async () => {
  const app = await installApp();
  const { id } = await app.importRecording();
  app.stores.tracking.subscribe(({ progressByRecordingId, cancelTracking }) => {
    if (progressByRecordingId[id]?.rangeIndex === 1) cancelTracking(id);
  });
  const results = await app.trackRecording(id, RANGES);

  expect(results.map(({ status }) => status)).toEqual(['tracked', 'cancelled', 'cancelled']);
  expect(app.listKicks()).toHaveLength(1);
  expect(app.listRecordings()).toHaveLength(1);
});

test('a full disk is named as the cause of a failure', async () => {
  const app = await installApp();
  app.services.fileStore.isFull = true;
  await app.analyzeKick();

  expect(app.getErrorCodes()).toEqual(['storage_full']);
});

test('a kick that was being tracked at a crash fails at the next launch', async () => {
  const app = await installApp();
  app.services.engine.gate = createGate().promise;
  void app.analyzeKick();
  await waitUntilIdle();

  expect((await app.restart()).getErrorCodes()).toEqual(['interrupted']);
});

describe('a kick is its recording and its contact time:', () => {
  test.each([
    ['the same trim', 0, 'duplicate', 1],
    ['a contact 500 ms later', 500, 'duplicate', 1],
    ['a contact 501 ms later', 501, 'tracked', 2],
  ])('%s', async (_, offsetMs, expectedStatus, expectedKickCount) => {
    const app = await installApp();
    const { recording } = await app.analyzeKick();
    const [{ status }] = await app.trackRecording(recording.id, [
      { startMs: offsetMs, endMs: 2000 + offsetMs },
    ]);
    await waitUntilIdle();

    expect(status).toBe(expectedStatus);
    expect(app.services.server.scoredKickIds).toHaveLength(expectedKickCount);
  });

  test('"all" skips a kick that was saved with a nudged handle', async () => {
    const app = await installApp();
    scriptKicks(app.services, RANGES.slice(0, 2));
    const { id } = await app.importRecording();
    await app.trackRecording(id, [{ startMs: 100, endMs: 2000 }]);
    await app.trackRecording(id, 'all');
    await waitUntilIdle();

    expect(app.listKicks().map(({ trimStartMs }) => trimStartMs)).toEqual([3000, 100]);
    expect(app.countAnalysesLeft()).toBe(58);
  });

  test('a wider trim leaves an unsent kick and its outcome in place', async () => {
    const app = await installApp({ isOnline: false });
    const { kickId, recording } = await app.analyzeKick();
    await app.stores.kicks.getState().updateKick(kickId, () => ({ outcome: 'good' }));
    await app.trackRecording(recording.id, [{ startMs: 0, endMs: 10_000 }]);

    expect(app.listKicks()).toMatchObject([{ id: kickId, outcome: 'good' }]);
  });
});

describe('during a scan that has found two of three kicks,', () => {
  async function startScan() {
    const app = await installApp();
    const scanGate = createGate();
    scriptKicks(app.services);
    app.services.engine.scanGate = scanGate.promise;
    const { id } = await app.importRecording();
    void app.stores.scans.getState().scanRecording(id);
    await waitUntilIdle();
    return { app, id, scanGate };
  }

  test('one kick is tracked at once, and the scan then finishes', async () => {
    const { app, id, scanGate } = await startScan();
    expect(await app.trackRecording(id)).toMatchObject([{ status: 'tracked' }]);

    scanGate.open();
    await waitUntilIdle();
    expect(app.listRecordings()).toMatchObject([{ foundKicks: { length: 3 } }]);
  });

  test('"all" waits for the third', async () => {
    const { app, id, scanGate } = await startScan();
    const results = app.trackRecording(id, 'all');
    await waitUntilIdle();
    scanGate.open();

    expect(await results).toHaveLength(3);
  });

  test('"all" can be cancelled', async () => {
    const { app, id } = await startScan();
    const results = app.trackRecording(id, 'all');
    app.stores.tracking.getState().cancelTracking(id);

    expect(await results).toEqual([]);
  });

  test('a recording that is opened later is scanned first', async () => {
    const { app } = await startScan();
    app.services.engine.scanGate = Promise.resolve();
    const { id } = await app.importRecording();

    expect(await app.stores.scans.getState().scanRecording(id)).toHaveLength(3);
  });
});
