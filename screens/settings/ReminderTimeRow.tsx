import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { Row } from '../../components/ui';
import { useServices } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTheme } from '../../hooks/useTheme';
import type { Reminder } from '../../schemas/plan';

const TITLE = 'Reminder time';

type TimeOfDay = Pick<Reminder, 'hour' | 'minute'>;

interface ReminderTimeRowProps {
  timeOfDay: TimeOfDay;
  onChange: (timeOfDay: TimeOfDay) => void;
}

export function ReminderTimeRow({ timeOfDay, onChange }: ReminderTimeRowProps): ReactElement {
  const { timePicker } = useServices();
  const { scheme } = useTheme();
  const time = new Date(2000, 0, 1, timeOfDay.hour, timeOfDay.minute);

  function changeTime(newTime: Date | null): void {
    if (newTime) onChange({ hour: newTime.getHours(), minute: newTime.getMinutes() });
  }

  const openDialog = useAsyncAction(async () => {
    if (timePicker.kind === 'dialog') changeTime(await timePicker.pickTime(time));
  }, 'The time picker couldn’t be opened. Try again.');

  return timePicker.kind === 'dialog' ? (
    <Row icon="time-outline" title={TITLE} subtitle={format(time, 'p')} onPress={openDialog.run} />
  ) : (
    <Row
      icon="time-outline"
      title={TITLE}
      trailing={
        <timePicker.TimeField
          label={TITLE}
          time={time}
          colorScheme={scheme}
          onChange={changeTime}
        />
      }
    />
  );
}
