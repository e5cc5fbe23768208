import { act, screen } from '@testing-library/react-native';

import { pressButton, selectOption } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';
import { createGate, installApp } from '../../../state/__tests__/support/testApp';
import { createBackupFile, KICK } from '../../../state/backup/__tests__/testBackup';

let file;
beforeEach(async () => {
  file = await createBackupFile(await installApp({ kicks: [KICK] }));
});

async function openFromWelcome(pickedFile) {
  const services = await renderApp();
  services.archives.pickedFile = pickedFile;
  await pressButton('Restore a backup');
  return services;
}

async function openFromSettings() {
  const services = await renderApp({ user: 'prospect', now: '2027-01-07T18:00', kicks: [KICK] });
  services.archives.pickedFile = file;
  await pressButton('Settings');
  await pressButton(/Backup and restore/);
  return services;
}

test.each([
  [/^With videos/, 'uprights-backup-2027-01-07-with-videos.zip'],
  [/^Without videos/, 'uprights-backup-2027-01-07.zip'],
])('a backup %p is shared without a subscription', async (option, fileName) => {
  const { sharing } = await openFromSettings();
  await selectOption(option);
  await pressButton('Back up');
  expect(sharing.sharedFiles).toMatchObject([{ fileName }]);
});

test('a restore on Welcome skips the questions, and not the paywall', async () => {
  await openFromWelcome(file);
  await pressButton('Restore from a file');
  expect(await screen.findByText('Added 1 kicker, 1 kick and 1 video.')).toBeVisible();
  await pressButton('Continue');
  expect(await screen.findByRole('button', { name: /^Unlock/ })).toBeVisible();
});

test('a restore shows its progress', async () => {
  const { fileStore } = await openFromWelcome(file);
  const gate = createGate();
  jest.spyOn(fileStore, 'moveFile').mockReturnValueOnce(gate.promise);
  await pressButton('Restore from a file');
  expect(await screen.findByRole('progressbar', { name: 'Adding kicks' })).toBeVisible();
  await act(async () => gate.open());
});

test('a cut-off file is named as such, and is not reported as a crash', async () => {
  const { crashReporter } = await openFromWelcome(file.slice(0, 500));
  await pressButton('Restore from a file');
  expect(await screen.findByText('This backup is cut off')).toBeVisible();
  expect(crashReporter.reports).toEqual([]);
});

test.each([
  [/^Mine/, 'Added 1 kick and 1 video.'],
  [/^Another kicker/, 'Added 1 kicker, 1 kick and 1 video.'],
  ['Back', 'How it works'],
])('answering "Whose backup is this?" with %p shows "%s"', async (answer, expectedText) => {
  await openFromSettings();
  await pressButton('Restore from a file');
  await pressButton(answer);
  expect(await screen.findByText(expectedText)).toBeVisible();
});
