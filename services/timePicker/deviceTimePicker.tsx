import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { TimeFieldProps, TimePicker } from './TimePicker';

function IosTimeField({ label, time, colorScheme, onChange }: TimeFieldProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="compact"
      accessibilityLabel={label}
      themeVariant={colorScheme}
      value={time}
      onValueChange={(_event, newTime) => onChange(newTime)}
    />
  );
}

function pickAndroidTime(initialTime: Date): Promise<Date | null> {
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: initialTime,
      onValueChange: (_event, time) => resolve(time),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  );
}

export const deviceTimePicker: TimePicker =
  Platform.OS === 'android'
    ? { kind: 'dialog', pickTime: pickAndroidTime }
    : { kind: 'field', TimeField: IosTimeField };
