import sample from './fixtures/format2.json';
import { installSample } from './support/storedSample';
import { createGate, GOOD_OUTCOME, installApp, launchApp, TODAY } from './support/testApp';
import { computeTotals } from '../../domain/progress/totals';
import { exportKicksCsv } from '../../repositories/exportKicksCsv';
import { addLocalDays } from '../../utils/localDate';

const THREE_KICKS = [
  { createdAt: '2026-11-01T10:00', overallScore: 80, outcome: GOOD_OUTCOME },
  { createdAt: `${TODAY}T09:00`, overallScore: 60 },
  { createdAt: `${TODAY}T10:00`, overallScore: 70 },
];
const TODAY_KEY = `day.${TODAY}`;

const createDailyKicks = (length) =>
  Array.from({ length }, (_, index) => ({ createdAt: `${addLocalDays(TODAY, -index)}T09:00` }));

async function installThreeKicks() {
  const app = await installApp({ kicks: THREE_KICKS });
  const [newestId, middleId, oldestId] = app.listKicks().map(({ id }) => id);
  return { app, ...app.services, newestId, middleId, oldestId };
}

test('deleting the best kick recomputes all three totals', async () => {
  const { app, oldestId } = await installThreeKicks();
  await app.deleteKick(oldestId);

  expect(computeTotals(app.listDoneKicks())).toEqual({
    kickCount: 2,
    averageScore: 65,
    bestScore: 70,
  });
});

test('deleting a kick removes its files', async () => {
  const { app, fileStore, oldestId } = await installThreeKicks();
  await app.deleteKick(oldestId);

  expect(fileStore.listFiles(`kicks/${oldestId}`)).toEqual([]);
});

test('deleting all kicks leaves no old day behind, whatever it held', async () => {
  const app = await launchApp(await installSample(sample));
  app.services.clock.setNow(new Date('2027-01-20T12:00'));
  await app.stores.kicks.getState().deleteAllKicks();

  expect(app.services.keyValueStore.entries.has('day.2027-01-06')).toBe(false);
});

test('an id that is not a kick’s deletes nothing', async () => {
  const { app, fileStore } = await installThreeKicks();
  const removePath = jest.spyOn(fileStore, 'removePath');
  await app.deleteKick('');

  expect(removePath).not.toHaveBeenCalled();
});

test('one write commits a change to a kick', async () => {
  const { app, keyValueStore, newestId } = await installThreeKicks();
  const setItem = jest.spyOn(keyValueStore, 'setItem');
  await app.stores.kicks.getState().updateKick(newestId, () => ({ outcome: 'short' }));

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([TODAY_KEY]);
  expect((await app.restart()).getKick(newestId).outcome).toBe('short');
});

test('a change that would not parse again is refused', async () => {
  const { app, newestId } = await installThreeKicks();
  const change = app.stores.kicks.getState().updateKick(newestId, () => ({ scores: null }));

  await expect(change).rejects.toThrow('A done kick needs');
});

test('a launch after AsyncStorage was lost removes no file', async () => {
  const { app, fileStore, keyValueStore } = await installThreeKicks();
  await app.importRecording();
  const expectedPaths = [...fileStore.files.keys()];
  keyValueStore.entries.clear();
  await app.restart();

  expect([...fileStore.files.keys()]).toEqual(expectedPaths);
});

test('a kick is saved while the CSV export is reading', async () => {
  const { app, fileStore } = await installThreeKicks();
  jest.spyOn(fileStore, 'readText').mockReturnValueOnce(createGate().promise);
  void exportKicksCsv(fileStore, app.listDoneKicks(), []);
  const { kickId } = await app.analyzeKick();

  expect(app.getKick(kickId).status).toBe('done');
});

