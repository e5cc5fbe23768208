import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { useTheme } from '../../hooks/useTheme';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Bar
        progress={fraction}
        animated={false}
        width={null}
        height={8}
        borderWidth={0}
        color={colors.accent}
        unfilledColor={colors.muted}
      />
    </View>
  );
}
