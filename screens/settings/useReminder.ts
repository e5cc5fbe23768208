import { useState } from 'react';

import { createDefaultReminder } from '../../domain/plan/defaultReminder';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Reminder } from '../../schemas/plan';

/** Settings can open before the questionnaire is answered. */
const DEFAULT_DAYS_PER_WEEK = 3;

interface ReminderControls {
  reminder: Reminder;
  /** True when the last change was refused because notifications are off. */
  isPermissionDenied: boolean;
  updateReminder: (changes: Partial<Reminder>) => Promise<void>;
  /** Clearing the only selected day turns the reminder off. */
  toggleWeekday: (weekday: number) => Promise<void>;
}

export function useReminder(): ReminderControls {
  const daysPerWeek = useAppStore('profile', (state) => state.profile?.daysPerWeek);
  const storedReminder = useAppStore('reminder', (state) => state.reminder);
  const saveReminder = useAppStore('reminder', (state) => state.saveReminder);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const reminder = storedReminder ?? createDefaultReminder(daysPerWeek ?? DEFAULT_DAYS_PER_WEEK);

  const { run: updateReminder } = useAsyncAction(async (changes: Partial<Reminder>) => {
    const outcome = await saveReminder({ ...reminder, ...changes });
    setIsPermissionDenied(outcome === 'permission_denied');
  }, 'Your reminder couldn’t be saved. Try again.');

  function toggleWeekday(weekday: number): Promise<void> {
    const weekdays = reminder.weekdays.includes(weekday)
      ? reminder.weekdays.filter((otherWeekday) => otherWeekday !== weekday)
      : [...reminder.weekdays, weekday].sort();
    return updateReminder(weekdays.length > 0 ? { weekdays } : { isEnabled: false });
  }

  return { reminder, isPermissionDenied, updateReminder, toggleWeekday };
}
