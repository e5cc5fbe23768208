import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, Text } from './ui';

interface PeriodStepperProps {
  title: string;
  subtitle: string;
  /** Completes the buttons' labels, as in "Previous week". */
  unitLabel: string;
  /** How many periods lie between the selected one and the newest. */
  offset: number;
  maxOffset: number;
  onChange: (offset: number) => void;
}

export function PeriodStepper({
  title,
  subtitle,
  unitLabel,
  offset,
  maxOffset,
  onChange,
}: PeriodStepperProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <View accessible className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="secondary">
          {subtitle}
        </Text>
      </View>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unitLabel}`}
        isDisabled={offset >= maxOffset}
        onPress={() => onChange(offset + 1)}
      />
      <IconButton
        icon="chevron-forward"
        label={`Next ${unitLabel}`}
        isDisabled={offset === 0}
        onPress={() => onChange(offset - 1)}
      />
    </View>
  );
}
