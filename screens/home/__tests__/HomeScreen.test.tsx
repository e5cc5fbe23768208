import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { pressButton } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';
import { applyScenario } from '../../../dev/testing/scenario';

const NOW = '2027-03-10T18:00';
const LOW_BACKSWING_KICK = { createdAt: '2027-03-08T16:00', measured: { backswing_height: 10 } };

function renderHome(scenario = {}) {
  return renderApp({ user: 'subscriber', now: NOW, ...scenario });
}

function createKickSpecs(kickCount, date) {
  return Array(kickCount).fill({ createdAt: `${date}T16:00`, measured: {} });
}

test('a new subscriber sees the date, week 1 and a full allowance', async () => {
  await renderHome();
  expect(screen.getByText('Wednesday, Mar 10')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Plant-foot placement' })).toBeVisible();
  expect(screen.getByText('60 of 60 left')).toBeVisible();
});

test('New kick opens Capture', async () => {
  await renderHome();
  await pressButton('New kick');
  expect(screen.getByRole('heading', { name: 'New kick' })).toBeVisible();
});

test('the week’s drill opens with its steps', async () => {
  await renderHome();
  await pressButton(/Line to the plant spot/);
  expect(screen.getByText('Run a line of tape from your stance to that spot.')).toBeVisible();
});

test('at the limit, New kick is disabled until local midnight', async () => {
  const { clock } = await renderHome({ kicks: createKickSpecs(60, '2027-03-10') });
  expect(screen.getByRole('button', { name: 'New kick' })).toBeDisabled();
  await act(async () => clock.setNow(new Date('2027-03-11T00:00')));
  expect(screen.getByRole('button', { name: 'New kick' })).toBeEnabled();
});

test('the strip shows each day’s kicks under the streak', async () => {
  await renderHome({
    kicks: [...createKickSpecs(1, '2027-03-09'), ...createKickSpecs(3, '2027-03-10')],
  });
  expect(screen.getByText('2-day streak')).toBeVisible();
  for (const name of ['Thursday: 0 kicks', 'Tuesday: 1 kick', 'Today: 3 kicks']) {
    expect(screen.getByRole('group', { name })).toBeVisible();
  }
});

test('the last result is the newest kick, and opens its review', async () => {
  await renderHome({
    kicks: [
      { createdAt: '2027-03-10T16:05', overallScore: 74 },
      { createdAt: '2027-03-09T16:00', overallScore: 90 },
    ],
  });
  await pressButton(/Score 74/);
  expect(await screen.findByRole('heading', { name: 'Analysis' })).toBeVisible();
});

test('a drill is suggested for the weakest check', async () => {
  await renderHome({ kicks: [LOW_BACKSWING_KICK] });
  expect(screen.getByRole('button', { name: /Heel to back pocket/ })).toHaveTextContent(
    /Suggested for backswing height/,
  );
});

test('a fault older than the last seven kicks suggests nothing', async () => {
  await renderHome({ kicks: [LOW_BACKSWING_KICK, ...createKickSpecs(7, '2027-03-10')] });
  expect(screen.queryByText(/Suggested for/)).toBeNull();
});

test('a suggestion that is also the week’s drill is listed once', async () => {
  await renderHome({ answers: { mainIssue: 'distance' }, kicks: [LOW_BACKSWING_KICK] });
  expect(screen.getAllByText('Heel to back pocket')).toHaveLength(1);
});

test.each([
  ['older than seven days', { createdAt: '2027-03-03T16:00' }, 0],
  ['six days old', { createdAt: '2027-03-04T16:00' }, 1],
  ['not scored yet', { createdAt: '2027-03-10T16:00', status: 'failed' }, 1],
])('the youth volume notice follows a 76th kick that is %s', async (_, kick, expectedCount) => {
  await renderHome({
    answers: { level: 'youth' },
    kicks: [kick, ...createKickSpecs(40, '2027-03-06'), ...createKickSpecs(35, '2027-03-09')],
  });
  expect(screen.queryAllByText(/kicks in seven days, past the 75/)).toHaveLength(expectedCount);
});

describe('while older days are loading,', () => {
  async function renderBeforeHistory(daysOfMonth) {
    const services = createTestServices();
    const kicks = daysOfMonth.map((day) => ({ createdAt: `2027-03-0${day}T16:00` }));
    await applyScenario(services, { user: 'subscriber', now: NOW, kicks });
    const { keyValueStore } = services;
    jest
      .spyOn(keyValueStore, 'getItem')
      .mockImplementation(async (key) =>
        key === 'day.2027-03-01' ? new Promise(() => {}) : (keyValueStore.entries.get(key) ?? null),
      );
    await renderApp({}, services);
  }

  test('a streak that may reach into them shows no number', async () => {
    await renderBeforeHistory([1, 2, 3, 4, 5, 6, 7, 8, 9]);
    expect(screen.getByRole('heading', { name: 'Your streak' })).toBeVisible();
  });

  test('a streak that starts after them shows at once', async () => {
    await renderBeforeHistory([1, 2, 3, 4, 5, 6, 8, 9]);
    expect(screen.getByRole('heading', { name: '2-day streak' })).toBeVisible();
  });
});
