import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Text } from './Text';
import { useDoubleTapGuard } from './useDoubleTapGuard';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
  /** For a screen reader, when `label` alone is ambiguous. */
  accessibilityLabel?: string;
  /** `checkbox` when several chips of a group can be selected. */
  role?: 'radio' | 'checkbox';
  /** Layout only. */
  className?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  isDisabled = false,
  accessibilityLabel = label,
  role = 'radio',
  className = '',
}: ChipProps): ReactElement {
  const handlePress = useDoubleTapGuard(() => {
    void Haptics.selectionAsync();
    onPress();
  });

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      className={`min-h-11 min-w-11 items-center justify-center rounded-full border px-3 py-1 active:opacity-70 ${isSelected ? 'border-primary bg-primary' : 'border-outline bg-surface'} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      <Text
        variant="captionStrong"
        color={isSelected ? 'background' : 'primary'}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
