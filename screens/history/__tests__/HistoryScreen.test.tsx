import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { openTab, pressButton } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';

async function openHistory(kicks, services?) {
  await renderApp({ user: 'subscriber', now: '2027-01-07T18:00', kicks }, services);
  await openTab('History');
}

test('says what to do without a kick', async () => {
  await openHistory([]);
  expect(screen.getByText('No kicks yet — film your first kick.')).toBeVisible();
});

describe('with kicks on three days', () => {
  beforeEach(() =>
    openHistory([
      { createdAt: '2027-01-06T09:00', overallScore: 61 },
      { createdAt: '2027-01-07T09:00', overallScore: 72 },
      { createdAt: '2026-12-30T09:00', overallScore: 83 },
    ]),
  );

  test('lists the newest first', async () => {
    const scoreLabels = screen.getAllByLabelText(/^Score/).map(({ props }) => props['aria-label']);
    expect(scoreLabels).toEqual(['Score 72', 'Score 61', 'Score 83']);
  });

  test('gives each day a heading', async () => {
    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
      'History',
      'Today',
      'Yesterday',
      'Wed, Dec 30, 2026',
    ]);
  });
});

test('numbers the kicks of each day from its first', async () => {
  await openHistory(
    ['2027-01-06T09:00', '2027-01-07T09:00', '2027-01-07T09:00'].map((createdAt) => ({
      createdAt,
    })),
  );
  expect(screen.getAllByText(/^#/).map(({ props }) => props.children.join(''))).toEqual([
    '#2',
    '#1',
    '#1',
  ]);
});

test('groups a day’s kicks by practice', async () => {
  const outcome = { result: 'good', distanceYd: 30, hash: 'left' };
  await openHistory([
    { createdAt: '2027-01-07T09:00', practiceId: 'morning', overallScore: 60 },
    { createdAt: '2027-01-07T09:01', practiceId: 'morning', overallScore: 70 },
    { createdAt: '2027-01-07T16:00', practiceId: 'afternoon', overallScore: 90, outcome },
  ]);
  const [afternoon, morning] = screen.getAllByRole('button', { name: /^Practice/ });
  expect(afternoon).toHaveTextContent(/4:00.PM.*1 of 1 made, average.90/);
  expect(morning).toHaveTextContent(/9:00.AM.*2 kicks, average.65/);
});

test('a kick that waits for its score stays under its practice', async () => {
  const kick = { createdAt: '2027-01-07T09:00' };
  await openHistory([kick, { ...kick, createdAt: '2027-01-07T09:01', status: 'failed' }]);
  const [practice, waitingKick] = screen.getAllByRole('button', { name: /9:0/ });
  expect(practice).toHaveTextContent(/2 kicks/);
  expect(waitingKick).toHaveTextContent(/out of space/);
});

test('loads the rest at the end of the first page', async () => {
  await openHistory(Array(30).fill({ createdAt: '2027-01-06T09:00' }));
  expect(screen.getByLabelText('Loading more kicks')).toBeOnTheScreen();

  await act(async () => fireEvent(screen.getByTestId('kick-list'), 'endReached'));
  expect(screen.queryByLabelText('Loading more kicks')).toBeNull();
});

test('shows a damaged record, and deletes it once confirmed', async () => {
  const services = createTestServices();
  await services.keyValueStore.setItem('day.2027-01-06', '');
  await openHistory([], services);
  expect(screen.getByText('This kick can’t be opened')).toBeVisible();

  await pressButton('Delete damaged kick');
  await pressButton('Delete kick');
  expect(await screen.findByText('No kicks yet — film your first kick.')).toBeVisible();
});
