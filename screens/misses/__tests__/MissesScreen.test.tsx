import { screen } from '@testing-library/react-native';

import { openTab, pressButton, selectOption } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';

function createKicks(kickCount, result, meanLeanDeg = 13) {
  return Array.from({ length: kickCount }, (_, index) => ({
    createdAt: `2027-01-07T16:${10 + index}`,
    measured: { contact_trunk_lean: meanLeanDeg + 2 * (-1) ** index },
    outcome: { result, distanceYd: 35, hash: 'middle' },
  }));
}

async function openProgress(kicks, answers) {
  await renderApp({ user: 'subscriber', now: '2027-01-07T18:00', kicks, answers });
  await openTab('Progress');
}

async function openMisses(kicks, answers) {
  await openProgress(kicks, answers);
  await pressButton(/Why I miss/);
}

describe('with opposite leans on left and right misses', () => {
  const kicks = [
    ...createKicks(12, 'good', 13),
    ...createKicks(10, 'wide_left', 23),
    ...createKicks(8, 'wide_right', 3),
  ];

  test('the most frequent miss opens with its cause and both averages', async () => {
    await openMisses(kicks);
    expect(screen.getByText('Your chest falls away from the ball')).toBeVisible();
    expect(screen.getByLabelText('Makes: 13° away on average, over 12 kicks')).toBeVisible();
    expect(screen.getByLabelText('Wide left: 23° away on average, over 10 kicks')).toBeVisible();
  });

  test('the other miss leads to the opposite drill', async () => {
    await openMisses(kicks);
    await selectOption('Wide right: 8');
    await pressButton(/Your drill/);
    expect(screen.getByRole('heading', { name: 'Arm out, lean away' })).toBeVisible();
  });
});

describe('with seven of eight misses to the left', () => {
  const kicks = [
    ...createKicks(6, 'good'),
    ...createKicks(7, 'wide_left'),
    ...createKicks(1, 'short'),
  ];

  test('Progress names the pattern', async () => {
    await openProgress(kicks);
    expect(screen.getByText('7 of the last 8 were wide left')).toBeVisible();
  });

  test('the advice is marked as general, with the kicks that are still needed', async () => {
    await openMisses(kicks);
    expect(screen.getByText('General advice, not from your kicks')).toBeVisible();
    expect(screen.getByText(/1 more miss like this and 2 more makes/)).toBeVisible();
  });

  test.each([
    ['right', 'Your hips spin past the target'],
    ['left', 'Your hips stay open through contact'],
  ])('the usual causes suit a %s-footed kicker', async (foot, expectedCause) => {
    await openMisses(kicks, { foot });
    expect(screen.getByText(expectedCause)).toBeVisible();
  });
});

test('misses that measure like the makes get no cause', async () => {
  await openMisses([...createKicks(8, 'good'), ...createKicks(8, 'wide_left')]);
  expect(screen.getByText(/Nothing measured clearly separates/)).toBeVisible();
});
