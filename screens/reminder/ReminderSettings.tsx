import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { ReminderTimeRow } from './ReminderTimeRow';
import { useReminder } from './useReminder';
import { Button, Chip, Notice, Row, RowGroup } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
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
  const { reminder, isPermissionDenied, updateReminder, toggleWeekday } = useReminder();
  const openPhoneSettings = useAsyncAction(
    openSettings,
    'Your phone’s settings couldn’t be opened.',
  );

  return (
    <>
      <RowGroup title="Reminder">
        <Row
          icon="notifications-outline"
          title="Practice reminder"
          subtitle="A nudge on your practice days"
          trailing={
            <Switch
              aria-label="Practice reminder"
              value={reminder.isEnabled}
              onValueChange={(isEnabled) => updateReminder({ isEnabled })}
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
              />
            ))}
          </View>
        )}
        {reminder.isEnabled && <ReminderTimeRow time={reminder} onChange={updateReminder} />}
      </RowGroup>
      {isPermissionDenied && (
        <Notice
          isAnnounced
          tone="warning"
          title="Notifications are off for Uprights"
          message="Allow them in your phone’s settings, then set the reminder again."
        >
          <Button variant="outlined" label="Open Settings" onPress={openPhoneSettings.run} />
        </Notice>
      )}
    </>
  );
}
