import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/ui';
import type { DistanceRange } from '../../domain/progress/distanceRanges';
import { describeMakeRate } from '../../domain/progress/makeRate';

export function MakeRateBar({ range }: { range: DistanceRange }): ReactElement {
  const { makeCount, attemptCount, percent } = range.makeRate;
  return (
    <View
      accessible
      role="group"
      aria-label={`From ${range.label} yards: ${percent}%, ${describeMakeRate(range.makeRate)}`}
      className="gap-1"
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="captionStrong">{range.label} yd</Text>
        <Text variant="caption" color="secondary" isTabular>
          {makeCount} of {attemptCount} · <Text variant="captionStrong">{percent}%</Text>
        </Text>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-muted">
        <View className="h-2 rounded-full bg-accent" style={{ width: `${percent ?? 0}%` }} />
      </View>
    </View>
  );
}
