import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton, selectOption } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';
import { addLocalDays } from '../../../utils/localDate';

/** Day 0 is Monday, January 4. */
function createPractice(dayIndex, { kickCount = 4, makeCount = 2, distanceYd = 30, ...spec } = {}) {
  return Array.from({ length: kickCount }, (_, index) => ({
    createdAt: `${addLocalDays('2027-01-04', dayIndex)}T16:${10 + index}`,
    outcome: { result: index < makeCount ? 'good' : 'short', distanceYd, hash: 'middle' },
    overallScore: 60 + 10 * (index % 3),
    ...spec,
  }));
}

async function openProgress(...practices) {
  await renderApp({ user: 'subscriber', now: '2027-02-01T18:00', kicks: practices.flat() });
  await openTab('Progress');
}

async function openSeason(...practices) {
  await openProgress(...practices);
  await pressButton(/Your season/);
}

test('Progress opens with an improvement over 150 kicks', async () => {
  await openProgress(
    ...[9, 11, 13, 15, 17, 19].map((makeCount, index) =>
      createPractice(3 * index, { kickCount: 25, makeCount }),
    ),
  );
  expect(
    await screen.findByText('Your make rate is up from 40% to 72% since Jan 4.'),
  ).toBeVisible();
});

test('Progress claims no change after one practice', async () => {
  await openProgress(createPractice(0));
  expect(screen.getByText('It’s too early to say what has changed.')).toBeVisible();
});

test('the season opens on the four figures of the latest practice', async () => {
  await openSeason(createPractice(0), createPractice(2, { kickCount: 3, distanceYd: 38 }));
  for (const name of ['Make rate: 67%', 'Range: 38 yd', 'Average score: 70', 'Consistency: ±10']) {
    expect(screen.getByRole('radio', { name })).toBeVisible();
  }
});

test('by week, a week’s practices are one column', async () => {
  await openSeason(createPractice(0), createPractice(2, { makeCount: 4 }), createPractice(7));
  await selectOption('By week');
  expect(screen.getByLabelText('Make rate chart, oldest first: 75%, 50%')).toBeVisible();
});

test('tapping a column selects its practice', async () => {
  await openSeason(createPractice(0), createPractice(2));
  const column = screen.getByTestId('period-column-0', { includeHiddenElements: true });
  await act(async () => fireEvent.press(column));
  expect(screen.getByText('Mon, Jan 4')).toBeVisible();
});

test('stepping back past the chart’s first column shows the earlier practices', async () => {
  const laterPractices = Array.from({ length: 12 }, (_, index) =>
    createPractice(index + 1, { kickCount: 1 }),
  );
  await openSeason(createPractice(0, { makeCount: 1 }), ...laterPractices);
  for (let step = 0; step < 12; step += 1) await pressButton('Previous practice');
  expect(screen.getByLabelText('Make rate chart, oldest first: 25%')).toBeVisible();
});

test('the score chart explains a break at new targets', async () => {
  await openSeason(createPractice(0), createPractice(2, { answers: { level: 'college' } }));
  await selectOption(/Average score/);
  expect(screen.getByText(/dashed line marks new targets/)).toBeVisible();
});
