import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRecordRepository, type RecordServices } from '../repositories/recordRepository';
import { reminderSchema, type Reminder } from '../schemas/plan';
import type { Services } from '../services/Services';

const NOTIFICATION_TEXT = {
  title: 'Time to practice',
  body: 'Warm up, run this week’s drill and film a kick.',
};

export interface ReminderState {
  /** Null until the user first turns the reminder on. */
  reminder: Reminder | null;
  /** True after the reminder was refused or turned off because notifications are not permitted. */
  isPermissionDenied: boolean;
  /**
   * Schedules and stores the reminder that `update` returns. Calls are queued, and each `update`
   * receives the result of the one before. When the call rejects, the previous reminder stands.
   */
  updateReminder(update: (reminder: Reminder | null) => Reminder): Promise<void>;
}

/** Checks the notification permission at launch and on each resume, until `stopSignal` aborts. */
export async function loadReminderStore(
  services: RecordServices & Pick<Services, 'clock' | 'reminders'>,
  stopSignal: AbortSignal,
): Promise<StoreApi<ReminderState>> {
  const repository = createRecordRepository(services, 'reminder', reminderSchema);
  const { record } = await repository.readRecord();
  const writeMutex = new Mutex();

  const store = createStore<ReminderState>((_set, get) => ({
    reminder: record,
    isPermissionDenied: false,
    updateReminder: (update) => writeMutex.runExclusive(() => saveReminder(update(get().reminder))),
  }));

  /** Resolves with false when permission is denied. */
  async function applySchedule(reminder: Reminder | null): Promise<boolean> {
    if (!reminder?.isEnabled) {
      await services.reminders.cancelReminder();
      return true;
    }
    const { weekdays, hour, minute } = reminder;
    const schedule = { weekdays, hour, minute, ...NOTIFICATION_TEXT };
    return (await services.reminders.scheduleReminder(schedule)) === 'scheduled';
  }

  async function saveReminder(reminder: Reminder): Promise<void> {
    if (!(await applySchedule(reminder))) return handleDeniedPermission();
    try {
      await repository.writeRecord(reminder);
    } catch (error) {
      await applySchedule(store.getState().reminder);
      throw error;
    }
    store.setState({ reminder, isPermissionDenied: false });
  }

  async function handleDeniedPermission(): Promise<void> {
    const { reminder } = store.getState();
    if (reminder?.isEnabled) await saveReminder({ ...reminder, isEnabled: false });
    store.setState({ isPermissionDenied: true });
  }

  async function checkPermission(): Promise<void> {
    if (await services.reminders.hasPermission()) store.setState({ isPermissionDenied: false });
    else if (store.getState().reminder?.isEnabled) await handleDeniedPermission();
  }

  function queuePermissionCheck(): void {
    writeMutex
      .runExclusive(checkPermission)
      .catch((error) => services.crashReporter.reportError(error, 'check reminder permission'));
  }

  queuePermissionCheck();
  stopSignal.addEventListener('abort', services.clock.subscribeToResume(queuePermissionCheck));
  return store;
}
