import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, IconButton, Text } from './ui';
import { YardSlider } from './YardSlider';
import { MAKE_RANGE_YD } from '../schemas/profile';
import { clamp } from '../utils/clamp';

interface DistanceInputProps {
  /** For a screen reader. */
  label: string;
  distanceYd: number;
  onChange: (distanceYd: number) => void;
}

export function DistanceInput({ label, distanceYd, onChange }: DistanceInputProps): ReactElement {
  function setDistance(requestedYd: number): void {
    const nextYd = clamp(Math.round(requestedYd), MAKE_RANGE_YD.min, MAKE_RANGE_YD.max);
    if (nextYd === distanceYd) return;
    void Haptics.selectionAsync();
    onChange(nextYd);
  }

  return (
    <Card className="gap-2">
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="remove"
          label="One yard shorter"
          isDisabled={distanceYd === MAKE_RANGE_YD.min}
          onPress={() => setDistance(distanceYd - 1)}
        />
        <View className="items-center">
          <Text variant="hero" isTabular>
            {distanceYd}
          </Text>
          <Text variant="label" color="secondary">
            Yards
          </Text>
        </View>
        <IconButton
          icon="add"
          label="One yard longer"
          isDisabled={distanceYd === MAKE_RANGE_YD.max}
          onPress={() => setDistance(distanceYd + 1)}
        />
      </View>
      <YardSlider label={label} distanceYd={distanceYd} onChange={setDistance} />
    </Card>
  );
}
