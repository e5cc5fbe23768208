import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QUESTION_KEYS } from './questions';
import { Text } from '../ui';

export function StepBar({ stepIndex }: { stepIndex: number }): ReactElement {
  return (
    <View className="gap-3 pt-4">
      <View className="flex-row gap-1">
        {QUESTION_KEYS.map((key, index) => (
          <View
            key={key}
            className={`h-1.5 flex-1 rounded-full ${index <= stepIndex ? 'bg-accent' : 'bg-divider'}`}
          />
        ))}
      </View>
      <Text variant="label" color="secondary">
        Question {stepIndex + 1} of {QUESTION_KEYS.length}
      </Text>
    </View>
  );
}
