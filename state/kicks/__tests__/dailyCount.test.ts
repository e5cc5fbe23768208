import fc from 'fast-check';

import { installApp, RANGES, TODAY, waitUntilIdle } from './support/testApp';
import { restoreTimeZone, setTimeZone, TIME_ZONES } from '../../../dev/testing/timeZone';
import { selectDoneCount, selectRemainingAnalyses, selectStreak } from '../selectors';

/** The eves and days of the daylight saving changes of `TIME_ZONES` in 2027, and a year's end. */
const DATES = ['03-13', '03-14', '03-27', '03-28', '04-03', '04-04', '09-04', '09-05']
  .concat(['10-02', '10-03', '10-30', '10-31', '11-06', '11-07', '12-31'])
  .map((monthAndDay) => `2027-${monthAndDay}`);

afterEach(() => {
  jest.useRealTimers();
  restoreTimeZone();
});

function getFigures({ stores, getKicks }) {
  const { today } = stores.device.getState();
  return {
    remainingCount: selectRemainingAnalyses(getKicks(), today),
    streak: selectStreak(getKicks(), today),
  };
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

      await app.analyseKick();
      await advanceToEndOfDay();
      expect(getFigures(app)).toEqual({ remainingCount: 59, streak: 1 });
      await jest.advanceTimersByTimeAsync(1);
      expect(getFigures(app)).toEqual({ remainingCount: 60, streak: 1 });
      await app.analyseKick();
      expect(getFigures(app)).toEqual({ remainingCount: 59, streak: 2 });
      app.stop();
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 150 });
});

test('travel back over midnight restores that day’s count and moves no kick', async () => {
  setTimeZone('America/New_York');
  const app = await installApp({ now: `${TODAY}T23:30` });
  await app.analyseKick();
  app.services.clock.setNow(new Date('2027-01-08T00:30'));
  await app.analyseKick();

  setTimeZone('America/Los_Angeles');
  expect(getFigures(await app.restart())).toEqual({ remainingCount: 59, streak: 1 });
});

test('a kick scored the next day counts for its own day’s streak and the next day’s limit', async () => {
  const app = await installApp({ isOnline: false });
  await app.analyseKick();
  app.services.clock.setNow(new Date('2027-01-08T08:00'));
  app.services.connectivity.setOnline(true);
  await waitUntilIdle();

  expect(selectDoneCount(app.getKicks(), TODAY)).toBe(1);
  expect(getFigures(app)).toEqual({ remainingCount: 59, streak: 1 });
});

test.each([
  ['one kick', (kicks) => kicks.deleteKick(kicks.recentDoneKicks[0].id)],
  ['all kicks', (kicks) => kicks.deleteAllKicks()],
])('deleting %s gives no analysis back', async (_, deleteKicks) => {
  const app = await installApp({ kicks: createTodaySpecs(3) });
  await deleteKicks(app.getKicks());

  expect(getFigures(await app.restart()).remainingCount).toBe(57);
});

test('unsent kicks count against how many more can be queued', async () => {
  const app = await installApp({ kicks: createTodaySpecs(58), isOnline: false });
  const outcomes = await app.trackRanges((await app.importRecording()).id, RANGES);
  await waitUntilIdle();

  expect(outcomes.map(({ status }) => status)).toEqual([
    'tracked',
    'tracked',
    'daily_limit_reached',
  ]);
  expect(app.getKicks().recordings).toHaveLength(1);
});
