import { FaultInjector } from './support/FaultInjector';
import { installApp, launchApp, TODAY, waitUntilIdle } from './support/testApp';
import { computeTotals, ROOT_DAY_COUNT } from '../../../domain/progress/kickSummary';
import { buildIndex } from '../../../repositories/kicks/buildIndex';
import { addLocalDays } from '../../../utils/localDate';
import { selectDoneCount, selectStreak } from '../selectors';

const DAY_COUNT = ROOT_DAY_COUNT + 10;
const OLDEST_DATE = addLocalDays(TODAY, 1 - DAY_COUNT);

/** One kick a day up to today. The oldest scores 95, and the others 70. */
function installHistory({ dayCount = DAY_COUNT, skippedAgeDays = -1 } = {}) {
  const kicks = Array.from({ length: dayCount }, (_, ageDays) => ({
    createdAt: `${addLocalDays(TODAY, -ageDays)}T09:00`,
    overallScore: ageDays === dayCount - 1 ? 95 : 70,
  }));
  return installApp({ kicks: kicks.filter((_, ageDays) => ageDays !== skippedAgeDays) });
}

function getKickId({ fileStore }, date) {
  return JSON.parse(fileStore.files.get(`kickIndex/${date}.json`)).record[0].id;
}

const getRootLength = ({ services }) => services.keyValueStore.entries.get('kickIndex').length;

async function expectIndexToMatchRecords(app) {
  const totals = computeTotals(app.getKicks().summary);
  await app.getKicks().loadHistory(Infinity);
  const { summary } = (await buildIndex(app.services.fileStore, null)).root;
  expect(totals).toEqual(computeTotals(summary));
  expect(app.getKicks().summary.days).toEqual(summary.days);
}

test('the index root stays bounded over months of daily launches and kicks', async () => {
  let app = await installHistory();
  const initialLength = getRootLength(app);
  for (let dayNo = 1; dayNo <= 70; dayNo += 1) {
    app.services.clock.setNow(new Date(`${addLocalDays(TODAY, dayNo)}T12:00`));
    app = await app.restart();
    await app.analyseKick();
  }

  expect(getRootLength(app)).toBeLessThan(1.3 * initialLength);
  await expectIndexToMatchRecords(app);
});

test('the totals include the oldest days without reading their rows', async () => {
  const installedApp = await installHistory();
  await installedApp.services.fileStore.removePath('kickIndex/days.json');
  const app = await installedApp.restart();
  await app.getKicks().deleteKick((await app.analyseKick()).kickId);

  const totals = computeTotals(app.getKicks().summary);
  expect(totals).toEqual({ kickCount: DAY_COUNT, averageScore: 70, bestScore: 95 });
  expect(app.services.crashReporter.reports).toEqual([]);
});

test.each([-1, 0, 1, 5, 10].map((offset) => ROOT_DAY_COUNT + offset))(
  'a streak of %i days is counted in full',
  async (streak) => {
    const app = await installHistory({ skippedAgeDays: streak });
    expect(selectStreak(app.getKicks(), TODAY)).toBe(streak);
  },
);

test('History counts the kicks of each old day', async () => {
  const app = await installHistory();
  await app.getKicks().loadHistory(ROOT_DAY_COUNT + 1);

  expect(selectDoneCount(app.getKicks(), addLocalDays(TODAY, -ROOT_DAY_COUNT))).toBe(1);
});

test('the best kick is found on the oldest day', async () => {
  const { getKicks, services } = await installHistory();
  expect(await getKicks().findBestKickId('')).toBe(getKickId(services, OLDEST_DATE));
});

test('removing old videos reaches the oldest day', async () => {
  const { getKicks, services } = await installHistory();
  await getKicks().removeVideosBefore(addLocalDays(OLDEST_DATE, 3));

  const videoPaths = services.fileStore.listFiles('kicks').filter((path) => path.endsWith('.mp4'));
  expect(videoPaths).toHaveLength(DAY_COUNT - 3);
});

test('damaged rows of the oldest days are rebuilt from the records', async () => {
  const app = await installHistory();
  await app.services.fileStore.writeText('kickIndex/days.json', '{');
  await app.getKicks().loadHistory(Infinity);

  await expectIndexToMatchRecords(await app.restart());
  expect(app.services.crashReporter.reports).toHaveLength(1);
});

test.each([0, ROOT_DAY_COUNT, DAY_COUNT - 1])(
  'deleting a kick from %i days ago survives a crash at every step, without a rebuild',
  async (ageDays) => {
    for (let stepIndex = 0, hasCrashed = true; hasCrashed; stepIndex += 1) {
      const { services, stop } = await installHistory();
      stop();
      const injector = new FaultInjector(services, () => {});
      const app = await launchApp(injector.services);
      await app.getKicks().findBestKickId('');
      injector.fault = { type: 'crash_during', stepIndex };
      void app.getKicks().deleteKick(getKickId(services, addLocalDays(TODAY, -ageDays)));
      await waitUntilIdle();
      app.stop();
      hasCrashed = injector.hasCrashed;

      await expectIndexToMatchRecords(await launchApp(services));
      expect(services.crashReporter.reports).toEqual([]);
    }
  },
);
