import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Adds a Back button, and makes the title compact. */
  onBack?: () => void;
  /** Icon buttons at the end of the header. */
  headerActions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  headerActions,
}: ScreenHeaderProps): ReactElement | null {
  if (!title && !onBack && !headerActions) return null;
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-5 py-2">
      {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
      <View className="flex-1">
        {title !== undefined && (
          <Text role="heading" variant={onBack ? 'heading' : 'display'}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="footnote" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {headerActions}
    </View>
  );
}
