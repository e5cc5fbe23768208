// fixtures/format1.json is what a phone holds in format 1. Never edit it: every release must open it.
import sample from './fixtures/format1.json';
import { FaultInjector } from './support/FaultInjector';
import { installSample, readSample } from './support/storedSample';
import { launchApp, waitUntilIdle } from './support/testApp';
import { TEST_ANSWERS } from '../../dev/testing/testAnswers';
import { listKicks } from '../../domain/kicks/kickLists';
import { filterKickerDays } from '../../domain/kicks/ownership';
import { listRecordingKicks } from '../../domain/kicks/recordingKicks';
import { readPoseFile, readResultFile } from '../../repositories/kickFiles';
import { migrateStorage } from '../../repositories/migration/migrateStorage';

const DONE_ID = '9c6b9ac2-4e4c-40b4-afd3-0a7220f6d4ff';
const WAITING_ID = 'bdf93d8b-c492-495b-b22b-41993d8e530a';
const DONE_PATH = `kicks/${DONE_ID}/kick.json`;
const WAITING_PATH = `kicks/${WAITING_ID}/kick.json`;
const DONE_RECORD = JSON.parse(sample.files[DONE_PATH]).record;

async function launchSample(prepare = (_) => {}) {
  const services = await installSample(sample);
  prepare({ files: services.fileStore.files, entries: services.keyValueStore.entries });
  return launchApp(services);
}

test('opens without a report', async () => {
  expect((await launchSample()).services.crashReporter.reports).toEqual([]);
});

test.each([
  ['entitlement', { isEntitled: true }],
  ['account', { account: { provider: 'apple' } }],
  ['preferences', { appearance: 'dark', countdownSeconds: 10 }],
  ['reminder', { reminder: { weekdays: [1, 3, 5], hour: 16, minute: 30 } }],
  ['recordings', { recordings: [{ durationMs: 12_000, createdAt: '2027-01-07T12:00:00.018Z' }] }],
])('restores the %s store', async (name, expectedState) => {
  expect((await launchSample()).stores[name].getState()).toMatchObject(expectedState);
});

test('makes one kicker of the profile, the plan, the ticks and the consent', async () => {
  const { weeks } = JSON.parse(sample.asyncStorage.plan).record;

  expect((await launchSample()).stores.kickers.getState().kickers).toMatchObject([
    {
      answers: TEST_ANSWERS,
      plan: { startDate: '2027-01-06', isStarted: true, weeks },
      practiceDates: ['2027-01-06'],
      consent: { level: 'high_school' },
    },
  ]);
});

test('keeps a kick’s date, measurements, spot and outcome', async () => {
  expect((await launchSample()).getKick(DONE_ID)).toMatchObject({
    localDate: '2027-01-06',
    measurements: DONE_RECORD.measurements,
    spot: { distanceYd: 35, hash: 'left' },
    outcome: 'good',
  });
});

test('keeps a kick’s scores, bands and coaching', async () => {
  const app = await launchSample();

  expect(DONE_RECORD.result).toMatchObject(app.getKick(DONE_ID).scores);
  expect(await readResultFile(app.services.fileStore, DONE_ID)).toEqual(DONE_RECORD.result);
});

test('keeps a kick’s pose frames', async () => {
  const analysis = await readPoseFile((await launchSample()).services.fileStore, DONE_ID);
  expect(analysis).toEqual(JSON.parse(sample.files[`kicks/${DONE_ID}/pose.json`]).record);
});

test('removes only the old records and the index', async () => {
  const { files } = readSample((await launchSample()).services);
  const removedPaths = Object.keys(sample.files).filter(
    (path) => files[path] !== sample.files[path],
  );

  expect(removedPaths).toEqual([
    'kickIndex/2027-01-06.json',
    'kickIndex/days.json',
    DONE_PATH,
    WAITING_PATH,
  ]);
});

test.each([
  ['was waiting', '"uploading","errorCode":null'],
  ['had failed on a 503', '"failed","errorCode":"unavailable"'],
])('sends the kick that %s', async (_, status) => {
  const text = sample.files[WAITING_PATH].replace('"uploading","errorCode":null', status);
  const app = await launchSample(({ files }) => files.set(WAITING_PATH, text));
  app.services.connectivity.setOnline(true);
  await waitUntilIdle();

  expect(app.listDoneKicks()).toHaveLength(2);
});

