import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getScoreTone } from './ScoreBadge';
import { Text } from './ui';
import { ESTIMATE_DISCLAIMER } from '../constants/disclaimers';

export function OverallScore({ score }: { score: number }): ReactElement {
  return (
    <View>
      <View accessible role="group" aria-label={`Overall score ${score} out of 100`}>
        <Text variant="label" color="secondary">
          Overall score
        </Text>
        <View className="flex-row items-baseline gap-1">
          <Text variant="hero" color={getScoreTone(score)}>
            {score}
          </Text>
          <Text variant="strong" color="secondary">
            / 100
          </Text>
        </View>
      </View>
      <Text variant="caption" color="secondary">
        {ESTIMATE_DISCLAIMER}
      </Text>
    </View>
  );
}
