import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorToken } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'primary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
