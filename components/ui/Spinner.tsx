import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

interface SpinnerProps {
  label: string;
  size?: 'small' | 'large';
}

export function Spinner({ label, size = 'large' }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  // ActivityIndicator does not translate `aria-label` for the native view.
  return (
    <ActivityIndicator accessible accessibilityLabel={label} size={size} color={colors.link} />
  );
}
