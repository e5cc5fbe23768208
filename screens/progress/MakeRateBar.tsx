import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MakeRate } from './outcomesViewModel';
import { Text } from '../../components/ui';

export function MakeRateBar({ rate }: { rate: MakeRate }): ReactElement {
  const { label, makeCount, attemptCount, percent } = rate;
  return (
    <View
      accessible
      role="group"
      aria-label={`From ${label} yards: ${percent}%, ${makeCount} of ${attemptCount} made`}
      className="gap-1"
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="captionStrong">{label} yd</Text>
        <Text variant="caption" color="secondary" isTabular>
          {makeCount} of {attemptCount} · <Text variant="captionStrong">{percent}%</Text>
        </Text>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-muted">
        <View className="h-2 rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
