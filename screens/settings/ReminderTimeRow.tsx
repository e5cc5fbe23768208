import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';

import { ChipGroup, Row, Sheet } from '../../components/ui';
import type { Reminder } from '../../schemas/plan';

type TimeOfDay = Pick<Reminder, 'hour' | 'minute'>;

const FIRST_HOUR = 6;
const LAST_HOUR = 20;

const TIME_OPTIONS = Array.from(
  { length: LAST_HOUR - FIRST_HOUR + 1 },
  (_, index) => FIRST_HOUR + index,
).flatMap((hour) => [0, 30].map((minute) => ({ hour, minute })));

function formatTimeOfDay({ hour, minute }: TimeOfDay): string {
  return format(new Date(2000, 0, 1, hour, minute), 'p');
}

interface ReminderTimeRowProps {
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

export function ReminderTimeRow({ time, onChange }: ReminderTimeRowProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectTime(option: TimeOfDay): void {
    setIsSheetVisible(false);
    onChange(option);
  }

  return (
    <>
      <Row
        icon="time-outline"
        title="Reminder time"
        subtitle={formatTimeOfDay(time)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title="Reminder time"
        onClose={() => setIsSheetVisible(false)}
      >
        <ChipGroup
          label="Reminder time"
          options={TIME_OPTIONS.map((value) => ({ value, label: formatTimeOfDay(value) }))}
          selectedValue={TIME_OPTIONS.find(
            ({ hour, minute }) => hour === time.hour && minute === time.minute,
          )}
          onSelect={selectTime}
          chipClassName="min-w-[88px] grow"
        />
      </Sheet>
    </>
  );
}
