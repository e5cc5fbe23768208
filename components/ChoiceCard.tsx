import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, Text, useDoubleTapGuard } from './ui';

interface ChoiceCardProps {
  label: string;
  description?: string;
  /** Shown at the end of the label's line, as a price is. */
  detail?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** Layout only. */
  className?: string;
}

/** One large option of a radio group. */
export function ChoiceCard({
  label,
  description,
  detail,
  isSelected,
  isDisabled = false,
  onPress,
  className = '',
}: ChoiceCardProps): ReactElement {
  const handlePress = useDoubleTapGuard(() => {
    void Haptics.selectionAsync();
    onPress();
  });

  return (
    <Pressable
      role="radio"
      aria-label={[label, detail, description].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      className={`min-h-16 flex-row items-center gap-3 rounded-control border px-4 py-3 active:opacity-70 ${isSelected ? 'border-link bg-tint' : 'border-outline bg-surface'} ${className}`}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? 'link' : 'outline'}
      />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="strong" className="max-w-full">
            {label}
          </Text>
          {detail !== undefined && <Text variant="strong">{detail}</Text>}
        </View>
        {description !== undefined && (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
