import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { pressButton, selectOption } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';
import { applyScenario } from '../../../dev/testing/scenario';
import { createRecordingPath } from '../../../repositories/recordingFiles';
import { createGate } from '../../../state/__tests__/support/testApp';

/** Two kicks of 2 MB each, 40 days and one day old, on a phone without a subscription. */
async function openSettings(services = createTestServices()) {
  const kicks = ['2026-11-28T09:00', '2027-01-06T09:00'].map((createdAt) => ({
    createdAt,
    overallScore: 71,
    videoUri: services.fileStore.createTemporaryFile('v'.repeat(2_000_000)),
  }));
  await renderApp({ user: 'prospect', now: '2027-01-07T18:00', kicks }, services);
  await pressButton('Settings');
  return services;
}

test('removing old videos lowers the space used and keeps the kicks', async () => {
  await openSettings();
  expect(await screen.findByText('Videos take 4 MB')).toBeVisible();

  await pressButton(/Remove old videos/);
  await selectOption('Older than 30 days, 2 MB');
  await pressButton('Remove videos');
  expect(await screen.findByText('Videos take 2 MB')).toBeVisible();
  expect(screen.getByText('2 kicks, for a spreadsheet')).toBeVisible();
});

test('the export shares one row for each kick, oldest first', async () => {
  const { sharing } = await openSettings();
  await pressButton(/Export history as CSV/);

  const [{ fileName, content }] = sharing.sharedFiles;
  expect(fileName).toBe('uprights-kicks-2027-01-07.csv');
  expect(content.match(/^[\d-]+ [\d:]+,\d+/gm)).toEqual([
    '2026-11-28 09:00:00,71',
    '2027-01-06 09:00:00,71',
  ]);
});

test.each([
  ['Cancel', 2],
  ['Delete all', 0],
])(
  'answering "Delete all local analyses" with %s leaves %i kicks',
  async (answer, expectedCount) => {
    const { fileStore } = await openSettings();
    await pressButton('Delete all local analyses');
    await pressButton(answer);

    expect(await fileStore.listDirectory('kicks')).toHaveLength(expectedCount);
  },
);

test('a five-month-old recording counts as an old video', async () => {
  const services = createTestServices();
  services.clock.setNow(new Date('2026-08-07T09:00'));
  await services.fileStore.writeText(createRecordingPath(services, ''), 'v'.repeat(9_000_000));
  await openSettings(services);
  await pressButton(/Remove old videos/);

  expect(screen.getByRole('radio', { name: 'Older than 90 days, 9 MB' })).toBeVisible();
});

test('no total is shown until the older days have loaded', async () => {
  const services = createTestServices();
  const kicks = Array.from({ length: 9 }, (_, index) => ({
    createdAt: `2027-01-0${index + 1}T09:00`,
  }));
  await applyScenario(services, { user: 'prospect', now: '2027-01-09T18:00', kicks });
  const gate = createGate();
  const getItem = services.keyValueStore.getItem.bind(services.keyValueStore);
  jest.spyOn(services.keyValueStore, 'getItem').mockImplementation(async (key) => {
    if (key.endsWith('2027-01-01')) await gate.promise;
    return getItem(key);
  });
  await renderApp({}, services);
  await pressButton('Settings');
  expect(screen.queryByText(/^Videos take|for a spreadsheet$/)).toBeNull();

  await act(async () => gate.open());
  expect(await screen.findByText('9 kicks, for a spreadsheet')).toBeVisible();
});
