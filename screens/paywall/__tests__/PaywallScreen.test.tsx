import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { pressButton, selectOption } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';
import { STORE_TIMEOUT_MS } from '../../../services/billing/BillingService';
import { unavailableBillingService } from '../../../services/billing/unavailableBillingService';

afterEach(() => jest.useRealTimers());

test('lists the three products with the store’s prices', async () => {
  await renderApp({ user: 'prospect' });
  for (const name of [/^Weekly, \$4.99/, /^Monthly, \$14.99/, /^Annual, \$79.99/]) {
    expect(await screen.findByRole('radio', { name })).toBeOnTheScreen();
  }
});

test('states the renewal terms of the selected product', async () => {
  await renderApp({ user: 'prospect' });
  await selectOption(/^Annual/);
  expect(screen.getByText(/renews automatically at \$79.99 a year/)).toBeOnTheScreen();
});

test('buys the selected product', async () => {
  const { billing } = await renderApp({ user: 'prospect' });
  await selectOption(/^Annual/);
  await pressButton('Buy for $79.99 a year');
  expect(await billing.getEntitlement()).toMatchObject({ productId: 'uprights.annual' });
});

test('a cancelled purchase stays on the Paywall without an error', async () => {
  const { billing } = await renderApp({ user: 'prospect' });
  billing.scriptPurchase('cancelled');
  await pressButton(/^Buy/);
  expect(screen.getByRole('button', { name: /^Buy/ })).toBeEnabled();
  expect(screen.queryByText('Purchase could not be completed')).toBeNull();
});

test('a store error offers Retry, which completes the purchase', async () => {
  const { billing } = await renderApp({ user: 'prospect' });
  billing.scriptPurchase('error');
  await pressButton(/^Buy/);
  expect(screen.getByText('Purchase could not be completed')).toBeOnTheScreen();
  await pressButton('Retry for $14.99 a month');
  expect(await screen.findByText('Continue as guest')).toBeOnTheScreen();
});

test('after a store error, another product is offered as a new purchase, not a retry', async () => {
  const { billing } = await renderApp({ user: 'prospect' });
  billing.scriptPurchase('error');
  await pressButton(/^Buy/);
  await selectOption(/^Annual/);
  expect(screen.getByRole('button', { name: 'Buy for $79.99 a year' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Retry/ })).toBeNull();
});

test('a price request that hangs times out', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  const services = createTestServices();
  jest.spyOn(services.billing, 'getProducts').mockReturnValue(new Promise(() => {}));
  await renderApp({ user: 'prospect' }, services);
  await screen.findByText('Unlock Uprights');
  await act(() => jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS));
  expect(screen.getByText('The store is unavailable')).toBeOnTheScreen();
});

test('Restore leads to Account choice', async () => {
  const { billing } = await renderApp({ user: 'prospect' });
  await billing.addRestorablePurchase('uprights.annual');
  await pressButton('Restore');
  expect(await screen.findByText('Continue as guest')).toBeOnTheScreen();
});

test('Restore says when there is nothing to restore', async () => {
  await renderApp({ user: 'prospect' });
  await pressButton('Restore');
  expect(screen.getByText(/^No active subscription found/)).toBeOnTheScreen();
});

test('a build without a store says so and sells nothing', async () => {
  await renderApp(
    { user: 'prospect' },
    { ...createTestServices(), billing: unavailableBillingService },
  );
  expect(await screen.findByText('The store is unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});

test('prices load by themselves when the connection returns', async () => {
  const { connectivity } = await renderApp({ user: 'prospect', isOnline: false });
  await screen.findByText('The store is unavailable');
  await act(async () => connectivity.setOnline(true));
  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

test('Retry after a store outage finds a renewal, with no second purchase', async () => {
  const { billing, clock } = await renderApp({ user: 'subscriber', now: '2027-05-01T12:00' });
  await screen.findByText('New kick');
  jest.spyOn(billing, 'getEntitlement').mockRejectedValueOnce(new Error('Timed out.'));
  jest.spyOn(billing, 'getProducts').mockRejectedValueOnce(new Error('Timed out.'));
  await act(async () => clock.setNow(new Date('2027-06-10T12:00')));
  await pressButton('Retry');
  expect(await screen.findByText('New kick')).toBeOnTheScreen();
});

test('Unlock returns from the Plan preview to the Paywall', async () => {
  await renderApp({ user: 'prospect' });
  await pressButton('Preview your plan');
  await pressButton('Unlock');
  expect(screen.getByText('Unlock Uprights')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test.each([
  ['Privacy', 'When a kick is scored'],
  ['Terms', 'Your subscription'],
])('%s opens without a subscription', async (name, expectedHeading) => {
  await renderApp({ user: 'prospect' });
  await pressButton(name);
  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
