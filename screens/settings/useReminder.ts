import { createDefaultReminder, toggleReminderWeekday } from '../../domain/plan/reminder';
import { useAppStore } from '../../hooks/useAppContext';
import { useFailureHandler } from '../../hooks/useFailureHandler';
import { useOptionalKicker } from '../../hooks/useKicker';
import type { Reminder } from '../../schemas/plan';

/** Settings can open before the questionnaire is answered. */
const DEFAULT_DAYS_PER_WEEK = 3;

interface ReminderControls {
  reminder: Reminder;
  isPermissionDenied: boolean;
  changeReminder: (changes: Partial<Reminder>) => void;
  toggleWeekday: (weekday: number) => void;
}

export function useReminder(): ReminderControls {
  const daysPerWeek = useOptionalKicker()?.answers.daysPerWeek;
  const { reminder, isPermissionDenied, updateReminder } = useAppStore(
    'reminder',
    (state) => state,
  );
  const handleFailure = useFailureHandler('Your reminder couldn’t be saved. Try again.');
  const defaultReminder = createDefaultReminder(daysPerWeek ?? DEFAULT_DAYS_PER_WEEK);

  function queueUpdate(update: (current: Reminder) => Reminder): void {
    updateReminder((current) => update(current ?? defaultReminder)).catch(handleFailure);
  }

  return {
    reminder: reminder ?? defaultReminder,
    isPermissionDenied,
    changeReminder: (changes) => queueUpdate((current) => ({ ...current, ...changes })),
    toggleWeekday: (weekday) => queueUpdate((current) => toggleReminderWeekday(current, weekday)),
  };
}
