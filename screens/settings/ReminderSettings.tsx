import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { ReminderTimeRow } from './ReminderTimeRow';
import { useReminder } from './useReminder';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Chip, Row, RowGroup } from '../../components/ui';
import { useTheme } from '../../hooks/useTheme';

/** Indexed as in `Date.getDay`. */
const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export function ReminderSettings(): ReactElement {
  const { colors } = useTheme();
  const { reminder, isPermissionDenied, changeReminder, toggleWeekday } = useReminder();

  return (
    <>
      <RowGroup title="Reminder">
        <Row
          icon="notifications-outline"
          title="Practice reminder"
          subtitle="On days you choose"
          trailing={
            <Switch
              // Switch does not translate `aria-label` for the native view.
              accessibilityLabel="Practice reminder"
              value={reminder.isEnabled}
              onValueChange={(isEnabled) => changeReminder({ isEnabled })}
              trackColor={{ false: colors.outline, true: colors.accent }}
              thumbColor={colors['on-accent']}
              hitSlop={12}
            />
          }
        />
        {reminder.isEnabled && (
          <View role="group" aria-label="Reminder days" className="flex-row flex-wrap gap-2 p-4">
            {WEEKDAY_NAMES.map((name, weekday) => (
              <Chip
                key={name}
                role="checkbox"
                label={name.slice(0, 3)}
                accessibilityLabel={name}
                isSelected={reminder.weekdays.includes(weekday)}
                onPress={() => toggleWeekday(weekday)}
                className="min-w-[22%]"
              />
            ))}
          </View>
        )}
        {reminder.isEnabled && <ReminderTimeRow timeOfDay={reminder} onChange={changeReminder} />}
      </RowGroup>
      {isPermissionDenied && <PermissionNotice permission="notifications" />}
    </>
  );
}
