import { screen } from '@testing-library/react-native';

import { createTestServices } from '../dev/testing/createTestServices';
import { pressButton } from '../dev/testing/pressControl';
import { renderApp } from '../dev/testing/renderApp';

const error = new Error('database is locked');

function launchWithOneFailedRead() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createTestServices();
  jest.spyOn(services.keyValueStore, 'getItem').mockRejectedValueOnce(error);
  return renderApp({}, services);
}

test('a failure at launch is reported', async () => {
  const { crashReporter } = await launchWithOneFailedRead();
  expect(crashReporter.reports).toMatchObject([{ error }]);
});

test('the app can be restarted after a failure', async () => {
  await launchWithOneFailedRead();
  await pressButton('Restart Uprights');
  expect(await screen.findByText('Uprights')).toBeVisible();
});