describe('a kick that format 1 dated on another day than its recording', () => {
  const recordingId = '56e6bb74-68f4-42ba-b880-61adeae30971';
  const text = sample.files[DONE_PATH].replace(DONE_RECORD.recordingId, recordingId);
  const launchWithKick = () => launchSample(({ files }) => files.set(DONE_PATH, text));

  test('is not counted twice', async () => {
    const app = await launchWithKick();

    expect(await app.trackRecording(recordingId, [{ startMs: 1000, endMs: 3000 }])).toEqual([
      { status: 'duplicate', kickId: DONE_ID },
    ]);
  });

  test('is listed among the recording’s kicks', async () => {
    const app = await launchWithKick();
    const { days } = app.stores.kicks.getState();

    expect(listRecordingKicks(days, app.listRecordings()[0])).toMatchObject([{ id: DONE_ID }]);
  });
});

test('keeps a damaged kick’s text and files', async () => {
  const app = await launchSample(({ files }) => files.set(DONE_PATH, '{"formatVersion":1,"rec'));
  const damagedKicks = app.stores.kicks.getState().days.flatMap((day) => day.damagedKicks);

  expect(damagedKicks).toEqual([{ id: DONE_ID, text: '{"formatVersion":1,"rec' }]);
  expect(app.services.fileStore.listFiles(`kicks/${DONE_ID}`)).toHaveLength(4);
});

test('keeps a record that cannot be decoded as a damaged kick, with its file', async () => {
  const services = await installSample(sample);
  const { fileStore } = services;
  jest.spyOn(fileStore, 'readText').mockImplementation(async (path) => {
    if (path === DONE_PATH) throw new Error('The text encoding cannot be determined.');
    return fileStore.files.get(path) ?? null;
  });
  const { days } = (await launchApp(services)).stores.kicks.getState();

  expect(days.flatMap((day) => day.damagedKicks)).toMatchObject([{ id: DONE_ID }]);
  expect(fileStore.files.has(DONE_PATH)).toBe(true);
});

test('migrates on a disk that temporary files have filled', async () => {
  const services = await installSample(sample);
  services.fileStore.isFull = true;
  jest.spyOn(services.video, 'removeTemporaryFiles').mockImplementation(async () => {
    services.fileStore.isFull = false;
  });

  expect((await launchApp(services)).listDoneKicks()).toHaveLength(1);
});

test('reads a record that a crash left as its staged copy', async () => {
  const app = await launchSample(({ files }) =>
    files.set(`${DONE_PATH}.staged`, sample.files[DONE_PATH]).delete(DONE_PATH),
  );
  expect(app.listDoneKicks()).toHaveLength(1);
});

test('lists no damaged kick for a first write that a crash left torn', async () => {
  const app = await launchSample(({ files }) =>
    files.set(`${WAITING_PATH}.staged`, '{"formatVersion":1,"rec').delete(WAITING_PATH),
  );
  expect(app.stores.kicks.getState().days.flatMap((day) => day.damagedKicks)).toEqual([]);
});

test('finishes a deletion that a crash interrupted', async () => {
  const app = await launchSample(({ files }) => files.delete(WAITING_PATH));
  expect(app.services.fileStore.listFiles(`kicks/${WAITING_ID}`)).toEqual([]);
});

test('gives the kicks of an iPhone that was restored without AsyncStorage to its first kicker', async () => {
  const { kickers, kicks } = (await launchSample(({ entries }) => entries.clear())).stores;
  await kickers.getState().addKicker(TEST_ANSWERS);
  await kickers.getState().addKicker(TEST_ANSWERS);
  const roster = kickers.getState().kickers;

  const kickCounts = roster.map(
    (kicker) => listKicks(filterKickerDays(kicks.getState().days, roster, kicker)).length,
  );
  expect(kickCounts).toEqual([2, 0]);
});

test.each(['crash_before', 'crash_during', 'full_disk'])(
  'the migration gives the same storage after %s at each write',
  async (type) => {
    const uninterruptedServices = await installSample(sample);
    await migrateStorage(uninterruptedServices);

    let stepIndex = 0;
    for (let isFaultReached = true; isFaultReached; stepIndex += 1) {
      const services = await installSample(sample);
      const injector = Object.assign(new FaultInjector(services, () => {}), {
        fault: { type, stepIndex },
      });
      migrateStorage(injector.services).catch(() => {});
      await waitUntilIdle();
      isFaultReached = injector.fault === null;
      services.fileStore.isFull = false;
      await migrateStorage(services);

      expect(readSample(services)).toEqual(readSample(uninterruptedServices));
    }
    expect(stepIndex).toBeGreaterThan(10);
  },
);
