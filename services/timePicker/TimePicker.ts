import type { ComponentType } from 'react';

import type { ColorScheme } from '../../constants/colors';

export interface TimeFieldProps {
  /** For a screen reader. */
  label: string;
  time: Date;
  colorScheme: ColorScheme;
  onChange: (time: Date) => void;
}

/** The platform's control for a time of day. Only a date's local hour and minute are used. */
export type TimePicker =
  | { kind: 'field'; TimeField: ComponentType<TimeFieldProps> }
  | {
      kind: 'dialog';
      /** Resolves with null when the dialog is dismissed. */
      pickTime(initialTime: Date): Promise<Date | null>;
    };
