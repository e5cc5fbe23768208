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
  /**
   * Schedules or cancels the notifications, and stores `reminder`. When permission is denied or
   * the call rejects, the previous reminder stands.
   */
  saveReminder(reminder: Reminder): Promise<'saved' | 'permission_denied'>;
}

export async function loadReminderStore(
  services: RecordServices & Pick<Services, 'reminders'>,
): Promise<StoreApi<ReminderState>> {
  const repository = createRecordRepository(services, 'reminder', reminderSchema);
  const { record } = await repository.readRecord();
  const writeMutex = new Mutex();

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

  return createStore<ReminderState>((set, get) => ({
    reminder: record,

    saveReminder: (reminder) =>
      writeMutex.runExclusive(async () => {
        if (!(await applySchedule(reminder))) return 'permission_denied';
        try {
          await repository.writeRecord(reminder);
        } catch (error) {
          await applySchedule(get().reminder);
          throw error;
        }
        set({ reminder });
        return 'saved';
      }),
  }));
}
