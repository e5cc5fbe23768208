import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton } from '../../dev/testing/pressControl';
import { renderApp } from '../../dev/testing/renderApp';

const NEW_KICK_URL = 'uprights://new-kick';
const PAYWALL_TITLE = 'Unlock Uprights';

const urlListeners = new Set();

const openLink = (url) => act(async () => urlListeners.forEach((listener) => listener({ url })));

async function expireSubscription() {
  const { billing, clock } = await renderApp({ user: 'subscriber', now: '2027-05-01T12:00' });
  await pressButton('Settings');
  await billing.cancelRenewal();
  await act(async () => clock.setNow(new Date('2027-06-02T12:00')));
}

beforeEach(() => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_type, listener) => {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  });
});

describe.each([
  ['a new user', {}, PAYWALL_TITLE],
  ['a prospect', { user: 'prospect' }, PAYWALL_TITLE],
  ['a subscriber', { user: 'subscriber' }, 'Record'],
])('the New kick link, for %s', (_user, scenario, expectedText) => {
  test(`shows "${expectedText}" at a cold start`, async () => {
    Linking.getInitialURL.mockResolvedValue(NEW_KICK_URL);
    await renderApp(scenario);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test(`shows "${expectedText}" from another screen`, async () => {
    await renderApp(scenario);
    await pressButton('Settings');
    await openLink(NEW_KICK_URL);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

test('Back from a linked Capture leads to Home, whatever the link’s query holds', async () => {
  Linking.getInitialURL.mockResolvedValue(`${NEW_KICK_URL}?refusalCode=unknown`);
  await renderApp({ user: 'subscriber' });
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'New kick' })).toBeOnTheScreen();
});

test.each(['Capture', 'Tabs/Home', 'Review?kickId=1'])(
  'a link to %s stops at the Paywall',
  async (path) => {
    Linking.getInitialURL.mockResolvedValue(`uprights://${path}`);
    await renderApp({ user: 'prospect' });
    expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
  },
);

test('a sign-in redirect leaves the current screen open', async () => {
  await renderApp({ user: 'subscriber' });
  await pressButton('Settings');
  await openLink('uprights://apple-sign-in?state=1');
  expect(screen.getByText('Manage subscription')).toBeOnTheScreen();
});

test('a subscription that ends with the app open leads to the Paywall', async () => {
  await expireSubscription();
  expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('Your subscription has ended')).toBeOnTheScreen();
});

test('a guest who subscribes again is offered Account choice again', async () => {
  await expireSubscription();
  await pressButton(/^Buy/);
  expect(await screen.findByText('Continue as guest')).toBeOnTheScreen();
});

test('an open sheet does not cover the screen that a link opens', async () => {
  await renderApp({ user: 'subscriber' });
  await pressButton(/This week’s drill/);
  await openLink(NEW_KICK_URL);
  expect(screen.queryByText('The usual mistake', { includeHiddenElements: true })).toBeNull();
});
