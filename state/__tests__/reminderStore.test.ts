import { FakeClock } from '../../dev/standIns/FakeClock';
import { InMemoryCrashReporter } from '../../dev/standIns/InMemoryCrashReporter';
import { InMemoryKeyValueStore } from '../../dev/standIns/InMemoryKeyValueStore';
import { loadReminderStore } from '../reminderStore';

const REMINDER = { isEnabled: true, weekdays: [1, 4], hour: 17, minute: 30 };

async function createFixture() {
  const services = {
    clock: new FakeClock(),
    crashReporter: new InMemoryCrashReporter(),
    keyValueStore: new InMemoryKeyValueStore(),
    reminders: { scheduleReminder: jest.fn(async () => 'scheduled'), cancelReminder: jest.fn() },
  };
  return { services, store: await loadReminderStore(services) };
}

test('a saved reminder survives a restart', async () => {
  const { services, store } = await createFixture();
  await store.getState().saveReminder(REMINDER);
  expect((await loadReminderStore(services)).getState().reminder).toEqual(REMINDER);
});

test('nothing is stored when permission is denied', async () => {
  const { services, store } = await createFixture();
  services.reminders.scheduleReminder.mockResolvedValue('permission_denied');
  await store.getState().saveReminder(REMINDER);
  expect((await loadReminderStore(services)).getState().reminder).toBeNull();
});

test('a failed write cancels the notifications that it had scheduled', async () => {
  const { services, store } = await createFixture();
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  await expect(store.getState().saveReminder(REMINDER)).rejects.toThrow('ENOSPC');
  expect(services.reminders.cancelReminder).toHaveBeenCalledTimes(1);
});
