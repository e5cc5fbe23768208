import { GOOD_OUTCOME, installApp, TODAY } from './support/testApp';
import { computeTotals } from '../../../domain/progress/kickSummary';
import { addLocalDays } from '../../../utils/localDate';

const THREE_KICKS = [
  { createdAt: '2026-11-01T10:00', overallScore: 80, outcome: GOOD_OUTCOME },
  { createdAt: '2027-01-06T10:00', overallScore: 60 },
  { createdAt: '2027-01-07T10:00', overallScore: 70 },
];

async function installThreeKicks() {
  const app = await installApp({ kicks: THREE_KICKS });
  const [newestId, middleId, oldestId] = app.getKicks().historyKickIds;
  return { app, ...app.services, newestId, middleId, oldestId };
}

/** Ten kicks a day, back from today. */
function createSpecs(length) {
  return Array.from({ length }, (_, index) => ({
    createdAt: `${addLocalDays(TODAY, -Math.floor(index / 10))}T09:0${9 - (index % 10)}`,
  }));
}

test('deleting the best kick recomputes all three totals and removes its files', async () => {
  const { app, fileStore, oldestId } = await installThreeKicks();
  await app.getKicks().deleteKick(oldestId);

  const totals = computeTotals(app.getKicks().summary);
  expect(totals).toEqual({ kickCount: 2, averageScore: 65, bestScore: 70 });
  expect(fileStore.listFiles(`kicks/${oldestId}`)).toEqual([]);
});

test('the best kick is the runner-up when the best itself is excluded', async () => {
  const { app, newestId, oldestId } = await installThreeKicks();

  expect(await app.getKicks().findBestKickId(newestId)).toBe(oldestId);
  expect(await app.getKicks().findBestKickId(oldestId)).toBe(newestId);
});

test('History pages through every kick, newest first', async () => {
  const specs = createSpecs(25);
  const app = await installApp({ kicks: specs });
  await app.getKicks().loadHistory(20);
  expect(app.getKicks()).toMatchObject({ historyKickIds: { length: 20 }, hasMoreHistory: true });

  await app.getKicks().loadHistory(40);
  const { historyKickIds, kicksById, hasMoreHistory } = app.getKicks();
  expect(historyKickIds.map((id) => kicksById[id].createdAt)).toEqual(
    specs.map(({ createdAt }) => new Date(createdAt).toISOString()),
  );
  expect(hasMoreHistory).toBe(false);
});

test('deleting a recent kick brings an older one into the last seven', async () => {
  const app = await installApp({ kicks: createSpecs(9) });
  await app.getKicks().deleteKick(app.getKicks().recentDoneKicks[0].id);

  expect(app.getKicks().recentDoneKicks).toHaveLength(7);
});

test('launching, saving and deleting read as many files with 200 kicks as with 20', async () => {
  async function countReads(kickCount) {
    const installedApp = await installApp({ kicks: createSpecs(kickCount) });
    const readText = jest.spyOn(installedApp.services.fileStore, 'readText');
    const app = await installedApp.restart();
    await app.getKicks().loadHistory(20);
    await app.getKicks().deleteKick((await app.analyseKick()).kickId);
    return readText.mock.calls.length;
  }

  expect(await countReads(200)).toBe(await countReads(20));
});

test('the space used equals the size of the kicks’ and recordings’ files', async () => {
  const { app, fileStore } = await installThreeKicks();
  await app.importRecording();
  const { videoByteCount, dataByteCount } = await app.getKicks().measureStorage();

  const paths = [...fileStore.listFiles('kicks'), ...fileStore.listFiles('recordings')];
  const contents = paths.map((path) => fileStore.files.get(path)).join('');
  expect(videoByteCount).toBe(4 * 'video'.length);
  expect(videoByteCount + dataByteCount).toBe(contents.length);
});

test('removing old videos keeps their scores and the newer videos', async () => {
  const { app, fileStore, oldestId } = await installThreeKicks();
  await app.getKicks().removeVideosBefore('2027-01-06');

  expect(fileStore.listFiles('kicks').filter((path) => path.endsWith('.mp4'))).toHaveLength(2);
  expect(app.getKicks().kicksById[oldestId]).toMatchObject({
    videoPath: null,
    result: { overallScore: 80 },
  });
});

test('the last outcome’s distance and hash survive a restart', async () => {
  const { app, newestId } = await installThreeKicks();
  await app.getKicks().setOutcome(newestId, { result: 'short', distanceYd: 52, hash: 'right' });

  expect((await app.restart()).getKicks().lastSpot).toEqual({ distanceYd: 52, hash: 'right' });
});

describe.each([
  ['with the index intact', () => {}],
  ['with the index lost', ({ keyValueStore }) => keyValueStore.removeItem('kickIndex')],
])('a damaged record, %s,', (_, prepareIndex) => {
  async function damageRecord() {
    const { app, fileStore, middleId } = await installThreeKicks();
    const path = `kicks/${middleId}/kick.json`;
    await fileStore.writeText(path, '{"formatVersion":1,"rec');
    await prepareIndex(app.services);
    return { app: await app.restart(), fileStore, path, damagedId: middleId };
  }

  test('is reported, listed and kept, and affects no other kick', async () => {
    const { app, fileStore, path, damagedId } = await damageRecord();
    await app.analyseKick();

    expect(app.services.crashReporter.reports.at(-1).error.name).toBe('DamagedRecordError');
    expect(app.getKicks().historyKickIds).toContain(damagedId);
    expect(fileStore.files.get(path)).toBe('{"formatVersion":1,"rec');
    expect(app.getKicks().recentDoneKicks).toHaveLength(3);
  });

  test('can be deleted', async () => {
    const { app, fileStore, damagedId } = await damageRecord();
    await app.getKicks().deleteKick(damagedId);

    expect(fileStore.listFiles(`kicks/${damagedId}`)).toEqual([]);
    expect(app.getKicks().historyKickIds).toHaveLength(2);
    expect(computeTotals(app.getKicks().summary).averageScore).toBe(75);
  });
});

test.each([
  ['its root is damaged', ({ keyValueStore }) => keyValueStore.setItem('kickIndex', '[]')],
  ['a page is damaged', ({ fileStore }) => fileStore.writeText('kickIndex/2027-01-06.json', '')],
  ['its pages are missing', ({ fileStore }) => fileStore.removePath('kickIndex')],
])('the index is rebuilt from the records when %s', async (_, damageIndex) => {
  const { app } = await installThreeKicks();
  const { summary, historyKickIds } = app.getKicks();
  await damageIndex(app.services);

  expect((await app.restart()).getKicks()).toMatchObject({ summary, historyKickIds });
});

test('an id that is not a kick’s deletes nothing', async () => {
  const { app, fileStore } = await installThreeKicks();
  const removePath = jest.spyOn(fileStore, 'removePath');
  await app.getKicks().deleteKick('');

  expect(removePath).not.toHaveBeenCalled();
});
