import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './ui/Icon';
import { Text } from './ui/Text';
import { useAppStore } from '../hooks/useAppContext';

export const OFFLINE_MESSAGE = 'You’re offline';

export function OfflineStrip(): ReactElement | null {
  const isOnline = useAppStore('device', (state) => state.isOnline);
  if (isOnline) return null;
  return (
    <View className="flex-row items-center justify-center gap-2 bg-warning-tint px-5 py-1">
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="captionStrong" color="warning" className="shrink">
        {OFFLINE_MESSAGE}
      </Text>
    </View>
  );
}
