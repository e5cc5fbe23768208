import { FakeClock } from '../../dev/standIns/FakeClock';
import { FakeReminderService } from '../../dev/standIns/FakeReminderService';
import { InMemoryCrashReporter } from '../../dev/standIns/InMemoryCrashReporter';
import { InMemoryKeyValueStore } from '../../dev/standIns/InMemoryKeyValueStore';
import { loadReminderStore } from '../reminderStore';

const REMINDER = { isEnabled: true, weekdays: [1, 4], hour: 17, minute: 30 };

const loadStore = (services) => loadReminderStore(services, new AbortController().signal);

async function createFixture() {
  const services = {
    clock: new FakeClock(),
    crashReporter: new InMemoryCrashReporter(),
    keyValueStore: new InMemoryKeyValueStore(),
    reminders: new FakeReminderService(),
  };
  return { services, store: await loadStore(services) };
}

test('a saved reminder survives a restart', async () => {
  const { services, store } = await createFixture();
  await store.getState().updateReminder(() => REMINDER);
  expect((await loadStore(services)).getState().reminder).toEqual(REMINDER);
});

test('nothing is stored when permission is denied', async () => {
  const { services, store } = await createFixture();
  services.reminders.isPermissionGranted = false;
  await store.getState().updateReminder(() => REMINDER);
  expect((await loadStore(services)).getState().reminder).toBeNull();
});

test('a failed write cancels the notifications that it had scheduled', async () => {
  const { services, store } = await createFixture();
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  await expect(store.getState().updateReminder(() => REMINDER)).rejects.toThrow('ENOSPC');
  expect(services.reminders.reminder).toBeNull();
});
