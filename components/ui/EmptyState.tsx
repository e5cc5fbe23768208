import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The button that leads out of this state. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow justify-center gap-6 py-8">
      <View className="items-center gap-3 px-4">
        <View className="h-20 w-20 items-center justify-center rounded-full bg-tint">
          <Icon name={icon} size={36} color="link" />
        </View>
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="secondary" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
