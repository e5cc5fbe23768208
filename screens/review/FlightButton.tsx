import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, MAX_BAR_FONT_SCALE, Text } from '../../components/ui';

/** Lies over the video. */
export function FlightButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`Watch the ball: ${label}`}
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-2 rounded-full bg-scrim px-4 active:opacity-70"
    >
      <Icon name="play" size={16} color="on-accent" />
      <Text variant="captionStrong" color="on-accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}
