// fixtures/format2.json is what a phone holds in format 2. Never edit it: every release must open it.
import sample from './fixtures/format2.json';
import { installSample, readSample } from './support/storedSample';
import { launchApp, waitUntilIdle } from './support/testApp';
import { readPoseFile, readResultFile } from '../../repositories/kickFiles';

let app;

beforeEach(async () => {
  app = await launchApp(await installSample(sample));
});

test('opens without a report and without changing what is stored', () => {
  expect(app.services.crashReporter.reports).toEqual([]);
  expect(readSample(app.services)).toEqual(sample);
});

test.each([
  ['entitlement', { isEntitled: true }],
  ['account', { account: { provider: 'apple' } }],
  ['preferences', { appearance: 'dark' }],
  ['reminder', { reminder: { weekdays: [1, 3, 5], hour: 16, minute: 30 } }],
  ['recordings', { recordings: [{ durationMs: 12_000, foundKicks: { length: 2 } }] }],
  [
    'kickers',
    {
      kickers: [
        {
          answers: { heightIn: 70 },
          practiceDates: ['2027-01-06'],
          consent: { level: 'high_school' },
        },
        { answers: { level: 'youth' }, consent: null },
      ],
    },
  ],
])('restores the %s store', (name, expectedState) => {
  expect(app.stores[name].getState()).toMatchObject(expectedState);
});

test('restores a practice with its kick and its unfilmed attempt', () => {
  const { practices, kicks, attempts } = app.stores.kicks.getState().days[1];
  const practiceId = practices[0].id;

  expect(kicks).toMatchObject([{ practiceId, outcome: 'good', outcomeSource: 'detected' }]);
  expect(attempts).toMatchObject([{ practiceId, outcome: 'short' }]);
});

test('reads a kick’s pose frames and ball path', async () => {
  const { frames, ballTrack } = await readPoseFile(
    app.services.fileStore,
    app.listDoneKicks()[0].id,
  );

  expect(frames).toMatchObject([
    { phase: 'backswing', angles: { kicking_knee: 130 }, joints: { nose: { x: 0.5, y: 0.25 } } },
    { phase: 'contact', angles: { kicking_knee: 115 } },
  ]);
  expect(ballTrack.path.length).toBeGreaterThan(1);
});

test('reads a kick’s result, which agrees with its row', async () => {
  const [{ id, scores }] = app.listDoneKicks();
  expect(await readResultFile(app.services.fileStore, id)).toMatchObject(scores);
});

test('still counts the kick that was deleted today', () => {
  expect(app.countAnalysesLeft()).toBe(59);
});

test('sends only the waiting kick whose kicker has consented', async () => {
  app.services.connectivity.setOnline(true);
  await waitUntilIdle();

  expect(app.listDoneKicks()).toHaveLength(2);
  expect(app.getActivities()).toEqual(['needs_consent']);
});
