import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChipGroup, Text } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

const COUNTDOWN_OPTIONS = [
  { value: 0, label: 'Off', accessibilityLabel: 'No countdown' },
  { value: 5, label: '5 s', accessibilityLabel: '5-second countdown' },
  { value: 10, label: '10 s', accessibilityLabel: '10-second countdown' },
];

export function CountdownPicker({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const { countdownSeconds, setCountdownSeconds } = useAppStore('preferences', (state) => state);
  const save = useAsyncAction(setCountdownSeconds, 'The countdown couldn’t be saved. Try again.');

  return (
    <View className="flex-row flex-wrap items-center justify-center gap-2">
      <Text variant="captionStrong" color="secondary">
        Countdown
      </Text>
      <ChipGroup
        label="Countdown"
        options={COUNTDOWN_OPTIONS}
        selectedValue={countdownSeconds}
        onSelect={save.run}
        isDisabled={isDisabled}
      />
    </View>
  );
}
