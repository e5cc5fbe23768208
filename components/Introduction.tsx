import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './ui';

/** A screen's large heading and the line under it, where they scroll with the content. */
export function Introduction({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View className="gap-2">
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="secondary">{message}</Text>
    </View>
  );
}
