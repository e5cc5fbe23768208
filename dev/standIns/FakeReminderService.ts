import type { ReminderService, WeeklyReminder } from '../../services/reminders/ReminderService';

export class FakeReminderService implements ReminderService {
  hasPermission = true;
  reminder: WeeklyReminder | null = null;

  async scheduleReminder(reminder: WeeklyReminder): Promise<'scheduled' | 'permission_denied'> {
    if (!this.hasPermission) return 'permission_denied';
    this.reminder = reminder;
    return 'scheduled';
  }

  async cancelReminder(): Promise<void> {
    this.reminder = null;
  }
}
