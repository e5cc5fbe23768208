import fc from 'fast-check';

import { installApp, RANGES, TODAY, waitUntilIdle } from './support/testApp';
import { restoreTimeZone, setTimeZone, TIME_ZONES } from '../../dev/testing/timeZone';

/** The eves and days of the daylight saving changes of `TIME_ZONES` in 2027, and a year's end. */
const DATES = ['03-13', '03-14', '03-27', '03-28', '04-03', '04-04', '09-04', '09-05']
  .concat(['10-02', '10-03', '10-30', '10-31', '11-06', '11-07', '12-31'])
  .map((monthAndDay) => `2027-${monthAndDay}`);

afterEach(() => {
  jest.useRealTimers();
  restoreTimeZone();
});

function getFigures(app) {
  return { remainingCount: app.countAnalysesLeft(), streak: app.computeStreak() };
}

const createTodaySpecs = (length) =>
  Array.from({ length }, () => ({ createdAt: `${TODAY}T09:00` }));

test('with the app open, the count resets and the streak moves exactly at local midnight', async () => {
  jest.useFakeTimers();
  const property = fc.asyncProperty(
    fc.constantFrom(...TIME_ZONES),
    fc.constantFrom(...DATES),
    fc.constantFrom('01:30', '12:00', '23:59'),
    async (timeZone, date, time) => {
      setTimeZone(timeZone);
      const app = await installApp({ now: `${date}T${time}` });
      const advanceToEndOfDay = () => {
        const now = app.services.clock.getNow();
        const midnight = new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1);
        return jest.advanceTimersByTimeAsync(midnight - now - 1);
      };

      await app.analyzeKick();
      await advanceToEndOfDay();
      expect(getFigures(app)).toEqual({ remainingCount: 59, streak: 1 });
      await jest.advanceTimersByTimeAsync(1);
      expect(getFigures(app)).toEqual({ remainingCount: 60, streak: 1 });
      await app.analyzeKick();
      expect(getFigures(app)).toEqual({ remainingCount: 59, streak: 2 });
      app.stop();
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 150 });
});

test('travel back over midnight restores that day’s count and moves no kick', async () => {
  setTimeZone('America/New_York');
  const app = await installApp({ now: `${TODAY}T23:30` });
  await app.analyzeKick();
  app.services.clock.setNow(new Date('2027-01-08T00:30'));
  await app.analyzeKick();

  setTimeZone('America/Los_Angeles');
  expect(getFigures(await app.restart())).toEqual({ remainingCount: 59, streak: 1 });
});

test('a kick scored the next day counts for its own day’s streak and the next day’s limit', async () => {
  const app = await installApp({ isOnline: false });
  await app.analyzeKick();
  app.services.clock.setNow(new Date('2027-01-08T08:00'));
  app.services.connectivity.setOnline(true);
  await waitUntilIdle();

  expect(app.listDoneKicks()).toMatchObject([{ localDate: TODAY }]);
  expect(getFigures(app)).toEqual({ remainingCount: 59, streak: 1 });
});

test.each([
  ['one kick', (kicks) => kicks.deleteKicks([kicks.days[0].kicks[0].id])],
  ['all kicks', (kicks) => kicks.deleteAllKicks()],
])('deleting %s gives no analysis back', async (_, deleteKicks) => {
  const app = await installApp({ kicks: createTodaySpecs(3) });
  await deleteKicks(app.stores.kicks.getState());

  expect(getFigures(await app.restart()).remainingCount).toBe(57);
});

test('unsent kicks count against how many more can be queued', async () => {
  const app = await installApp({ kicks: createTodaySpecs(58), isOnline: false });
  const results = await app.trackRecording((await app.importRecording()).id, RANGES);
  await waitUntilIdle();

  expect(results.map(({ status }) => status)).toEqual([
    'tracked',
    'tracked',
    'daily_limit_reached',
  ]);
  expect(app.listRecordings()).toHaveLength(1);
});

test('a kick is dated when it was filmed, not when it is analysed', async () => {
  const app = await installApp({ now: '2027-01-06T17:00' });
  const recording = await app.importRecording();
  app.services.clock.setNow(new Date('2027-01-07T09:00'));
  await app.trackRecording(recording.id);
  await app.analyzeKick();

  expect(app.listKicks()[1]).toMatchObject({ localDate: '2027-01-06', localTime: '17:00:00' });
  expect(app.computeStreak()).toBe(2);
});

describe('after five days offline at 25 kicks a day,', () => {
  async function filmBacklog() {
    const app = await installApp({ isOnline: false });
    const ranges = Array.from({ length: 25 }, (_, index) => ({
      startMs: 2000 * index,
      endMs: 2000 * (index + 1),
    }));
    for (const day of [10, 11, 12, 13, 14]) {
      app.services.clock.setNow(new Date(`2027-01-${day}T16:00`));
      await app.trackRecording((await app.importRecording()).id, ranges);
    }
    return app;
  }

  test('every kick is saved', async () => {
    expect((await filmBacklog()).listUnfinishedKicks()).toHaveLength(125);
  });

  test('the streak returns once they are scored', async () => {
    const app = await filmBacklog();
    app.services.connectivity.setOnline(true);
    await waitUntilIdle();

    expect(app.computeStreak()).toBe(5);
  });
});

describe('the server’s count', () => {
  async function sendKick(analysesCount, errorCode = null) {
    const app = await installApp({ kicks: createTodaySpecs(3) });
    Object.assign(app.services.server, { usage: { date: TODAY, analysesCount }, errorCode });
    await app.analyzeKick();
    return app;
  }

  test.each([
    ['is shown when it is the greater', 40, 19],
    ['is ignored when it is the smaller', 1, 56],
  ])('%s', async (_, serverCount, expectedLeftCount) => {
    const app = await (await sendKick(serverCount)).restart();
    expect(app.countAnalysesLeft()).toBe(expectedLeftCount);
  });

  test('leaves none after a refusal, until midnight', async () => {
    const app = await sendKick(60, 'daily_limit_reached');
    expect(app.countAnalysesLeft()).toBe(0);

    app.services.clock.setNow(new Date('2027-01-08T00:00'));
    await waitUntilIdle();
    expect(app.countAnalysesLeft()).toBe(60);
  });
});

test('a video that is picked again after travel keeps the date of its kicks', async () => {
  setTimeZone('America/New_York');
  const app = await installApp({ now: `${TODAY}T21:00` });
  app.services.video.contentId = app.services.createUuid();
  const { recording } = await app.analyzeKick();
  await app.stores.recordings.getState().removeRecording(recording.id);
  setTimeZone('Europe/London');

  expect((await app.importRecording()).localDate).toBe(TODAY);
});