describe('while the older of 30 days are still loading,', () => {
  const OLDEST_DATE = addLocalDays(TODAY, -29);

  async function launchWithSlowHistory() {
    const { services, stop } = await installApp({ kicks: createDailyKicks(30) });
    stop();
    const gate = createGate();
    const { keyValueStore } = services;
    let isDelayed = false;
    jest.spyOn(keyValueStore, 'getItem').mockImplementation(async (key) => {
      const text = keyValueStore.entries.get(key) ?? null;
      if (key === `day.${OLDEST_DATE}` && !isDelayed) {
        isDelayed = true;
        await gate.promise;
      }
      return text;
    });
    return { app: await launchApp(services), gate };
  }

  test('the last seven days are there, and a kick can be scored', async () => {
    const { app } = await launchWithSlowHistory();
    await app.analyzeKick();

    expect(app.listDoneKicks()).toHaveLength(8);
  });

  test('a change to an old day is not undone when that day arrives', async () => {
    const { app, gate } = await launchWithSlowHistory();
    const { updateDay, waitForHistory } = app.stores.kicks.getState();
    await updateDay(OLDEST_DATE, (day) => ({
      ...day,
      kicks: [{ ...day.kicks[0], outcome: 'good' }],
    }));
    gate.open();

    expect((await waitForHistory()).at(-1).kicks).toMatchObject([{ outcome: 'good' }]);
  });
});

describe.each([
  ['a recent', 1],
  ['an old', 8],
])('when the read of %s day fails,', (_, dayAge) => {
  async function launchWithReadError() {
    const { services, stop } = await installApp({ kicks: createDailyKicks(10) });
    stop();
    const { keyValueStore } = services;
    const getItem = jest.spyOn(keyValueStore, 'getItem').mockImplementation(async (key) => {
      if (key === `day.${addLocalDays(TODAY, -dayAge)}`) throw new Error('I/O error.');
      return keyValueStore.entries.get(key) ?? null;
    });
    return { app: await launchApp(services), getItem };
  }

  test('the other days load', async () => {
    const { app } = await launchWithReadError();
    expect(app.listDoneKicks()).toHaveLength(9);
  });

  test('a toast says so', async () => {
    const { app } = await launchWithReadError();
    expect(app.stores.toasts.getState().toast.message).toContain('couldn’t be read');
  });

  test('an action on all kicks is refused', async () => {
    const { app } = await launchWithReadError();
    await expect(app.stores.kicks.getState().deleteAllKicks()).rejects.toThrow();
  });

  test('the next action on all kicks reads it again', async () => {
    const { app, getItem } = await launchWithReadError();
    getItem.mockRestore();
    expect(await app.stores.kicks.getState().waitForHistory()).toHaveLength(10);
  });
});

describe.each([
  ['row', (text) => text.replace('"overallScore":60', '"overallScore":"sixty"'), 'sixty', 2],
  ['entry', () => 'not JSON', 'not JSON', 1],
])('a damaged %s', (_, damageText, expectedText, intactCount) => {
  async function launchWithDamage() {
    const { app, keyValueStore } = await installThreeKicks();
    keyValueStore.entries.set(TODAY_KEY, damageText(keyValueStore.entries.get(TODAY_KEY)));
    return app.restart();
  }
  const listDamagedKicks = (app) => app.stores.kicks.getState().days[0].damagedKicks;

  test('is reported, and affects no other kick', async () => {
    const app = await launchWithDamage();

    expect(app.services.crashReporter.reports).toMatchObject([
      { error: { name: 'DamagedRecordError' } },
    ]);
    expect(app.listDoneKicks()).toHaveLength(intactCount);
  });

  test('is kept when its day is written again', async () => {
    const app = await launchWithDamage();
    await app.analyzeKick();

    expect(listDamagedKicks(await app.restart())).toMatchObject([
      { text: expect.stringContaining(expectedText) },
    ]);
  });

  test('can be deleted', async () => {
    const app = await launchWithDamage();
    await app.deleteKick(listDamagedKicks(app)[0].id);

    expect(app.services.keyValueStore.entries.get(TODAY_KEY) ?? '').not.toContain(expectedText);
  });
});
