import {
  createSegment,
  getSegmentVideoPath,
  listSegmentIds,
} from '../../repositories/segmentFiles';
import { deleteAllAnalyses, deleteKicker, discardRecording, removeOldVideos } from '../removal';
import { createGate, installApp, RANGES, scriptKicks, waitUntilIdle } from './support/testApp';

test('a recording survives a restart', async () => {
  const app = await installApp();
  const recording = await app.importRecording();

  expect((await app.restart()).listRecordings()).toEqual([recording]);
});

test('a recording whose record was never written is recovered, with its date', async () => {
  const app = await installApp();
  jest.spyOn(app.services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  const recording = await app.importRecording();
  app.services.clock.setNow(new Date('2027-01-20T12:00'));

  expect((await app.restart()).listRecordings()).toEqual([recording]);
});

describe('a recording of three kicks', () => {
  async function analyzeRecording({ ranges = RANGES, prepare = (_) => {}, ...scenario } = {}) {
    const app = await installApp(scenario);
    scriptKicks(app.services);
    prepare(app.services);
    const { id } = await app.importRecording();
    void app.stores.scans.getState().scanRecording(id);
    await app.trackRecording(id, ranges);
    await waitUntilIdle();
    return app;
  }

  test('is removed once it is scanned and all three are saved', async () => {
    const { services } = await analyzeRecording();
    expect(services.fileStore.listFiles('recordings')).toEqual([]);
  });

  test.each([
    ['one kick is not saved', { ranges: RANGES.slice(0, 2) }],
    [
      'its scan has not finished',
      { prepare: ({ engine }) => (engine.scanGate = createGate().promise) },
    ],
    [
      'its scan has failed',
      {
        prepare: ({ engine }) => jest.spyOn(engine, 'scanForKicks').mockRejectedValue(new Error()),
      },
    ],
    [
      'its end could hold a kick that the scan missed',
      { prepare: ({ video }) => (video.clipInfo.durationMs = 11_000) },
    ],
    [
      'its middle could hold a kick that the scan missed',
      { ranges: [RANGES[0], RANGES[2]], prepare: ({ engine }) => engine.scannedKicks.splice(1, 1) },
    ],
    ['its kicks lack consent', { hasConsent: false }],
  ])('is kept while %s', async (_, options) => {
    expect((await analyzeRecording(options)).listRecordings()).toHaveLength(1);
  });

  test('is removed when consent follows', async () => {
    const app = await analyzeRecording({ hasConsent: false });
    await app.setConsent(true);
    await waitUntilIdle();

    expect(app.listRecordings()).toEqual([]);
  });
});

test('a kick that was declined and discarded is not sent by a later consent', async () => {
  const app = await installApp({ hasConsent: false });
  await discardRecording(app.stores, (await app.analyzeKick()).recording);
  const { kickId } = await app.analyzeKick();
  await app.setConsent(true);
  await waitUntilIdle();

  expect(app.services.server.scoredKickIds).toEqual([kickId]);
});

test('discarding a recording keeps its kicks that only wait for a connection', async () => {
  const app = await installApp({ isOnline: false });
  await discardRecording(app.stores, (await app.analyzeKick()).recording);

  expect(app.getActivities()).toEqual(['offline']);
});

test('removing old videos takes old recordings and clips, and keeps scores and newer videos', async () => {
  const app = await installApp({ now: '2027-01-01T12:00' });
  await app.analyzeKick();
  app.services.clock.setNow(new Date('2027-01-20T12:00'));
  const { kickId, recording } = await app.analyzeKick();
  await removeOldVideos(app.stores, '2027-01-13');

  const videoPaths = [...app.services.fileStore.files.keys()].filter((path) =>
    path.endsWith('.mp4'),
  );
  expect(videoPaths.sort()).toEqual([`kicks/${kickId}/clip.mp4`, recording.videoPath]);
  expect(app.listDoneKicks()).toHaveLength(2);
});

test('deleting all analyses removes the segment that a full disk left uncut', async () => {
  const { services, stores } = await installApp();
  await services.fileStore.writeText(getSegmentVideoPath('1'), 'video');
  await deleteAllAnalyses(stores);

  expect(services.fileStore.files.size).toBe(0);
});

test('deleting a kicker removes only their uncut segment', async () => {
  const app = await installApp({ otherKickers: [{ name: 'Ben' }] });
  const { fileStore } = app.services;
  const filming = await app.importRecording();
  const [firstKicker, secondKicker] = app.listKickers();
  for (const { id } of app.listKickers()) {
    await createSegment(fileStore, id, { ...filming, kickerId: id });
    await fileStore.writeText(getSegmentVideoPath(id), 'video');
  }
  await deleteKicker(app.stores, secondKicker);

  expect(await listSegmentIds(fileStore)).toEqual([firstKicker.id]);
});

describe('a video that is picked twice', () => {
  async function installWithOneVideo(scenario = {}) {
    const app = await installApp(scenario);
    app.services.video.contentId = app.services.createUuid();
    return app;
  }

  test.each(['2027-01-07T18:00', '2027-02-01T18:00'])(
    'gives its kick once, with the second pick on %s',
    async (now) => {
      const app = await installWithOneVideo();
      const { kickId, recording } = await app.analyzeKick();
      await discardRecording(app.stores, recording);
      app.services.clock.setNow(new Date(now));

      expect(await app.analyzeKick()).toMatchObject({ status: 'duplicate', kickId });
      expect(app.listKicks()).toHaveLength(1);
    },
  );

  test('keeps the date of its kicks when its container has no time', async () => {
    const app = await installWithOneVideo();
    const { recording } = await app.analyzeKick();
    await discardRecording(app.stores, recording);
    app.services.clock.setNow(new Date('2027-02-01T18:00'));

    expect((await app.importRecording()).localDate).toBe(recording.localDate);
  });

  test('goes on with the analysis of the first pick', async () => {
    const app = await installWithOneVideo();
    scriptKicks(app.services);
    const tracking = app.trackRecording((await app.importRecording()).id, RANGES);
    await app.importRecording();

    expect((await tracking).map(({ status }) => status)).toEqual(RANGES.map(() => 'tracked'));
  });

  test('is one saved recording, of the kicker who picked it last', async () => {
    const app = await installWithOneVideo({ otherKickers: [{ name: 'Ben' }] });
    await app.importRecording();
    await app.switchKicker(1);
    await app.importRecording();

    expect((await app.restart()).listRecordings()).toMatchObject([
      { kickerId: app.listKickers()[1].id },
    ]);
  });
});

describe('a video whose container has a creation time', () => {
  async function importVideo(creationTime, filming = undefined) {
    const { services, stores } = await installApp({ now: '2027-01-07T12:00' });
    services.video.clipInfo.creationTimeMs = new Date(creationTime).getTime();
    const uri = services.fileStore.createTemporaryFile();
    return stores.recordings.getState().importRecording(uri, filming);
  }

  test('is dated by it when picked from the library', async () => {
    expect(await importVideo('2027-01-06T17:00')).toMatchObject({
      localDate: '2027-01-06',
      localTime: '17:00:00',
    });
  });

  test.each([
    ['in the future', '2027-01-09T17:00'],
    ['unset', '1904-01-01T00:00Z'],
  ])('is dated today when that time is %s', async (_, creationTime) => {
    expect((await importVideo(creationTime)).localDate).toBe('2027-01-07');
  });

  test('is dated by the clock when the app recorded it', async () => {
    expect((await importVideo('2027-01-06T17:00', { camera: {} })).localDate).toBe('2027-01-07');
  });
});
