import { act, fireEvent, screen } from '@testing-library/react-native';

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

test('after week 12, round 2 starts', async () => {
  await renderHomeAt('2027-05-24T00:00');
  expect(screen.getByText('Week 1 · Round 2')).toBeVisible();
});

test('a new round offers to update the answers', async () => {
  await renderHomeAt('2027-05-24T00:00');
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

test('an earlier day can be ticked', async () => {
  await renderHomeAt('2027-03-03T09:00');
  await pressButton('Full plan');
  await toggleCheckbox('Monday');
  expect(await screen.findByText('1 of 3 days this week')).toBeVisible();
});

test('a future day cannot be ticked', async () => {
  await renderHomeAt('2027-03-03T09:00');
  await pressButton('Full plan');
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

test('on a week’s first day, yesterday can be ticked and shows on its week', async () => {
  await renderHomeAt('2027-03-08T09:00');
  await pressButton('Full plan');
  await pressButton('Previous week');
  await toggleCheckbox('Sunday');
  expect(screen.getByText('1 day in the week of Mar 1')).toBeVisible();
  expect(screen.getByLabelText('1 of 3 days done')).toBeVisible();
});

test('ticks from before a restart can still be reached', async () => {
  const { clock } = await renderApp(MONDAY_SCENARIO);
  await toggleCheckbox('Practice done today');
  await act(async () => clock.setNow(new Date('2027-03-15T09:00')));
  await pressButton('Full plan');
  await pressButton(/Restart from week 1/);
  await pressButton('Restart plan');
  await pressButton('Previous week');
  await pressButton('Previous week');
  expect(screen.getByRole('checkbox', { name: 'Monday' })).toBeChecked();
});

test('taps on several days during one save are all applied', async () => {
  await renderHomeAt('2027-03-03T09:00');
  await pressButton('Full plan');
  await act(async () => {
    for (const name of ['Monday', 'Tuesday'])
      fireEvent.press(screen.getByRole('checkbox', { name }));
  });
  expect(screen.getByText('2 of 3 days this week')).toBeVisible();
});

test.each(['done', 'uploading'])('a day with a kick that is %s ticks itself', async (status) => {
  const kicks = [{ createdAt: '2027-03-01T17:00', status }];
  await renderApp({ ...MONDAY_SCENARIO, kicks, isOnline: false });
  expect(screen.getByRole('checkbox', { name: 'Practice done today' })).toBeChecked();
});

test('attempts without video count toward the safe weekly count', async () => {
  const outcome = { result: 'good', distanceYd: 20, hash: 'middle' };
  const attempts = Array(76).fill({ createdAt: '2027-03-01T17:00', outcome });
  await renderApp({ ...MONDAY_SCENARIO, answers: { level: 'youth' }, attempts });
  expect(screen.getByText(/76 kicks in seven days, past the 75/)).toBeVisible();
});

test('a single kicking day is singular', async () => {
  await renderApp({ ...MONDAY_SCENARIO, answers: { daysPerWeek: 1 } });
  await pressButton('Full plan');
  expect(screen.getByLabelText('Kicking day: 1')).toBeVisible();
});

describe('a dismissed “12 weeks complete”', () => {
  async function dismissAndRelaunchAt(now) {
    const services = await renderHomeAt('2027-05-24T09:00');
    await pressButton('Dismiss');
    screen.unmount();
    await renderApp({ user: 'subscriber', now }, services);
  }

  test('stays dismissed after a relaunch', async () => {
    await dismissAndRelaunchAt('2027-05-25T09:00');
    expect(screen.getByText('Week 1 · Round 2')).toBeVisible();
    expect(screen.queryByText('12 weeks complete')).toBeNull();
  });

  test('returns after the next round', async () => {
    await dismissAndRelaunchAt('2027-08-16T09:00');
    expect(screen.getByText('12 weeks complete')).toBeVisible();
  });
});
