import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { openTab } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';
import * as progressViewModel from '../progressViewModel';

afterEach(() => jest.restoreAllMocks());

async function scoreKickBehindHome() {
  const services = createTestServices();
  const videoUri = services.fileStore.createTemporaryFile();
  const kicks = [{ createdAt: '2027-01-07T09:00', status: 'uploading', videoUri }];
  await renderApp({ user: 'subscriber', hasConsent: true, isOnline: false, kicks }, services);
  await openTab('Progress');
  await openTab('Home');
  const buildViewModel = jest.spyOn(progressViewModel, 'buildProgressViewModel');
  await act(async () => services.connectivity.setOnline(true));
  await screen.findByText('Last result');
  return buildViewModel;
}

test('Progress does no work for a kick that is scored while it is hidden', async () => {
  expect(await scoreKickBehindHome()).not.toHaveBeenCalled();
});

test('Progress shows that kick when it is opened again', async () => {
  await scoreKickBehindHome();
  await openTab('Progress');
  expect(screen.getByLabelText('Total kicks: 1')).toBeVisible();
});
