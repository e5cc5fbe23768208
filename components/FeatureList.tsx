import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text, type IconName } from './ui';

export interface Feature {
  icon: IconName;
  text: string;
}

export function FeatureList({ features }: { features: Feature[] }): ReactElement {
  return (
    <View className="gap-3">
      {features.map(({ icon, text }) => (
        <View key={text} className="flex-row items-center gap-3">
          <View className="h-8 w-8 items-center justify-center rounded-full bg-tint">
            <Icon name={icon} size={18} color="link" />
          </View>
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
    </View>
  );
}
