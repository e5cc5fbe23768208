import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton, selectOption } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';
import { listStoredDates } from '../../../repositories/dayRepository';
import { createSpecs, openSummary } from '../../summary/__tests__/openSummary';

let timestamp = 0;

async function openChart(scenario = {}) {
  const services = await renderApp({ user: 'subscriber', now: '2027-01-07T18:00', ...scenario });
  await pressButton('New kick');
  await pressButton(/^Chart without video/);
  return services;
}

/** The taps are 100 ms apart at one position, and no write finishes between them. */
async function tapQuickly(...names) {
  timestamp += 10_000;
  const buttons = names.map((name) => screen.getByRole('button', { name }));
  await act(async () => {
    for (const button of buttons) {
      timestamp += 100;
      fireEvent.press(button, { nativeEvent: { pageX: 190, pageY: 500, timestamp } });
    }
  });
}

test('quick taps on one result each count', async () => {
  await openChart();
  await tapQuickly('Good', 'Good', 'Good', 'Short');
  expect(screen.getByLabelText('3 of 4 made')).toBeVisible();
});

test('each tap on Undo takes back one kick, newest first', async () => {
  await openChart();
  await tapQuickly('Good', 'Short', 'Wide left');
  await tapQuickly('Undo last kick', 'Undo last kick');
  expect(screen.getByLabelText('1 of 1 made')).toBeVisible();
});

test('Undo does not take back a filmed kick', async () => {
  await openChart({ kicks: createSpecs(['good']) });
  expect(screen.getByRole('button', { name: 'Undo last kick' })).toBeDisabled();
});

test('a new spot applies from the next kick', async () => {
  await openChart();
  await tapQuickly('Good');
  await pressButton(/Change distance and hash/);
  await selectOption('Right hash');
  await pressButton('Done');
  await tapQuickly('Good');
  await pressButton('Finish');
  expect(screen.getByRole('radio', { name: 'Kick 1: Middle' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Kick 2: Right hash' })).toBeChecked();
});

test('it suggests stopping at the safe count', async () => {
  const attempts = Array(24).fill(createSpecs(['good'])[0]);
  await openChart({ answers: { level: 'youth' }, attempts });
  await tapQuickly('Good');
  expect(screen.getByText(/^That’s 25 kicks today/)).toBeVisible();
});

test('a summary adds charted kicks to its own practice', async () => {
  await openSummary({ kicks: createSpecs(['short'], [{ practiceId: 'hands-free' }]) });
  await pressButton('Add kicks without video');
  await tapQuickly('Good');
  await pressButton('Finish');
  expect(screen.getByRole('radio', { name: 'Kick 2: Good' })).toBeChecked();
});

describe('a charted kick', () => {
  async function chartOneKick() {
    const services = await openChart();
    await tapQuickly('Good');
    await pressButton('Back');
    return services;
  }

  test('uses no analysis', async () => {
    await chartOneKick();
    expect(screen.getByText('60 of 60 left')).toBeVisible();
  });

  test('leaves the totals and the streak alone', async () => {
    await openChart({ kicks: [{ createdAt: '2027-01-06T09:00' }] });
    await tapQuickly('Good');
    await pressButton('Back');
    await openTab('Progress');
    expect(screen.getByLabelText('Total kicks: 1')).toBeVisible();
    expect(screen.getByLabelText('Day streak: 1')).toBeVisible();
  });

  test('shows in History', async () => {
    await chartOneKick();
    await openTab('History');
    expect(screen.getByText('1 of 1 made 1 without video')).toBeVisible();
  });

  test('goes with "Delete all local analyses"', async () => {
    const services = await chartOneKick();
    await pressButton('Settings');
    await pressButton('Delete all local analyses');
    await pressButton('Delete all');
    expect(await listStoredDates(services)).toEqual([]);
  });
});
