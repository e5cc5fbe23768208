// fixtures/format1.json is what a phone holds in format 1. Never edit it: every release must open it.
import sample from './fixtures/format1.json';
import { createTestServices } from '../../dev/testing/createTestServices';
import { computeTotals } from '../../domain/progress/kickSummary';
import { launchApp, waitUntilIdle } from '../kicks/__tests__/support/testApp';

async function launchSample() {
  const services = createTestServices();
  const { clock, connectivity, fileStore, keyValueStore } = services;
  for (const [key, text] of Object.entries(sample.asyncStorage))
    keyValueStore.entries.set(key, text);
  for (const [path, text] of Object.entries(sample.files)) fileStore.files.set(path, text);
  clock.setNow(new Date('2027-01-07T18:00'));
  await services.auth.signIn('apple');
  connectivity.setOnline(false);
  return launchApp(services);
}

test('opens without a report and without changing what is stored', async () => {
  const { crashReporter, fileStore, keyValueStore } = (await launchSample()).services;

  expect(crashReporter.reports).toEqual([]);
  expect(Object.fromEntries(keyValueStore.entries)).toEqual(sample.asyncStorage);
  expect(Object.fromEntries(fileStore.files)).toEqual(sample.files);
});

test.each([
  ['profile', { profile: { foot: 'right', level: 'high_school', makeRangeYd: 35 } }],
  ['plan', { plan: { startDate: '2027-01-06' }, practiceDates: ['2027-01-06'] }],
  ['entitlement', { isEntitled: true }],
  ['account', { account: { provider: 'apple' } }],
  ['preferences', { appearance: 'dark', countdownSeconds: 10 }],
  ['reminder', { reminder: { weekdays: [1, 3, 5], hour: 16, minute: 30 } }],
  [
    'kicks',
    {
      recordings: [{ durationMs: 12_000 }],
      recentDoneKicks: [{ result: { overallScore: 80 }, outcome: { result: 'good' } }],
      lastSpot: { distanceYd: 35, hash: 'left' },
    },
  ],
])('restores the %s store', async (name, expectedState) => {
  expect((await launchSample()).stores[name].getState()).toMatchObject(expectedState);
});

test('reads a kick’s pose frames', async () => {
  const { loadAnalysis, recentDoneKicks } = (await launchSample()).getKicks();
  const { frames } = await loadAnalysis(recentDoneKicks[0].id);

  expect(frames.map(({ phase }) => phase)).toEqual(['backswing', 'contact']);
});

test('sends the kick that was waiting', async () => {
  const app = await launchSample();
  jest.spyOn(app.services.billing, 'getEntitlement').mockRejectedValue(new Error('Unreachable.'));
  app.services.connectivity.setOnline(true);
  await waitUntilIdle();

  expect(computeTotals(app.getKicks().summary).kickCount).toBe(2);
});
