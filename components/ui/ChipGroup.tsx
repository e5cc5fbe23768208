import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';

interface ChipGroupProps<Value> {
  /** For a screen reader. */
  label: string;
  options: { value: Value; label: string; accessibilityLabel?: string }[];
  /** Undefined selects none. */
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  isDisabled?: boolean;
  /** Layout only. */
  className?: string;
  chipClassName?: string;
}

/** A radio group of chips, which wrap. */
export function ChipGroup<Value>({
  label,
  options,
  selectedValue,
  onSelect,
  isDisabled,
  className = 'gap-2',
  chipClassName,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className={`flex-row flex-wrap ${className}`}>
      {options.map(({ value, ...labels }) => (
        <Chip
          key={labels.label}
          {...labels}
          isSelected={value === selectedValue}
          isDisabled={isDisabled}
          onPress={() => onSelect(value)}
          className={chipClassName}
        />
      ))}
    </View>
  );
}
