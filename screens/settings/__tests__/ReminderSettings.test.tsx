import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, toggleCheckbox } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';

async function renderSettings(answers = {}) {
  const services = await renderApp({ user: 'subscriber', answers });
  await pressButton('Settings');
  return services;
}

async function setEnabled(isEnabled) {
  // getByRole does not recognise the AndroidSwitch host component.
  const reminderSwitch = screen.getByLabelText('Practice reminder');
  await act(async () => fireEvent(reminderSwitch, 'valueChange', isEnabled));
}

test('turning the reminder on schedules one for each practice day', async () => {
  const { reminders } = await renderSettings({ daysPerWeek: 3 });
  await setEnabled(true);
  expect(reminders.reminder).toMatchObject({ weekdays: [1, 3, 5], hour: 16, minute: 0 });
});

test('a picked time is scheduled to the minute', async () => {
  const { reminders, timePicker } = await renderSettings();
  await setEnabled(true);
  timePicker.pickedTime = new Date('2000-01-01T05:47');
  await pressButton(/Reminder time/);
  expect(reminders.reminder).toMatchObject({ hour: 5, minute: 47 });
});

test('a dismissed time picker keeps the time', async () => {
  const { reminders } = await renderSettings();
  await setEnabled(true);
  await pressButton(/Reminder time/);
  expect(reminders.reminder).toMatchObject({ hour: 16, minute: 0 });
});

test('taps on several days during one save are all applied', async () => {
  const { reminders } = await renderSettings({ daysPerWeek: 1 });
  await setEnabled(true);
  await act(async () => {
    for (const name of ['Sunday', 'Tuesday', 'Thursday', 'Monday']) {
      fireEvent.press(screen.getByRole('checkbox', { name }));
    }
  });
  expect(reminders.reminder.weekdays).toEqual([0, 2, 4]);
});

test('turning the reminder off cancels it', async () => {
  const { reminders } = await renderSettings();
  await setEnabled(true);
  await setEnabled(false);
  expect(reminders.reminder).toBeNull();
});

test('clearing the only day turns the reminder off', async () => {
  const { reminders } = await renderSettings({ daysPerWeek: 1 });
  await setEnabled(true);
  await toggleCheckbox('Monday');
  expect(reminders.reminder).toBeNull();
});

test('denied permission leaves the reminder off and links to the phone’s settings', async () => {
  const { reminders } = await renderSettings();
  reminders.isPermissionGranted = false;
  await setEnabled(true);
  expect(screen.queryByText('Reminder time')).toBeNull();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('a permission withdrawn in the background turns the reminder off and says why', async () => {
  const { reminders, clock } = await renderSettings();
  await setEnabled(true);
  reminders.isPermissionGranted = false;
  await act(async () => clock.setNow(clock.getNow()));
  expect(screen.queryByText('Reminder time')).toBeNull();
  expect(screen.getByText('Notifications are off')).toBeVisible();
});

test('a permission withdrawn between launches cancels the reminder', async () => {
  const services = await renderSettings();
  await setEnabled(true);
  screen.unmount();
  services.reminders.isPermissionGranted = false;
  await renderApp({}, services);
  expect(services.reminders.reminder).toBeNull();
});
