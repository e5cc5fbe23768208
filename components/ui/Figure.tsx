import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface FigureProps {
  label: string;
  /** Null shows a dash. */
  value: string | number | null;
  /** What a screen reader says for the dash. */
  missingValueLabel?: string;
  variant?: 'display' | 'title' | 'heading';
  isCentered?: boolean;
  /** Layout only. */
  className?: string;
}

/** A number over its label, which a screen reader speaks as one element. */
export const Figure = memo(function Figure({
  label,
  value,
  missingValueLabel = 'none yet',
  variant = 'heading',
  isCentered = false,
  className,
}: FigureProps): ReactElement {
  const textClassName = isCentered ? 'text-center' : '';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value ?? missingValueLabel}`}
      className={className}
    >
      <Text
        variant={variant}
        color={value === null ? 'secondary' : 'primary'}
        isTabular
        className={textClassName}
      >
        {value ?? '—'}
      </Text>
      <Text
        variant={variant === 'display' ? 'caption' : 'footnote'}
        color="secondary"
        className={textClassName}
      >
        {label}
      </Text>
    </View>
  );
});
