import {
  createBackupFile,
  installSquad,
  KICK,
  launchNewPhone,
  readEntries,
  readStorage,
  restoreFile,
  zipEntries,
} from './testBackup';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { FaultInjector } from '../../__tests__/support/FaultInjector';
import { installApp, launchApp, waitUntilIdle } from '../../__tests__/support/testApp';

const listVideoPaths = (paths) => [...paths].filter((path) => path.endsWith('.mp4'));

test('a new phone gets every kicker, kick, attempt, recording and file', async () => {
  const [oldPhone, newPhone] = [await installSquad(), await launchNewPhone()];
  await restoreFile(newPhone, await createBackupFile(oldPhone));
  const app = await newPhone.restart();

  expect(app.listKickers()).toEqual(
    oldPhone.listKickers().map((kicker) => ({ ...kicker, consent: null })),
  );
  expect(app.stores.kicks.getState().days).toEqual(oldPhone.stores.kicks.getState().days);
  expect(app.listRecordings()).toEqual(oldPhone.listRecordings());
  expect(app.services.fileStore.files).toEqual(oldPhone.services.fileStore.files);
});

test('the file holds no entitlement, sign-in or consent', async () => {
  const entries = readEntries(await createBackupFile(await installSquad()));
  expect(JSON.stringify(entries)).not.toMatch(/receipt|entitle|account|consent|agreedAt/i);
});

test('a second restore changes nothing', async () => {
  const [file, app] = [await createBackupFile(await installSquad()), await launchNewPhone()];
  await restoreFile(app, file);
  const expectedStorage = readStorage(app);
  expect(await restoreFile(app, file)).toEqual({ kickerCount: 0, kickCount: 0, videoCount: 0 });
  expect(readStorage(app)).toEqual(expectedStorage);
});

test('a kick that was edited after the backup keeps its edit', async () => {
  const app = await installSquad();
  const file = await createBackupFile(app);
  const kick = await app.stores.kicks
    .getState()
    .updateKick(app.listKicks()[0].id, () => ({ outcome: 'short' }));
  await restoreFile(app, file);
  expect(app.getKick(kick.id)).toEqual(kick);
});

test('a damaged row is repaired', async () => {
  const app = await installApp({ kicks: [KICK] });
  const file = await createBackupFile(app);
  const { entries } = app.services.keyValueStore;
  entries.set('day.2027-01-05', entries.get('day.2027-01-05').replace('"done"', '7'));
  const damagedApp = await app.restart();
  await restoreFile(damagedApp, file);
  expect(damagedApp.stores.kicks.getState().days).toEqual(app.stores.kicks.getState().days);
});

test('a backup that was unpacked and zipped again still restores', async () => {
  const entries = Object.entries(readEntries(await createBackupFile(await installSquad())));
  const file = zipEntries({
    '__MACOSX/My backup/._uprights-backup.json': '',
    ...Object.fromEntries(entries.map(([path, text]) => [`My backup/${path}`, text])),
  });
  expect(await restoreFile(await launchNewPhone(), file)).toEqual({
    kickerCount: 2,
    kickCount: 3,
    videoCount: 3,
  });
});

describe('without videos', () => {
  test('only an unscored kick keeps its clip', async () => {
    const app = await installApp({ hasConsent: false, kicks: [KICK] });
    const { kickId } = await app.analyzeKick();
    const entries = readEntries(await createBackupFile(app, false));
    expect(listVideoPaths(Object.keys(entries))).toEqual([`kicks/${kickId}/clip.mp4`]);
  });

  test('a later restore with videos adds them', async () => {
    const [oldPhone, app] = [await installSquad(), await launchNewPhone()];
    expect(await restoreFile(app, await createBackupFile(oldPhone, false))).toMatchObject({
      videoCount: 0,
    });
    await restoreFile(app, await createBackupFile(oldPhone));
    expect(app.listKicks()).toEqual(oldPhone.listKicks());
  });
});

describe('an unscored kick', () => {
  test('waits for consent on a new phone', async () => {
    const oldPhone = await installApp({ isOnline: false, kicks: [{ ...KICK, status: 'scoring' }] });
    const app = await launchNewPhone();
    await restoreFile(app, await createBackupFile(oldPhone));
    expect(app.getActivities()).toEqual(['needs_consent']);
  });

  test('that was deleted to withhold it is sent only on Retry', async () => {
    const app = await installApp({ hasConsent: false });
    const { kickId } = await app.analyzeKick();
    const file = await createBackupFile(app);
    await app.deleteKick(kickId);
    await app.setConsent(true);
    await restoreFile(app, file);
    expect(app.getErrorCodes()).toEqual(['restored']);

    await app.retryKick(kickId).then(waitUntilIdle);
    expect(app.services.server.scoredKickIds).toEqual([kickId]);
  });
});

describe('a phone that already has a kicker', () => {
  const createLoneBackup = async () =>
    createBackupFile(await installApp({ name: 'Sam', kicks: [KICK] }));

  test('keeps another person of the same name apart', async () => {
    const app = await installApp({ name: 'Sam' });
    await restoreFile(app, await createLoneBackup());
    expect(app.listKickers().map(({ name }) => name)).toEqual(['Sam', 'Sam (2)']);
  });

  test('remembers that the backup’s kicker is the same person', async () => {
    const [file, app] = [await createLoneBackup(), await installApp()];
    await restoreFile(app, file, { isSameKicker: true });
    await restoreFile(app, file);
    expect(app.listKickers()).toMatchObject([{ id: app.listKicks()[0].kickerId, name: 'Sam' }]);
  });
});

test.each(['crash_before', 'crash_during', 'full_disk'] as const)(
  'after %s at any step, a second restore gives the same result as one',
  async (type) => {
    const [file, expectedApp] = [
      await createBackupFile(await installSquad()),
      await launchNewPhone(),
    ];
    await restoreFile(expectedApp, file);

    for (let stepIndex = 0; ; stepIndex += 1) {
      const services = createTestServices();
      const injector = new FaultInjector(services, () => {});
      const faultyApp = await launchApp(injector.services);
      injector.fault = { type, stepIndex };
      restoreFile(faultyApp, file).catch(() => {});
      await waitUntilIdle();
      if (injector.fault) return expect(stepIndex).toBeGreaterThan(10);

      faultyApp.stop();
      services.fileStore.isFull = false;
      const app = await launchApp(services);
      await restoreFile(app, file);
      expect(readStorage(app)).toEqual(readStorage(expectedApp));
    }
  },
);

test('a kick that was deleted and analysed again is not restored beside itself', async () => {
  const app = await installApp();
  const { kickId, recording } = await app.analyzeKick();
  const file = await createBackupFile(app);
  await app.deleteKick(kickId);
  await app.trackRecording(recording.id);
  await restoreFile(app, file);
  expect(app.listKicks()).toHaveLength(1);
});

test('a kick that is scored, deleted and restored on one day counts once against its limit', async () => {
  const app = await installApp();
  await app.analyzeKick();
  const file = await createBackupFile(app);
  await app.analyzeKick();
  await app.stores.kicks.getState().deleteAllKicks();
  await restoreFile(app, file);
  expect(app.countAnalysesLeft()).toBe(58);
});
