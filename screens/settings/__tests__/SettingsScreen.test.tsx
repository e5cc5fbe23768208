import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { pressButton, selectOption } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';
import { loadKickerStore } from '../../../state/kickerStore';

async function openSettings(scenario = { user: 'prospect' }) {
  const services = await renderApp(scenario);
  await pressButton('Settings');
  return services;
}

async function openSettingsSignedIn() {
  const services = await openSettings();
  await pressButton('Sign in');
  await pressButton('Continue with Apple');
  return services;
}

test('a guest has no server account to delete', async () => {
  await openSettings();
  expect(screen.getByText('You’re using Uprights as a guest')).toBeOnTheScreen();
  expect(screen.queryByText('Delete server account')).toBeNull();
});

test('Sign out leaves a guest', async () => {
  const { auth } = await openSettingsSignedIn();
  await pressButton('Sign out');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await auth.getAccount()).toBeNull();
});

test.each([
  ['Delete account', true],
  ['Cancel', false],
])('in the confirmation, %s leaves isAccountDeleted %s', async (buttonName, expected) => {
  const { server } = await openSettingsSignedIn();
  await pressButton('Delete server account');
  await pressButton(buttonName);
  expect(server.isAccountDeleted).toBe(expected);
});

test('a failed deletion is shown and leaves the user signed in', async () => {
  const { auth, server } = await openSettingsSignedIn();
  server.errorCode = 'unreachable';
  await pressButton('Delete server account');
  await pressButton('Delete account');
  expect(screen.getAllByText(/^Your account couldn’t be deleted/)[0]).toBeOnTheScreen();
  expect(await auth.getAccount()).not.toBeNull();
});

test('Withdraw upload consent clears the stored consent', async () => {
  const services = await openSettings({ user: 'prospect', hasConsent: true });
  await pressButton('Withdraw upload consent');
  expect((await loadKickerStore(services)).getState().kickers[0].consent).toBeNull();
  expect(screen.getByRole('button', { name: 'Withdraw upload consent' })).toBeDisabled();
});

test('Manage subscription opens this platform’s store', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openSettings();
  await pressButton('Manage subscription');
  const expectedHost = { ios: 'apps.apple.com', android: 'play.google.com' }[Platform.OS];
  expect(new URL(openUrl.mock.lastCall[0]).host).toBe(expectedHost);
});

test('Restore purchases keeps a subscriber in Settings', async () => {
  await openSettings({ user: 'subscriber', now: '2027-05-01T12:00' });
  await pressButton('Restore purchases');
  expect(screen.getByText('Subscription restored')).toBeOnTheScreen();
  expect(screen.getByText('Paid through Jun 1, 2027')).toBeOnTheScreen();
});

test('the dark appearance survives a restart', async () => {
  const services = await openSettings();
  await selectOption('Dark');
  screen.unmount();
  await renderApp({}, services);
  expect(await screen.findByText('Unlock Uprights')).toHaveStyle({ color: COLORS.dark.primary });
});
