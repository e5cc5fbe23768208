import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';

async function openAccountChoice() {
  const services = await renderApp({ user: 'prospect' });
  await pressButton(/^Buy/);
  return services;
}

test.each([
  ['Continue with Apple', 'apple'],
  ['Continue with Google', 'google'],
  ['Continue as guest', undefined],
])('%s leads to Home', async (name, expectedProvider) => {
  const { auth } = await openAccountChoice();
  await pressButton(name);
  expect(await screen.findByRole('button', { name: 'New kick' })).toBeOnTheScreen();
  expect((await auth.getAccount())?.provider).toBe(expectedProvider);
});

test.each([
  ['cancelled', 'Sign-in cancelled'],
  ['refused', 'Sign-in was refused'],
  ['unreachable', 'Sign-in can’t be reached'],
])(
  'a sign-in that is %s says so and still offers to continue as a guest',
  async (status, title) => {
    const { auth } = await openAccountChoice();
    auth.scriptSignIn(status);
    await pressButton('Continue with Apple');
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue as guest' })).toBeEnabled();
  },
);

test('offline, the provider’s page is not opened', async () => {
  const { auth, connectivity } = await openAccountChoice();
  await act(async () => connectivity.setOnline(false));
  await pressButton('Continue with Google');
  expect(screen.getByText('Sign-in can’t be reached')).toBeOnTheScreen();
  expect(await auth.getAccount()).toBeNull();
});
