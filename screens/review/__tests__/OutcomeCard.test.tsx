import { screen } from '@testing-library/react-native';

import { pressButton, selectOption } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';

const OUTCOME = { result: 'good', distanceYd: 35, hash: 'left' };

async function openReview(outcome?) {
  const kicks = [{ createdAt: '2027-01-07T09:00', outcome }];
  const services = await renderApp({ user: 'subscriber', now: '2027-01-07T18:00', kicks });
  await pressButton(/Jan 7, 9:00 AM/);
  return services;
}

test('one tap records the result', async () => {
  await openReview();
  await selectOption('Wide left');
  expect(screen.getByRole('radio', { name: 'Wide left' })).toBeChecked();
});

test('a tap on the recorded result clears it', async () => {
  await openReview(OUTCOME);
  await selectOption('Good');
  expect(screen.getByRole('radio', { name: 'Good' })).not.toBeChecked();
});

test('a new distance and hash apply to the recorded result', async () => {
  await openReview(OUTCOME);
  await pressButton('Change distance and hash');
  await pressButton('One yard longer');
  await selectOption('Right hash');
  await pressButton('Done');

  expect(screen.getByText('From 36 yd, right hash')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Good' })).toBeChecked();
});

test('a failed save is shown, and the earlier result stands', async () => {
  const { keyValueStore } = await openReview(OUTCOME);
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));
  await selectOption('Short');

  expect(screen.getByText(/The result couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Good' })).toBeChecked();
});
