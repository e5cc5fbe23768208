import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';

async function openSheet(providerName) {
  const services = await renderApp({ user: 'prospect' });
  await pressButton('Settings');
  await pressButton('Sign in');
  await pressButton(`Continue with ${providerName}`);
  await pressButton('Delete server account');
  return services;
}

async function confirmWithEndedSession() {
  const services = await openSheet('Google');
  services.server.errorCode = 'session_ended';
  await pressButton('Delete account');
  services.server.errorCode = null;
  return services;
}

test('an ended session asks the user to sign in again, then deletes the account', async () => {
  const { server } = await confirmWithEndedSession();
  expect(screen.getByText('Sign in again')).toBeOnTheScreen();

  await pressButton('Sign in and delete');
  expect(server.isAccountDeleted).toBe(true);
  expect(screen.getByText('You’re using Uprights as a guest')).toBeOnTheScreen();
});

test('a cancelled sign-in deletes nothing, and can be repeated', async () => {
  const { auth, server } = await confirmWithEndedSession();
  auth.scriptSignIn('cancelled');
  await pressButton('Sign in and delete');

  expect(server.isAccountDeleted).toBe(false);
  expect(screen.getByText('Your account wasn’t deleted.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in and delete' })).toBeEnabled();
});

test('when Apple’s authorization stays, the user is told how to remove it', async () => {
  const { server } = await openSheet('Apple');
  jest.spyOn(server, 'deleteAccount').mockResolvedValue({ isAppleRevoked: false });
  await pressButton('Delete account');
  expect(screen.getByText(/open Sign in with Apple/)).toBeOnTheScreen();
});
