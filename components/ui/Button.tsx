import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import type { ColorToken } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';

const VARIANTS = {
  filled: { className: 'min-h-14 justify-between px-5', color: 'on-accent' },
  outlined: { className: 'min-h-12 justify-center border border-outline px-4', color: 'primary' },
  danger: { className: 'min-h-12 justify-center border border-danger px-4', color: 'danger' },
  text: { className: 'min-h-11 min-w-11 justify-center', color: 'link' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one filled button. */
  variant?: keyof typeof VARIANTS;
  /** Follows the label of a filled button, in place of the arrow, and precedes any other. */
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** For a screen reader, when `label` alone is ambiguous. */
  accessibilityLabel?: string;
  /** Layout only. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon = variant === 'filled' ? 'arrow-forward' : undefined,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isFilled = variant === 'filled';
  const color = isDisabled ? 'secondary' : VARIANTS[variant].color;
  const fillClassName = isDisabled ? 'bg-muted' : 'bg-accent';
  const glyph = isBusy ? (
    <ActivityIndicator aria-hidden color={colors[color]} />
  ) : (
    icon && <Icon name={icon} size={isFilled ? 22 : 20} color={color} />
  );

  const handlePress = useDoubleTapGuard(() => {
    if (isFilled) void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    onPress();
  });

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      className={`flex-row items-center gap-2 rounded-control py-2 active:opacity-70 ${VARIANTS[variant].className} ${isFilled ? fillClassName : ''} ${className}`}
    >
      {!isFilled && glyph}
      <Text
        variant="strong"
        color={color}
        className={isFilled || variant === 'text' ? 'shrink' : 'shrink text-center'}
      >
        {label}
      </Text>
      {isFilled && glyph}
    </Pressable>
  );
}
