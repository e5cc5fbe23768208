import type { ReminderService, WeeklyReminder } from '../../services/reminders/ReminderService';

export class FakeReminderService implements ReminderService {
  isPermissionGranted = true;
  reminder: WeeklyReminder | null = null;

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async scheduleReminder(reminder: WeeklyReminder): Promise<'scheduled' | 'permission_denied'> {
    if (!this.isPermissionGranted) return 'permission_denied';
    this.reminder = reminder;
    return 'scheduled';
  }

  async cancelReminder(): Promise<void> {
    this.reminder = null;
  }
}
