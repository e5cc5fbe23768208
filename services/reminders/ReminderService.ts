export interface WeeklyReminder {
  /** 0 is Sunday, as in `Date.getDay`. */
  weekdays: number[];
  hour: number;
  minute: number;
  title: string;
  body: string;
}

/** Local notifications; nothing leaves the phone. */
export interface ReminderService {
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  /** Asks for permission if needed, and replaces the reminder that was scheduled before. */
  scheduleReminder(reminder: WeeklyReminder): Promise<'scheduled' | 'permission_denied'>;
  cancelReminder(): Promise<void>;
}
