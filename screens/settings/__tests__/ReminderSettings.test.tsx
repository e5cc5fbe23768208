import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, selectOption, toggleCheckbox } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';

async function renderSettings(answers = {}) {
  const { reminders } = await renderApp({ user: 'subscriber', answers });
  await pressButton('Settings');
  return reminders;
}

async function setEnabled(isEnabled) {
  // getByRole does not recognise the AndroidSwitch host component.
  const reminderSwitch = screen.getByLabelText('Practice reminder');
  await act(async () => fireEvent(reminderSwitch, 'valueChange', isEnabled));
}

test('turning the reminder on schedules one for each practice day', async () => {
  const reminders = await renderSettings({ daysPerWeek: 3 });
  await setEnabled(true);
  expect(reminders.reminder).toMatchObject({ weekdays: [1, 3, 5], hour: 16, minute: 0 });
});

test('a change of day and time is scheduled', async () => {
  const reminders = await renderSettings({ daysPerWeek: 1 });
  await setEnabled(true);
  await toggleCheckbox('Sunday');
  await pressButton(/Reminder time/);
  await selectOption('7:30 AM');
  expect(reminders.reminder).toMatchObject({ weekdays: [0, 1], hour: 7, minute: 30 });
});

test('turning the reminder off cancels it', async () => {
  const reminders = await renderSettings();
  await setEnabled(true);
  await setEnabled(false);
  expect(reminders.reminder).toBeNull();
});

test('clearing the only day turns the reminder off', async () => {
  const reminders = await renderSettings({ daysPerWeek: 1 });
  await setEnabled(true);
  await toggleCheckbox('Monday');
  expect(reminders.reminder).toBeNull();
});

test('denied permission leaves the reminder off and links to the phone’s settings', async () => {
  const reminders = await renderSettings();
  reminders.hasPermission = false;
  await setEnabled(true);
  expect(screen.queryByText('Reminder time')).toBeNull();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});
