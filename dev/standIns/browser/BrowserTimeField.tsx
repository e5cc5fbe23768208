import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import type { TimeFieldProps } from '../../../services/timePicker/TimePicker';

const TIME_PATTERN = 'HH:mm';

export function BrowserTimeField({
  label,
  time,
  colorScheme,
  onChange,
}: TimeFieldProps): ReactElement {
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={format(time, TIME_PATTERN)}
      // `value` is empty while the time is incomplete.
      onChange={({ target: { value } }) => value && onChange(parse(value, TIME_PATTERN, time))}
      style={{ colorScheme, font: '16px system-ui', height: 44, border: 0, background: 'none' }}
    />
  );
}
