import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

interface SpinnerProps {
  label: string;
  size?: 'small' | 'large';
}

export function Spinner({ label, size = 'large' }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} size={size} color={colors.link} />;
}
