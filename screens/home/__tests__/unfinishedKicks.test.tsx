import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { pressButton } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';

/** One kick for each status, a minute apart. */
function renderWithKicks(statuses, isOnline, services = createTestServices()) {
  const kicks = statuses.map((status, index) => ({
    createdAt: `2027-03-10T16:0${index}`,
    status,
    videoUri: services.fileStore.createTemporaryFile(),
  }));
  return renderApp(
    { user: 'subscriber', now: '2027-03-10T18:00', hasConsent: true, isOnline, kicks },
    services,
  );
}

test('a waiting kick becomes the last result on reconnecting', async () => {
  const { connectivity } = await renderWithKicks(['uploading'], false);
  expect(screen.getByText('Waiting for connection')).toBeVisible();
  await act(async () => connectivity.setOnline(true));
  expect(await screen.findByText('Last result')).toBeVisible();
  expect(screen.queryByText('Not scored yet')).toBeNull();
});

test('a waiting kick opens its review', async () => {
  await renderWithKicks(['uploading'], false);
  await pressButton(/Waiting for connection/);
  expect(await screen.findByRole('heading', { name: 'Analysis' })).toBeVisible();
});

test('Retry finishes a failed kick', async () => {
  await renderWithKicks(['failed'], true);
  await pressButton('Retry');
  expect(await screen.findByText('59 of 60 left')).toBeVisible();
});

test('a failed kick is not hidden behind older waiting kicks', async () => {
  await renderWithKicks([...Array(4).fill('uploading'), 'failed'], false);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('a long queue expands to every kick', async () => {
  await renderWithKicks(Array(5).fill('uploading'), false);
  expect(screen.getAllByText('Waiting for connection')).toHaveLength(3);
  await pressButton('Show all 5');
  expect(screen.getAllByText('Waiting for connection')).toHaveLength(5);
});

test('Home says what the waiting kicks will use and restore', async () => {
  await renderWithKicks(['uploading', 'uploading'], false);
  expect(
    screen.getByText(
      '2 waiting kicks will use 2 of today’s analyses. Once scored, your streak is 1 day.',
    ),
  ).toBeVisible();
});

describe('online with the server down,', () => {
  async function renderOutage() {
    const services = createTestServices();
    services.server.errorCode = 'unreachable';
    return renderWithKicks(['uploading'], true, services);
  }

  test('the cause is named', async () => {
    await renderOutage();
    expect(
      screen.getByText(/^You’re online, but the scoring service isn’t answering/),
    ).toBeVisible();
  });

  test('Try now sends at once', async () => {
    const { server } = await renderOutage();
    server.errorCode = null;
    await pressButton('Try now');
    expect(screen.getByText('59 of 60 left')).toBeVisible();
  });
});
