import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { pressButton, toggleCheckbox } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';
import { applyScenario } from '../../../dev/testing/scenario';

const MONDAY_SCENARIO = { user: 'subscriber', now: '2027-03-01T18:00' };

async function renderHomeAt(now) {
  const services = await renderApp(MONDAY_SCENARIO);
  await act(async () => services.clock.setNow(new Date(now)));
  return services;
}

test('the full plan lists 12 weeks and marks the current one', async () => {
  await renderHomeAt('2027-03-15T09:00');
  await pressButton('Full plan');
  expect(screen.getAllByLabelText(/^Week \d+/)).toHaveLength(12);
  expect(screen.getByLabelText('Week 3, this week')).toBeVisible();
});

test('week 1 starts when Home first opens, not at the preview', async () => {
  const services = createTestServices();
  await applyScenario(services, MONDAY_SCENARIO);
  await renderApp({ now: '2027-03-24T18:00' }, services);
  await act(async () => services.clock.setNow(new Date('2027-03-31T09:00')));
  expect(screen.getByText('Week 2 of 12')).toBeVisible();
});

test('after week 12, round 2 starts and Home offers to update the answers', async () => {
  await renderHomeAt('2027-05-24T00:00');
  expect(screen.getByText('Week 1 · Round 2')).toBeVisible();
  await pressButton('Update your answers');
  expect(screen.getByRole('heading', { name: 'Your answers' })).toBeVisible();
});

test('a confirmed restart returns to week 1', async () => {
  await renderHomeAt('2027-04-07T09:00');
  await pressButton('Full plan');
  await pressButton(/Restart from week 1/);
  await pressButton('Restart plan');
  expect(screen.getByLabelText('Week 1, this week')).toBeVisible();
});

test('a youth who practices daily is told which days have no ball', async () => {
  await renderApp({ ...MONDAY_SCENARIO, answers: { level: 'youth', daysPerWeek: 7 } });
  await pressButton('Full plan');
  expect(screen.getByText(/other 4 days.*without a ball/)).toBeVisible();
});

test('an earlier day can be ticked, and a future day cannot', async () => {
  await renderHomeAt('2027-03-03T09:00');
  await pressButton('Full plan');
  await toggleCheckbox('Monday');
  expect(await screen.findByText('1 of 3 days this week')).toBeVisible();
  expect(screen.getByRole('checkbox', { name: 'Thursday' })).toBeDisabled();
});

test('the practice count starts again in the next week', async () => {
  const { clock } = await renderHomeAt('2027-03-07T09:00');
  await toggleCheckbox('Practice done today');
  await screen.findByText('1 of 3 days this week');
  await act(async () => clock.setNow(new Date('2027-03-08T00:00')));
  expect(screen.getByText('0 of 3 days this week')).toBeVisible();
});

test('a tick that cannot be saved shows a message and stays unticked', async () => {
  const { keyValueStore } = await renderApp(MONDAY_SCENARIO);
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  await toggleCheckbox('Practice done today');
  expect(await screen.findByText(/practice day couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});
