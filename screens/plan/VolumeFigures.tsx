import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/ui';
import type { WeekVolume } from '../../schemas/plan';

export function VolumeFigures({ volume }: { volume: WeekVolume }): ReactElement {
  const { kickingDayCount, kicksPerDay, maxDistanceYd } = volume;
  const figures = [
    { value: kickingDayCount, label: kickingDayCount === 1 ? 'kicking day' : 'kicking days' },
    { value: kicksPerDay, label: 'kicks a day' },
    { value: maxDistanceYd, label: 'yards at most' },
  ];

  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map(({ value, label }) => (
        <View key={label} accessible className="grow">
          <Text variant="title">{value}</Text>
          <Text variant="footnote" color="secondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
