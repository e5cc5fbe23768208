import type { Reminder } from '../../schemas/plan';

/** Monday, Wednesday, Friday and Saturday come first, so that rest days fall between practices. */
const WEEKDAYS_BY_PREFERENCE = [1, 3, 5, 6, 2, 4, 0];

export function createDefaultReminder(daysPerWeek: number): Reminder {
  const weekdays = WEEKDAYS_BY_PREFERENCE.slice(0, daysPerWeek).sort();
  return { isEnabled: false, weekdays, hour: 16, minute: 0 };
}

/** Clearing the only selected day turns the reminder off. */
export function toggleReminderWeekday(reminder: Reminder, weekday: number): Reminder {
  const weekdays = reminder.weekdays.includes(weekday)
    ? reminder.weekdays.filter((otherWeekday) => otherWeekday !== weekday)
    : [...reminder.weekdays, weekday].sort();
  return weekdays.length > 0 ? { ...reminder, weekdays } : { ...reminder, isEnabled: false };
}
