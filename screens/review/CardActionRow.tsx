import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Text } from '../../components/ui';

interface CardActionRowProps {
  text: string;
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

/** A line of text with its action, at the foot of a card. */
export function CardActionRow({ text, ...buttonProps }: CardActionRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 border-t border-divider px-4 py-1">
      <Text variant="caption" color="secondary" className="flex-1 py-1">
        {text}
      </Text>
      <Button variant="text" {...buttonProps} />
    </View>
  );
}
