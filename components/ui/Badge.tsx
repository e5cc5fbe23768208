import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { TONES, type Tone } from './tones';

export function Badge({ label, tone = 'info' }: { label: string; tone?: Tone }): ReactElement {
  return (
    <View className={`shrink rounded-full px-3 py-1 ${TONES[tone].fillClassName}`}>
      <Text variant="captionStrong" color={TONES[tone].color}>
        {label}
      </Text>
    </View>
  );
}
